import type { Flags } from '@tuckbox/core/ports';
import type { MMKV } from 'react-native-mmkv';

export function phoneFlags(mmkv: MMKV): Flags {
  return {
    get: (name) => mmkv.getString(name),
    set: (name, value) => mmkv.set(name, value),
    clear: () => mmkv.clearAll(),
  };
}

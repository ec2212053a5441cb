import { Fault } from '@tuckbox/core/faults';
import { MEGABYTE } from '@tuckbox/core/limits';
import type { Keystore } from '@tuckbox/core/ports';
import type * as FileSystem from 'expo-file-system';
import type * as SecureStore from 'expo-secure-store';

import type { PhoneOs } from './platform';

export function phoneKeystore(
  store: typeof SecureStore,
  { Paths }: typeof FileSystem,
  os: PhoneOs,
): Keystore {
  // Keeps entries out of backups and off other phones. An update keeps the class of the first write.
  const options = { keychainAccessible: store.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    read: (name) => store.getItemAsync(name, options),
    async write(name, value) {
      // On a full disk Android reports the write as done, and serves it from memory until a restart.
      if (os === 'android' && Paths.availableDiskSpace < MEGABYTE) throw new Fault('disk-full');
      await store.setItemAsync(name, value, options);
    },
    remove: (name) => store.deleteItemAsync(name, options),
  };
}

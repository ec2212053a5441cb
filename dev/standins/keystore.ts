import type { Keystore } from '@tuckbox/core/ports';

import type { Handset, HandsetState } from './handset';

export function standInKeystore(handset: Handset): Keystore {
  function entries(): HandsetState['keychain'] {
    const { keychain, keychainDown } = handset.getState();
    if (keychainDown) throw new Error('The keychain is unavailable');
    return keychain;
  }
  return {
    read: async (name) => entries()[name] ?? null,
    write: async (name, value) => handset.setState({ keychain: { ...entries(), [name]: value } }),
    async remove(name) {
      const others = Object.entries(entries()).filter(([key]) => key !== name);
      handset.setState({ keychain: Object.fromEntries(others) });
    },
  };
}

import { Fault } from '@tuckbox/core/faults';
import type { Biometrics } from '@tuckbox/core/ports';
import type * as LocalAuthentication from 'expo-local-authentication';
import type * as SecureStore from 'expo-secure-store';

import type { PhoneOs } from './platform';

const ENTRY = 'tuckbox.biometric';

/** Both libraries tell a cancel from a failure only by their wording. */
function refuse(reason: unknown): never {
  throw new Fault(/cancel/i.test(String(reason)) ? 'biometrics-cancelled' : 'biometrics-failed');
}

export function phoneBiometrics(
  store: typeof SecureStore,
  hardware: typeof LocalAuthentication,
  os: PhoneOs,
): Biometrics {
  const entry = {
    // Android cannot share one key between entries with and without authentication.
    keychainService: ENTRY,
    keychainAccessible: store.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    requireAuthentication: true,
  };
  const remove = (): Promise<void> => store.deleteItemAsync(ENTRY, entry);

  return {
    async sensor() {
      const types = await hardware.supportedAuthenticationTypesAsync();
      if (types.length === 0) return 'none';
      // Only a strong sensor can guard a key.
      const level = await hardware.getEnrolledLevelAsync();
      if (level !== hardware.SecurityLevel.BIOMETRIC_STRONG) return 'not-enrolled';
      return types.includes(hardware.AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    },
    async store(secret, prompt) {
      // Android prompts for the write itself. iOS does not, unless the entry exists already.
      if (os === 'ios') {
        const answer = await hardware.authenticateAsync({
          promptMessage: prompt,
          disableDeviceFallback: true,
          fallbackLabel: '',
        });
        if (!answer.success) refuse(answer.error);
      }
      await remove();
      await store
        .setItemAsync(ENTRY, secret, { ...entry, authenticationPrompt: prompt })
        .catch(refuse);
    },
    read: (prompt) =>
      store.getItemAsync(ENTRY, { ...entry, authenticationPrompt: prompt }).catch(refuse),
    remove,
  };
}

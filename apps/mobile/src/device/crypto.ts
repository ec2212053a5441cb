import type { Crypto } from '@tuckbox/core/ports';
import type * as ExpoCrypto from 'expo-crypto';

/** Node's signature, which react-native-quick-crypto shares. */
type NativePbkdf2 = (
  secret: Uint8Array,
  salt: Uint8Array,
  iterations: number,
  length: number,
  digest: string,
  done: (error: Error | null, key?: Uint8Array) => void,
) => void;

export function phoneCrypto({ getRandomValues }: typeof ExpoCrypto, pbkdf2: NativePbkdf2): Crypto {
  return {
    // Not getRandomBytes, which can fall back to Math.random in a development build.
    random: (length) => getRandomValues(new Uint8Array(length)),
    pbkdf2: (secret, salt, iterations) =>
      new Promise((resolve, reject) => {
        pbkdf2(secret, salt, iterations, 32, 'sha256', (error, key) => {
          // Copied, as a Buffer's slice() shares memory where a Uint8Array's does not.
          if (key) resolve(new Uint8Array(key));
          else reject(error ?? new Error('PBKDF2 gave no key'));
        });
      }),
  };
}

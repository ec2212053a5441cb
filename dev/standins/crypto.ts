import type { Crypto } from '@tuckbox/core/ports';

/** Native randomness and PBKDF2, from Web Crypto in both Chromium and Node. */
export const webCrypto: Crypto = {
  random: (length) => crypto.getRandomValues(new Uint8Array(length)),
  async pbkdf2(secret, salt, iterations) {
    const key = await crypto.subtle.importKey('raw', secret.slice(), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
  },
};

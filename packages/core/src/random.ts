import { hex } from '@scure/base';

import type { Crypto } from './ports';

export function randomHex(crypto: Crypto, byteCount: number): string {
  return hex.encode(crypto.random(byteCount));
}

/** A version 4 UUID. */
export function randomId(crypto: Crypto): string {
  const bytes = crypto.random(16).map((byte, index) => {
    if (index === 6) return 0x40 | (byte & 0x0f);
    return index === 8 ? 0x80 | (byte & 0x3f) : byte;
  });
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** From a PIN to a vault key. */
import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';

import { Fault } from '../faults';
import type { Crypto } from '../ports';
import { randomHex } from '../random';
import { KEY_BYTES } from '../storage/connection';
import { VAULT_IDS, type VaultId } from '../storage/vault';
import { HASH_BYTES, type KeyRecord, type Slot, WRAPPED_BYTES } from './record';

export const PIN_LENGTH = 6;

const PIN_SHAPE = new RegExp(`^\\d{${PIN_LENGTH}}$`);
const NONCE_BYTES = 12;
const HKDF_INFO = utf8ToBytes('tuckbox pin v1');

export interface PinSecrets {
  readonly hash: Uint8Array;
  readonly wrappingKey: Uint8Array;
}

type Seal = Omit<Slot, 'file'>;

/** One slow derivation, whichever vault the PIN belongs to. */
export async function derive(
  crypto: Crypto,
  { salt, iterations }: Pick<KeyRecord, 'salt' | 'iterations'>,
  pin: string,
): Promise<PinSecrets> {
  if (!PIN_SHAPE.test(pin)) throw new Fault('wrong-pin');
  const stretched = await crypto.pbkdf2(utf8ToBytes(pin), hex.decode(salt), iterations);
  const both = hkdf(sha256, stretched, undefined, HKDF_INFO, HASH_BYTES + KEY_BYTES);
  return { hash: both.slice(0, HASH_BYTES), wrappingKey: both.slice(HASH_BYTES) };
}

/** The vault that the PIN belongs to. Both slots are always compared, each in constant time. */
export function ownerOf(record: KeyRecord, { hash }: PinSecrets): VaultId | undefined {
  const matches = VAULT_IDS.map((id) => equalBytes(hash, hex.decode(record[id].pinHash)));
  return VAULT_IDS[matches.indexOf(true)];
}

export function wrap(crypto: Crypto, wrappingKey: Uint8Array, key: Uint8Array): string {
  const nonce = crypto.random(NONCE_BYTES);
  return hex.encode(concatBytes(nonce, gcm(wrappingKey, nonce).encrypt(key)));
}

export function unwrap(wrappingKey: Uint8Array, wrapped: string): Uint8Array {
  const bytes = hex.decode(wrapped);
  return gcm(wrappingKey, bytes.slice(0, NONCE_BYTES)).decrypt(bytes.slice(NONCE_BYTES));
}

export function seal(crypto: Crypto, secrets: PinSecrets, key: Uint8Array): Seal {
  return { pinHash: hex.encode(secrets.hash), wrappedKey: wrap(crypto, secrets.wrappingKey, key) };
}

/** Random bytes that no PIN opens, and that cannot be told from a real seal. */
export function blankSeal(crypto: Crypto): Seal {
  return { pinHash: randomHex(crypto, HASH_BYTES), wrappedKey: randomHex(crypto, WRAPPED_BYTES) };
}

/** The key record: one keychain entry, so that every change to it is a single write. */
import { z } from 'zod';

import { failingAs, Fault } from '../faults';
import { parseJson } from '../json';
import { LIMITS } from '../limits';
import type { Ports } from '../ports';

export type KeyPorts = Pick<
  Ports,
  'keystore' | 'biometrics' | 'databases' | 'crypto' | 'clock' | 'notifier'
>;

export const RECORD_ENTRY = 'tuckbox.keys';
export const RECORD_VERSION = 1;
export const PIN_ITERATIONS = 100_000;
export const SALT_BYTES = 16;
export const HASH_BYTES = 32;
/** A nonce, a 256-bit key and a GCM tag. */
export const WRAPPED_BYTES = 12 + 32 + 16;

const hexOf = (bytes: number): z.ZodString =>
  z.string().regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`));

const slotSchema = z.object({
  file: z.string().regex(/^[0-9a-f]{16}\.db$/),
  pinHash: hexOf(HASH_BYTES),
  wrappedKey: hexOf(WRAPPED_BYTES),
});

const recordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  state: z.enum(['creating', 'ready', 'erasing']),
  salt: hexOf(SALT_BYTES),
  iterations: z.int().min(1).max(LIMITS.iterations),
  real: slotSchema,
  decoy: slotSchema,
  /** The real vault's copy of the decoy's key, wrapped under the real key. */
  decoyKeyCopy: hexOf(WRAPPED_BYTES),
  biometrics: z.boolean(),
});

const newerSchema = z.object({ version: z.number().gt(RECORD_VERSION) });

export type Slot = z.infer<typeof slotSchema>;
export type KeyRecord = z.infer<typeof recordSchema>;

/** Null when the entry is missing or unusable. */
export async function findRecord({ keystore }: KeyPorts): Promise<KeyRecord | null> {
  const text = (await failingAs('keychain', () => keystore.read(RECORD_ENTRY))) ?? '';
  const record = parseJson(recordSchema, text);
  if (!record && parseJson(newerSchema, text)) throw new Fault('newer-version');
  return record;
}

export async function loadRecord(ports: KeyPorts): Promise<KeyRecord> {
  const record = await findRecord(ports);
  if (record?.state !== 'ready') throw new Fault('keychain');
  return record;
}

export function storeRecord({ keystore }: KeyPorts, record: KeyRecord): Promise<void> {
  const text = JSON.stringify(recordSchema.parse(record));
  return failingAs('keychain', () => keystore.write(RECORD_ENTRY, text));
}

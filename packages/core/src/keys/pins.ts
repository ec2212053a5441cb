/** Changing which PIN opens which vault. */
import { Fault } from '../faults';
import { KEY_BYTES } from '../storage/connection';
import type { Access } from '../storage/vault';
import { spendAttempt } from './attempts';
import { replaceFile } from './files';
import { type KeyPorts, type KeyRecord, loadRecord, storeRecord } from './record';
import { requireReal } from './unlock';
import { blankSeal, derive, ownerOf, seal, unwrap, wrap } from './wrapping';

async function assignPin(
  ports: KeyPorts,
  record: KeyRecord,
  { vaultId, key }: Access,
  pin: string,
): Promise<void> {
  const secrets = await derive(ports.crypto, record, pin);
  if ((ownerOf(record, secrets) ?? vaultId) !== vaultId) throw new Fault('pin-taken');
  const slot = { ...record[vaultId], ...seal(ports.crypto, secrets, key) };
  await storeRecord(ports, { ...record, [vaultId]: slot });
}

export async function changePin(ports: KeyPorts, access: Access, pin: string): Promise<void> {
  const record = await loadRecord(ports);
  // Inside the decoy, a collision would confirm a guess at the main PIN.
  if (access.vaultId === 'decoy') await spendAttempt(ports);
  await assignPin(ports, record, access, pin);
}

/** Keeps whatever the decoy holds. */
export async function setDecoyPin(ports: KeyPorts, access: Access, pin: string): Promise<void> {
  requireReal(access);
  const record = await loadRecord(ports);
  const key = unwrap(access.key, record.decoyKeyCopy);
  await assignPin(ports, record, { vaultId: 'decoy', key }, pin);
}

/** Leaves the decoy as first run made it: a new key, an empty file, and no PIN. */
export async function clearDecoy(ports: KeyPorts, access: Access): Promise<void> {
  requireReal(access);
  const { crypto } = ports;
  const record = await loadRecord(ports);
  const key = crypto.random(KEY_BYTES);
  const cleared = {
    ...record,
    decoy: { ...record.decoy, ...blankSeal(crypto) },
    decoyKeyCopy: wrap(crypto, access.key, key),
  };
  await replaceFile(ports, cleared, { vaultId: 'decoy', key });
}

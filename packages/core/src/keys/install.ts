/** An installation's life: what is found at launch, first run, and erasing. */
import { failingAs, Fault, settle } from '../faults';
import { randomHex } from '../random';
import { KEY_BYTES } from '../storage/connection';
import { type Access, VAULT_IDS } from '../storage/vault';
import { ATTEMPTS_ENTRY, storeAttempts } from './attempts';
import { createFile, listFiles, newFileName, removeStrays } from './files';
import { NO_FAILURES } from './lockout';
import {
  findRecord,
  type KeyPorts,
  type KeyRecord,
  loadRecord,
  PIN_ITERATIONS,
  RECORD_ENTRY,
  RECORD_VERSION,
  SALT_BYTES,
  storeRecord,
} from './record';
import { requireReal } from './unlock';
import { blankSeal, derive, seal, wrap } from './wrapping';

/** `keys-lost`: there are vault files, but no record that opens them. */
export type Installation = 'fresh' | 'ready' | 'keys-lost';

/** The record goes last, so that an interruption is found and finished at the next launch. */
async function clear(ports: KeyPorts): Promise<void> {
  await removeStrays(ports, null);
  await failingAs('keychain', async () => {
    await ports.biometrics.remove();
    await ports.keystore.remove(ATTEMPTS_ENTRY);
    await ports.keystore.remove(RECORD_ENTRY);
  });
}

/** Says what is installed, after finishing whatever was interrupted. */
export async function launch(ports: KeyPorts): Promise<Installation> {
  const record = await findRecord(ports);
  const files = await listFiles(ports);
  if (record?.state === 'ready' && VAULT_IDS.some((id) => files.includes(record[id].file))) {
    await settle(() => removeStrays(ports, record));
    return 'ready';
  }
  const interrupted = record !== null && record.state !== 'ready';
  if (files.length > 0 && !interrupted) return 'keys-lost';
  // A ready record without files is what the iOS keychain keeps after the app was uninstalled.
  await clear(ports);
  return 'fresh';
}

/** First run. Both vaults are created, so that setting a decoy later adds nothing to see. */
export async function setUp(ports: KeyPorts, pin: string): Promise<Access> {
  if ((await launch(ports)) !== 'fresh') throw new Fault('storage');
  const { crypto } = ports;
  const keys = { real: crypto.random(KEY_BYTES), decoy: crypto.random(KEY_BYTES) };
  const derivation = { salt: randomHex(crypto, SALT_BYTES), iterations: PIN_ITERATIONS };
  const secrets = await derive(crypto, derivation, pin);
  const record: KeyRecord = {
    version: RECORD_VERSION,
    state: 'creating',
    ...derivation,
    real: { file: newFileName(crypto), ...seal(crypto, secrets, keys.real) },
    decoy: { file: newFileName(crypto), ...blankSeal(crypto) },
    decoyKeyCopy: wrap(crypto, keys.real, keys.decoy),
    biometrics: false,
  };
  await storeRecord(ports, record);
  for (const id of VAULT_IDS) await createFile(ports, record[id].file, keys[id]);
  await storeAttempts(ports, NO_FAILURES);
  await storeRecord(ports, { ...record, state: 'ready' });
  return { vaultId: 'real', key: keys.real };
}

/** Destroys both vaults' keys in one write. The `launch` after it removes the rest. */
export async function beginErasing(ports: KeyPorts, access: Access): Promise<void> {
  requireReal(access);
  const record = await loadRecord(ports);
  await storeRecord(ports, {
    ...record,
    state: 'erasing',
    real: { ...record.real, ...blankSeal(ports.crypto) },
    decoy: { ...record.decoy, ...blankSeal(ports.crypto) },
  });
}

/** Erases files whose keys are lost. It looks again first, in case the keychain has come back. */
export async function eraseUnopenable(ports: KeyPorts): Promise<void> {
  if ((await launch(ports)) === 'keys-lost') await clear(ports);
}

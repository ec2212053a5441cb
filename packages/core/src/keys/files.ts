/** The vault files that a key record names, and the removal of whatever it does not name. */
import { failingAs, settle } from '../faults';
import type { Crypto } from '../ports';
import { randomHex } from '../random';
import { connect } from '../storage/connection';
import { type Access, tagOf, type Vault, VAULT_IDS } from '../storage/vault';
import { type KeyPorts, type KeyRecord, loadRecord, storeRecord } from './record';

export function newFileName(crypto: Crypto): string {
  return `${randomHex(crypto, 8)}.db`;
}

export function listFiles({ databases }: KeyPorts): Promise<string[]> {
  return failingAs('storage', () => databases.list());
}

export async function createFile(ports: KeyPorts, file: string, key: Uint8Array): Promise<void> {
  const connection = await connect(ports.databases, { file, key, create: true });
  await connection.close();
}

export async function openVault(ports: KeyPorts, { vaultId, key }: Access): Promise<Vault> {
  const { file } = (await loadRecord(ports))[vaultId];
  return { ...(await connect(ports.databases, { file, key })), id: vaultId, tag: tagOf(file) };
}

/** Removes the files and reminders of every vault that the record does not name. */
export async function removeStrays(ports: KeyPorts, record: KeyRecord | null): Promise<void> {
  const tags = record ? VAULT_IDS.map((id) => tagOf(record[id].file)) : [];
  const isStray = (name: string): boolean => !tags.includes(tagOf(name));
  for (const file of (await listFiles(ports)).filter(isStray)) {
    await failingAs('storage', () => ports.databases.remove(file));
  }
  // Reminders hold no content, so a failure here blocks nothing. The next launch tries again.
  await settle(async () => {
    const strays = (await ports.notifier.pendingIds()).filter(isStray);
    await Promise.all(strays.map((id) => ports.notifier.cancel(id)));
  });
}

/**
 * Gives one vault a new, empty file. Storing the record is the moment of change:
 * an interruption before it strands the new file, and one after it strands the old.
 */
export async function replaceFile(
  ports: KeyPorts,
  record: KeyRecord,
  { vaultId, key }: Access,
): Promise<void> {
  const file = newFileName(ports.crypto);
  const next = { ...record, [vaultId]: { ...record[vaultId], file } };
  await createFile(ports, file, key);
  await storeRecord(ports, next);
  await settle(() => removeStrays(ports, next));
}

/** Empties one vault, keeping its PIN and leaving the other vault alone. */
export async function startAfresh(ports: KeyPorts, access: Access): Promise<void> {
  await replaceFile(ports, await loadRecord(ports), access);
}

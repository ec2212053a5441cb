import { newEnvelope, type OpenedBackup, type Pace } from '@tuckbox/core/backup/envelope';
import { exportBackup } from '@tuckbox/core/backup/export';
import { importBackup, type ImportCounts, type ImportMode } from '@tuckbox/core/backup/import';
import { failingAs, settle } from '@tuckbox/core/faults';
import type { OutgoingFile } from '@tuckbox/core/ports';
import { listItems } from '@tuckbox/core/storage/items';

import type { Session } from '../session/session';

/** A finished backup file, ready to share. An unfinished one is deleted. */
export async function writeBackup(
  { device, vault, store }: Session,
  passphrase: string,
  pace: Pace,
): Promise<OutgoingFile> {
  const envelope = await newEnvelope(device.crypto, passphrase);
  const name = `tuckbox-${store.getState().today}.vaultbak`;
  const file = await failingAs('storage', () => device.files.create(name));
  try {
    await exportBackup(vault, envelope, file, pace);
    return file;
  } catch (error) {
    await settle(() => file.discard());
    throw error;
  }
}

export async function restore(
  { vault, store }: Session,
  backup: OpenedBackup,
  mode: ImportMode,
  pace: Pace,
): Promise<ImportCounts> {
  const counts = await importBackup(vault, backup, mode, pace);
  if (mode === 'replace') store.setState({ draftIds: [], held: [] });
  store.setState({ entries: await listItems(vault) });
  return counts;
}

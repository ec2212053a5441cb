import { Fault } from '../faults';
import type { Item } from '../items/item';
import { checkLimit } from '../limits';
import type { Sql } from '../ports';
import type { Connection } from '../storage/connection';
import {
  changeTimes,
  countItems,
  deleteAllItems,
  deletePhotos,
  putItem,
  putPhoto,
} from '../storage/rows';
import { chunkReader, type OpenedBackup, type Pace } from './envelope';
import { readRecord } from './records';

export type ImportMode = 'merge' | 'replace';

/** What became of an incoming item. `kept`: the vault's own copy was as new, or newer. */
type Outcome = 'added' | 'updated' | 'kept';

export type ImportCounts = Readonly<Record<Outcome, number>>;

async function mergeItem(sql: Sql, item: Item, storedAt: string | undefined): Promise<Outcome> {
  if (storedAt !== undefined && storedAt >= item.updatedAt) return 'kept';
  await putItem(sql, item);
  if (storedAt === undefined) return 'added';
  await deletePhotos(sql, item.id);
  return 'updated';
}

/** Validates and stores the whole backup in one transaction, or changes nothing. */
export function importBackup(
  vault: Connection,
  backup: OpenedBackup,
  mode: ImportMode,
  pace: Pace,
): Promise<ImportCounts> {
  return vault.write(async (sql) => {
    if (mode === 'replace') await deleteAllItems(sql);
    let done = 0;
    const reader = chunkReader(backup, (share) => pace((done = share)));
    const outcomes = new Map<string, Outcome>();
    const counts = { added: 0, updated: 0, kept: 0 };

    while (!reader.atEnd()) {
      const record = await readRecord(reader);
      if (record.type === 'photo') {
        const outcome = outcomes.get(record.itemId);
        if (!outcome) throw new Fault('backup-unreadable');
        if (outcome !== 'kept') await putPhoto(sql, record.itemId, record.photo);
        continue;
      }
      checkLimit('items', outcomes.size + record.items.length);
      const ids = record.items.map(({ id }) => id);
      const stored = await changeTimes(sql, ids);
      for (const item of record.items) {
        if (outcomes.has(item.id)) throw new Fault('backup-unreadable');
        const outcome = await mergeItem(sql, item, stored.get(item.id));
        outcomes.set(item.id, outcome);
        counts[outcome] += 1;
      }
      await pace(done);
    }
    checkLimit('items', await countItems(sql));
    await pace(1);
    return counts;
  });
}

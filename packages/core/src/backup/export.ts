import { checkLimit } from '../limits';
import type { ByteSink } from '../ports';
import type { Connection } from '../storage/connection';
import { countItems, type ItemRow, itemsAfter, photosOf } from '../storage/rows';
import { chunkWriter, type Envelope, type Pace } from './envelope';
import { ITEMS_PER_RECORD, writeItems, writePhoto } from './records';

/** Streams the vault's items and photos, and nothing else of it, into the sink. */
export function exportBackup(
  vault: Connection,
  envelope: Envelope,
  sink: ByteSink,
  pace: Pace,
): Promise<void> {
  return vault.read(async (sql) => {
    const total = await countItems(sql);
    checkLimit('items', total);
    let done = 0;
    const report = (): Promise<void> => pace(done / Math.max(total, 1));
    const writer = chunkWriter(envelope, sink, report);

    // Even an empty vault writes one record, so that no chunk is empty.
    let rows: ItemRow[] = [];
    do {
      rows = await itemsAfter(sql, rows.at(-1)?.place ?? 0, ITEMS_PER_RECORD);
      const items = rows.map((row) => row.item);
      await writeItems(writer, items);
      for (const { id, sides } of rows) {
        for (const side of sides?.split(',') ?? []) {
          for (const photo of await photosOf(sql, id, side)) await writePhoto(writer, id, photo);
        }
        done += 1;
      }
      await report();
    } while (rows.length === ITEMS_PER_RECORD);
    await writer.end();
  });
}

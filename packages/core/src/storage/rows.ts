/** Single steps on the item tables, for use inside a read or a transaction. */
import type { Item, Photo } from '../items/item';
import { summarise, type Summary } from '../items/summary';
import { checkLimit } from '../limits';
import type { Sql } from '../ports';
import { reminderDay } from '../reminders/timing';

export async function putItem(sql: Sql, item: Item): Promise<Summary> {
  const summary = summarise(item);
  // An upsert, since REPLACE would delete the row first and take its photos with it.
  await sql.query(
    `INSERT INTO items VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, item = excluded.item`,
    item.id,
    item.updatedAt,
    JSON.stringify(item),
  );
  await sql.query(
    'REPLACE INTO summaries VALUES (?, ?, ?)',
    item.id,
    item.expiry && reminderDay(item.expiry),
    JSON.stringify(summary),
  );
  return summary;
}

export async function putPhoto(sql: Sql, itemId: string, { side, bytes }: Photo): Promise<void> {
  checkLimit('photo', bytes.length);
  await sql.query('REPLACE INTO photos VALUES (?, ?, ?)', itemId, side, bytes);
}

export async function deletePhotos(sql: Sql, itemId: string): Promise<void> {
  await sql.query('DELETE FROM photos WHERE item_id = ?', itemId);
}

export async function deleteDraft(sql: Sql, itemId: string): Promise<void> {
  await sql.query('DELETE FROM drafts WHERE item_id = ?', itemId);
}

export async function deleteAllItems(sql: Sql): Promise<void> {
  await sql.exec('DELETE FROM items; DELETE FROM drafts');
}

export async function countItems(sql: Sql): Promise<number> {
  const [row] = await sql.query<{ total: number }>('SELECT count(*) AS total FROM items');
  return row?.total ?? 0;
}

/** When each of these items was last changed, for those that the vault holds. */
export async function changeTimes(sql: Sql, ids: readonly string[]): Promise<Map<string, string>> {
  const rows = await sql.query<{ id: string; updated_at: string }>(
    'SELECT id, updated_at FROM items WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
  return new Map(rows.map((row) => [row.id, row.updated_at]));
}

export interface ItemRow {
  readonly place: number;
  readonly id: string;
  /** The item as JSON. */
  readonly item: string;
  /** The sides that have a photo, joined by commas. */
  readonly sides: string | null;
}

/** In the file's own order, so that each page is decrypted once. */
export function itemsAfter(sql: Sql, place: number, limit: number): Promise<ItemRow[]> {
  return sql.query(
    `SELECT rowid AS place, id, item,
       (SELECT group_concat(side) FROM photos WHERE item_id = id) AS sides
     FROM items WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    place,
    limit,
  );
}

/** The item's photos, front first; or only the one of the given side. */
export function photosOf(sql: Sql, itemId: string, side: string | null = null): Promise<Photo[]> {
  return sql.query(
    'SELECT side, bytes FROM photos WHERE item_id = ? AND side = coalesce(?, side) ORDER BY side DESC',
    itemId,
    side,
  );
}

import type { Day } from '../dates';
import { type Item, itemSchema, type Photo } from '../items/item';
import { inListOrder, type Summary } from '../items/summary';
import type { Sql } from '../ports';
import type { Connection } from './connection';
import { deleteDraft, deletePhotos, photosOf, putItem, putPhoto } from './rows';

// Rows were validated on their way in and are authenticated by SQLCipher, so reads only parse them.

async function itemOf(sql: Sql, id: string): Promise<Item | null> {
  const [row] = await sql.query<{ item: string }>('SELECT item FROM items WHERE id = ?', id);
  return row ? (JSON.parse(row.item) as Item) : null;
}

/** Every item's summary, in list order. They leave the database as one string. */
export async function listItems(vault: Connection): Promise<Summary[]> {
  const [row] = await vault.read((sql) =>
    sql.query<{ list: string | null }>('SELECT group_concat(summary) AS list FROM summaries'),
  );
  return (JSON.parse(`[${row?.list ?? ''}]`) as Summary[]).sort(inListOrder);
}

export function loadItem(vault: Connection, id: string): Promise<Item | null> {
  return vault.read((sql) => itemOf(sql, id));
}

export function loadPhotos(vault: Connection, id: string): Promise<Photo[]> {
  return vault.read((sql) => photosOf(sql, id));
}

/** Stores the item with exactly these photos, and drops its draft. */
export function saveItem(
  vault: Connection,
  item: Item,
  photos: readonly Photo[],
): Promise<Summary> {
  return vault.write(async (sql) => {
    const summary = await putItem(sql, itemSchema.parse(item));
    await deletePhotos(sql, item.id);
    for (const photo of photos) await putPhoto(sql, item.id, photo);
    await deleteDraft(sql, item.id);
    return summary;
  });
}

/** Changes the stored item, leaving its photos and its draft. Null if the item is gone. */
export function amendItem(
  vault: Connection,
  id: string,
  change: (item: Item) => Item,
): Promise<Summary | null> {
  return vault.write(async (sql) => {
    const item = await itemOf(sql, id);
    return item && putItem(sql, itemSchema.parse(change(item)));
  });
}

export function deleteItem(vault: Connection, id: string): Promise<void> {
  return vault.write(async (sql) => {
    await sql.query('DELETE FROM items WHERE id = ?', id);
    await deleteDraft(sql, id);
  });
}

export interface DueReminder {
  readonly itemId: string;
  readonly day: Day;
}

/** Every reminder of today, then the soonest `limit` after it. */
export function remindersFrom(
  vault: Connection,
  today: Day,
  limit: number,
): Promise<DueReminder[]> {
  const select = 'SELECT item_id AS itemId, remind_on AS day FROM summaries WHERE remind_on';
  const order = 'ORDER BY remind_on, item_id';
  return vault.read(async (sql) => [
    ...(await sql.query<DueReminder>(`${select} = ? ${order}`, today)),
    ...(await sql.query<DueReminder>(`${select} > ? ${order} LIMIT ?`, today, limit)),
  ]);
}

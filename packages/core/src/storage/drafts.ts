/** Unfinished edits, by the id of the item that they change or would create. */
import type { Changes } from '../editor/form';
import type { Connection } from './connection';
import { deleteDraft } from './rows';

/** Only the changed fields, so that it never undoes what happened to the item since. */
export interface Draft {
  readonly itemId: string;
  readonly changes: Changes;
}

export async function listDrafts(vault: Connection): Promise<string[]> {
  const rows = await vault.read((sql) =>
    sql.query<{ item_id: string }>('SELECT item_id FROM drafts ORDER BY rowid DESC'),
  );
  return rows.map((row) => row.item_id);
}

export async function loadDraft(vault: Connection, itemId: string): Promise<Changes | null> {
  const [row] = await vault.read((sql) =>
    sql.query<{ changes: string }>('SELECT changes FROM drafts WHERE item_id = ?', itemId),
  );
  return row ? (JSON.parse(row.changes) as Changes) : null;
}

export async function keepDraft(vault: Connection, { itemId, changes }: Draft): Promise<void> {
  await vault.write((sql) =>
    sql.query('REPLACE INTO drafts VALUES (?, ?)', itemId, JSON.stringify(changes)),
  );
}

export function dropDraft(vault: Connection, itemId: string): Promise<void> {
  return vault.write((sql) => deleteDraft(sql, itemId));
}

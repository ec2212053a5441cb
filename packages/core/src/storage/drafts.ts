/** Unfinished edits, by the id of the item that they change or would create. */
import { formSchema, type ItemForm } from '../editor/form';
import { parseJson } from '../json';
import type { Connection } from './connection';
import { deleteDraft } from './rows';

export interface Draft {
  readonly itemId: string;
  readonly form: ItemForm;
}

export async function listDrafts(vault: Connection): Promise<string[]> {
  const rows = await vault.read((sql) =>
    sql.query<{ item_id: string }>('SELECT item_id FROM drafts ORDER BY rowid DESC'),
  );
  return rows.map((row) => row.item_id);
}

export async function loadDraft(vault: Connection, itemId: string): Promise<ItemForm | null> {
  const [row] = await vault.read((sql) =>
    sql.query<{ form: string }>('SELECT form FROM drafts WHERE item_id = ?', itemId),
  );
  return row ? parseJson(formSchema, row.form) : null;
}

export async function keepDraft(vault: Connection, { itemId, form }: Draft): Promise<void> {
  await vault.write((sql) =>
    sql.query('REPLACE INTO drafts VALUES (?, ?)', itemId, JSON.stringify(form)),
  );
}

export function dropDraft(vault: Connection, itemId: string): Promise<void> {
  return vault.write((sql) => deleteDraft(sql, itemId));
}

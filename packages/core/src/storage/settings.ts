import type { Day } from '../dates';
import type { Sql } from '../ports';
import type { Connection } from './connection';

export const AUTO_LOCK_SECONDS = [30, 60, 300, 900] as const;

export interface Settings {
  readonly autoLockSeconds: (typeof AUTO_LOCK_SECONDS)[number];
  readonly lastExportOn: Day | null;
  /** The owner has answered the question about notifications, and is not asked again. */
  readonly remindersOffered: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  autoLockSeconds: 60,
  lastExportOn: null,
  remindersOffered: false,
};

async function settingsOf(sql: Sql): Promise<Settings> {
  const [row] = await sql.query<{ settings: string }>('SELECT settings FROM vault');
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(row?.settings ?? '{}') as Partial<Settings>) };
}

export function loadSettings(vault: Connection): Promise<Settings> {
  return vault.read(settingsOf);
}

export function saveSettings(vault: Connection, change: Partial<Settings>): Promise<Settings> {
  return vault.write(async (sql) => {
    const settings = { ...(await settingsOf(sql)), ...change };
    await sql.query('UPDATE vault SET settings = ?', JSON.stringify(settings));
    return settings;
  });
}

import { hex } from '@scure/base';
import pLimit from 'p-limit';

import { failingAs, Fault, settle } from '../faults';
import type { Database, Databases, Sql, SqlValue } from '../ports';
import { MIGRATIONS } from './migrations';

export const KEY_BYTES = 32;

/** One keyed SQLCipher file. All access goes through one queue, closing included. */
export interface Connection {
  read<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs the task as one transaction. */
  write<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** Lets queued work finish, and refuses later work as `cancelled`. */
  close(): Promise<void>;
}

function queued(database: Database): Connection {
  const inTurn = pLimit(1);
  let closed: Promise<void> | undefined;
  const sql: Sql = {
    exec: (statements) => failingAs('storage', () => database.exec(statements)),
    query: <Row>(statement: string, ...params: SqlValue[]) =>
      failingAs('storage', () => database.query<Row>(statement, ...params)),
  };
  const read: Connection['read'] = (task) =>
    closed ? Promise.reject(new Fault('cancelled')) : inTurn(task, sql);
  return {
    read,
    write: (task) =>
      read(async () => {
        try {
          await sql.exec('BEGIN IMMEDIATE');
          const result = await task(sql);
          await sql.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has rolled back by itself, and this fails harmlessly.
          await settle(() => sql.exec('ROLLBACK'));
          throw error;
        }
      }),
    close: () => (closed ??= inTurn(() => failingAs('storage', () => database.close()))),
  };
}

/** Keys the connection, and returns the schema version. A wrong key fails at that first read. */
async function applyKey(sql: Sql, key: Uint8Array): Promise<number> {
  // The key cannot be bound, and with any other length it would silently become a passphrase.
  if (key.length !== KEY_BYTES) throw new Fault('keychain');
  await sql.exec(`PRAGMA key = "x'${hex.encode(key)}'"`);
  // Plain SQLite ignores the key, and would write every card unencrypted.
  if ((await sql.query('PRAGMA cipher_version')).length === 0) throw new Fault('no-cipher');
  await sql.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY');
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

interface Target {
  readonly file: string;
  readonly key: Uint8Array;
  /** Without it the file must hold a vault already, as a missing or empty one accepts any key. */
  readonly create?: boolean;
}

/** Opens a vault file and brings its schema up to date. A file that is refused is left untouched. */
export async function connect(
  databases: Databases,
  { file, key, create = false }: Target,
  migrations = MIGRATIONS,
): Promise<Connection> {
  if (!create && !(await failingAs('storage', () => databases.list())).includes(file)) {
    throw new Fault('vault-missing');
  }
  const connection = queued(await failingAs('storage', () => databases.open(file)));
  try {
    const version = await connection.read((sql) => applyKey(sql, key));
    if (version === 0 && !create) throw new Fault('vault-damaged');
    if (version > migrations.length) throw new Fault('newer-version');
    if (version < migrations.length) {
      await connection.write(async (sql) => {
        for (const step of migrations.slice(version)) await sql.exec(step);
        await sql.exec(`PRAGMA user_version = ${migrations.length}`);
      });
    }
    return connection;
  } catch (error) {
    await settle(() => connection.close());
    throw error;
  }
}

import type { Databases, SqlValue } from '@tuckbox/core/ports';
import type * as FileSystem from 'expo-file-system';
import type * as SQLite from 'expo-sqlite';

/** Only plain statements are used: expo-sqlite's exclusive transaction opens an unkeyed connection. */
export function phoneDatabases(
  sqlite: typeof SQLite,
  { Directory, File, Paths }: typeof FileSystem,
): Databases {
  // expo-sqlite's default folder, on both platforms.
  const folder = new Directory(Paths.document, 'SQLite');
  return {
    async list() {
      // `exists` is also false for a folder that cannot be reached, which must not pass for empty.
      folder.create({ idempotent: true });
      return folder.list().map(({ name }) => name);
    },
    async open(name) {
      // A cached connection would come back already keyed.
      const database = await sqlite.openDatabaseAsync(name, { useNewConnection: true });
      return {
        exec: (statements) => database.execAsync(statements),
        query: <Row>(statement: string, ...params: SqlValue[]) =>
          database.getAllAsync<Row>(statement, params),
        close: () => database.closeAsync(),
      };
    },
    remove: async (name) => new File(folder, name).delete(),
  };
}

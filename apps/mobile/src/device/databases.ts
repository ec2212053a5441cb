import { Fault } from '@tuckbox/core/faults';
import type { Databases, SqlValue } from '@tuckbox/core/ports';
import type * as FileSystem from 'expo-file-system';
import type * as SQLite from 'expo-sqlite';

/** An empty file that every true listing holds. */
const WITNESS = 'listed';

/** Only plain statements are used: expo-sqlite's exclusive transaction opens an unkeyed connection. */
export function phoneDatabases(
  sqlite: typeof SQLite,
  { Directory, File, Paths }: typeof FileSystem,
): Databases {
  // expo-sqlite's default folder, on both platforms.
  const folder = new Directory(Paths.document, 'SQLite');
  return {
    async list() {
      // Android gives an empty list when listing fails, and an empty folder gets the keys erased.
      const witness = new File(folder, WITNESS);
      if (!witness.exists) witness.create({ intermediates: true });
      const names = folder.list().map(({ name }) => name);
      if (!names.includes(WITNESS)) throw new Fault('storage');
      return names.filter((name) => name !== WITNESS);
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

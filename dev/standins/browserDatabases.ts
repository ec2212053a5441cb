import type { Databases } from '@tuckbox/core/ports';

import { handset } from './browserPhone';
import { createFolder } from './sqlcipher';

/** SQLCipher works in memory, and each commit copies its encrypted file to the browser's own storage. */
export async function browserDatabases(): Promise<Databases> {
  const [folder, disk] = await Promise.all([createFolder(), navigator.storage.getDirectory()]);
  for await (const name of disk.keys()) {
    const file = await (await disk.getFileHandle(name)).getFile();
    folder.writeFile(name, new Uint8Array(await file.arrayBuffer()));
  }

  async function store(name: string): Promise<void> {
    const file = await (await disk.getFileHandle(name, { create: true })).createWritable();
    await file.write(folder.readFile(name));
    await file.close();
  }

  return {
    list: () => folder.list(),
    async open(name) {
      const database = await folder.open(name);
      return {
        ...database,
        async exec(statements) {
          const commits = statements === 'COMMIT';
          if (commits && handset.getState().diskFull) throw new Error('database or disk is full');
          await database.exec(statements);
          if (commits) await store(name);
        },
      };
    },
    async remove(name) {
      await disk.getFileHandle(name, { create: true });
      await disk.removeEntry(name);
      await folder.remove(name);
    },
  };
}

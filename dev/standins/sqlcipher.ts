import init, { type Engine } from '@7mind.io/sqlcipher-wasm/dist/sqlcipher.mjs';
import type { Databases } from '@tuckbox/core/ports';

import { openDatabase } from './sqlcipherDriver';

/** Real SQLCipher files, held in memory. */
export interface MemoryFolder extends Databases {
  readFile(name: string): Uint8Array<ArrayBuffer>;
  writeFile(name: string, bytes: Uint8Array): void;
}

let loading: Promise<Engine> | undefined;

export async function createFolder(): Promise<MemoryFolder> {
  // SQLCipher logs every wrong key, which the caller also gets as an error.
  const engine = await (loading ??= init({ printErr: () => undefined }));
  const { FS } = engine;
  const folder = `/${crypto.randomUUID()}`;
  FS.mkdir(folder);
  return {
    list: async () => FS.readdir(folder).filter((name) => !name.startsWith('.')),
    open: async (name) => openDatabase(engine, `${folder}/${name}`),
    remove: async (name) => FS.unlink(`${folder}/${name}`),
    readFile: (name) => FS.readFile(`${folder}/${name}`),
    writeFile: (name, bytes) => FS.writeFile(`${folder}/${name}`, bytes),
  };
}

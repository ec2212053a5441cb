import type { Files } from '@tuckbox/core/ports';
import { getDocumentAsync } from 'expo-document-picker';

/** Sharing is a download. A browser's pickers make no copies, so there is nothing to sweep. */
export const browserFiles: Files = {
  create(name) {
    const parts: Blob[] = [];
    return {
      write: (bytes) => parts.push(new Blob([bytes.slice()])),
      discard: () => parts.splice(0),
      async share() {
        const link = document.createElement('a');
        link.download = name;
        link.href = URL.createObjectURL(new Blob(parts));
        link.click();
      },
    };
  },
  async pick() {
    const file = (await getDocumentAsync()).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
  sweepCopies: () => undefined,
  sweepShared: () => undefined,
};

import type { Files } from '@tuckbox/core/ports';
import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

const SHARED_FOLDER = 'Backups';
/** The libraries' own cache folders. iOS's image picker may also write straight into the cache. */
const COPIES =
  /^(Camera|ImagePicker|ImageManipulator|DocumentPicker)$|\.(jpe?g|png|hei[cf]|avif|webp|gif|tiff?|bmp|dng)$/i;

function closing<T>(handle: FileSystem.FileHandle, task: (handle: FileSystem.FileHandle) => T): T {
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

export function phoneFiles(
  { File, FileMode, Paths }: typeof FileSystem,
  picker: typeof DocumentPicker,
  sharing: typeof Sharing,
): Files {
  function sweep(matches: (name: string) => boolean): void {
    for (const entry of Paths.cache.list()) if (matches(entry.name)) entry.delete();
  }

  return {
    create(name) {
      const file = new File(Paths.cache, SHARED_FOLDER, name);
      file.create({ intermediates: true, overwrite: true });
      return {
        // Not file.write(), whose append raises an uncatchable exception on a full iPhone.
        write: (bytes) => closing(file.open(FileMode.Append), (handle) => handle.writeBytes(bytes)),
        share: () =>
          sharing.shareAsync(file.uri, {
            mimeType: 'application/octet-stream',
            UTI: 'public.data',
          }),
        discard: () => file.delete(),
      };
    },
    async pick() {
      // No system knows a type for .vaultbak.
      const { assets } = await picker.getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const [asset] = assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        size: file.size,
        read: async (offset, length) =>
          closing(file.open(FileMode.ReadOnly), (handle) => {
            handle.offset = offset;
            return handle.readBytes(length);
          }),
      };
    },
    sweepCopies: () => sweep((name) => COPIES.test(name)),
    sweepShared: () => sweep((name) => name === SHARED_FOLDER),
  };
}

import { Fault } from '@tuckbox/core/faults';
import type { PhotoPicker } from '@tuckbox/core/ports';
import type * as ImageManipulator from 'expo-image-manipulator';
import type * as ImagePicker from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

export function phonePhotos(
  picker: typeof ImagePicker,
  editor: typeof ImageManipulator,
): PhotoPicker {
  return {
    async pick(source) {
      // The system's gallery picker needs no permission.
      if (source === 'camera' && !(await picker.requestCameraPermissionsAsync()).granted) {
        throw new Fault('photo-denied');
      }
      const launch =
        source === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
      const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
      if (!asset) return null;
      if (!(asset.width > 0 && asset.height > 0)) throw new Fault('photo-unreadable');
      return { uri: asset.uri, width: asset.width, height: asset.height };
    },
    // Every photo passes through here, since Android's picker leaves its GPS tags in.
    async encode({ uri }, { x, y, width, height }, size) {
      const context = editor.ImageManipulator.manipulate(uri);
      const image = await context
        .crop({ originX: x, originY: y, width, height })
        .resize(size)
        .renderAsync();
      try {
        const format = editor.SaveFormat.JPEG;
        const { base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
        if (!base64) throw new Fault('photo-unreadable');
        return base64;
      } finally {
        image.release();
        context.release();
      }
    },
  };
}

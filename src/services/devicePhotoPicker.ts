import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from './photoPicker';

// At these values even an image of pure noise stays under the server's limit of 2 MB.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(origin, maxCount) {
    if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null;

    const { assets } =
      origin === 'camera'
        ? await launchCameraAsync()
        : await launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: maxCount });

    // One at a time, because each decoded original takes about 50 MB.
    const uris: string[] = [];
    for (const asset of (assets ?? []).slice(0, maxCount)) uris.push(await compressPhoto(asset));
    return uris;
  },
};

async function compressPhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

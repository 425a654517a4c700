import { ExternalDirectoryPath, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import type { PhotoPicker } from '../services/photo-picker.ts';
import { hasErrorCode } from './native-error.ts';
import { deleteIfExists, replaceCachedFiles } from './native-paths.ts';
import { detectFullStorage } from './storage-errors.ts';

/** HEIC becomes JPEG through `forceJpg` on iOS, and through a quality below 1 on Android. */
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: 0.8,
  compressImageMaxWidth: 2000,
  compressImageMaxHeight: 2000,
} as const;

/** On Android this also receives each full-size capture, and neither the library's `clean` nor the system empties it. */
const LIBRARY_OUTPUT_DIRECTORY =
  Platform.OS === 'ios'
    ? `${TemporaryDirectoryPath}/react-native-image-crop-picker`
    : `${ExternalDirectoryPath}/Pictures`;

async function collectPickedUris(picking: Promise<Image | Image[]>): Promise<string[]> {
  try {
    const sourceUris = [await picking].flat().map((image) => image.path);
    return await replaceCachedFiles('picked-photos', sourceUris);
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
      return [];
    }
    throw error;
  } finally {
    // A failed clean-up must not discard the photos. The next pick repeats it.
    await deleteIfExists(LIBRARY_OUTPUT_DIRECTORY).catch(() => undefined);
  }
}

export const nativePhotoPicker: PhotoPicker = {
  takePhoto: () => detectFullStorage(() => collectPickedUris(ImagePicker.openCamera(PHOTO_OPTIONS))),
  choosePhotos(maxCount) {
    const options = { ...PHOTO_OPTIONS, multiple: maxCount > 1, maxFiles: maxCount };
    return detectFullStorage(() => collectPickedUris(ImagePicker.openPicker(options)));
  },
};

import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import type { PhotoPicker } from '../services/photo-picker.ts';
import { hasErrorCode } from './native-error.ts';

/** HEIC becomes JPEG through `forceJpg` on iOS, and through a quality below 1 on Android. */
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: 0.8,
  compressImageMaxWidth: 2000,
  compressImageMaxHeight: 2000,
} as const;

async function listPickedUris(picking: Promise<Image | Image[]>): Promise<string[]> {
  try {
    return [await picking].flat().map((image) => image.path);
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
      return [];
    }
    throw error;
  }
}

export const nativePhotoPicker: PhotoPicker = {
  takePhoto: () => listPickedUris(ImagePicker.openCamera(PHOTO_OPTIONS)),
  choosePhotos: (maxCount) =>
    listPickedUris(ImagePicker.openPicker({ ...PHOTO_OPTIONS, multiple: maxCount > 1, maxFiles: maxCount })),
};

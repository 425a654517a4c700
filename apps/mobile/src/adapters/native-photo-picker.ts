import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { i18n } from '../i18n/i18n.ts';
import type { PhotoPicker } from '../services/photo-picker.ts';
import { hasErrorCode } from './native-error.ts';
import { detectFullStorage } from './storage-errors.ts';
import { deletePhotoPickerFiles, replaceCachedFiles } from './temporary-files.ts';

/** HEIC becomes JPEG through `forceJpg` on iOS, and through a quality below 1 on Android. */
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: 0.8,
  compressImageMaxWidth: 2000,
  compressImageMaxHeight: 2000,
} as const;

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
    await deletePhotoPickerFiles().catch(() => undefined);
  }
}

export const nativePhotoPicker: PhotoPicker = {
  takePhoto: () => detectFullStorage(() => collectPickedUris(ImagePicker.openCamera(PHOTO_OPTIONS))),
  choosePhotos(maxCount) {
    const options = {
      ...PHOTO_OPTIONS,
      multiple: maxCount > 1,
      maxFiles: maxCount,
      // iOS shows this while it converts the photos. The library's default is in English.
      loadingLabelText: i18n.t('common.loading'),
    };
    return detectFullStorage(() => collectPickedUris(ImagePicker.openPicker(options)));
  },
};

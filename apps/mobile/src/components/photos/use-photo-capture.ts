import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../data/api/api-error.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useServices } from '../../services/services-context.ts';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { useToast } from '../../ui/Toast.tsx';

export type PhotoSource = 'camera' | 'photos';

/**
 * Returns a function that asks for permission, opens the picker and copies the photos to private storage. It resolves
 * to their file paths, or to an empty list after a cancellation, a denial or a failure, which it explains itself.
 */
export function usePhotoCapture(): (source: PhotoSource, maxCount: number) => Promise<string[]> {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useServices();
  const { fileStore } = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function explainDenial(source: PhotoSource): Promise<void> {
    const shouldOpenSettings = await requestConfirmation({
      icon: source === 'camera' ? Camera : ImageIcon,
      title: t(`photos.${source}DeniedTitle`),
      message: t(`photos.${source}DeniedMessage`),
      confirmLabel: t('photos.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
  }

  return async function capturePhotos(source, maxCount) {
    try {
      const status = await permissions.requestPermission(source);
      if (status !== 'granted' && status !== 'limited') {
        await explainDenial(source);
        return [];
      }
      const uris = source === 'camera' ? await photoPicker.takePhoto() : await photoPicker.choosePhotos(maxCount);
      return await Promise.all(uris.slice(0, maxCount).map((uri) => fileStore.importFile(uri, 'jpg')));
    } catch (error) {
      showToast(t(getErrorCode(error) === 'STORAGE_FULL' ? 'errors.STORAGE_FULL' : 'photos.failed'), 'error');
      return [];
    }
  };
}

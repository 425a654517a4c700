import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../routes/routes.ts';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { EqualColumns, Row } from '../../ui/layout.tsx';
import { createStyles, useIsCompactLayout } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { Photo } from './Photo.tsx';
import { usePhotoCapture, type PhotoSource } from './use-photo-capture.ts';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';

interface PhotoFieldProps {
  photoPaths: string[];
  maxCount: number;
  onChange: (photoPaths: string[]) => void;
}

export function PhotoField({ photoPaths, maxCount, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const navigation = useAppNavigation();
  const capturePhotos = usePhotoCapture();
  const requestConfirmation = useConfirm();

  async function addPhotos(source: PhotoSource): Promise<void> {
    const addedPaths = await capturePhotos(source, maxCount - photoPaths.length);
    if (addedPaths.length > 0) {
      onChange([...photoPaths, ...addedPaths]);
    }
  }

  async function removePhoto(index: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photos.removeTitle', { number: index + 1 }),
      message: t('photos.removeMessage'),
      confirmLabel: t('photos.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange(photoPaths.filter((_, pathIndex) => pathIndex !== index));
    }
  }

  return (
    <Row align="stretch" canWrap>
      {photoPaths.map((path, index) => (
        <View key={path}>
          <Touchable
            aria-label={t('photos.open', { number: index + 1 })}
            onPress={() => navigation.navigate('PhotoViewer', { photoPaths, initialIndex: index })}
          >
            <Photo filePath={path} style={styles.photo} />
          </Touchable>
          <Touchable
            aria-label={t('photos.remove', { number: index + 1 })}
            hitSlop={SPACING.md}
            onPress={() => void removePhoto(index)}
            style={styles.removeButton}
          >
            <Icon icon={X} color="onHero" size={14} />
          </Touchable>
        </View>
      ))}
      {photoPaths.length < maxCount && (
        <View style={isCompactLayout ? styles.stackedSources : styles.sources}>
          <EqualColumns>
            <ActionTile
              icon={Camera}
              label={t('photos.camera')}
              labelColor="primary"
              onPress={() => void addPhotos('camera')}
            />
            <ActionTile
              icon={ImageIcon}
              label={t('photos.gallery')}
              labelColor="primary"
              onPress={() => void addPhotos('photos')}
            />
          </EqualColumns>
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { width: 74, height: 74 },
  sources: { flexGrow: 1, flexBasis: 180 },
  stackedSources: { width: '100%' },
  removeButton: {
    position: 'absolute',
    top: SPACING.xxs,
    right: SPACING.xxs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));

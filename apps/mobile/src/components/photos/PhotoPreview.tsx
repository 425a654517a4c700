import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { Photo } from './Photo.tsx';

/** The first of a record's photos at full width. It opens the viewer, and renders nothing without photos. */
export function PhotoPreview({ photoPaths }: { photoPaths: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [firstPath] = photoPaths;
  if (firstPath === undefined) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('photos.open', { number: 1 })}
      onPress={() => navigation.navigate('PhotoViewer', { photoPaths, initialIndex: 0 })}
    >
      <Photo filePath={firstPath} variant="original" style={styles.photo} />
      <Row gap="xs" style={styles.counter}>
        <Icon icon={Maximize} color="onHero" size={16} />
        {photoPaths.length > 1 && (
          <Text variant="badge" color="onHero">
            {t('photos.position', { number: 1, total: photoPaths.length })}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { aspectRatio: 1.55, borderRadius: RADIUS.card },
  counter: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    minHeight: 32,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.photoBackdrop,
  },
}));

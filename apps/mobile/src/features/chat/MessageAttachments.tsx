import type { LoadLink } from '@fuel-fleet/domain/chat';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '../../components/photos/Photo.tsx';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Icon, IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useIsNarrowLayout } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const LOAD_ROUTES = { driver: 'LoadDetail', broker: 'LoadReview' } as const;

export function MessageLoadLink({ loadLink: { id, bolNumber } }: { loadLink: LoadLink }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { role } = useAccount();
  if (role === 'mechanic') {
    return (
      <Row style={styles.loadLink}>
        <Text weight="semibold">{t('chat.loadLink', { bolNumber })}</Text>
      </Row>
    );
  }
  return (
    <Touchable
      aria-label={t('chat.thread.openLoad', { bolNumber })}
      onPress={() => navigation.navigate(LOAD_ROUTES[role], { loadId: id })}
      style={styles.attachment}
    >
      <Row gap="md" style={styles.loadLink}>
        {!isNarrowLayout && <IconTile icon={Truck} size={40} />}
        <Column style={styles.loadText}>
          <Text weight="semibold">{bolNumber}</Text>
          <Text variant="secondary" color="primary">
            {t('chat.thread.viewLoad')}
          </Text>
        </Column>
        {!isNarrowLayout && <Icon icon={ChevronRight} />}
      </Row>
    </Touchable>
  );
}

export function MessagePhoto({
  photoPath,
  isAwaitingUpload,
}: {
  photoPath: string;
  isAwaitingUpload: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (isAwaitingUpload) {
    return (
      <Column gap="sm" align="center" justify="center" style={styles.photo}>
        <Icon icon={CloudUpload} size={24} />
        <Text variant="secondary" color="textSecondary" align="center">
          {t('chat.thread.photoUploading')}
        </Text>
      </Column>
    );
  }
  return (
    <Touchable
      aria-label={t('chat.thread.openPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', { photoPaths: [photoPath], initialIndex: 0 })}
    >
      <Photo filePath={photoPath} style={styles.photo} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  attachment: { maxWidth: '100%' },
  loadLink: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  loadText: { flexShrink: 1 },
  photo: { width: 236, height: 160, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
}));

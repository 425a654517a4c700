import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../data/queries/outbox-overlay.ts';
import { Icon } from '../ui/Icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';

const APPEARANCES = {
  local: { icon: CloudUpload, color: 'warning', weight: 'semibold' },
  synced: { icon: CloudCheck, color: 'textSecondary', weight: 'medium' },
  conflict: { icon: CloudAlert, color: 'danger', weight: 'semibold' },
} as const;

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useTranslation();
  const { icon, color, weight } = APPEARANCES[syncState];
  return (
    <Row gap="xs">
      <Icon icon={icon} color={color} size={15} />
      <Text variant="badge" color={color} weight={weight}>
        {t(`status.syncState.${syncState}`)}
      </Text>
    </Row>
  );
}

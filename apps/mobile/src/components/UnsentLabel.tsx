import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';

const APPEARANCES = {
  pending: { icon: Clock, color: 'textSecondary', weight: 'regular' },
  failed: { icon: CircleAlert, color: 'danger', weight: 'semibold' },
} as const;

export function UnsentLabel({ status }: { status: keyof typeof APPEARANCES }): ReactNode {
  const { t } = useTranslation();
  const { icon, color, weight } = APPEARANCES[status];
  return (
    <Row gap="xs">
      <Icon icon={icon} color={color} size={15} />
      <Text variant="secondary" color={color} weight={weight}>
        {t(`chat.status.${status}`)}
      </Text>
    </Row>
  );
}

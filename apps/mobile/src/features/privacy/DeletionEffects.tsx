import type { DeletionKind } from '@fuel-fleet/domain/privacy.messages';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, Divider } from '../../ui/Card.tsx';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TYPOGRAPHY, type ColorName } from '../../ui/tokens.ts';

interface EffectListProps {
  title: string;
  items: Record<string, string>;
  icon: IconComponent;
  color: ColorName;
}

function EffectList({ title, items, icon, color }: EffectListProps): ReactNode {
  const lineHeight = TYPOGRAPHY.secondary.lineHeight * useWindowDimensions().fontScale;
  return (
    <Column gap="sm">
      <Text weight="semibold" role="heading">
        {title}
      </Text>
      {Object.values(items).map((item) => (
        <Row key={item} align="flex-start">
          <Column justify="center" style={{ height: lineHeight }}>
            <Icon icon={icon} color={color} size={18} />
          </Column>
          <Text variant="secondary" color="textSecondary" isFlexible>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function DeletionEffects({ kind }: { kind: DeletionKind }): ReactNode {
  const { t } = useTranslation();
  const effects = t(`privacy.deletion.effects.${kind}`, { returnObjects: true });
  return (
    <Card>
      <EffectList title={effects.erasedTitle} items={effects.erased} icon={X} color="danger" />
      <Divider />
      <EffectList title={effects.retainedTitle} items={effects.retained} icon={Archive} color="primary" />
    </Card>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { ChangeDescription } from './change-description.ts';

interface ChangeRowProps extends ChangeDescription {
  /** Says when the change was made. */
  caption: string;
  onPress?: () => void;
}

/** One entry of the audit log or of a load's history. */
export function ChangeRow({ icon, tone, title, lines, caption, onPress }: ChangeRowProps): ReactNode {
  const isCompactLayout = useIsCompactLayout();
  const content = (
    <Row gap="md" style={styles.row}>
      <Row gap="md" align="flex-start" isFlexible>
        {!isCompactLayout && <IconTile icon={icon} tone={tone} size={40} />}
        <Column gap="xxs" isFlexible>
          <Text weight="semibold">{title}</Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="secondary">
              {line}
            </Text>
          ))}
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        </Column>
      </Row>
      {onPress && <Icon icon={ChevronRight} />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : <Column accessible>{content}</Column>;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

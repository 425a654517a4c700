import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { FieldError } from './FieldFrame.tsx';
import { Icon, type IconComponent } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useColors, useIsCompactLayout } from './theme.ts';
import { PRIMARY_ACTION_HEIGHT, SPACING, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A small glyph, for a row of a form or of settings. Such a row has a regular title. */
  icon?: IconComponent;
  /** An `Avatar` or `IconTile`. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Puts `value` and `trailing` below the title, as the compact layout always does. */
  isStacked?: boolean;
  color?: ColorName;
  error?: string;
  /** Adds a chevron unless `hasChevron` is false. */
  onPress?: () => void;
  hasChevron?: boolean;
  /** Adds a check mark, which stays beside the title in every layout. */
  isChecked?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, leading, value, trailing, color, error, onPress, hasChevron = true } = props;
  const isCompactLayout = useIsCompactLayout();
  const isStacked = isCompactLayout || props.isStacked === true;
  const showsChevron = onPress !== undefined && hasChevron;
  const accessory = (value !== undefined || Boolean(trailing)) && (
    <Row style={isStacked ? styles.stackedAccessory : styles.accessory}>
      {value !== undefined && (
        <Text weight="semibold" align={isStacked ? undefined : 'right'} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </Row>
  );
  // The compact layout gives the icon's width to the text. Beside a title alone, the icon can be a radio mark.
  const showsIcon = !isCompactLayout || !(subtitle || accessory || showsChevron);
  const content = (
    <Row gap={isCompactLayout ? 'sm' : 'md'} style={[styles.row, isCompactLayout && styles.compactRow]}>
      {icon && showsIcon && <Icon icon={icon} color={color} />}
      {!isCompactLayout && leading}
      <Column isFlexible style={styles.labels}>
        {isCompactLayout && leading}
        <Text weight={icon ? 'regular' : 'semibold'} color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isStacked && accessory}
        <FieldError message={error} fieldLabel={title} />
      </Column>
      {!isStacked && accessory}
      {props.isChecked && <Icon icon={Check} color="primary" size={24} />}
      {showsChevron && <Icon icon={ChevronRight} />}
    </Row>
  );
  if (onPress === undefined) {
    return content;
  }
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={props.accessibilityLabel}
      accessibilityHint={props.accessibilityHint}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.productOther, true: colors.primary }}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: PRIMARY_ACTION_HEIGHT - SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  compactRow: { paddingRight: SPACING.sm },
  // A long value wraps before a one-word title breaks.
  labels: { minWidth: 64 },
  accessory: { flexShrink: 1, maxWidth: '55%' },
  stackedAccessory: { marginTop: SPACING.xs },
  value: { flexShrink: 1 },
});

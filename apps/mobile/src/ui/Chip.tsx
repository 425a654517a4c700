import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  onPress: () => void;
}

export function Chip({ label, isSelected = false, icon, trailingIcon, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      hitSlop={SPACING.xs}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

/** Scrolls sideways through the screen's margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary },
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));

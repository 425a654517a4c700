import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';
import { createStyles, useIsCompactLayout } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isHorizontal = !useIsCompactLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isHorizontal && styles.horizontalTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            style={[styles.segment, isHorizontal && styles.horizontalSegment, isSelected && styles.selected]}
          >
            <Text variant="secondary" weight="semibold" align="center" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { padding: SPACING.xs, borderRadius: RADIUS.field, backgroundColor: colors.surfaceMuted },
  horizontalTrack: { flexDirection: 'row' },
  segment: { minHeight: 40, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.field - SPACING.xs },
  horizontalSegment: { flex: 1 },
  selected: { backgroundColor: colors.primary },
}));

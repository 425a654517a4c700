import type { ReactNode } from 'react';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { createStyles, useIsCompactLayout, useIsNarrowLayout } from './theme.ts';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface TilePickerProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string; mark: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few tiles, each with a mark above its label. */
export function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TilePickerProps<Value>): ReactNode {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" canWrap={isCompactLayout}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isNarrowLayout && styles.contentWidth,
              isCompactLayout && styles.halfWidth,
              isSelected && styles.selected,
            ]}
          >
            {option.mark}
            <Text variant="secondary" weight="semibold" align="center" color={isSelected ? 'primary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  contentWidth: { flexBasis: 'auto', flexShrink: 1, minWidth: TOUCH_TARGET_SIZE + SPACING.sm },
  halfWidth: { flexBasis: '40%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));

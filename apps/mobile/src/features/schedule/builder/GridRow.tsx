import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, useIsCompactLayout } from '../../../ui/theme.ts';
import { SPACING, type ColorName } from '../../../ui/tokens.ts';
import { useWeekLayout } from '../shifts/use-week-layout.ts';

interface GridRowProps {
  label?: string;
  labelColor?: ColorName;
  dates: LocalDate[];
  renderDay: (date: LocalDate) => ReactNode;
  /** How far the columns extend over the label, in dp. */
  labelOverlap?: number;
  style?: ViewProps['style'];
}

/** A label above seven equal columns. */
export function GridRow({ label, labelColor, dates, renderDay, labelOverlap = 0, style }: GridRowProps): ReactNode {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const { fitsWindow, hasMargins, paddingHorizontal } = useWeekLayout();
  return (
    <View style={[styles.row, { paddingHorizontal }, hasMargins && styles.margins, style]}>
      {label !== undefined && (
        <Text
          variant="badge"
          color={labelColor}
          style={[styles.label, isCompactLayout && styles.largeLabel, !fitsWindow && styles.scrollingLabel]}
        >
          {label}
        </Text>
      )}
      <Row gap="none" align="stretch" style={{ marginTop: -labelOverlap }}>
        {dates.map((date) => (
          <Column key={date} isFlexible>
            {renderDay(date)}
          </Column>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingBottom: SPACING.xs, backgroundColor: colors.surface },
  margins: { marginHorizontal: SPACING.lg },
  label: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xxs },
  largeLabel: { paddingTop: SPACING.sm },
  // Keeps the label whole at both ends of the grid's horizontal scroll range.
  scrollingLabel: { paddingHorizontal: SPACING.lg + SPACING.xxs },
}));

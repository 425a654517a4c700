import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { SPACING, type ColorName } from '../../../ui/tokens.ts';

/** Below this width, in dp at a font scale of 1, the label moves above the days. */
const MIN_INLINE_LABEL_WIDTH = 370;
export const CELL_GAP = 3;

interface GridRowProps {
  label: string;
  /** Replaces `label` in the narrow column beside the days. */
  shortLabel?: string;
  labelColor?: ColorName;
  dates: LocalDate[];
  renderDay: (date: LocalDate) => ReactNode;
  style?: ViewProps['style'];
}

/** A label and seven equal columns. */
export function GridRow({ label, shortLabel = label, labelColor, dates, renderDay, style }: GridRowProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_LABEL_WIDTH;
  return (
    <View style={[styles.row, isInline && styles.inlineRow, style]}>
      {(isInline || label !== '') && (
        <Text
          variant="secondary"
          weight="semibold"
          color={labelColor}
          numberOfLines={isInline ? 2 : undefined}
          aria-label={label}
          style={isInline ? styles.inlineLabel : styles.stackedLabel}
        >
          {isInline ? shortLabel : label}
        </Text>
      )}
      <Row align="stretch" isFlexible={isInline} style={styles.days}>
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
  row: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingBottom: CELL_GAP,
    backgroundColor: colors.surface,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { width: 72, paddingHorizontal: SPACING.xs, fontSize: 13, lineHeight: 17 },
  stackedLabel: { padding: SPACING.xs },
  days: { gap: CELL_GAP },
}));

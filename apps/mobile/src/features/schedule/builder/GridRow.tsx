import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { SPACING, TOUCH_TARGET_SIZE, type ColorName } from '../../../ui/tokens.ts';

/** Below this window width, seven touch targets do not fit inside the screen's margins, so the grid drops them. */
const MIN_WIDTH_WITH_MARGINS = 7 * TOUCH_TARGET_SIZE + 2 * (SPACING.lg + SPACING.sm);

interface GridRowProps {
  label?: string;
  labelColor?: ColorName;
  dates: LocalDate[];
  renderDay: (date: LocalDate) => ReactNode;
  style?: ViewProps['style'];
}

/** A label above seven equal columns. */
export function GridRow({ label, labelColor, dates, renderDay, style }: GridRowProps): ReactNode {
  const styles = useStyles();
  const hasMargins = useWindowDimensions().width >= MIN_WIDTH_WITH_MARGINS;
  return (
    <View style={[styles.row, hasMargins && styles.margins, style]}>
      {label !== undefined && (
        <Text variant="secondary" weight="semibold" color={labelColor} style={styles.label}>
          {label}
        </Text>
      )}
      <Row gap="none" align="stretch">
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
  row: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs, backgroundColor: colors.surface },
  margins: { marginHorizontal: SPACING.lg, paddingHorizontal: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
}));

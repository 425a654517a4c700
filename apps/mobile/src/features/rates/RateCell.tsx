import type { RateTerms } from '@fuel-fleet/domain/rates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails, type Formatter } from '../../i18n/formatter.ts';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatCents } from '../../components/format-cents.ts';
import type { MatrixCell } from './use-rate-matrix.ts';

/** The longest value that fits a cell at the body size. */
const MAX_BODY_VALUE_LENGTH = 9;

/** A missing rate blocks the approval of a route's loads. A missing price does not. */
const MISSING_RATE_TONES = { rate: 'danger', customer_price: 'warning' } as const;

interface CellText {
  value: string;
  detail: string;
}

/** Whole dollars drop their decimals. Nothing is rounded. */
function formatCellAmount(t: TFunction, formatter: Formatter, { basis, amount }: RateTerms): string {
  if (basis === 'per_litre') {
    return formatCents(t, amount);
  }
  return Number.isInteger(Number(amount)) ? formatter.formatWholeDollars(amount) : formatter.formatMoney(amount);
}

function findCellText(
  t: TFunction,
  formatter: Formatter,
  { type, rate, submittedLoadCount }: MatrixCell,
): CellText | undefined {
  if (rate !== undefined) {
    const count = rate.adjustments.length;
    return {
      value: formatCellAmount(t, formatter, rate),
      detail: joinDetails(
        t(`fleet.rates.unit.${rate.basis}`),
        count > 0 && t('fleet.rates.adjustmentCount', { count }),
      ),
    };
  }
  if (submittedLoadCount > 0) {
    return {
      value: t(`fleet.rates.${type}.setRate`),
      detail: t(`fleet.rates.${type}.waitingLoads`, { count: submittedLoadCount }),
    };
  }
  return undefined;
}

interface RateCellProps {
  cell: MatrixCell;
  maxFontScale: number;
  onPress: (cell: MatrixCell) => void;
}

export function RateCell({ cell, maxFontScale, onPress }: RateCellProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const names = { terminal: cell.terminal.name, station: cell.station.name };
  const text = findCellText(t, formatter, cell);

  if (text === undefined) {
    return (
      <Touchable
        aria-label={t('fleet.rates.emptyCell', names)}
        onPress={() => onPress(cell)}
        style={[styles.cell, styles.empty]}
      >
        {/* A glyph, because a new fleet has thousands of empty cells and an SVG icon is slow to mount. */}
        <Text variant="figure" weight="regular" color="textSecondary" allowFontScaling={false}>
          +
        </Text>
      </Touchable>
    );
  }
  const tone = cell.rate === undefined ? MISSING_RATE_TONES[cell.type] : undefined;
  return (
    <Touchable
      aria-label={t('fleet.rates.cell', { ...names, ...text })}
      onPress={() => onPress(cell)}
      style={[styles.cell, styles[tone ?? 'priced']]}
    >
      <Text
        variant={text.value.length > MAX_BODY_VALUE_LENGTH ? 'badge' : 'body'}
        weight="semibold"
        align="center"
        isTabular
        color={tone ?? 'text'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {text.value}
      </Text>
      <Text
        variant="badge"
        weight="regular"
        align="center"
        color={tone ?? 'textSecondary'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {text.detail}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
  },
  priced: { borderColor: colors.background, backgroundColor: colors.background },
  danger: { borderColor: colors.dangerSoft, backgroundColor: colors.dangerSoft },
  warning: { borderColor: colors.warningSoft, backgroundColor: colors.warningSoft },
  empty: { borderStyle: 'dashed', borderColor: colors.productOther },
}));

import { isNegativeAmount, type Money } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Row } from '../ui/layout.tsx';
import { Text, type TextProps } from '../ui/Text.tsx';
import { useIsCompactLayout } from '../ui/theme.ts';
import type { ColorName } from '../ui/tokens.ts';

/** An amount cannot wrap. At this scale a negative eight-figure one fits a card at a width of 320 dp. */
const MAX_AMOUNT_FONT_SCALE = 1.75;

export type AmountKind = 'line' | 'adjustment' | 'total';

interface AmountProps {
  amount: Money;
  /** An adjustment shows its sign. A negative total is highlighted. */
  kind?: AmountKind;
}

function getAmountColor(amount: Money, kind: AmountKind): ColorName {
  if (isNegativeAmount(amount)) {
    return kind === 'total' ? 'danger' : 'text';
  }
  return kind === 'adjustment' ? 'success' : 'text';
}

function useAmountText(amount: Money, kind: AmountKind): string {
  const formatter = useFormatter();
  return kind === 'adjustment' ? formatter.formatSignedMoney(amount) : formatter.formatMoney(amount);
}

export function AmountText({ amount, kind = 'line', style }: AmountProps & Pick<TextProps, 'style'>): ReactNode {
  const amountText = useAmountText(amount, kind);
  return (
    <Text
      weight="semibold"
      isTabular
      color={getAmountColor(amount, kind)}
      maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
      style={style}
    >
      {amountText}
    </Text>
  );
}

/** One line of a calculation. */
export function AmountRow({ label, amount, kind = 'line' }: AmountProps & { label: string }): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const isTotal = kind === 'total';
  const amountText = useAmountText(amount, kind);
  return (
    <Row
      gap="md"
      align="baseline"
      canWrap={isCompactLayout}
      accessible
      aria-label={t('common.labelAndValue', { label, value: amountText })}
      style={styles.row}
    >
      <Text weight={isTotal ? 'semibold' : 'regular'} color={isTotal ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <AmountText amount={amount} kind={kind} style={styles.amount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});

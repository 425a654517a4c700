import type { RateTerms } from '@fuel-fleet/domain/rates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/formatter-context.ts';
import type { Formatter } from '../i18n/formatter.ts';
import { Column } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsCompactLayout } from '../ui/theme.ts';
import { formatCents } from './format-cents.ts';

export type RateAmount = Pick<RateTerms, 'basis' | 'amount'>;

/** "$250.00" or "0.55¢/L" */
export function formatRateAmount(t: TFunction, formatter: Formatter, { basis, amount }: RateAmount): string {
  return basis === 'per_load'
    ? formatter.formatMoney(amount)
    : t('imports.perLitre', { cents: formatCents(t, amount) });
}

/** A route's new amount, above the one that it replaces. */
export function RateChangeFigure({ rate, previous }: { rate: RateAmount; previous?: RateAmount }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Column align={useIsCompactLayout() ? 'flex-start' : 'flex-end'}>
      <Text weight="semibold" isTabular>
        {formatRateAmount(t, formatter, rate)}
      </Text>
      {previous && (
        <Text variant="secondary" color="textSecondary" isTabular>
          {t('imports.previousAmount', { amount: formatRateAmount(t, formatter, previous) })}
        </Text>
      )}
    </Column>
  );
}

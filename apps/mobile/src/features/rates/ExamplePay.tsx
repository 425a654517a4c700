import type { RateType } from '@fuel-fleet/domain/customer-prices';
import { subtractMoney } from '@fuel-fleet/domain/money';
import { calculateLoadPay } from '@fuel-fleet/domain/pay';
import type { RateTerms } from '@fuel-fleet/domain/rates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow.tsx';
import { PayBreakdownCard } from '../../components/PayBreakdownCard.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Card } from '../../ui/Card.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { typedAdjustmentSchema, typedRateAmountSchema, type RateFormHandle } from './rate-form-schema.ts';

const EXAMPLE_LITRES = 50_000;

interface RateComparison {
  type: RateType;
  /** The route's current customer price if `type` is 'rate', and its current driver rate otherwise. */
  oppositeTerms: RateTerms | undefined;
}

function ExampleAmounts({ type, terms, oppositeTerms }: RateComparison & { terms: RateTerms }): ReactNode {
  const { t } = useTranslation();
  const pay = calculateLoadPay(terms, EXAMPLE_LITRES);
  const oppositeAmount = oppositeTerms && calculateLoadPay(oppositeTerms, EXAMPLE_LITRES).payAmount;
  return (
    <>
      <PayBreakdownCard pay={pay} totalLabel={t(`fleet.rates.${type}.name`)} />
      {oppositeAmount !== undefined && (
        <Card>
          <AmountRow
            kind="total"
            label={t('fleet.rates.margin')}
            amount={
              type === 'rate'
                ? subtractMoney(oppositeAmount, pay.payAmount)
                : subtractMoney(pay.payAmount, oppositeAmount)
            }
          />
        </Card>
      )}
    </>
  );
}

/** What a typical load would pay or bill at the typed rate. A line without a valid amount is left out. */
export function ExamplePay({ form, type, oppositeTerms }: RateComparison & { form: RateFormHandle }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [basis, typedAmount, typedAdjustments] = useWatch({
    control: form.control,
    name: ['basis', 'amount', 'adjustments'],
  });
  const amount = typedRateAmountSchema.safeParse(typedAmount).data;
  const adjustments = typedAdjustments.flatMap((adjustment) => {
    const label = adjustment.label.trim() || t(`fleet.rates.${adjustment.kind}.label`);
    return typedAdjustmentSchema.safeParse({ ...adjustment, label }).data ?? [];
  });
  return (
    <>
      <SectionHeader
        title={t('fleet.rates.example')}
        detail={t('fleet.rates.exampleLoad', { litres: formatter.formatLitres(EXAMPLE_LITRES) })}
      />
      {amount === undefined ? (
        <Card>
          <Text color="textSecondary">{t(`fleet.rates.${type}.examplePrompt`)}</Text>
        </Card>
      ) : (
        <ExampleAmounts type={type} oppositeTerms={oppositeTerms} terms={{ basis, amount, adjustments }} />
      )}
    </>
  );
}

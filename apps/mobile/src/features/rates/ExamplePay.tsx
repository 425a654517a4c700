import { calculateLoadPay } from '@fuel-fleet/domain/pay';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PayBreakdownCard } from '../../components/PayBreakdownCard.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Card } from '../../ui/Card.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { typedAdjustmentSchema, typedRateAmountSchema, type RateFormHandle } from './rate-form-schema.ts';

const EXAMPLE_LITRES = 50_000;

/** What a typical load would pay at the typed rate. A line without a valid amount is left out. */
export function ExamplePay({ form }: { form: RateFormHandle }): ReactNode {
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
          <Text color="textSecondary">{t('fleet.rates.examplePrompt')}</Text>
        </Card>
      ) : (
        <PayBreakdownCard
          pay={calculateLoadPay({ basis, amount, adjustments }, EXAMPLE_LITRES)}
          totalLabel={t('fleet.rates.driverPay')}
        />
      )}
    </>
  );
}

import { accessorialPricesSchema, findDefaultAmount, type AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import { allowBlank } from '@fuel-fleet/domain/fields';
import { createNumberInputSchema, moneyInputSchema } from '@fuel-fleet/domain/number-input';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorState } from '../../components/ErrorState.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { useAccessorialPrices } from '../../data/queries/load-reports.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';

const EXAMPLE_WAIT = { kind: 'wait_time', minutes: 90 } as const;

const pricesFormSchema = z.object({
  waitTimeHourlyAmount: allowBlank(moneyInputSchema),
  freeWaitMinutes: allowBlank(createNumberInputSchema(0))
    .transform((minutes) => Number(minutes ?? 0))
    .pipe(accessorialPricesSchema.shape.freeWaitMinutes.unwrap()),
  splitDropAmount: allowBlank(moneyInputSchema),
});

function PricesForm({ prices }: { prices: AccessorialPrices }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { form, submission } = useCommandForm({
    schema: pricesFormSchema,
    defaultValues: {
      waitTimeHourlyAmount: formatter.formatNumberInput(prices.waitTimeHourlyAmount),
      freeWaitMinutes: formatter.formatNumberInput(prices.freeWaitMinutes),
      splitDropAmount: formatter.formatNumberInput(prices.splitDropAmount),
    },
    sendCommand: (api, body) => api.sendRequest('PUT', '/accessorial-prices', { body }),
    successMessage: t('approvals.pricing.saved'),
  });
  const typedPrices = pricesFormSchema.safeParse(useWatch({ control: form.control })).data;
  const exampleAmount = typedPrices && findDefaultAmount(EXAMPLE_WAIT, typedPrices);

  return (
    <FormScreen title={t('approvals.pricing.title')} submitLabel={t('common.save')} submission={submission}>
      <Text color="textSecondary">{t('approvals.pricing.explanation')}</Text>
      <FormTextField
        form={form}
        name="waitTimeHourlyAmount"
        nextName="freeWaitMinutes"
        label={t('approvals.pricing.waitTimeHourlyAmount')}
        hint={t('approvals.pricing.blankHint')}
        inputMode="decimal"
      />
      <FormTextField
        form={form}
        name="freeWaitMinutes"
        nextName="splitDropAmount"
        label={t('approvals.pricing.freeWaitMinutes')}
        hint={
          exampleAmount &&
          t('approvals.pricing.example', {
            minutes: EXAMPLE_WAIT.minutes,
            amount: formatter.formatMoney(exampleAmount),
          })
        }
        inputMode="numeric"
      />
      <FormTextField
        form={form}
        name="splitDropAmount"
        label={t('approvals.pricing.splitDropAmount')}
        hint={t('approvals.pricing.blankHint')}
        inputMode="decimal"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}

export function AccessorialPricesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useAccessorialPrices();
  if (data) {
    return <PricesForm prices={data.result} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('approvals.pricing.title')} isForm />}>
      <ScrollContent>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ListSkeleton rowCount={3} />}
      </ScrollContent>
    </Screen>
  );
}

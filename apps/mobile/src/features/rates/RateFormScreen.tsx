import { findEffectiveVersion } from '@fuel-fleet/domain/effective-dates';
import type { LoadRecord } from '@fuel-fleet/domain/loads';
import { buildRouteKey, type RateRecord, type Route } from '@fuel-fleet/domain/rates';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { useRecords } from '../../data/queries/records.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ExamplePay } from './ExamplePay.tsx';
import { rateFormSchema } from './rate-form-schema.ts';
import { RateAdjustmentFields } from './RateAdjustmentFields.tsx';
import { RateAmountFields } from './RateAmountFields.tsx';
import { RateHistory } from './RateHistory.tsx';
import { RateStartFields } from './RateStartFields.tsx';

interface RateFormProps {
  route: Route;
  rates: RateRecord[];
  submittedLoads: LoadRecord[];
}

function RouteSummary({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { terminals, stations, companies } = useReferenceData();
  const station = stations.get(route.stationId);
  const removed = t('common.removed');
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={RouteIcon} />}
        title={t('common.route', {
          terminal: terminals.get(route.terminalId)?.name ?? removed,
          station: station?.name ?? removed,
        })}
        subtitle={station && joinDetails(station.city, companies.get(station.companyId)?.name)}
      />
    </ListCard>
  );
}

function RateForm({ route, rates, submittedLoads }: RateFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { basis = 'per_load', amount = '', adjustments = [] } = findEffectiveVersion(rates, today) ?? {};
  const { form, submission } = useCommandForm({
    schema: rateFormSchema,
    defaultValues: { basis, amount, adjustments, effectiveFrom: today, includesEarlierLoads: false },
    sendCommand: (api, values) => api.sendRequest('POST', '/rates', { body: { ...route, ...values } }),
    successMessage: t('fleet.rates.saved'),
  });

  return (
    <FormScreen title={t('fleet.rates.formTitle')} submitLabel={t('fleet.rates.save')} submission={submission}>
      <RouteSummary route={route} />
      <RateAmountFields form={form} />
      <RateAdjustmentFields form={form} />
      <RateStartFields form={form} rates={rates} submittedLoads={submittedLoads} />
      <ExamplePay form={form} />
      {rates.length > 0 && <RateHistory rates={rates} />}
    </FormScreen>
  );
}

export function RateFormScreen({ route: { params } }: RouteProps<'RateForm'>): ReactNode {
  const { t } = useTranslation();
  const routeKey = buildRouteKey(params);
  const rates = useRecords('rate', routeKey);
  const submittedLoads = useLoads({ status: 'submitted' })?.filter((load) => buildRouteKey(load) === routeKey);
  if (rates === undefined || submittedLoads === undefined) {
    return <SkeletonScreen title={t('fleet.rates.formTitle')} isForm />;
  }
  return <RateForm key={routeKey} route={params} rates={rates} submittedLoads={submittedLoads} />;
}

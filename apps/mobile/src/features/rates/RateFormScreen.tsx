import { RATE_PATHS, type RateType } from '@fuel-fleet/domain/customer-prices';
import { findEffectiveVersion } from '@fuel-fleet/domain/effective-dates';
import type { LoadRecord } from '@fuel-fleet/domain/loads';
import { buildRouteKey, type RateTerms, type Route } from '@fuel-fleet/domain/rates';
import Banknote from 'lucide-react-native/icons/banknote';
import RouteIcon from 'lucide-react-native/icons/route';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ExamplePay } from './ExamplePay.tsx';
import { rateFormSchema } from './rate-form-schema.ts';
import { RateAdjustmentFields } from './RateAdjustmentFields.tsx';
import { RateAmountFields } from './RateAmountFields.tsx';
import { RateHistory } from './RateHistory.tsx';
import { RateStartFields } from './RateStartFields.tsx';
import { OPPOSITE_RATE_TYPES, useRouteRates, type RouteRates } from './use-route-rates.ts';

interface RateFormProps {
  route: Route;
  type: RateType;
  routeRates: RouteRates;
  submittedLoads: LoadRecord[];
}

interface RouteSummaryProps {
  route: Route;
  oppositeType: RateType;
  oppositeTerms: RateTerms | undefined;
}

/** The opposite form opens on top of this one, which keeps what was typed here. */
function RouteSummary({ route, oppositeType, oppositeTerms }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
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
      <ListRow
        leading={<IconTile tone="neutral" icon={oppositeType === 'rate' ? Banknote : Tag} />}
        title={t(`fleet.rates.${oppositeType}.name`)}
        subtitle={
          oppositeTerms === undefined
            ? t('fleet.rates.notSet')
            : t(`fleet.rates.terms.${oppositeTerms.basis}`, { amount: formatter.formatMoney(oppositeTerms.amount) })
        }
        onPress={() => navigation.push('RateForm', { ...route, type: oppositeType })}
      />
    </ListCard>
  );
}

function RateForm({ route, type, routeRates, submittedLoads }: RateFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const rates = routeRates[type];
  const oppositeType = OPPOSITE_RATE_TYPES[type];
  const oppositeTerms = findEffectiveVersion(routeRates[oppositeType], today);
  const { basis = 'per_load', amount, adjustments = [] } = findEffectiveVersion(rates, today) ?? {};
  const { form, submission } = useCommandForm({
    schema: rateFormSchema,
    defaultValues: {
      basis,
      amount: formatter.formatNumberInput(amount),
      adjustments: adjustments.map((line) => ({ ...line, amount: formatter.formatNumberInput(line.amount) })),
      effectiveFrom: today,
      includesEarlierLoads: false,
    },
    sendCommand: (api, values) => api.sendRequest('POST', RATE_PATHS[type], { body: { ...route, ...values } }),
    successMessage: t(`fleet.rates.${type}.saved`),
  });

  return (
    <FormScreen
      title={t(`fleet.rates.${type}.formTitle`)}
      submitLabel={t(`fleet.rates.${type}.save`)}
      submission={submission}
    >
      <RouteSummary route={route} oppositeType={oppositeType} oppositeTerms={oppositeTerms} />
      <RateAmountFields form={form} type={type} />
      <RateAdjustmentFields form={form} />
      <RateStartFields form={form} type={type} rates={rates} submittedLoads={submittedLoads} />
      <ExamplePay form={form} type={type} oppositeTerms={oppositeTerms} />
      {rates.length > 0 && <RateHistory rates={rates} />}
    </FormScreen>
  );
}

export function RateFormScreen({ route: { params } }: RouteProps<'RateForm'>): ReactNode {
  const { t } = useTranslation();
  const { type = 'rate', ...route } = params;
  const routeKey = buildRouteKey(route);
  const routeRates = useRouteRates(route);
  const submittedLoads = useLoads({ status: 'submitted' })?.filter((load) => buildRouteKey(load) === routeKey);
  if (routeRates === undefined || submittedLoads === undefined) {
    return <SkeletonScreen title={t(`fleet.rates.${type}.formTitle`)} isForm />;
  }
  return (
    <RateForm
      key={`${type}:${routeKey}`}
      route={route}
      type={type}
      routeRates={routeRates}
      submittedLoads={submittedLoads}
    />
  );
}

import type { AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import type { AuditEntry, LoadAction } from '@fuel-fleet/domain/audit';
import type { RateType } from '@fuel-fleet/domain/customer-prices';
import type { EffectiveDated } from '@fuel-fleet/domain/effective-dates';
import type { LoadInput } from '@fuel-fleet/domain/loads';
import type { RateRecord } from '@fuel-fleet/domain/rates';
import type { DriverTaxSettingRecord, TaxRateRecord } from '@fuel-fleet/domain/tax';
import Grid from 'lucide-react-native/icons/grid-3x3';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import { formatAdjustment } from '../../components/format-adjustment.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import type { ChangeDescription, DescriptionContext } from './change-description.ts';
import { listDecisionLines, LOAD_ACTION_APPEARANCES } from './load-actions.ts';
import { describeAdjustmentChange, describeWeekChange } from './payroll-descriptions.ts';

function formatStartDate({ t, formatter }: DescriptionContext, { effectiveFrom }: EffectiveDated): string | null {
  return effectiveFrom && t('approvals.filter.since', { date: formatter.formatDate(effectiveFrom) });
}

function describeLoadChange({ t, formatter, stations }: DescriptionContext, entry: AuditEntry): ChangeDescription {
  const action = entry.action as LoadAction;
  const { stationId, litres }: Partial<LoadInput> = entry.details;
  return {
    ...LOAD_ACTION_APPEARANCES[action],
    title: t(`approvals.audit.load.${action}`, { bolNumber: entry.bolNumber }),
    lines: [
      joinDetails(stationId && stations.get(stationId)?.name, litres !== undefined && formatter.formatLitres(litres)),
      ...listDecisionLines(t, formatter, { ...entry.details, action }),
    ],
  };
}

function describeRateChange(context: DescriptionContext, type: RateType, entry: AuditEntry): ChangeDescription {
  const { t, formatter, terminals, stations } = context;
  const rate = entry.details as RateRecord;
  const isDeleted = entry.action === 'deleted';
  const adjustmentTexts = rate.adjustments.map((adjustment) => formatAdjustment(formatter, adjustment));
  return {
    icon: Grid,
    tone: isDeleted ? 'danger' : 'primary',
    title: t(`approvals.audit.${type}.${isDeleted ? 'deleted' : 'set'}`),
    lines: [
      t('common.route', {
        terminal: terminals.get(rate.terminalId)?.name ?? t('common.removed'),
        station: stations.get(rate.stationId)?.name ?? t('common.removed'),
      }),
      joinDetails(
        t(`approvals.audit.rateTerms.${rate.basis}`, { amount: formatter.formatMoney(rate.amount) }),
        ...adjustmentTexts,
      ),
      formatStartDate(context, rate),
    ],
  };
}

function describeTaxRateChange(context: DescriptionContext, entry: AuditEntry): ChangeDescription {
  const { t, formatter } = context;
  const taxRate = entry.details as TaxRateRecord;
  const values = {
    taxKind: t(`common.taxKind.${taxRate.taxKind}`),
    percentage: formatter.formatPercentage(taxRate.hstRate),
  };
  return { icon: Percent, title: t('approvals.audit.taxRateSet', values), lines: [formatStartDate(context, taxRate)] };
}

function describeDriverTaxChange(context: DescriptionContext, entry: AuditEntry): ChangeDescription {
  const { t, users } = context;
  const setting = entry.details as DriverTaxSettingRecord;
  const registration = t(setting.hstRegistered ? 'approvals.audit.registered' : 'approvals.audit.notRegistered');
  return {
    icon: Percent,
    title: t('approvals.audit.driverTaxSet', { name: users.get(setting.driverId)?.fullName ?? t('common.removed') }),
    lines: [
      joinDetails(registration, setting.hstNumber, setting.isZeroRated && t('approvals.audit.zeroRated')),
      formatStartDate(context, setting),
    ],
  };
}

function describePricesChange({ t, formatter }: DescriptionContext, entry: AuditEntry): ChangeDescription {
  const { waitTimeHourlyAmount, freeWaitMinutes, splitDropAmount } = entry.details as AccessorialPrices;
  return {
    icon: HandCoins,
    title: t('approvals.audit.pricesSet'),
    lines: [
      waitTimeHourlyAmount &&
        t('approvals.audit.waitTimePrice', {
          amount: formatter.formatMoney(waitTimeHourlyAmount),
          minutes: freeWaitMinutes,
        }),
      splitDropAmount &&
        t('approvals.audit.labelledAmount', {
          label: t('loads.extras.kind.split_drop'),
          amount: formatter.formatMoney(splitDropAmount),
        }),
    ],
  };
}

export function describeAuditEntry(context: DescriptionContext, entry: AuditEntry): ChangeDescription {
  switch (entry.recordType) {
    case 'load':
      return describeLoadChange(context, entry);
    case 'rate':
    case 'customer_price':
      return describeRateChange(context, entry.recordType, entry);
    case 'tax_rate':
      return describeTaxRateChange(context, entry);
    case 'driver_tax_setting':
      return describeDriverTaxChange(context, entry);
    case 'pay_adjustment':
      return describeAdjustmentChange(context, entry);
    case 'pay_week':
      return describeWeekChange(context, entry);
    case 'accessorial_prices':
      return describePricesChange(context, entry);
    default:
      // A newer server can record a type that this version of the app does not know.
      return { icon: Pencil, tone: 'neutral', title: context.t('approvals.audit.unknown'), lines: [] };
  }
}

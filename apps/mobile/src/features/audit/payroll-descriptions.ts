import type { AuditEntry } from '@fuel-fleet/domain/audit';
import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Money } from '@fuel-fleet/domain/money';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { formatAdjustment } from '../../components/format-adjustment.ts';
import type { ChangeDescription, DescriptionContext } from './change-description.ts';

const WEEK_APPEARANCES = {
  closed: { icon: Lock, tone: 'primary' },
  reopened: { icon: LockOpen, tone: 'warning' },
  paid: { icon: CalendarCheck, tone: 'success' },
} as const;

interface WeekDetails {
  weekStart: LocalDate;
  total?: Money;
  paidOn?: LocalDate;
  reason?: string;
  voidedNumbers?: number[];
}

export function describeWeekChange({ t, formatter }: DescriptionContext, entry: AuditEntry): ChangeDescription {
  const action = entry.action as keyof typeof WEEK_APPEARANCES;
  const { weekStart, total, paidOn, reason, voidedNumbers } = entry.details as WeekDetails;
  return {
    ...WEEK_APPEARANCES[action],
    title: t(`approvals.audit.week.${action}`, { week: formatter.formatWeek(weekStart) }),
    lines: [
      total && t('approvals.audit.weekTotal', { amount: formatter.formatMoney(total) }),
      paidOn && t('approvals.audit.paidOn', { date: formatter.formatDate(paidOn) }),
      voidedNumbers && t('approvals.audit.statementsVoided', { count: voidedNumbers.length }),
      reason && t('approvals.history.reason', { reason }),
    ],
  };
}

export function describeAdjustmentChange(
  { t, formatter, users }: DescriptionContext,
  entry: AuditEntry,
): ChangeDescription {
  const action = entry.action as 'created' | 'edited' | 'deleted';
  const adjustment = entry.details as PayAdjustmentRecord & { weekCount: number };
  const { kind, driverId, weekStart, weekCount } = adjustment;
  return {
    icon: Banknote,
    tone: action === 'deleted' ? 'danger' : 'primary',
    title: t(`approvals.audit.${kind}.${action}`, { name: users.get(driverId)?.fullName ?? t('common.removed') }),
    lines: [
      formatAdjustment(formatter, adjustment),
      t('approvals.audit.adjustedWeeks', { count: weekCount, week: formatter.formatWeek(weekStart) }),
    ],
  };
}

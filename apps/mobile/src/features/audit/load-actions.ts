import type { LoadAction, LoadHistoryEntry } from '@fuel-fleet/domain/audit';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import X from 'lucide-react-native/icons/x';
import type { Formatter } from '../../i18n/formatter.ts';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/tokens.ts';

export const LOAD_ACTION_APPEARANCES: Record<LoadAction, { icon: IconComponent; tone: Tone }> = {
  created: { icon: Truck, tone: 'primary' },
  entered: { icon: UserRoundPen, tone: 'primary' },
  edited: { icon: Pencil, tone: 'info' },
  stale_edit: { icon: Pencil, tone: 'warning' },
  resubmitted: { icon: Send, tone: 'info' },
  deleted: { icon: Trash, tone: 'danger' },
  approved: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  reopened: { icon: Undo, tone: 'warning' },
};

/** Describes the pay and the reason of a broker's decision. Returns no lines for any other action. */
export function listDecisionLines(
  t: TFunction,
  formatter: Formatter,
  { action, payAmount, payWeekStart, reason }: Partial<LoadHistoryEntry>,
): string[] {
  const lines: string[] = [];
  if (payAmount !== undefined && payWeekStart !== undefined) {
    const values = { pay: formatter.formatMoney(payAmount), week: formatter.formatWeek(payWeekStart) };
    lines.push(t(action === 'reopened' ? 'approvals.history.payWithdrawn' : 'approvals.history.pay', values));
  }
  if (reason !== undefined) {
    lines.push(t('approvals.history.reason', { reason }));
  }
  return lines;
}

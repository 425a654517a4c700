import { findStandardCategory, type ExpenseRecord, type StandardExpenseCategory } from '@fuel-fleet/domain/expenses';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import Milestone from 'lucide-react-native/icons/milestone';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountRow.tsx';
import { getCategoryName } from '../../components/expense-category-name.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { IconTile, type IconComponent } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';

const CATEGORY_ICONS: Record<StandardExpenseCategory, IconComponent> = {
  fuel: Fuel,
  repairs: Wrench,
  insurance: ShieldCheck,
  tolls: Milestone,
  permits: FileText,
  lease: Truck,
  other: Receipt,
};

export function ExpenseRow({ expense }: { expense: ExpenseRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const truck = useReferenceData().trucks.get(expense.truckId ?? '');
  const details = joinDetails(
    formatter.formatPattern(expense.date, t('format.datePattern')),
    truck && t('common.unit', { unitNumber: truck.unitNumber }),
    expense.receiptPath && t('insights.expenses.receipt'),
  );
  return (
    <ListRow
      leading={!isNarrowLayout && <IconTile icon={CATEGORY_ICONS[findStandardCategory(expense.category) ?? 'other']} />}
      title={getCategoryName(t, expense.category)}
      subtitle={expense.notes === null ? details : `${details}\n${expense.notes}`}
      trailing={<AmountText amount={expense.amount} />}
      hasChevron={false}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
    />
  );
}

import { addDays } from '@fuel-fleet/domain/calendar';
import type { ExpenseRecord } from '@fuel-fleet/domain/expenses';
import Receipt from 'lucide-react-native/icons/receipt';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormSelectField, FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { PhotoField } from '../../components/photos/PhotoField.tsx';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useCommandButton } from '../../components/use-command-button.ts';
import { useFleetTruckOptions } from '../../components/use-fleet-truck-options.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useDatedRecords } from '../../data/queries/dated-records.ts';
import { useRecord } from '../../data/queries/records.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { listCategoryOptions } from './expense-categories.ts';
import { NEW_CATEGORY, useExpenseForm, type ExpenseFormHandle } from './use-expense-form.ts';

/** A fleet's own category is offered for this long after its last use, which covers a yearly cost. */
const CATEGORY_HISTORY_DAYS = 400;

function CategoryFields({ form, expense }: { form: ExpenseFormHandle; expense?: ExpenseRecord }): ReactNode {
  const { t } = useTranslation();
  const category = useWatch({ control: form.control, name: 'category' });
  const recentExpenses = useDatedRecords('expense', addDays(useToday(), -CATEGORY_HISTORY_DAYS)) ?? [];
  const usedCategories = recentExpenses.concat(expense ?? []).map((record) => record.category);
  return (
    <>
      <FormSelectField
        form={form}
        name="category"
        label={t('insights.expenses.category')}
        options={[
          ...listCategoryOptions(t, usedCategories),
          { value: NEW_CATEGORY, label: t('insights.expenses.newCategory') },
        ]}
      />
      {category === NEW_CATEGORY && (
        <FormTextField form={form} name="newCategory" label={t('insights.expenses.categoryName')} />
      )}
    </>
  );
}

function ReceiptField({ form }: { form: ExpenseFormHandle }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'receiptPath' });
  return (
    <>
      <SectionHeader title={t('insights.expenses.receipt')} detail={t('insights.expenses.optional')} />
      <PhotoField
        photoPaths={field.value ? [field.value] : []}
        maxCount={1}
        onChange={([receiptPath = null]) => field.onChange(receiptPath)}
      />
    </>
  );
}

function DeleteExpenseButton({ expense }: { expense: ExpenseRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const buttonProps = useCommandButton({
    confirmation: {
      title: t('insights.expenses.deleteTitle', { amount: formatter.formatMoney(expense.amount) }),
      message: t('insights.expenses.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', `/expenses/${expense.id}`),
    successMessage: t('insights.expenses.deleted'),
    onSuccess: () => navigation.goBack(),
  });
  return <Button {...buttonProps} variant="danger" isCompact icon={Trash} label={t('insights.expenses.delete')} />;
}

function ExpenseForm({ expense }: { expense?: ExpenseRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const today = useToday();
  const truckOptions = useFleetTruckOptions((truck) => truck.active || truck.id === expense?.truckId);
  const { form, submission } = useExpenseForm(expense);
  const requestId = expense?.repairRequestId;
  return (
    <FormScreen
      title={t(expense === undefined ? 'insights.expenses.newTitle' : 'insights.expenses.editTitle')}
      submitLabel={t('insights.expenses.save')}
      submission={submission}
    >
      {requestId ? (
        <Banner
          tone="info"
          icon={Wrench}
          title={t('insights.expenses.fromRepairTitle', { amount: formatter.formatMoney(expense.amount) })}
          message={t('insights.expenses.fromRepairMessage')}
          // A change to the repair would leave this form with a stale amount.
          onPress={() => navigation.replace('RepairRequest', { requestId })}
        />
      ) : (
        <>
          <FormTextField
            form={form}
            name="amount"
            label={t('insights.expenses.amount')}
            inputMode="decimal"
            autoFocus={!expense}
            isFigure
          />
          <FormSelectField
            form={form}
            name="truckId"
            label={t('insights.expenses.truck')}
            options={[{ value: '', label: t('insights.expenses.noTruck') }, ...truckOptions]}
          />
        </>
      )}
      <CategoryFields form={form} expense={expense} />
      <FormDateField form={form} name="date" mode="date" label={t('insights.expenses.date')} maximumValue={today} />
      <FormTextField form={form} name="notes" label={t('insights.expenses.notes')} multiline />
      <ReceiptField form={form} />
      {expense !== undefined && !requestId && <DeleteExpenseButton expense={expense} />}
    </FormScreen>
  );
}

function StoredExpenseForm({ expenseId }: { expenseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const expense = useRecord('expense', expenseId);
  const title = t('insights.expenses.editTitle');
  if (expense === null) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <ScrollContent>
          <EmptyState icon={Receipt} tone="neutral" title={t('insights.expenses.missingTitle')}>
            <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return expense === undefined ? <SkeletonScreen title={title} isForm /> : <ExpenseForm expense={expense} />;
}

export function ExpenseFormScreen({ route: { params } }: RouteProps<'ExpenseForm'>): ReactNode {
  return params === undefined ? <ExpenseForm /> : <StoredExpenseForm expenseId={params.expenseId} />;
}

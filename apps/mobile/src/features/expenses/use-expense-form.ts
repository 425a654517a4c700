import { expenseInputSchema, type ExpenseRecord } from '@fuel-fleet/domain/expenses';
import { allowBlank } from '@fuel-fleet/domain/fields';
import { moneyInputSchema } from '@fuel-fleet/domain/number-input';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import type { z } from 'zod';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import type { Submission } from '../../components/forms/use-submittable-form.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { uploadOriginals } from '../../data/uploads/upload-originals.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';

/** The value of `category` that selects the text typed in `newCategory`. */
export const NEW_CATEGORY = '(new category)';

const { amount: amountSchema, category: categorySchema } = expenseInputSchema.shape;

const expenseFormSchema = expenseInputSchema
  .extend({ amount: moneyInputSchema.pipe(amountSchema), newCategory: allowBlank(categorySchema) })
  .refine((values) => values.category !== NEW_CATEGORY || values.newCategory !== null, {
    path: ['newCategory'],
    error: 'REQUIRED',
  });

export type ExpenseFormHandle = UseFormReturn<
  z.input<typeof expenseFormSchema>,
  unknown,
  z.output<typeof expenseFormSchema>
>;

export function useExpenseForm(expense: ExpenseRecord | undefined): {
  form: ExpenseFormHandle;
  submission: Submission;
} {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const [newExpenseId] = useState(() => generateUuid());
  const amount = useFormatter().formatNumberInput(expense?.amount);
  const { category = '', date = today, truckId, notes, receiptPath = null } = expense ?? {};
  return useCommandForm({
    schema: expenseFormSchema,
    defaultValues: { amount, category, newCategory: '', date, truckId: truckId ?? '', notes: notes ?? '', receiptPath },
    async sendCommand(api, { newCategory, ...values }) {
      const body = { ...values, category: values.category === NEW_CATEGORY ? newCategory : values.category };
      if (body.receiptPath !== null && body.receiptPath !== receiptPath) {
        await uploadOriginals(account, [body.receiptPath]);
      }
      return expense === undefined
        ? api.sendRequest('POST', '/expenses', { body: { ...body, id: newExpenseId } })
        : api.sendRequest('PUT', `/expenses/${expense.id}`, { body });
    },
    successMessage: t('insights.expenses.saved'),
  });
}

import { z } from 'zod';
import { allowBlank, createTextSchema, idSchema, localDateSchema, moneySchema } from './fields.ts';
import { filePathSchema } from './files.ts';
import { ZERO_MONEY } from './money.ts';

/** The categories that the app offers and translates. Any other text is also a category. */
export const STANDARD_EXPENSE_CATEGORIES = [
  'fuel',
  'repairs',
  'insurance',
  'tolls',
  'permits',
  'lease',
  'other',
] as const;
export type StandardExpenseCategory = (typeof STANDARD_EXPENSE_CATEGORIES)[number];

export const expenseInputSchema = z.object({
  category: createTextSchema(60),
  amount: moneySchema.refine((amount) => amount !== ZERO_MONEY, 'EXPENSE_AMOUNT_ZERO'),
  date: localDateSchema,
  truckId: allowBlank(idSchema),
  notes: allowBlank(createTextSchema(1000)),
  receiptPath: allowBlank(filePathSchema),
});
export type ExpenseInput = z.infer<typeof expenseInputSchema>;

/** With a client-generated `id`, a retry after a lost response creates no second expense. */
export const newExpenseSchema = expenseInputSchema.extend({ id: idSchema.optional() });
export type NewExpense = z.infer<typeof newExpenseSchema>;

/** Only brokers receive these. */
export interface ExpenseRecord extends ExpenseInput {
  type: 'expense';
  id: string;
  orgId: string;
  /** The repair request whose invoice this is. That request decides `amount` and `truckId`. */
  repairRequestId: string | null;
}

export type ExpenseSyncRecord = ExpenseRecord;

/** Categories that differ only in letter case are one category. */
export function buildCategoryKey(category: string): string {
  return category.toLowerCase();
}

export function findStandardCategory(category: string): StandardExpenseCategory | undefined {
  return STANDARD_EXPENSE_CATEGORIES.find((standardCategory) => standardCategory === buildCategoryKey(category));
}

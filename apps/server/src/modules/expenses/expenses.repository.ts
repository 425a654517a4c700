import type { ExpenseRecord } from '@fuel-fleet/domain/expenses';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export type ExpenseValues = Omit<ExpenseRecord, 'type' | 'orgId'>;

/** Lists the expenses whose `column` has one of `values`. */
export async function listExpenses(
  { transaction, orgId }: TenantScope,
  column: 'id' | 'repairRequestId',
  values: string[],
): Promise<ExpenseRecord[]> {
  const rows = await transaction
    .selectFrom('expenses')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny(column, values))
    .execute();
  return rows.map((row) => ({ type: 'expense', ...row }));
}

export async function upsertExpense(
  { transaction, orgId }: TenantScope,
  values: ExpenseValues,
): Promise<ExpenseRecord> {
  const row = await transaction
    .insertInto('expenses')
    .values({ ...values, orgId })
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { type: 'expense', ...row };
}

/** An existing expense takes only `amount` and `truckId`, so it keeps the broker's edits to its other fields. */
export async function upsertRepairExpense(
  { transaction, orgId }: TenantScope,
  values: Omit<ExpenseValues, 'id' | 'receiptPath'>,
): Promise<void> {
  const { amount, truckId } = values;
  await transaction
    .insertInto('expenses')
    .values({ ...values, orgId })
    .onConflict((conflict) => conflict.columns(['orgId', 'repairRequestId']).doUpdateSet({ amount, truckId }))
    .execute();
}

export async function deleteExpense({ transaction, orgId }: TenantScope, id: string): Promise<void> {
  await transaction.deleteFrom('expenses').where('orgId', '=', orgId).where('id', '=', id).execute();
}

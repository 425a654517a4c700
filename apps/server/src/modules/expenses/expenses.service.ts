import { randomUUID } from 'node:crypto';
import { getLocalDate, type Instant } from '@fuel-fleet/domain/calendar';
import type { ExpenseInput, ExpenseRecord, NewExpense, StandardExpenseCategory } from '@fuel-fleet/domain/expenses';
import { isZeroAmount } from '@fuel-fleet/domain/money';
import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { assertFilesOwned, claimFiles, replaceFileReferences } from '../files/file-references.service.ts';
import { listFleetRows } from '../fleet/fleet.repository.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { deleteExpense, listExpenses, upsertExpense, upsertRepairExpense } from './expenses.repository.ts';

const REPAIR_CATEGORY: StandardExpenseCategory = 'repairs';

async function getExpense(scope: TenantScope, id: string): Promise<ExpenseRecord> {
  const [expense] = await listExpenses(scope, 'id', [id]);
  if (expense === undefined) {
    throw new NotFoundError(`No expense with id=${id}`);
  }
  return expense;
}

function assertNotFromRepair({ id, repairRequestId }: ExpenseRecord): void {
  if (repairRequestId !== null) {
    throw new ConflictError('EXPENSE_FROM_REPAIR', `Expense id=${id} derives from repairRequestId=${repairRequestId}`);
  }
}

async function saveExpense(
  { scope, caller, now }: { scope: TenantScope; caller: Caller; now: Instant },
  id: string,
  input: ExpenseInput,
  stored: ExpenseRecord | undefined,
): Promise<ExpenseRecord> {
  const { amount, truckId, receiptPath } = input;
  if (stored !== undefined && (amount !== stored.amount || truckId !== stored.truckId)) {
    assertNotFromRepair(stored);
  }
  if (truckId !== null && (await listFleetRows(scope, 'truck', [truckId])).length === 0) {
    throw new ValidationError({ truckId: 'REFERENCE_NOT_FOUND' });
  }
  const filePaths = receiptPath === null ? [] : [receiptPath];
  // An edit may keep a receipt that another broker uploaded.
  if (receiptPath !== stored?.receiptPath) {
    assertFilesOwned(filePaths, await claimFiles(scope, caller.userId, filePaths, now));
  }
  await replaceFileReferences(scope, 'expense', [{ id, filePaths }]);
  return upsertExpense(scope, { ...input, id, repairRequestId: stored?.repairRequestId ?? null });
}

async function deleteExpenseWithReceipt(scope: TenantScope, id: string): Promise<void> {
  await replaceFileReferences(scope, 'expense', [{ id, filePaths: [] }]);
  await deleteExpense(scope, id);
}

export function createExpense(
  { database, clock }: Dependencies,
  caller: Caller,
  { id = randomUUID(), ...input }: NewExpense,
): Promise<ExpenseRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const [stored] = await listExpenses(scope, 'id', [id]);
    return saveExpense({ scope, caller, now: clock.getNow() }, id, input, stored);
  });
}

export function editExpense(
  { database, clock }: Dependencies,
  caller: Caller,
  id: string,
  input: ExpenseInput,
): Promise<ExpenseRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) =>
    saveExpense({ scope, caller, now: clock.getNow() }, id, input, await getExpense(scope, id)),
  );
}

export function removeExpense({ database }: Dependencies, caller: Caller, id: string): Promise<void> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    assertNotFromRepair(await getExpense(scope, id));
    await deleteExpenseWithReceipt(scope, id);
  });
}

/** Leaves `request` with one expense if it is done with a positive invoice amount, and with none otherwise. */
export async function reconcileRepairExpense(scope: TenantScope, request: RepairRequestRecord): Promise<void> {
  const { id: repairRequestId, truckId, description, invoiceAmount, completedAt } = request;
  if (completedAt === null || invoiceAmount === null || isZeroAmount(invoiceAmount)) {
    const [expense] = await listExpenses(scope, 'repairRequestId', [repairRequestId]);
    if (expense !== undefined) {
      await deleteExpenseWithReceipt(scope, expense.id);
    }
    return;
  }
  const timeZone = await getTimeZone(scope);
  await upsertRepairExpense(scope, {
    repairRequestId,
    truckId,
    category: REPAIR_CATEGORY,
    amount: invoiceAmount,
    date: getLocalDate(completedAt, timeZone),
    notes: description,
  });
}

import type { ExpenseSyncRecord } from '@fuel-fleet/domain/expenses';
import type { RecordReaders } from '../sync/record-reader.ts';
import { listExpenses } from './expenses.repository.ts';

export const EXPENSE_READERS: RecordReaders<ExpenseSyncRecord['type']> = {
  expense: { roles: ['broker'], listVisibleRecords: (scope, ids) => listExpenses(scope, 'id', ids) },
};

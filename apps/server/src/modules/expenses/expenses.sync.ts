import type { ExpenseSyncRecord } from '@fuel-fleet/domain/expenses';
import type { RecordReaders } from '../sync/record-reader.ts';

export const EXPENSE_READERS: RecordReaders<ExpenseSyncRecord['type']> = {};

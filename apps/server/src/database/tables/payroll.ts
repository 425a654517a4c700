import type { Instant } from '@fuel-fleet/domain/calendar';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import type { PayLines, PayStatementRecord } from '@fuel-fleet/domain/pay-statements';
import type { Generated, JSONColumnType } from 'kysely';

export interface PayrollTables {
  payAdjustments: Omit<PayAdjustmentRecord, 'type' | 'id'> & { id: Generated<string> };
  payStatements: Omit<PayStatementRecord, 'type' | 'id'> & {
    id: Generated<string>;
    lines: JSONColumnType<PayLines>;
    voidedAt: Instant | null;
  };
}

import { z } from 'zod';
import type { Instant, LocalDate } from './calendar.ts';
import type { LoadInput } from './loads.ts';
import type { Money } from './money.ts';
import { createCursorSchema, pageLimitSchema } from './paging.ts';

export const auditRecordTypeSchema = z.enum([
  'load',
  'rate',
  'customer_price',
  'pay_adjustment',
  'pay_week',
  'tax_rate',
  'driver_tax_setting',
  'accessorial_prices',
]);
export type AuditRecordType = z.infer<typeof auditRecordTypeSchema>;

export const auditQuerySchema = z.object({
  recordType: auditRecordTypeSchema.optional(),
  cursor: createCursorSchema(z.string().regex(/^\d{1,18}$/)).optional(),
  limit: pageLimitSchema,
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

/** Only brokers receive these. */
export interface AuditEntry {
  id: string;
  actorId: string;
  /** Null when the user no longer exists. */
  actorName: string | null;
  recordType: string;
  recordId: string;
  action: string;
  /** The values that the change set. */
  details: object;
  /** The load's current BOL number. Null for other record types. */
  bolNumber: string | null;
  createdAt: Instant;
}

/** 'entered' is a broker's entry for a driver. 'stale_edit' is an edit made before the driver received a rejection. */
export type LoadAction =
  'created' | 'entered' | 'edited' | 'stale_edit' | 'resubmitted' | 'deleted' | 'approved' | 'rejected' | 'reopened';

/** What a load's driver may know about one of its audit entries. */
export interface LoadHistoryEntry extends Pick<AuditEntry, 'id' | 'actorName' | 'createdAt'> {
  action: LoadAction;
  /** The entered fields after the change. Absent on a broker's decision. */
  input?: LoadInput;
  reason?: string;
  /** The pay that an approval stored or a reopening withdrew. */
  payAmount?: Money;
  payWeekStart?: LocalDate;
}

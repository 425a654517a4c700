import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { allowBlank, createTextSchema, creationSchema, idSchema, moneySchema } from './fields.ts';
import type { Money } from './money.ts';

export const repairStatusSchema = z.enum(['open', 'accepted', 'done']);
export type RepairStatus = z.infer<typeof repairStatusSchema>;

export const repairRequestInputSchema = z.object({
  truckId: idSchema,
  description: createTextSchema(1000),
  mechanicId: allowBlank(idSchema),
});
export type RepairRequestInput = z.infer<typeof repairRequestInputSchema>;

export const newRepairRequestSchema = creationSchema.extend(repairRequestInputSchema.shape);
export type NewRepairRequest = z.infer<typeof newRepairRequestSchema>;

export const repairStatusChangeSchema = z
  .object({ status: repairStatusSchema, invoiceAmount: allowBlank(moneySchema) })
  .refine((change) => change.status === 'done' || change.invoiceAmount === null, {
    path: ['invoiceAmount'],
    error: 'INVALID',
  });
export type RepairStatusChange = z.infer<typeof repairStatusChangeSchema>;

export interface RepairRequestRecord extends RepairRequestInput {
  type: 'repair_request';
  id: string;
  orgId: string;
  /** `unitNumber` and `plate` are the truck's, because mechanics receive no `truck` records. */
  unitNumber: string;
  plate: string;
  status: RepairStatus;
  /** Null unless `status` is 'done'. */
  invoiceAmount: Money | null;
  createdAt: Instant;
  completedAt: Instant | null;
}

export type RepairSyncRecord = RepairRequestRecord;

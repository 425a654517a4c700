import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { listUniqueValues } from './collections.ts';
import { allowBlank, idSchema, nameSchema, phoneSchema } from './fields.ts';

const MAX_MEMBER_ZONES = 200;

export const memberInputSchema = z.object({
  fullName: nameSchema,
  phone: allowBlank(phoneSchema).unwrap(),
  zoneIds: z
    .array(idSchema)
    .max(MAX_MEMBER_ZONES, 'TOO_MANY')
    .transform((zoneIds) => listUniqueValues(zoneIds)),
});
export const memberUpdateSchema = memberInputSchema.partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export interface MemberSyncStatus {
  /** Null when no phone of the member has pulled yet. */
  lastSyncedAt: Instant | null;
}

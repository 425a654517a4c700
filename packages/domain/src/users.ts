import { z } from 'zod';
import { listUniqueValues } from './collections.ts';
import { allowBlank, idSchema, nameSchema, phoneSchema } from './fields.ts';

export const roleSchema = z.enum(['broker', 'driver', 'mechanic']);
export type Role = z.infer<typeof roleSchema>;

/** All that users may change about themselves. Any other field is refused. */
export const profileSchema = z.strictObject({
  fullName: nameSchema,
  // Without its default of null, which would erase the number in a partial change.
  phone: allowBlank(phoneSchema).unwrap(),
  zoneIds: z
    .array(idSchema)
    .max(200, 'TOO_MANY')
    .transform((ids) => listUniqueValues(ids)),
});
export const profileChangesSchema = profileSchema.partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export interface UserRecord {
  type: 'user';
  id: string;
  orgId: string;
  role: Role;
  fullName: string;
  email: string;
  phone: string | null;
  zoneIds: string[];
  /** The newest setting. Pay uses the `driver_tax_setting` record that is effective in its week. */
  hstRegistered: boolean;
  active: boolean;
}

/** All that a driver receives about another active driver. */
export interface ColleagueRecord {
  type: 'colleague';
  id: string;
  fullName: string;
}

/** All that a driver or mechanic receives about an active broker. */
export interface BrokerContactRecord {
  type: 'broker_contact';
  id: string;
  fullName: string;
}

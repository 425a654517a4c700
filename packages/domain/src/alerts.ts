import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { listUniqueValues } from './collections.ts';
import { createTextSchema, idSchema, instantSchema } from './fields.ts';
import type { PushSettingsRecord } from './push.ts';
import type { UserRecord } from './users.ts';

export const alertTypeSchema = z.enum(['rack_down', 'arm_issue', 'road_closure', 'other'], 'REQUIRED');
export type AlertType = z.infer<typeof alertTypeSchema>;

const alertInputSchema = z.object({
  alertType: alertTypeSchema,
  title: createTextSchema(120),
  body: createTextSchema(2000),
  /** Empty for an alert to the whole fleet. */
  zoneIds: z
    .array(idSchema, 'REQUIRED')
    .max(200, 'TOO_MANY')
    .transform((zoneIds) => listUniqueValues(zoneIds)),
  expiresAt: instantSchema,
});
export type AlertInput = z.infer<typeof alertInputSchema>;

/** A client-generated `id` makes a repeated request idempotent. */
export const publishAlertSchema = alertInputSchema.extend({ id: idSchema.optional() });
export type PublishAlertInput = z.infer<typeof publishAlertSchema>;

/** `notifiesAgain` also sends a push to the members that the alert had already reached. */
export const editAlertSchema = alertInputSchema.extend({ notifiesAgain: z.boolean().default(false) });
export type EditAlertInput = z.infer<typeof editAlertSchema>;

export interface AlertRecord extends AlertInput {
  type: 'alert';
  id: string;
  orgId: string;
  /** When true, `expiresAt` is the time at which a broker ended the alert. */
  isEndedEarly: boolean;
  createdBy: string;
  createdAt: Instant;
  /** Null until the first edit. */
  editedAt: Instant | null;
}

export type AlertSyncRecord = AlertRecord | PushSettingsRecord;

/** An alert that a broker ended is inactive even where `now` lags the server's clock. */
export function isAlertActive(alert: Pick<AlertRecord, 'expiresAt' | 'isEndedEarly'>, now: Instant): boolean {
  return !alert.isEndedEarly && now < alert.expiresAt;
}

/** The one audience rule, for the feed and for pushes. A member with no zones gets every alert. */
export function isAlertInZones(alertZoneIds: readonly string[], memberZoneIds: readonly string[]): boolean {
  return (
    alertZoneIds.length === 0 ||
    memberZoneIds.length === 0 ||
    alertZoneIds.some((zoneId) => memberZoneIds.includes(zoneId))
  );
}

/** The active members that an alert for `zoneIds` reaches, other than its sender. */
export function listAlertRecipients(members: UserRecord[], zoneIds: string[], senderId: string): UserRecord[] {
  return members.filter((member) => member.active && member.id !== senderId && isAlertInZones(zoneIds, member.zoneIds));
}

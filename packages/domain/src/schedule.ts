import { z } from 'zod';
import { idSchema, weekStartSchema } from './fields.ts';
import type { ScheduleRequestRecord } from './schedule-requests.ts';
import type { ShiftRecord, ShiftTemplateRecord } from './shifts.ts';

export type ScheduleSyncRecord = ShiftRecord | ShiftTemplateRecord | ScheduleRequestRecord;

/** How many e-mails the server sends at once. Mail servers limit concurrent connections. */
export const EMAIL_CONCURRENCY = 3;

export const scheduleEmailSchema = z.object({
  weekStart: weekStartSchema,
  driverIds: z.array(idSchema).min(1, 'REQUIRED').max(200, 'TOO_MANY'),
});
export type ScheduleEmailInput = z.infer<typeof scheduleEmailSchema>;

export interface ScheduleEmailResult {
  driverId: string;
  isSent: boolean;
}

export interface ScheduleEmailResponse {
  results: ScheduleEmailResult[];
}

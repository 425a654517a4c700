import { z } from 'zod';
import { countMillisecondsBetween, DAY_MS, type Instant, type LocalDate } from './calendar.ts';
import { nameSchema } from './fields.ts';
import type { Decimal } from './money.ts';
import { provinceSchema, timeZoneSchema, type Province } from './provinces.ts';

export const TRIAL_DAYS = 30;
const TRIAL_WARNING_DAYS = 7;

export const organisationInputSchema = z.object({
  name: nameSchema,
  province: provinceSchema,
  timeZone: z.string('REQUIRED').pipe(timeZoneSchema),
});
export const organisationUpdateSchema = organisationInputSchema.partial();
export type OrganisationUpdate = z.infer<typeof organisationUpdateSchema>;

export type SubscriptionStatus = 'trial' | 'active' | 'past_due' | 'canceled';

export interface OrganisationRecord {
  type: 'organisation';
  id: string;
  name: string;
  province: Province;
  timeZone: string;
  /** The newest rate. Pay uses the `tax_rate` record that is effective in its week. Absent for a mechanic. */
  hstRate?: Decimal;
  /** Every earlier pay week is closed. Null until a week has been closed, and for a mechanic. */
  firstOpenWeekStart: LocalDate | null;
  subscriptionStatus: SubscriptionStatus;
  trialEndsAt: Instant;
  createdAt: Instant;
}

export type Subscription = Pick<OrganisationRecord, 'subscriptionStatus' | 'trialEndsAt'>;

export function isSubscriptionReadOnly(subscription: Subscription, now: Instant): boolean {
  return subscription.subscriptionStatus !== 'active' && now >= subscription.trialEndsAt;
}

/** A part of a day counts as a day, so the result is 0 only once the trial has ended. */
export function countTrialDaysLeft({ trialEndsAt }: Subscription, now: Instant): number {
  return Math.max(0, Math.ceil(countMillisecondsBetween(now, trialEndsAt) / DAY_MS));
}

export function isTrialEnding(subscription: Subscription, now: Instant): boolean {
  const daysLeft = countTrialDaysLeft(subscription, now);
  return subscription.subscriptionStatus === 'trial' && daysLeft > 0 && daysLeft <= TRIAL_WARNING_DAYS;
}

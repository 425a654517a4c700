import { z } from 'zod';
import type { LocalDate } from './calendar.ts';
import { createTextSchema, emailSchema, moneySchema, nameSchema } from './fields.ts';
import { isZeroAmount, type Money } from './money.ts';
import type { SubscriptionStatus } from './organisation.ts';
import { provinceSchema } from './provinces.ts';

export const PAYMENT_TERM_DAYS = 30;

export const billingPlanSchema = z.object({
  id: createTextSchema(40),
  name: nameSchema,
  description: createTextSchema(200).optional(),
  frenchDescription: createTextSchema(200).optional(),
  /** Before sales tax. */
  monthlyPrice: moneySchema.pipe(z.string().refine((price) => !isZeroAmount(price), 'AMOUNT_INVALID')),
});
export type BillingPlan = z.infer<typeof billingPlanSchema>;

/** Ignores case, spaces and hyphens, and returns the form "L5T 1A1". */
const postalCodeSchema = createTextSchema(10)
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^([A-Z]\d){3}$/, 'POSTAL_CODE_INVALID'))
  .transform((code) => `${code.slice(0, 3)} ${code.slice(3)}`);

const billingAddressSchema = z.object({
  businessName: nameSchema,
  email: emailSchema,
  street: createTextSchema(200),
  city: nameSchema,
  province: provinceSchema,
  postalCode: postalCodeSchema,
});
export type BillingAddress = z.infer<typeof billingAddressSchema>;

export const subscriptionInputSchema = billingAddressSchema.extend({ planId: createTextSchema(40) });
export type SubscriptionInput = z.infer<typeof subscriptionInputSchema>;

export type InvoiceStatus = 'paid' | 'open' | 'overdue';

export interface InvoiceSummary {
  number: number;
  issuedOn: LocalDate;
  dueOn: LocalDate;
  total: Money;
  status: InvoiceStatus;
}

/** The response of `GET /billing/status`. Dates are in the organisation's time zone. */
export interface BillingStatus {
  subscriptionStatus: SubscriptionStatus;
  trialDaysLeft: number;
  trialEndsOn: LocalDate;
  /** Null during the trial and after a cancellation has taken effect. */
  plan: BillingPlan | null;
  nextInvoiceOn: LocalDate | null;
  /** The date on which a requested cancellation takes effect. */
  cancelsOn: LocalDate | null;
  /** The total of all unpaid invoices. */
  amountDue: Money;
  /** Newest first. */
  recentInvoices: InvoiceSummary[];
}

export const billingLinkInputSchema = z.object({ page: z.enum(['plan', 'overview']) });
export type BillingPage = z.infer<typeof billingLinkInputSchema>['page'];

export interface BillingLink {
  url: string;
}

/** An invoice can still be paid on its due date. */
export function getInvoiceStatus(
  invoice: { dueOn: LocalDate; paidAt: string | null },
  today: LocalDate,
): InvoiceStatus {
  if (invoice.paidAt !== null) {
    return 'paid';
  }
  return today > invoice.dueOn ? 'overdue' : 'open';
}

/** A subscribed organisation manages its subscription. Any other starts one. */
export function isSubscribed(subscriptionStatus: SubscriptionStatus): boolean {
  return subscriptionStatus === 'active' || subscriptionStatus === 'past_due';
}

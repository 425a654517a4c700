import { getInvoiceStatus, isSubscribed, type BillingStatus, type InvoiceSummary } from '@fuel-fleet/domain/billing';
import { getNextPeriodStart } from '@fuel-fleet/domain/billing-cycle';
import { getLocalDate, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import { sumMoney } from '@fuel-fleet/domain/money';
import { countTrialDaysLeft, type OrganisationRecord } from '@fuel-fleet/domain/organisation';
import type { TenantScope } from '../../database/database.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { listInvoices, type Invoice } from './invoices.repository.ts';
import { findSubscription, type StoredSubscription } from './subscriptions.repository.ts';

const RECENT_INVOICE_COUNT = 3;

/** All of one organisation's billing data at one instant. */
export interface BillingAccount {
  organisation: OrganisationRecord;
  /** Absent until the first subscription. It stays after a cancellation. */
  subscription: StoredSubscription | undefined;
  invoices: Invoice[];
  now: Instant;
  today: LocalDate;
}

export async function getBillingAccount(scope: TenantScope, now: Instant): Promise<BillingAccount> {
  const organisation = await getOrganisation(scope);
  const subscription = await findSubscription(scope);
  const invoices = await listInvoices(scope);
  return { organisation, subscription, invoices, now, today: getLocalDate(now, organisation.timeZone) };
}

export function findCurrentSubscription({
  organisation,
  subscription,
}: BillingAccount): StoredSubscription | undefined {
  return isSubscribed(organisation.subscriptionStatus) ? subscription : undefined;
}

export function listOverdueInvoices({ invoices, today }: BillingAccount): Invoice[] {
  return invoices.filter((invoice) => getInvoiceStatus(invoice, today) === 'overdue');
}

/** Subscribing during the trial keeps its remaining days free. */
export function getFirstPeriodStart({ organisation, now, today }: BillingAccount): LocalDate {
  return organisation.trialEndsAt > now ? getLocalDate(organisation.trialEndsAt, organisation.timeZone) : today;
}

/** The last period of a past-due organisation can have ended already. */
export function getCancellationDate(subscription: StoredSubscription, today: LocalDate): LocalDate {
  const nextPeriodStart = getNextPeriodStart(subscription);
  return nextPeriodStart > today ? nextPeriodStart : today;
}

export function summarizeInvoice(invoice: Invoice, today: LocalDate): InvoiceSummary {
  const { number, issuedOn, dueOn, total } = invoice;
  return { number, issuedOn, dueOn, total, status: getInvoiceStatus(invoice, today) };
}

export function buildBillingStatus(account: BillingAccount): BillingStatus {
  const { organisation, invoices, now, today } = account;
  const { subscriptionStatus } = organisation;
  const subscription = findCurrentSubscription(account);
  const unpaidInvoices = invoices.filter((invoice) => invoice.paidAt === null);
  return {
    subscriptionStatus,
    trialDaysLeft: countTrialDaysLeft(organisation, now),
    trialEndsOn: getLocalDate(organisation.trialEndsAt, organisation.timeZone),
    plan: subscription?.plan ?? null,
    nextInvoiceOn:
      subscriptionStatus === 'active' && subscription?.isRenewing ? getNextPeriodStart(subscription) : null,
    cancelsOn: subscription?.isRenewing === false ? getCancellationDate(subscription, today) : null,
    amountDue: sumMoney(unpaidInvoices.map((invoice) => invoice.total)),
    recentInvoices: invoices.slice(0, RECENT_INVOICE_COUNT).map((invoice) => summarizeInvoice(invoice, today)),
  };
}

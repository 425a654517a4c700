import { PAYMENT_TERM_DAYS } from '@fuel-fleet/domain/billing';
import { getNextPeriodStart, hasCycleEnded, listDuePeriods } from '@fuel-fleet/domain/billing-cycle';
import { addDays, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import { calculateInvoiceAmounts } from '@fuel-fleet/domain/sales-tax';
import type { TenantScope } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { getBillingAccount, listOverdueInvoices, type BillingAccount } from './billing-account.ts';
import { SEND_OVERDUE_NOTICE_JOB } from './billing-job-names.ts';
import type { BillingSettings } from './billing-settings.ts';
import { insertInvoice } from './invoices.repository.ts';
import { updateOrganisationStatus, updateSubscription, type StoredSubscription } from './subscriptions.repository.ts';

// These functions run under the organisation's lock, and derive everything from stored rows and the date.
// A repeated or concurrent call therefore changes nothing, and a late call catches up.

function deriveStatus(account: BillingAccount, subscription: StoredSubscription): SubscriptionStatus {
  if (listOverdueInvoices(account).length > 0) {
    return 'past_due';
  }
  return hasCycleEnded(subscription, account.today) ? 'canceled' : 'active';
}

/** Returns the account with its new status. */
export async function refreshSubscriptionStatus(scope: TenantScope, now: Instant): Promise<BillingAccount> {
  const account = await getBillingAccount(scope, now);
  const { organisation, subscription, today } = account;
  if (subscription === undefined) {
    return account;
  }
  const subscriptionStatus = deriveStatus(account, subscription);
  if (subscriptionStatus === organisation.subscriptionStatus) {
    return account;
  }

  await updateOrganisationStatus(scope, { subscriptionStatus });
  if (subscriptionStatus === 'past_due') {
    await enqueueJob(scope, SEND_OVERDUE_NOTICE_JOB, { orgId: scope.orgId });
  }
  // The days since the last period were read-only, so they are not invoiced.
  if (organisation.subscriptionStatus === 'past_due' && getNextPeriodStart(subscription) < today) {
    await updateSubscription(scope, { anchorDate: today, invoicedPeriodCount: 0 });
  }
  return getBillingAccount(scope, now);
}

async function issueDueInvoices(
  scope: TenantScope,
  { seller, pstRates }: BillingSettings,
  subscription: StoredSubscription,
  today: LocalDate,
): Promise<void> {
  const { plan, billingAddress, invoicedPeriodCount } = subscription;
  const periods = listDuePeriods(subscription, today);
  if (periods.length === 0) {
    return;
  }
  const amounts = calculateInvoiceAmounts(plan.monthlyPrice, billingAddress.province, pstRates);
  for (const period of periods) {
    await insertInvoice(scope, {
      ...period,
      ...amounts,
      taxLines: JSON.stringify(amounts.taxLines),
      seller,
      billingAddress,
      planName: plan.name,
      issuedOn: today,
      dueOn: addDays(today, PAYMENT_TERM_DAYS),
    });
  }
  await updateSubscription(scope, { invoicedPeriodCount: invoicedPeriodCount + periods.length });
}

/** Brings the organisation's status and invoices up to `now`. */
export async function advanceBillingCycle(scope: TenantScope, settings: BillingSettings, now: Instant): Promise<void> {
  const { organisation, subscription, today } = await refreshSubscriptionStatus(scope, now);
  if (subscription !== undefined && organisation.subscriptionStatus === 'active') {
    await issueDueInvoices(scope, settings, subscription, today);
  }
}

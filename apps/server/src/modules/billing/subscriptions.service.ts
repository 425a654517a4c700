import type { BillingPlan, SubscriptionInput } from '@fuel-fleet/domain/billing';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ValidationError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import {
  findCurrentSubscription,
  getBillingAccount,
  getFirstPeriodStart,
  type BillingAccount,
} from './billing-account.ts';
import { advanceBillingCycle } from './billing-cycle.service.ts';
import { BILL_ORGANISATION_JOB } from './billing-job-names.ts';
import type { BillingSettings } from './billing-settings.ts';
import { updateOrganisationStatus, updateSubscription, upsertSubscription } from './subscriptions.repository.ts';

export function fetchBillingAccount({ database, clock }: Dependencies, orgId: string): Promise<BillingAccount> {
  return database.runTenantQuery(orgId, (scope) => getBillingAccount(scope, clock.getNow()));
}

/** A subscriber's own plan comes first, at the price that they confirmed. */
export function listOfferedPlans({ plans }: BillingSettings, account: BillingAccount): BillingPlan[] {
  const currentPlan = findCurrentSubscription(account)?.plan;
  return currentPlan === undefined ? plans : [currentPlan, ...plans.filter((plan) => plan.id !== currentPlan.id)];
}

/** Advances the cycle first, so that the outcome does not depend on when the hourly job last ran. */
function changeSubscription(
  { database, clock, settings }: Dependencies,
  orgId: string,
  applyChange: (scope: TenantScope, account: BillingAccount) => Promise<void>,
): Promise<void> {
  const now = clock.getNow();
  return database.runTenantTransaction(orgId, async (scope) => {
    await advanceBillingCycle(scope, settings.billing, now);
    const account = await getBillingAccount(scope, now);
    // The pull that this causes refreshes the Billing screen under the in-app browser.
    await updateOrganisationStatus(scope, { subscriptionStatus: account.organisation.subscriptionStatus });
    await applyChange(scope, account);
    await advanceBillingCycle(scope, settings.billing, now);
    await enqueueJob(scope, BILL_ORGANISATION_JOB, { orgId });
  });
}

/** Starts a subscription, or changes the plan and address of the current one from its next invoice. */
export function confirmSubscription(
  dependencies: Dependencies,
  orgId: string,
  { planId, ...billingAddress }: SubscriptionInput,
): Promise<void> {
  return changeSubscription(dependencies, orgId, async (scope, account) => {
    const plan = listOfferedPlans(dependencies.settings.billing, account).find(({ id }) => id === planId);
    if (plan === undefined) {
      throw new ValidationError({ planId: 'REQUIRED' });
    }
    const newCycle = { anchorDate: getFirstPeriodStart(account), invoicedPeriodCount: 0, isRenewing: true };
    await upsertSubscription(scope, { ...(findCurrentSubscription(account) ?? newCycle), plan, billingAddress });
  });
}

/** False cancels at the end of the period, and true withdraws that. Neither affects a subscription that has ended. */
export function setRenewal(dependencies: Dependencies, orgId: string, isRenewing: boolean): Promise<void> {
  return changeSubscription(dependencies, orgId, async (scope, account) => {
    if (findCurrentSubscription(account) !== undefined) {
      await updateSubscription(scope, { isRenewing });
    }
  });
}

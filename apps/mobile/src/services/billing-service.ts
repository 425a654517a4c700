import type { BillingStatus } from '@fuel-fleet/domain/billing';
import type { ApiClient } from '../data/api/api-client.ts';
import type { InAppBrowser } from './in-app-browser.ts';

export interface BillingService {
  getStatus(): Promise<BillingStatus>;
  /** Opens the page on which the broker confirms a plan. Resolves without waiting for the outcome. */
  startSubscription(): Promise<void>;
  /** Opens the page with the invoices, the plan and cancellation. Resolves without waiting for the outcome. */
  manageSubscription(): Promise<void>;
}

/** Creates the service for the account that `api` is signed in to. */
export type BillingServiceFactory = (api: ApiClient, inAppBrowser: InAppBrowser) => BillingService;

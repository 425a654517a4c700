import type { BillingPlan, BillingStatus } from '@fuel-fleet/domain/billing';
import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import type { BillingService } from '../../src/services/billing-service.ts';

const PLAN: BillingPlan = { id: 'fleet', name: 'Fleet', monthlyPrice: '149.00' };
const INVOICE = { number: 1001, issuedOn: '2026-12-08', dueOn: '2027-01-07', total: '168.37' };

const ENDED_STATUS: BillingStatus = {
  subscriptionStatus: 'canceled',
  trialDaysLeft: 0,
  trialEndsOn: '2026-12-08',
  plan: null,
  nextInvoiceOn: null,
  cancelsOn: null,
  amountDue: '0.00',
  recentInvoices: [],
};

const STATUS_FIELDS: Record<SubscriptionStatus, Partial<BillingStatus>> = {
  trial: { trialDaysLeft: 12, trialEndsOn: '2027-01-20' },
  active: { plan: PLAN, nextInvoiceOn: '2027-02-08', recentInvoices: [{ ...INVOICE, status: 'paid' }] },
  past_due: { plan: PLAN, amountDue: INVOICE.total, recentInvoices: [{ ...INVOICE, status: 'overdue' }] },
  canceled: {},
};

/** Reports any of the four states without a server. To change what the server enforces, use its `/dev` route. */
export class FakeBillingService implements BillingService {
  subscriptionStatus: SubscriptionStatus;
  isAvailable = true;

  constructor(subscriptionStatus: SubscriptionStatus) {
    this.subscriptionStatus = subscriptionStatus;
  }

  async getStatus(): Promise<BillingStatus> {
    this.assertAvailable();
    const { subscriptionStatus } = this;
    return { ...ENDED_STATUS, ...STATUS_FIELDS[subscriptionStatus], subscriptionStatus };
  }

  async startSubscription(): Promise<void> {
    this.assertAvailable();
    this.subscriptionStatus = 'active';
  }

  async manageSubscription(): Promise<void> {
    this.assertAvailable();
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('The billing service is unavailable');
    }
  }
}

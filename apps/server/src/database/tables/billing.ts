import type { BillingAddress, BillingPlan } from '@fuel-fleet/domain/billing';
import type { BillingCycle, BillingPeriod } from '@fuel-fleet/domain/billing-cycle';
import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { InvoiceAmounts, SalesTaxLine } from '@fuel-fleet/domain/sales-tax';
import type { Generated, JSONColumnType } from 'kysely';
import type { Seller } from '../../modules/billing/billing-settings.ts';

interface SubscriptionTable extends BillingCycle {
  orgId: string;
  /** The plan as the broker confirmed it. A later change to the configuration does not reprice it. */
  plan: BillingPlan;
  billingAddress: BillingAddress;
}

interface InvoiceTable extends BillingPeriod, Omit<InvoiceAmounts, 'taxLines'> {
  number: Generated<number>;
  /** The organisation's id, or null once it has been deleted. */
  customerId: string | null;
  seller: Seller;
  billingAddress: BillingAddress;
  planName: string;
  issuedOn: LocalDate;
  dueOn: LocalDate;
  taxLines: JSONColumnType<SalesTaxLine[]>;
  emailAttemptedAt: Instant | null;
  emailedAt: Instant | null;
  paidAt: Instant | null;
  paymentReference: string | null;
}

export interface BillingTables {
  subscriptions: SubscriptionTable;
  invoices: InvoiceTable;
}

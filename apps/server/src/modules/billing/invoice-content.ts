import type { BillingAddress } from '@fuel-fleet/domain/billing';
import type { BillingSettings } from './billing-settings.ts';
import { BILLING_MESSAGES } from './billing.messages.ts';
import type { Invoice } from './invoices.repository.ts';

const { invoice: MESSAGES, formatDate, formatMoney } = BILLING_MESSAGES;

export interface InvoiceRow {
  label: string;
  value: string;
}

export interface TextSection {
  heading: string;
  lines: string[];
}

/** What an invoice says, in both its e-mail and its page. */
interface InvoiceContent {
  title: string;
  rows: InvoiceRow[];
  totalRow: InvoiceRow;
  sections: TextSection[];
}

export function listAddressLines({ businessName, street, city, province, postalCode }: BillingAddress): string[] {
  return [businessName, street, `${city} ${province} ${postalCode}`];
}

export function buildPaymentSection({ paymentInstructions }: BillingSettings): TextSection {
  return { heading: MESSAGES.howToPay, lines: [paymentInstructions || MESSAGES.defaultPaymentInstructions] };
}

export function buildInvoiceContent(invoice: Invoice, settings: BillingSettings): InvoiceContent {
  const { name, address = '', taxNumbers = '' } = invoice.seller;
  const parties = [
    { heading: MESSAGES.customer, lines: listAddressLines(invoice.billingAddress) },
    { heading: MESSAGES.seller, lines: [name, address, taxNumbers].filter(Boolean) },
  ];
  return {
    title: MESSAGES.formatTitle(invoice.number),
    rows: [
      { label: MESSAGES.issuedOn, value: formatDate(invoice.issuedOn) },
      { label: MESSAGES.dueOn, value: formatDate(invoice.dueOn) },
      { label: MESSAGES.period, value: MESSAGES.formatPeriod(invoice) },
      { label: MESSAGES.formatPlanLine(invoice.planName), value: formatMoney(invoice.subtotal) },
      ...invoice.taxLines.map((line) => ({ label: MESSAGES.formatTaxLine(line), value: formatMoney(line.amount) })),
    ],
    totalRow: { label: MESSAGES.total, value: formatMoney(invoice.total) },
    sections: invoice.paidAt === null ? [buildPaymentSection(settings), ...parties] : parties,
  };
}

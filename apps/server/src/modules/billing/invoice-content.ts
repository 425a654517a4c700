import type { BillingAddress } from '@fuel-fleet/domain/billing';
import type { Language } from '@fuel-fleet/domain/language';
import { COMMON_MESSAGES } from '../../i18n/common.messages.ts';
import { FORMATTERS } from '../../i18n/formatter.ts';
import type { BillingSettings } from './billing-settings.ts';
import { BILLING_MESSAGES } from './billing.messages.ts';
import type { Invoice } from './invoices.repository.ts';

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

export function buildPaymentSection(language: Language, settings: BillingSettings): TextSection {
  const messages = BILLING_MESSAGES[language].invoice;
  const instructions = (language === 'fr' && settings.frenchPaymentInstructions) || settings.paymentInstructions;
  return { heading: messages.howToPay, lines: [instructions || messages.defaultPaymentInstructions] };
}

export function buildInvoiceContent(language: Language, invoice: Invoice, settings: BillingSettings): InvoiceContent {
  const messages = BILLING_MESSAGES[language].invoice;
  const { formatDate, formatDateRange, formatMoney } = FORMATTERS[language];
  const { name, address = '', taxNumbers = '' } = invoice.seller;
  const parties = [
    { heading: messages.customer, lines: listAddressLines(invoice.billingAddress) },
    { heading: messages.seller, lines: [name, address, taxNumbers].filter(Boolean) },
  ];
  return {
    title: messages.formatTitle(invoice.number),
    rows: [
      { label: messages.issuedOn, value: formatDate(invoice.issuedOn) },
      { label: messages.dueOn, value: formatDate(invoice.dueOn) },
      { label: messages.period, value: formatDateRange(invoice.periodStart, invoice.periodEnd) },
      { label: messages.formatPlanLine(invoice.planName), value: formatMoney(invoice.subtotal) },
      ...invoice.taxLines.map((line) => ({
        label: messages.formatTaxLine(COMMON_MESSAGES[language].taxNames[line.kind], line.rate),
        value: formatMoney(line.amount),
      })),
    ],
    totalRow: { label: messages.total, value: formatMoney(invoice.total) },
    sections: invoice.paidAt === null ? [buildPaymentSection(language, settings), ...parties] : parties,
  };
}

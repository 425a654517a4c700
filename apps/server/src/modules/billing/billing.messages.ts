import { PAYMENT_TERM_DAYS, type InvoiceStatus } from '@fuel-fleet/domain/billing';
import type { BillingPeriod } from '@fuel-fleet/domain/billing-cycle';
import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { shiftDecimalPoint, type Money } from '@fuel-fleet/domain/money';
import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import type { Province } from '@fuel-fleet/domain/provinces';
import type { SalesTaxLine } from '@fuel-fleet/domain/sales-tax';
import { formatDate, formatMoney } from '../payroll/exports/payroll.messages.ts';
import { LINK_VALIDITY_MINUTES } from './billing-urls.ts';

const TAX_NAMES = { hst: 'HST', gst: 'GST', qst: 'QST', pst: 'PST' };

const VALIDATION_MESSAGES: Record<string, string> = {
  REQUIRED: 'This is required.',
  TOO_LONG: 'That’s too long.',
  EMAIL_INVALID: 'Enter an e-mail address like name@example.com.',
  POSTAL_CODE_INVALID: 'Enter a postal code like L5T 1A1.',
};

const PROVINCE_NAMES: Record<Province, string> = {
  AB: 'Alberta',
  BC: 'British Columbia',
  MB: 'Manitoba',
  NB: 'New Brunswick',
  NL: 'Newfoundland and Labrador',
  NT: 'Northwest Territories',
  NS: 'Nova Scotia',
  NU: 'Nunavut',
  ON: 'Ontario',
  PE: 'Prince Edward Island',
  QC: 'Quebec',
  SK: 'Saskatchewan',
  YT: 'Yukon',
};

export const BILLING_MESSAGES = {
  formatDate,
  formatMoney,
  formatFieldError: (code: string | undefined) => code && (VALIDATION_MESSAGES[code] ?? 'Check this value.'),
  backToOverview: 'Back to subscription',
  overview: {
    title: 'Subscription',
    statuses: { trial: 'Free trial', active: 'Active', past_due: 'Past due', canceled: 'Cancelled' } satisfies Record<
      SubscriptionStatus,
      string
    >,
    formatTrialDays: (dayCount: number) => (dayCount === 1 ? '1 day left' : `${dayCount} days left`),
    readOnly: 'Read-only',
    noPlan: 'No plan',
    formatPrice: (price: Money) => `${formatMoney(price)} a month, plus tax`,
    formatNextInvoice: (date: LocalDate) => `Next invoice on ${formatDate(date)}`,
    formatCancellation: (date: LocalDate) =>
      `Your subscription ends on ${formatDate(date)}. You’ll get no more invoices.`,
    cancelledWithBalance: 'You’ve cancelled, so you’ll get no more invoices.',
    confirmed: 'You’re all set. You can close this page and go back to the app.',
    pastDue: 'An invoice is overdue, so your fleet is read-only. Changes resume once your payment is recorded.',
    subscribe: 'Choose a plan',
    resume: 'Keep my subscription',
    billingAddress: 'Billing address',
    change: 'Change plan or address',
    invoices: 'Invoices',
    noInvoices: 'No invoices yet.',
    cancel: 'Cancel subscription',
  },
  plan: {
    subscribeTitle: 'Subscribe',
    changeTitle: 'Plan and address',
    subscribeIntroduction: 'No payment card and no contract. Cancel any time.',
    changeIntroduction: 'Changes apply from your next invoice.',
    plan: 'Plan',
    perMonth: 'a month',
    fields: {
      businessName: 'Business name',
      email: 'Send invoices to',
      street: 'Street address',
      city: 'City',
      province: 'Province or territory',
      postalCode: 'Postal code',
    },
    provinces: PROVINCE_NAMES,
    firstInvoiceToday: 'We’ll e-mail your first invoice today, then one each month.',
    formatFirstInvoice: (date: LocalDate) =>
      `The rest of your trial stays free. We’ll e-mail your first invoice on ${formatDate(date)}, then one each month.`,
    terms: `Prices are in Canadian dollars, plus your province’s sales tax. You have ${PAYMENT_TERM_DAYS} days to pay each invoice.`,
    subscribe: 'Confirm subscription',
    save: 'Save changes',
  },
  cancellation: {
    title: 'Cancel your subscription?',
    formatExplanation: (fleetName: string, date: LocalDate) =>
      `The subscription of ${fleetName} will end on ${formatDate(date)}, and you’ll get no more invoices. Invoices already sent are still due.`,
    afterwards:
      'After that you can still read and export everything. Loads that drivers save stay on their phones until you subscribe again.',
  },
  invoice: {
    formatTitle: (invoiceNumber: number) => `Invoice ${invoiceNumber}`,
    statuses: { paid: 'Paid', open: 'Open', overdue: 'Overdue' } satisfies Record<InvoiceStatus, string>,
    seller: 'From',
    customer: 'Billed to',
    issuedOn: 'Issued',
    dueOn: 'Due',
    period: 'Period',
    formatPeriod: ({ periodStart, periodEnd }: BillingPeriod) =>
      `${formatDate(periodStart)} – ${formatDate(periodEnd)}`,
    formatPlanLine: (planName: string) => `${planName} plan`,
    formatTaxLine: ({ kind, rate }: SalesTaxLine) => `${TAX_NAMES[kind]} ${shiftDecimalPoint(rate, 2)}%`,
    total: 'Total (CAD)',
    howToPay: 'How to pay',
    defaultPaymentInstructions: 'Reply to the invoice e-mail to arrange payment.',
    notFoundTitle: 'Invoice not found',
  },
  linkRequest: {
    title: 'Manage your subscription',
    introduction: 'Enter the e-mail address that you sign in with as a broker, and we’ll send you a link.',
    expiredTitle: 'This link has expired',
    expiredIntroduction: 'Open Billing in the app again, or get a new link by e-mail.',
    email: 'E-mail',
    submit: 'E-mail me a link',
    sentTitle: 'Check your e-mail',
    formatSent: (email: string) =>
      `If ${email} belongs to a broker, a link is on its way. It works for ${LINK_VALIDITY_MINUTES} minutes.`,
  },
  email: {
    issued: {
      formatSubject: (invoiceNumber: number) => `Fuel Fleet invoice ${invoiceNumber}`,
      formatIntroduction: (total: Money, dueOn: LocalDate) =>
        `Thank you for using Fuel Fleet. Please pay ${formatMoney(total)} by ${formatDate(dueOn)}.`,
    },
    overdue: {
      formatSubject: (invoiceNumber: number) => `Fuel Fleet invoice ${invoiceNumber} is overdue`,
      formatIntroduction: (total: Money, dueOn: LocalDate) =>
        `${formatMoney(total)} was due on ${formatDate(dueOn)}, so your fleet is read-only until your payment is recorded. Nothing is lost: loads that drivers save will send then.`,
    },
    linkSubject: 'Your Fuel Fleet billing link',
    linkIntroduction: `This link works for ${LINK_VALIDITY_MINUTES} minutes. If you didn’t ask for it, you can ignore this e-mail.`,
    openSubscription: 'Open your subscription',
  },
};

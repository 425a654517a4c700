import type { BillingStatus, InvoiceSummary } from '@fuel-fleet/domain/billing';
import type { Language } from '@fuel-fleet/domain/language';
import { isZeroAmount } from '@fuel-fleet/domain/money';
import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import { buildForm, buildLink, buildNotice } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { FORMATTERS } from '../../../i18n/formatter.ts';
import { buildBillingStatus, findCurrentSubscription, summarizeInvoice } from '../billing-account.ts';
import { buildPagePath } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import { buildPaymentSection, listAddressLines } from '../invoice-content.ts';
import type { StoredSubscription } from '../subscriptions.repository.ts';
import { buildInvoiceBadge, buildTextSection, renderBillingPage, type PageContext } from './billing-page-layout.ts';

const STATUS_TONES: Record<SubscriptionStatus, string> = {
  trial: 'secondary',
  active: 'success',
  past_due: 'danger',
  canceled: 'warning',
};

function getHeadline(language: Language, { plan, subscriptionStatus, trialDaysLeft }: BillingStatus): string {
  const messages = BILLING_MESSAGES[language].overview;
  if (plan !== null) {
    return plan.name;
  }
  if (trialDaysLeft > 0) {
    return messages.formatTrialDays(trialDaysLeft);
  }
  return subscriptionStatus === 'active' ? messages.noPlan : messages.readOnly;
}

function buildStatusBadge(language: Language, { subscriptionStatus, cancelsOn }: BillingStatus): Html {
  const messages = BILLING_MESSAGES[language].overview;
  if (subscriptionStatus === 'active' && cancelsOn !== null) {
    return buildHtml`<span class="badge warning">${messages.ending}</span>`;
  }
  return buildHtml`<span class="badge ${STATUS_TONES[subscriptionStatus]}">${messages.statuses[subscriptionStatus]}</span>`;
}

function buildHero(language: Language, fleetName: string, status: BillingStatus): Html {
  const messages = BILLING_MESSAGES[language].overview;
  const { plan, nextInvoiceOn } = status;
  return buildHtml`<div class="hero">
    ${buildStatusBadge(language, status)}
    <p>${fleetName}</p>
    <strong>${getHeadline(language, status)}</strong>
    ${plan ? buildHtml`<p>${messages.formatPrice(plan.monthlyPrice)}</p>` : ''}
    ${nextInvoiceOn ? buildHtml`<p>${messages.formatNextInvoice(nextInvoiceOn)}</p>` : ''}
  </div>`;
}

function buildPrimaryAction(
  language: Language,
  { subscriptionStatus, plan, cancelsOn }: BillingStatus,
  token: string,
): Html[] {
  const messages = BILLING_MESSAGES[language].overview;
  if (plan === null) {
    return [buildHtml`<a class="button" href="${buildPagePath('plan', token)}">${messages.subscribe}</a>`];
  }
  if (cancelsOn === null) {
    return [];
  }
  if (subscriptionStatus === 'past_due') {
    return [buildNotice('warning', messages.cancelledWithBalance)];
  }
  return [
    buildNotice('warning', messages.formatCancellation(cancelsOn)),
    buildForm({ action: buildPagePath('resume', token), submitLabel: messages.resume }),
  ];
}

function buildInvoiceLink(
  language: Language,
  { number, issuedOn, total, status }: InvoiceSummary,
  token: string,
): Html {
  const { formatDate, formatMoney } = FORMATTERS[language];
  return buildHtml`<a class="item" href="${buildPagePath('invoice', token)}&amp;number=${number}">
    <span class="item-title">${BILLING_MESSAGES[language].invoice.formatTitle(number)}<small>${formatDate(issuedOn)}</small></span>
    <span class="item-value">${formatMoney(total)}${buildInvoiceBadge(language, status)}</span>
  </a>`;
}

function buildInvoiceList({ language, account, token }: PageContext): Html {
  const messages = BILLING_MESSAGES[language].overview;
  const links = account.invoices.map((invoice) =>
    buildInvoiceLink(language, summarizeInvoice(invoice, account.today), token),
  );
  const content = links.length > 0 ? links : buildHtml`<p>${messages.noInvoices}</p>`;
  return buildHtml`<section><h2>${messages.invoices}</h2>${content}</section>`;
}

function buildSubscriptionDetails(
  language: Language,
  { billingAddress, isRenewing }: StoredSubscription,
  token: string,
): Html {
  const messages = BILLING_MESSAGES[language].overview;
  const lines = [...listAddressLines(billingAddress), billingAddress.email];
  return buildHtml`
    ${buildTextSection({ heading: messages.billingAddress, lines })}
    <a class="button secondary" href="${buildPagePath('plan', token)}">${messages.change}</a>
    ${isRenewing ? buildLink(buildPagePath('cancel', token), messages.cancel) : ''}`;
}

export function renderOverviewPage(context: PageContext, isAfterConfirmation: boolean): string {
  const { language, account, settings, token } = context;
  const messages = BILLING_MESSAGES[language].overview;
  const status = buildBillingStatus(account);
  const subscription = findCurrentSubscription(account);
  const content = buildHtml`
    ${isAfterConfirmation && status.subscriptionStatus === 'active' ? buildNotice('success', messages.confirmed) : ''}
    ${status.subscriptionStatus === 'past_due' ? buildNotice('danger', messages.pastDue) : ''}
    ${buildHero(language, account.organisation.name, status)}
    ${buildPrimaryAction(language, status, token)}
    ${buildInvoiceList(context)}
    ${isZeroAmount(status.amountDue) ? '' : buildTextSection(buildPaymentSection(language, settings))}
    ${subscription ? buildSubscriptionDetails(language, subscription, token) : ''}`;
  return renderBillingPage(language, messages.title, content);
}

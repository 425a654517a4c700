import type { BillingStatus, InvoiceSummary } from '@fuel-fleet/domain/billing';
import { isZeroAmount } from '@fuel-fleet/domain/money';
import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import { buildForm, buildNotice } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { buildBillingStatus, findCurrentSubscription, summarizeInvoice } from '../billing-account.ts';
import { buildPagePath } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import { buildPaymentSection, listAddressLines } from '../invoice-content.ts';
import type { StoredSubscription } from '../subscriptions.repository.ts';
import { buildInvoiceBadge, buildTextSection, renderBillingPage, type PageContext } from './billing-page-layout.ts';

const { overview: MESSAGES, formatDate, formatMoney } = BILLING_MESSAGES;

const STATUS_TONES: Record<SubscriptionStatus, string> = {
  trial: 'secondary',
  active: 'success',
  past_due: 'danger',
  canceled: 'warning',
};

function getHeadline({ plan, subscriptionStatus, trialDaysLeft }: BillingStatus): string {
  if (plan !== null) {
    return plan.name;
  }
  if (trialDaysLeft > 0) {
    return MESSAGES.formatTrialDays(trialDaysLeft);
  }
  return subscriptionStatus === 'active' ? MESSAGES.noPlan : MESSAGES.readOnly;
}

function buildHero(fleetName: string, status: BillingStatus): Html {
  const { subscriptionStatus, plan, nextInvoiceOn } = status;
  return buildHtml`<div class="hero">
    <div class="item">
      <p class="item-title">${fleetName}</p>
      <span class="badge ${STATUS_TONES[subscriptionStatus]}">${MESSAGES.statuses[subscriptionStatus]}</span>
    </div>
    <strong>${getHeadline(status)}</strong>
    ${plan ? buildHtml`<p>${MESSAGES.formatPrice(plan.monthlyPrice)}</p>` : ''}
    ${nextInvoiceOn ? buildHtml`<p>${MESSAGES.formatNextInvoice(nextInvoiceOn)}</p>` : ''}
  </div>`;
}

function buildPrimaryAction({ subscriptionStatus, plan, cancelsOn }: BillingStatus, token: string): Html[] {
  if (plan === null) {
    return [buildHtml`<a class="button" href="${buildPagePath('plan', token)}">${MESSAGES.subscribe}</a>`];
  }
  if (cancelsOn === null) {
    return [];
  }
  if (subscriptionStatus === 'past_due') {
    return [buildNotice('warning', MESSAGES.cancelledWithBalance)];
  }
  return [
    buildNotice('warning', MESSAGES.formatCancellation(cancelsOn)),
    buildForm({ action: buildPagePath('resume', token), submitLabel: MESSAGES.resume }),
  ];
}

function buildInvoiceLink({ number, issuedOn, total, status }: InvoiceSummary, token: string): Html {
  return buildHtml`<a class="item" href="${buildPagePath('invoice', token)}&amp;number=${number}">
    <span class="item-title">${BILLING_MESSAGES.invoice.formatTitle(number)}<small>${formatDate(issuedOn)}</small></span>
    <span class="item-value">${formatMoney(total)}${buildInvoiceBadge(status)}</span>
  </a>`;
}

function buildInvoiceList({ account, token }: PageContext): Html {
  const links = account.invoices.map((invoice) => buildInvoiceLink(summarizeInvoice(invoice, account.today), token));
  const content = links.length > 0 ? links : buildHtml`<p>${MESSAGES.noInvoices}</p>`;
  return buildHtml`<section><h2>${MESSAGES.invoices}</h2>${content}</section>`;
}

function buildSubscriptionDetails({ billingAddress, isRenewing }: StoredSubscription, token: string): Html {
  const lines = [...listAddressLines(billingAddress), billingAddress.email];
  return buildHtml`
    ${buildTextSection({ heading: MESSAGES.billingAddress, lines })}
    <a class="button secondary" href="${buildPagePath('plan', token)}">${MESSAGES.change}</a>
    ${isRenewing ? buildHtml`<a class="link" href="${buildPagePath('cancel', token)}">${MESSAGES.cancel}</a>` : ''}`;
}

export function renderOverviewPage(context: PageContext, isAfterConfirmation: boolean): string {
  const { account, settings, token } = context;
  const status = buildBillingStatus(account);
  const subscription = findCurrentSubscription(account);
  const content = buildHtml`
    ${isAfterConfirmation && status.subscriptionStatus === 'active' ? buildNotice('success', MESSAGES.confirmed) : ''}
    ${status.subscriptionStatus === 'past_due' ? buildNotice('danger', MESSAGES.pastDue) : ''}
    ${buildHero(account.organisation.name, status)}
    ${buildPrimaryAction(status, token)}
    ${buildInvoiceList(context)}
    ${isZeroAmount(status.amountDue) ? '' : buildTextSection(buildPaymentSection(settings))}
    ${subscription ? buildSubscriptionDetails(subscription, token) : ''}`;
  return renderBillingPage(MESSAGES.title, content);
}

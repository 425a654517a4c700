import { buildForm } from '../../../html/form-elements.ts';
import { buildHtml } from '../../../html/html.ts';
import { getCancellationDate } from '../billing-account.ts';
import { buildPagePath } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import type { StoredSubscription } from '../subscriptions.repository.ts';
import { renderBillingPage, type PageContext } from './billing-page-layout.ts';

const { cancellation: MESSAGES, overview: OVERVIEW_MESSAGES } = BILLING_MESSAGES;

export function renderCancellationPage({ account, token }: PageContext, subscription: StoredSubscription): string {
  const content = buildHtml`
    <p>${MESSAGES.formatExplanation(account.organisation.name, getCancellationDate(subscription, account.today))}</p>
    <p>${MESSAGES.afterwards}</p>
    ${buildForm({ action: buildPagePath('cancel', token), submitLabel: OVERVIEW_MESSAGES.cancel, variant: 'danger' })}
    <a class="button secondary" href="${buildPagePath('overview', token)}">${OVERVIEW_MESSAGES.resume}</a>`;
  return renderBillingPage(MESSAGES.title, content);
}

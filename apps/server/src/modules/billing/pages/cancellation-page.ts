import { buildForm } from '../../../html/form-elements.ts';
import { buildHtml } from '../../../html/html.ts';
import { getCancellationDate } from '../billing-account.ts';
import { buildPagePath } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import type { StoredSubscription } from '../subscriptions.repository.ts';
import { renderBillingPage, type PageContext } from './billing-page-layout.ts';

export function renderCancellationPage(
  { language, account, token }: PageContext,
  subscription: StoredSubscription,
): string {
  const { cancellation, overview } = BILLING_MESSAGES[language];
  const content = buildHtml`
    <p>${cancellation.formatExplanation(account.organisation.name, getCancellationDate(subscription, account.today))}</p>
    <p>${cancellation.afterwards}</p>
    ${buildForm({ action: buildPagePath('cancel', token), submitLabel: overview.cancel, variant: 'danger' })}
    <a class="button secondary" href="${buildPagePath('overview', token)}">${overview.resume}</a>`;
  return renderBillingPage(language, cancellation.title, content);
}

import { buildForm, buildTextField } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { renderPageHtml } from '../../../html/page-layout.ts';
import { LINK_REQUEST_PATH } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';

const MESSAGES = BILLING_MESSAGES.linkRequest;

function buildEmailForm(value?: string, errorCode?: string): Html {
  const error = BILLING_MESSAGES.formatFieldError(errorCode);
  return buildForm({ action: LINK_REQUEST_PATH, submitLabel: MESSAGES.submit }, [
    buildTextField({ name: 'email', type: 'email', autocomplete: 'email', label: MESSAGES.email, value, error }),
  ]);
}

export function renderLinkRequestPage(email?: string, errorCode?: string): string {
  return renderPageHtml(MESSAGES.title, buildHtml`<p>${MESSAGES.introduction}</p>${buildEmailForm(email, errorCode)}`);
}

export function renderExpiredLinkPage(): string {
  return renderPageHtml(MESSAGES.expiredTitle, buildHtml`<p>${MESSAGES.expiredIntroduction}</p>${buildEmailForm()}`);
}

export function renderLinkSentPage(email: string): string {
  return renderPageHtml(MESSAGES.sentTitle, buildHtml`<p>${MESSAGES.formatSent(email)}</p>`);
}

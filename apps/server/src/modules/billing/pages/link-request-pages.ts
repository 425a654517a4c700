import type { Language } from '@fuel-fleet/domain/language';
import { buildForm, buildLink, buildTextField } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { renderPageHtml } from '../../../html/page-layout.ts';
import { LINK_REQUEST_PATH } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import { formatFieldError } from './form-values.ts';

function buildEmailForm(language: Language, value?: string, errorCode?: string): Html {
  const messages = BILLING_MESSAGES[language].linkRequest;
  const error = formatFieldError(language, errorCode);
  return buildForm({ action: LINK_REQUEST_PATH, submitLabel: messages.submit }, [
    buildTextField({ name: 'email', type: 'email', autocomplete: 'email', label: messages.email, value, error }),
  ]);
}

export function renderLinkRequestPage(language: Language, email?: string, errorCode?: string): string {
  const messages = BILLING_MESSAGES[language].linkRequest;
  return renderPageHtml(
    language,
    messages.title,
    buildHtml`<p>${messages.introduction}</p>${buildEmailForm(language, email, errorCode)}`,
  );
}

export function renderExpiredLinkPage(language: Language): string {
  const messages = BILLING_MESSAGES[language].linkRequest;
  return renderPageHtml(
    language,
    messages.expiredTitle,
    buildHtml`<p>${messages.expiredIntroduction}</p>${buildEmailForm(language)}`,
  );
}

export function renderLinkSentPage(language: Language, email: string): string {
  const messages = BILLING_MESSAGES[language].linkRequest;
  const content = buildHtml`<p>${messages.formatSent(email)}</p>${buildLink(LINK_REQUEST_PATH, messages.restart)}`;
  return renderPageHtml(language, messages.sentTitle, content);
}

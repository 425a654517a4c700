import type { MagicLinkQuery, MagicLinkRequest } from '@fuel-fleet/domain/auth';
import type { Language } from '@fuel-fleet/domain/language';
import { buildEmailButton, renderEmailHtml } from '../../html/email-layout.ts';
import { buildHtml } from '../../html/html.ts';
import { COMMON_MESSAGES } from '../../i18n/common.messages.ts';
import type { Email } from '../../services/mailer.ts';
import { AUTH_MESSAGES } from './auth.messages.ts';

const CODE_STYLE =
  'margin:0 0 16px;padding:16px;border-radius:14px;background:#DFF0F2;color:#0B5563;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center';

interface EmailContent {
  title: string;
  introduction: string;
  link?: { label: string; url: string };
}

function buildCodeEmail(
  language: Language,
  to: string,
  code: string,
  { title, introduction, link }: EmailContent,
): Email {
  const messages = AUTH_MESSAGES[language].email;
  const { formatLabelledValue } = COMMON_MESSAGES[language];
  const paragraphs = [introduction, code, link && formatLabelledValue(link.label, link.url), messages.validity];
  const content = buildHtml`
    <p style="margin:0 0 16px">${introduction}</p>
    <p class="code" style="${CODE_STYLE}">${code}</p>
    ${link ? buildEmailButton(link.label, link.url) : ''}
    <p class="note" style="margin:0;color:#51616E;font-size:14px">${messages.validity}</p>`;
  return {
    to,
    subject: messages.formatSubject(code),
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderEmailHtml(language, title, content),
  };
}

/** Relative to both the server's address and the app's URL scheme. */
export function buildMagicLinkPath(query: MagicLinkQuery): string {
  return `auth/link?${new URLSearchParams(query)}`;
}

export function buildMagicLinkEmail(
  language: Language,
  { email, purpose }: MagicLinkRequest,
  code: string,
  token: string,
  publicUrl: string,
): Email {
  const messages = AUTH_MESSAGES[language].email;
  if (purpose === 'confirmation') {
    return buildCodeEmail(language, email, code, messages.confirmation);
  }
  const { linkLabel, ...content } = messages[purpose];
  const url = `${publicUrl.replace(/\/$/, '')}/${buildMagicLinkPath({ token, purpose })}`;
  return buildCodeEmail(language, email, code, { ...content, link: { label: linkLabel, url } });
}

/** Has no link, because there is no account that it could sign in to. */
export function buildSignUpEmail(language: Language, to: string, code: string): Email {
  const messages = AUTH_MESSAGES[language].email;
  return buildCodeEmail(language, to, code, messages.sign_up);
}

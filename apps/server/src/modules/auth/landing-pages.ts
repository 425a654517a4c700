import { APP_URL_PREFIX, type MagicLinkQuery } from '@fuel-fleet/domain/auth';
import type { Language } from '@fuel-fleet/domain/language';
import { buildHtml, type Html } from '../../html/html.ts';
import { renderPageHtml } from '../../html/page-layout.ts';
import { AUTH_MESSAGES } from './auth.messages.ts';
import { buildMagicLinkPath } from './magic-link-email.ts';

function buildOpenAppButton(language: Language, path = ''): Html {
  const messages = AUTH_MESSAGES[language].page;
  return buildHtml`<a class="button" href="${APP_URL_PREFIX}${path}">${messages.openApp}</a>`;
}

function renderNoticePage(language: Language, title: string, introduction: string): string {
  return renderPageHtml(language, title, buildHtml`<p>${introduction}</p>${buildOpenAppButton(language)}`);
}

export function renderMagicLinkPage(language: Language, query: MagicLinkQuery): string {
  const messages = AUTH_MESSAGES[language].page;
  const content = buildHtml`
    <p>${messages.linkIntroduction}</p>
    ${buildOpenAppButton(language, buildMagicLinkPath(query))}
    <p class="note">${messages.linkNote}</p>`;
  return renderPageHtml(language, messages.linkTitle[query.purpose], content);
}

export function renderExpiredLinkPage(language: Language): string {
  const messages = AUTH_MESSAGES[language].page;
  return renderNoticePage(language, messages.expiredLinkTitle, messages.expiredLinkIntroduction);
}

export function renderInvitePage(language: Language, inviteCode: string): string {
  const messages = AUTH_MESSAGES[language].page;
  const content = buildHtml`
    <p>${messages.inviteIntroduction}</p>
    <p class="code">${inviteCode}</p>
    ${buildOpenAppButton(language, `invite/${inviteCode}`)}
    <p class="note">${messages.inviteNote}</p>`;
  return renderPageHtml(language, messages.inviteTitle, content);
}

export function renderMalformedInvitePage(language: Language): string {
  const messages = AUTH_MESSAGES[language].page;
  return renderNoticePage(language, messages.malformedInviteTitle, messages.malformedInviteIntroduction);
}

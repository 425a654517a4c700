import { APP_URL_PREFIX, type MagicLinkQuery } from '@fuel-fleet/domain/auth';
import { buildHtml, type Html } from '../../html/html.ts';
import { renderPageHtml } from '../../html/page-layout.ts';
import { AUTH_MESSAGES } from './auth.messages.ts';
import { buildMagicLinkPath } from './magic-link-email.ts';

const MESSAGES = AUTH_MESSAGES.page;

function buildOpenAppButton(path = ''): Html {
  return buildHtml`<a class="button" href="${APP_URL_PREFIX}${path}">${MESSAGES.openApp}</a>`;
}

function renderNoticePage(title: string, introduction: string): string {
  return renderPageHtml(title, buildHtml`<p>${introduction}</p>${buildOpenAppButton()}`);
}

export function renderMagicLinkPage(query: MagicLinkQuery): string {
  const content = buildHtml`
    <p>${MESSAGES.linkIntroduction}</p>
    ${buildOpenAppButton(buildMagicLinkPath(query))}
    <p class="note">${MESSAGES.linkNote}</p>`;
  return renderPageHtml(MESSAGES.linkTitle[query.purpose], content);
}

export function renderExpiredLinkPage(): string {
  return renderNoticePage(MESSAGES.expiredLinkTitle, MESSAGES.expiredLinkIntroduction);
}

export function renderInvitePage(inviteCode: string): string {
  const content = buildHtml`
    <p>${MESSAGES.inviteIntroduction}</p>
    <p class="code">${inviteCode}</p>
    ${buildOpenAppButton(`invite/${inviteCode}`)}
    <p class="note">${MESSAGES.inviteNote}</p>`;
  return renderPageHtml(MESSAGES.inviteTitle, content);
}

export function renderMalformedInvitePage(): string {
  return renderNoticePage(MESSAGES.malformedInviteTitle, MESSAGES.malformedInviteIntroduction);
}

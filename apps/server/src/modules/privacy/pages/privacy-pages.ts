import { DELETION_PAGE_PATH } from '@fuel-fleet/domain/privacy';
import { DELETION_EFFECTS, PRIVACY_NOTICE, type DeletionKind } from '@fuel-fleet/domain/privacy.messages';
import { buildForm, buildHiddenField, buildNotice, buildTextField } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { renderPageHtml } from '../../../html/page-layout.ts';
import { PRIVACY_MESSAGES } from '../privacy.messages.ts';
import type { PendingDeletion } from './web-deletion.service.ts';

export const PAGE_PATHS = {
  notice: '/privacy',
  deletion: DELETION_PAGE_PATH,
  code: `${DELETION_PAGE_PATH}/code`,
  confirmation: `${DELETION_PAGE_PATH}/confirm`,
};

const MESSAGES = PRIVACY_MESSAGES.deletion;

const STYLE_SHEET = buildHtml`<style>
  section { display: grid; gap: 6px; }
  h2 { font-size: 17px; }
  ul { display: grid; gap: 4px; padding-left: 20px; color: var(--text-secondary); }
  .panel { padding: 16px; border-radius: 14px; background: var(--background); }
</style>`;

function renderPage(title: string, blocks: Html[]): string {
  return renderPageHtml(title, buildHtml`${STYLE_SHEET}${blocks}`);
}

function buildFooterLink(path: string, label: string): Html {
  return buildHtml`<p class="note"><a href="${path}">${label}</a></p>`;
}

function buildListPanel(title: string, items: Record<string, string>): Html {
  const listItems = Object.values(items).map((item) => buildHtml`<li>${item}</li>`);
  return buildHtml`<section class="panel"><h2>${title}</h2><ul>${listItems}</ul></section>`;
}

function buildDeletionEffects(kind: DeletionKind): Html {
  const { erasedTitle, erased, retainedTitle, retained } = DELETION_EFFECTS[kind];
  return buildHtml`${buildListPanel(erasedTitle, erased)}${buildListPanel(retainedTitle, retained)}`;
}

export function renderNoticePage(): string {
  const { title, headline, summary, sections } = PRIVACY_NOTICE;
  return renderPage(title, [
    buildHtml`<section class="panel"><h2>${headline}</h2><p>${summary}</p></section>`,
    ...Object.values(sections).map(({ title, body }) => buildHtml`<section><h2>${title}</h2><p>${body}</p></section>`),
    buildFooterLink(PAGE_PATHS.deletion, MESSAGES.title),
  ]);
}

export function renderEmailPage(value = '', error?: string): string {
  return renderPage(MESSAGES.title, [
    buildHtml`<p>${MESSAGES.introduction}</p>`,
    buildForm({ action: PAGE_PATHS.deletion, submitLabel: MESSAGES.requestCode }, [
      buildTextField({ name: 'email', label: MESSAGES.email, type: 'email', autocomplete: 'email', value, error }),
    ]),
    buildDeletionEffects('account'),
    buildFooterLink(PAGE_PATHS.notice, PRIVACY_NOTICE.title),
  ]);
}

export function renderCodePage(email: string, value = '', error?: string): string {
  const codeField = { name: 'emailCode', label: MESSAGES.code, autocomplete: 'one-time-code', value, error };
  return renderPage(MESSAGES.codeTitle, [
    buildHtml`<p>${MESSAGES.formatCodeIntroduction(email)}</p>`,
    buildForm({ action: PAGE_PATHS.code, submitLabel: MESSAGES.submitCode }, [
      buildHiddenField('email', email),
      buildTextField({ ...codeField, inputMode: 'numeric' }),
    ]),
    buildFooterLink(PAGE_PATHS.deletion, MESSAGES.restart),
  ]);
}

function buildConfirmation(deletion: PendingDeletion, typedName: string, error: string | undefined): Html[] {
  const { kind, accessToken, fullName, organisationName } = deletion;
  const form = { action: PAGE_PATHS.confirmation, variant: 'danger' } as const;
  const tokenField = buildHiddenField('accessToken', accessToken);
  if (kind === 'account') {
    return [
      buildHtml`<p>${MESSAGES.formatAccountIntroduction(fullName, organisationName)}</p>`,
      buildDeletionEffects(kind),
      buildNotice('warning', MESSAGES.unsentWarning),
      buildForm({ ...form, submitLabel: MESSAGES.formatDeleteAccount(organisationName) }, [tokenField]),
    ];
  }
  return [
    buildHtml`<p>${MESSAGES.formatOrganisationIntroduction(organisationName)}</p>`,
    buildDeletionEffects(kind),
    buildNotice('warning', MESSAGES.retentionWarning),
    buildForm({ ...form, submitLabel: MESSAGES.deleteOrganisation }, [
      tokenField,
      buildTextField({ name: 'organisationName', label: MESSAGES.organisationName, value: typedName, error }),
    ]),
  ];
}

/** Has one form for each of `deletions`. */
export function renderConfirmationPage(deletions: PendingDeletion[], typedName = '', error?: string): string {
  const isFleetOnly = deletions.every((deletion) => deletion.kind === 'organisation');
  const blocks = deletions.flatMap((deletion) => buildConfirmation(deletion, typedName, error));
  if (deletions.length > 1) {
    blocks.unshift(buildNotice('warning', MESSAGES.formatAccountCount(deletions.length)));
  }
  return renderPage(isFleetOnly ? MESSAGES.confirmOrganisationTitle : MESSAGES.confirmAccountTitle, blocks);
}

export function renderDeletedPage(kind: DeletionKind): string {
  return renderPage(MESSAGES[`${kind}DeletedTitle`], [buildHtml`<p>${MESSAGES.deletedIntroduction}</p>`]);
}

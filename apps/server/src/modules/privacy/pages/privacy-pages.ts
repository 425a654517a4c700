import type { Language } from '@fuel-fleet/domain/language';
import { DELETION_PAGE_PATH } from '@fuel-fleet/domain/privacy';
import { DELETION_EFFECTS, PRIVACY_NOTICE, type DeletionKind } from '@fuel-fleet/domain/privacy.messages';
import { buildForm, buildHiddenField, buildLink, buildNotice, buildTextField } from '../../../html/form-elements.ts';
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

const STYLE_SHEET = buildHtml`<style>
  section { display: grid; gap: 6px; }
  h2 { font-size: 17px; }
  ul { display: grid; gap: 4px; padding-left: 20px; color: var(--text-secondary); }
  .panel { padding: 16px; border-radius: 14px; background: var(--background); }
</style>`;

function renderPage(language: Language, title: string, blocks: Html[]): string {
  return renderPageHtml(language, title, buildHtml`${blocks}`, STYLE_SHEET);
}

function buildListPanel(title: string, items: Record<string, string>): Html {
  const listItems = Object.values(items).map((item) => buildHtml`<li>${item}</li>`);
  return buildHtml`<section class="panel"><h2>${title}</h2><ul>${listItems}</ul></section>`;
}

function buildDeletionEffects(language: Language, kind: DeletionKind): Html {
  const { erasedTitle, erased, retainedTitle, retained } = DELETION_EFFECTS[language][kind];
  return buildHtml`${buildListPanel(erasedTitle, erased)}${buildListPanel(retainedTitle, retained)}`;
}

export function renderNoticePage(language: Language): string {
  const messages = PRIVACY_MESSAGES[language].deletion;
  const { title, headline, summary, sections } = PRIVACY_NOTICE[language];
  return renderPage(language, title, [
    buildHtml`<section class="panel"><h2>${headline}</h2><p>${summary}</p></section>`,
    ...Object.values(sections).map(({ title, body }) => buildHtml`<section><h2>${title}</h2><p>${body}</p></section>`),
    buildLink(PAGE_PATHS.deletion, messages.title),
  ]);
}

export function renderEmailPage(language: Language, value = '', error?: string): string {
  const messages = PRIVACY_MESSAGES[language].deletion;
  return renderPage(language, messages.title, [
    buildHtml`<p>${messages.introduction}</p>`,
    buildForm({ action: PAGE_PATHS.deletion, submitLabel: messages.requestCode }, [
      buildTextField({ name: 'email', label: messages.email, type: 'email', autocomplete: 'email', value, error }),
    ]),
    buildDeletionEffects(language, 'account'),
    buildLink(PAGE_PATHS.notice, PRIVACY_NOTICE[language].title),
  ]);
}

export function renderCodePage(language: Language, email: string, value = '', error?: string): string {
  const messages = PRIVACY_MESSAGES[language].deletion;
  const codeField = { name: 'emailCode', label: messages.code, autocomplete: 'one-time-code', value, error };
  return renderPage(language, messages.codeTitle, [
    buildHtml`<p>${messages.formatCodeIntroduction(email)}</p>`,
    buildForm({ action: PAGE_PATHS.code, submitLabel: messages.submitCode }, [
      buildHiddenField('email', email),
      buildTextField({ ...codeField, inputMode: 'numeric' }),
    ]),
    buildLink(PAGE_PATHS.deletion, messages.restart),
  ]);
}

function buildConfirmation(
  language: Language,
  deletion: PendingDeletion,
  typedName: string,
  error: string | undefined,
): Html[] {
  const messages = PRIVACY_MESSAGES[language].deletion;
  const { kind, accessToken, fullName, organisationName } = deletion;
  const form = { action: PAGE_PATHS.confirmation, variant: 'danger' } as const;
  const tokenField = buildHiddenField('accessToken', accessToken);
  if (kind === 'account') {
    return [
      buildHtml`<p>${messages.formatAccountIntroduction(fullName, organisationName)}</p>`,
      buildDeletionEffects(language, kind),
      buildNotice('warning', messages.unsentWarning),
      buildForm({ ...form, submitLabel: messages.formatDeleteAccount(organisationName) }, [tokenField]),
    ];
  }
  return [
    buildHtml`<p>${messages.formatOrganisationIntroduction(organisationName)}</p>`,
    buildDeletionEffects(language, kind),
    buildNotice('warning', messages.retentionWarning),
    buildForm({ ...form, submitLabel: messages.deleteOrganisation }, [
      tokenField,
      buildTextField({ name: 'organisationName', label: messages.organisationName, value: typedName, error }),
    ]),
  ];
}

/** Has one form for each of `deletions`. */
export function renderConfirmationPage(
  language: Language,
  deletions: PendingDeletion[],
  typedName = '',
  error?: string,
): string {
  const messages = PRIVACY_MESSAGES[language].deletion;
  const isFleetOnly = deletions.every((deletion) => deletion.kind === 'organisation');
  const blocks = deletions.flatMap((deletion) => buildConfirmation(language, deletion, typedName, error));
  if (deletions.length > 1) {
    blocks.unshift(buildNotice('warning', messages.formatAccountCount(deletions.length)));
  }
  return renderPage(language, isFleetOnly ? messages.confirmOrganisationTitle : messages.confirmAccountTitle, blocks);
}

export function renderDeletedPage(language: Language, kind: DeletionKind): string {
  const messages = PRIVACY_MESSAGES[language].deletion;
  return renderPage(language, messages[`${kind}DeletedTitle`], [buildHtml`<p>${messages.deletedIntroduction}</p>`]);
}

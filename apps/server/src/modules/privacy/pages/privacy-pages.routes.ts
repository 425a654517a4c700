import { emailCodeSchema } from '@fuel-fleet/domain/auth';
import type { ErrorCode } from '@fuel-fleet/domain/errors';
import { emailSchema } from '@fuel-fleet/domain/fields';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import type { App } from '../../../http/app-type.ts';
import { HttpError, parseInput } from '../../../http/errors.ts';
import { registerPageRoutes, sendPage } from '../../../http/page-routes.ts';
import { sendMagicLink } from '../../auth/magic-links.service.ts';
import { PRIVACY_MESSAGES } from '../privacy.messages.ts';
import {
  PAGE_PATHS,
  renderCodePage,
  renderConfirmationPage,
  renderDeletedPage,
  renderEmailPage,
  renderNoticePage,
} from './privacy-pages.ts';
import { finishDeletion, getPendingDeletion, startDeletions } from './web-deletion.service.ts';

/** A handler validates each typed value itself, so that it can show the form again with the error. */
const typedTextSchema = z.string().default('');
const emailFormSchema = z.object({ email: typedTextSchema });
const codeFormSchema = z.object({ email: emailSchema, emailCode: typedTextSchema });
const confirmationFormSchema = z.object({ accessToken: z.string(), organisationName: typedTextSchema });

type RefusalPages = Partial<Record<ErrorCode, () => string | Promise<string>>>;

/** Rethrows an error that `refusalPages` does not list. */
async function sendRefusalPage(reply: FastifyReply, error: unknown, refusalPages: RefusalPages): Promise<FastifyReply> {
  const renderPage = error instanceof HttpError ? refusalPages[error.code] : undefined;
  if (renderPage === undefined) {
    throw error;
  }
  return sendPage(reply, await renderPage(), 422);
}

function registerRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: 'public' } as const;

  app.get(PAGE_PATHS.notice, { config }, ({ language }, reply) => sendPage(reply, renderNoticePage(language)));

  app.get(PAGE_PATHS.deletion, { config }, ({ language }, reply) => sendPage(reply, renderEmailPage(language)));

  app.post(PAGE_PATHS.deletion, { config, schema: { body: emailFormSchema } }, async (request, reply) => {
    const { body, ip, language } = request;
    const messages = PRIVACY_MESSAGES[language].deletion;
    try {
      const email = parseInput(emailSchema, body.email);
      await sendMagicLink(dependencies, { email, purpose: 'confirmation' }, ip, language);
      return sendPage(reply, renderCodePage(language, email));
    } catch (error) {
      return sendRefusalPage(reply, error, {
        VALIDATION_FAILED: () => renderEmailPage(language, body.email, messages.emailInvalid),
        MAGIC_LINK_NOT_SENT: () => renderEmailPage(language, body.email, messages.emailNotSent),
      });
    }
  });

  app.post(PAGE_PATHS.code, { config, schema: { body: codeFormSchema } }, async (request, reply) => {
    const { body, ip, language } = request;
    const messages = PRIVACY_MESSAGES[language].deletion;
    try {
      const proof = { email: body.email, emailCode: parseInput(emailCodeSchema, body.emailCode) };
      return sendPage(reply, renderConfirmationPage(language, await startDeletions(dependencies, proof, ip, language)));
    } catch (error) {
      const renderInvalidCodePage = (): string =>
        renderCodePage(language, body.email, body.emailCode, messages.codeInvalid);
      return sendRefusalPage(reply, error, {
        VALIDATION_FAILED: renderInvalidCodePage,
        EMAIL_CODE_INVALID: renderInvalidCodePage,
        ACCOUNT_NOT_FOUND: () => renderEmailPage(language, body.email, messages.accountNotFound),
      });
    }
  });

  app.post(PAGE_PATHS.confirmation, { config, schema: { body: confirmationFormSchema } }, async (request, reply) => {
    const { body, language } = request;
    const messages = PRIVACY_MESSAGES[language].deletion;
    const { accessToken, organisationName } = body;
    try {
      const deletion = await getPendingDeletion(dependencies, accessToken);
      await finishDeletion(dependencies, deletion, organisationName);
      return sendPage(reply, renderDeletedPage(language, deletion.kind));
    } catch (error) {
      const renderExpiredPage = (): string => renderEmailPage(language, '', messages.expired);
      return sendRefusalPage(reply, error, {
        UNAUTHENTICATED: renderExpiredPage,
        SESSION_EXPIRED: renderExpiredPage,
        async ORGANISATION_NAME_MISMATCH() {
          const deletion = await getPendingDeletion(dependencies, accessToken);
          return renderConfirmationPage(language, [deletion], organisationName, messages.organisationNameMismatch);
        },
      });
    }
  });
}

export function registerPrivacyPageRoutes(app: App, dependencies: Dependencies): void {
  registerPageRoutes(app, (pageApp) => registerRoutes(pageApp, dependencies));
}

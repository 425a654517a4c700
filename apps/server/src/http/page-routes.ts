import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import { buildHtml } from '../html/html.ts';
import { HTML_CONTENT_TYPE, renderPageHtml } from '../html/page-layout.ts';
import { PAGE_MESSAGES } from '../html/page.messages.ts';
import type { App } from './app-type.ts';

/** Replaces helmet's default, whose `upgrade-insecure-requests` sends a form to HTTPS on a server without it. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

export function sendPage(reply: FastifyReply, pageHtml: string, statusCode = 200): FastifyReply {
  return reply
    .status(statusCode)
    .type(HTML_CONTENT_TYPE)
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(pageHtml);
}

/** Registers routes that a browser calls. They accept form posts, and an error becomes a page instead of JSON. */
export function registerPageRoutes(app: App, registerRoutes: (pageApp: App) => void): void {
  app.register(async (pageApp: App) => {
    await pageApp.register(formBody);
    pageApp.setErrorHandler<FastifyError>((error, request, reply) => {
      const { statusCode = 500 } = error;
      if (statusCode >= 500) {
        request.log.error({ err: error }, 'Request failed');
      }
      const { language } = request;
      const { title, explanation } = PAGE_MESSAGES[language][statusCode === 429 ? 'tooManyAttempts' : 'failure'];
      return sendPage(reply, renderPageHtml(language, title, buildHtml`<p>${explanation}</p>`), statusCode);
    });
    registerRoutes(pageApp);
  });
}

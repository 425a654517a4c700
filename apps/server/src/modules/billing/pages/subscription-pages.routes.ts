import { subscriptionInputSchema } from '@fuel-fleet/domain/billing';
import type { FastifyReply } from 'fastify';
import type { Dependencies } from '../../../dependencies.ts';
import type { App } from '../../../http/app-type.ts';
import { parseInput, ValidationError } from '../../../http/errors.ts';
import { sendPage } from '../../../http/page-routes.ts';
import { findCurrentSubscription } from '../billing-account.ts';
import { authenticateBillingLink } from '../billing-links.service.ts';
import { buildPagePath } from '../billing-urls.ts';
import { confirmSubscription, fetchBillingAccount, setRenewal } from '../subscriptions.service.ts';
import type { PageContext } from './billing-page-layout.ts';
import { renderCancellationPage } from './cancellation-page.ts';
import { parseFormValues, type FormValues } from './form-values.ts';
import { renderInvoicePage, renderMissingInvoicePage } from './invoice-page.ts';
import { renderExpiredLinkPage } from './link-request-pages.ts';
import { renderOverviewPage } from './overview-page.ts';
import { renderPlanPage } from './plan-page.ts';

interface PageRequest extends PageContext {
  query: FormValues;
  body: FormValues;
}

type PageHandler = (request: PageRequest, reply: FastifyReply) => FastifyReply | Promise<FastifyReply>;

export function registerSubscriptionPageRoutes(app: App, dependencies: Dependencies): void {
  /** A browser sends no bearer token, so the link's own token authenticates these routes. */
  function registerPage(method: 'GET' | 'POST', url: string, handlePage: PageHandler): void {
    app.route({
      method,
      url,
      config: { access: 'public' },
      async handler(request, reply) {
        const { language } = request;
        const { token = '', ...query } = parseFormValues(request.query);
        const broker = await authenticateBillingLink(dependencies, token);
        if (broker === undefined) {
          return sendPage(reply, renderExpiredLinkPage(language), 401);
        }
        const account = await fetchBillingAccount(dependencies, broker.orgId);
        const context = {
          language,
          token,
          account,
          brokerEmail: broker.email,
          settings: dependencies.settings.billing,
        };
        return handlePage({ ...context, query, body: parseFormValues(request.body) }, reply);
      },
    });
  }

  registerPage('GET', '/billing/overview', (request, reply) =>
    sendPage(reply, renderOverviewPage(request, 'confirmed' in request.query)),
  );

  registerPage('GET', '/billing/plan', (request, reply) => sendPage(reply, renderPlanPage(request)));

  registerPage('POST', '/billing/plan', async (request, reply) => {
    const { account, body, token } = request;
    try {
      await confirmSubscription(dependencies, account.organisation.id, parseInput(subscriptionInputSchema, body));
    } catch (error) {
      if (error instanceof ValidationError) {
        return sendPage(reply, renderPlanPage(request, { values: body, errors: error.fieldErrors ?? {} }), 422);
      }
      throw error;
    }
    return reply.redirect(`${buildPagePath('overview', token)}&confirmed`, 303);
  });

  registerPage('GET', '/billing/invoice', (request, reply) => {
    const invoice = request.account.invoices.find(({ number }) => String(number) === request.query.number);
    if (invoice === undefined) {
      return sendPage(reply, renderMissingInvoicePage(request), 404);
    }
    return sendPage(reply, renderInvoicePage(request, invoice));
  });

  registerPage('GET', '/billing/cancel', (request, reply) => {
    const subscription = findCurrentSubscription(request.account);
    if (!subscription?.isRenewing) {
      return reply.redirect(buildPagePath('overview', request.token), 303);
    }
    return sendPage(reply, renderCancellationPage(request, subscription));
  });

  registerPage('POST', '/billing/cancel', async ({ account, token }, reply) => {
    await setRenewal(dependencies, account.organisation.id, false);
    return reply.redirect(buildPagePath('overview', token), 303);
  });

  registerPage('POST', '/billing/resume', async ({ account, token }, reply) => {
    await setRenewal(dependencies, account.organisation.id, true);
    return reply.redirect(`${buildPagePath('overview', token)}&confirmed`, 303);
  });
}

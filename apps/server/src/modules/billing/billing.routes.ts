import { billingLinkInputSchema } from '@fuel-fleet/domain/billing';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { registerPageRoutes } from '../../http/page-routes.ts';
import { buildBillingStatus } from './billing-account.ts';
import { createBillingLink } from './billing-links.service.ts';
import { registerLinkRequestRoutes } from './pages/link-request.routes.ts';
import { registerSubscriptionPageRoutes } from './pages/subscription-pages.routes.ts';
import { fetchBillingAccount } from './subscriptions.service.ts';

export function registerBillingRoutes(app: App, dependencies: Dependencies): void {
  app.get('/billing/status', { config: { access: BROKERS } }, async (request) =>
    buildBillingStatus(await fetchBillingAccount(dependencies, request.caller.orgId)),
  );

  app.post(
    '/billing/links',
    { config: { access: { ...BROKERS, allowsReadOnly: true } }, schema: { body: billingLinkInputSchema } },
    (request) => createBillingLink(dependencies, request.caller, request.body.page),
  );

  registerPageRoutes(app, (pageApp) => {
    registerLinkRequestRoutes(pageApp, dependencies);
    registerSubscriptionPageRoutes(pageApp, dependencies);
  });
}

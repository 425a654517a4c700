import { emailSchema } from '@fuel-fleet/domain/fields';
import type { Dependencies } from '../../../dependencies.ts';
import type { App } from '../../../http/app-type.ts';
import { sendPage } from '../../../http/page-routes.ts';
import { requestBillingLink } from '../billing-links.service.ts';
import { LINK_REQUEST_PATH } from '../billing-urls.ts';
import { parseFormValues } from './form-values.ts';
import { renderLinkRequestPage, renderLinkSentPage } from './link-request-pages.ts';

/** The way to the subscription pages from a computer, or from an app that hides the purchase link. */
export function registerLinkRequestRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: 'public' } as const;

  app.get(LINK_REQUEST_PATH, { config }, ({ language }, reply) => sendPage(reply, renderLinkRequestPage(language)));

  app.post(LINK_REQUEST_PATH, { config }, async ({ body, ip, language }, reply) => {
    const { email } = parseFormValues(body);
    const result = emailSchema.safeParse(email);
    if (!result.success) {
      return sendPage(reply, renderLinkRequestPage(language, email, 'EMAIL_INVALID'), 422);
    }
    await requestBillingLink(dependencies, result.data, ip, language);
    return sendPage(reply, renderLinkSentPage(language, result.data));
  });
}

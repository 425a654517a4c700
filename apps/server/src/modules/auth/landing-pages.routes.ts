import { magicLinkQuerySchema } from '@fuel-fleet/domain/auth';
import { inviteCodeSchema } from '@fuel-fleet/domain/invites';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { HTML_CONTENT_TYPE } from '../../html/page-layout.ts';
import type { App } from '../../http/app-type.ts';
import {
  renderExpiredLinkPage,
  renderInvitePage,
  renderMagicLinkPage,
  renderMalformedInvitePage,
} from './landing-pages.ts';
import { findUsableMagicLink } from './magic-links.service.ts';

const inviteParamsSchema = z.object({ code: z.string() });

/** The pages that a link shows when it opens in a browser instead of the app. */
export function registerLandingPageRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: 'public' } as const;

  // Mail scanners fetch every link, so this route must not consume it.
  app.get(
    '/auth/link',
    { config, schema: { querystring: magicLinkQuerySchema } },
    async ({ query, language }, reply) => {
      if ((await findUsableMagicLink(dependencies, query.token)) === undefined) {
        return reply.status(410).type(HTML_CONTENT_TYPE).send(renderExpiredLinkPage(language));
      }
      return reply.type(HTML_CONTENT_TYPE).send(renderMagicLinkPage(language, query));
    },
  );

  // Checks the format only, so the page cannot be used to guess codes.
  app.get('/invite/:code', { config, schema: { params: inviteParamsSchema } }, ({ params, language }, reply) => {
    const { data: inviteCode } = inviteCodeSchema.safeParse(params.code);
    if (inviteCode === undefined) {
      return reply.status(404).type(HTML_CONTENT_TYPE).send(renderMalformedInvitePage(language));
    }
    return reply.type(HTML_CONTENT_TYPE).send(renderInvitePage(language, inviteCode));
  });
}

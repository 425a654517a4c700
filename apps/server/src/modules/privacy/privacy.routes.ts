import { identityProofSchema, organisationDeletionSchema } from '@fuel-fleet/domain/auth';
import { organisationExportQuerySchema } from '@fuel-fleet/domain/privacy';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS, MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { sendDownload } from '../../http/send-download.ts';
import { deleteAccount, deleteOrganisation } from './deletion.service.ts';
import { exportOrganisation } from './exports/organisation-export.service.ts';
import { exportPersonalData } from './exports/personal-export.service.ts';
import { registerPrivacyPageRoutes } from './pages/privacy-pages.routes.ts';

export function registerPrivacyRoutes(app: App, dependencies: Dependencies): void {
  app.get('/account/export', { config: { access: MEMBERS } }, async ({ caller, language }, reply) =>
    sendDownload(reply, await exportPersonalData(dependencies, caller, language)),
  );

  app.get(
    '/organisation/export',
    { config: { access: BROKERS }, schema: { querystring: organisationExportQuerySchema } },
    async ({ caller, query, language }, reply) =>
      sendDownload(reply, await exportOrganisation(dependencies, caller, query, language)),
  );

  app.delete(
    '/account',
    { config: { access: { ...MEMBERS, allowsReadOnly: true } }, schema: { body: identityProofSchema } },
    async ({ caller, body, ip }, reply) => {
      await deleteAccount(dependencies, caller, body, ip);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/organisation',
    { config: { access: { ...BROKERS, allowsReadOnly: true } }, schema: { body: organisationDeletionSchema } },
    async ({ caller, body, ip }, reply) => {
      await deleteOrganisation(dependencies, caller, body, ip);
      return reply.status(204).send();
    },
  );

  registerPrivacyPageRoutes(app, dependencies);
}

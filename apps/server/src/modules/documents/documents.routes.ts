import { documentExportQuerySchema, documentRequestInputSchema } from '@fuel-fleet/domain/documents';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { sendDownload } from '../../http/send-download.ts';
import { exportDocuments } from './audit-export.service.ts';
import { requestDocuments } from './document-reminders.service.ts';

export function registerDocumentRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/document-requests',
    { config: { access: BROKERS }, schema: { body: documentRequestInputSchema } },
    (request) => requestDocuments(dependencies, request.caller, request.body.userIds),
  );

  app.get(
    '/documents/export',
    { config: { access: BROKERS }, schema: { querystring: documentExportQuerySchema } },
    async ({ caller, query, language }, reply) =>
      sendDownload(reply, await exportDocuments(dependencies, caller, query, language)),
  );
}

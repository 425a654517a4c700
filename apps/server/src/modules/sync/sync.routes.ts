import { pullQuerySchema, pushRequestSchema } from '@fuel-fleet/domain/sync';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { findAcceptedLanguage } from '../../http/request-language.ts';
import { pullChanges } from './pull.service.ts';
import { pushRecords } from './push.service.ts';

export function registerSyncRoutes(app: App, dependencies: Dependencies): void {
  app.get('/sync/changes', { config: { access: MEMBERS }, schema: { querystring: pullQuerySchema } }, (request) =>
    pullChanges(dependencies, request.caller, request.query, findAcceptedLanguage(request)),
  );

  app.post('/sync/push', { config: { access: MEMBERS }, schema: { body: pushRequestSchema } }, (request) =>
    pushRecords(dependencies, request.caller, request.body),
  );
}

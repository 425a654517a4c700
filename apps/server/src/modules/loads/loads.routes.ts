import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { loadSearchQuerySchema } from '@fuel-fleet/domain/load-search';
import { duplicateBolQuerySchema, loadEntrySchema } from '@fuel-fleet/domain/loads';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS, BROKERS_AND_DRIVERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { enterLoad } from './load-entry.service.ts';
import { checkDuplicateBol, getLoad, listDuplicateLoads, searchLoads } from './loads.service.ts';

export function registerLoadRoutes(app: App, dependencies: Dependencies): void {
  app.get('/loads', { config: { access: BROKERS }, schema: { querystring: loadSearchQuerySchema } }, (request) =>
    searchLoads(dependencies, request.caller, request.query),
  );

  app.post('/loads', { config: { access: BROKERS }, schema: { body: loadEntrySchema } }, (request) =>
    enterLoad(dependencies, request.caller, request.body),
  );

  app.get(
    '/loads/duplicate-bol',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { querystring: duplicateBolQuerySchema } },
    (request) => checkDuplicateBol(dependencies, request.caller, request.query),
  );

  app.get('/loads/:id', { config: { access: BROKERS_AND_DRIVERS }, schema: { params: idParamsSchema } }, (request) =>
    getLoad(dependencies, request.caller, request.params.id),
  );

  app.get('/loads/:id/duplicates', { config: { access: BROKERS }, schema: { params: idParamsSchema } }, (request) =>
    listDuplicateLoads(dependencies, request.caller, request.params.id),
  );
}

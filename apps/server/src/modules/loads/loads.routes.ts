import { duplicateBolQuerySchema } from '@fuel-fleet/domain/loads';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS_AND_DRIVERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { checkDuplicateBol } from './loads.service.ts';

export function registerLoadRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/loads/duplicate-bol',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { querystring: duplicateBolQuerySchema } },
    (request) => checkDuplicateBol(dependencies, request.caller, request.query),
  );
}

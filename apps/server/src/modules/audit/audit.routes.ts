import { auditQuerySchema } from '@fuel-fleet/domain/audit';
import { idParamsSchema } from '@fuel-fleet/domain/fields';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS, BROKERS_AND_DRIVERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { getAuditLog, getLoadHistory } from './audit.service.ts';

export function registerAuditRoutes(app: App, dependencies: Dependencies): void {
  app.get('/audit-entries', { config: { access: BROKERS }, schema: { querystring: auditQuerySchema } }, (request) =>
    getAuditLog(dependencies, request.caller, request.query),
  );

  app.get(
    '/loads/:id/history',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { params: idParamsSchema } },
    (request) => getLoadHistory(dependencies, request.caller, request.params.id),
  );
}

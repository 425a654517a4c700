import { accessorialPricesSchema } from '@fuel-fleet/domain/accessorials';
import { approveLoadSchema, bulkApprovalSchema, reasonedDecisionSchema } from '@fuel-fleet/domain/approvals';
import { idParamsSchema } from '@fuel-fleet/domain/fields';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { getAccessorialPrices, setAccessorialPrices } from './accessorial-prices.service.ts';
import { approveLoad, approveLoads, rejectLoad, reopenLoad } from './approvals.service.ts';

export function registerApprovalRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/loads/:id/approve',
    { config: { access: BROKERS }, schema: { params: idParamsSchema, body: approveLoadSchema } },
    (request) => approveLoad(dependencies, request.caller, request.params.id, request.body),
  );

  app.post(
    '/loads/:id/reject',
    { config: { access: BROKERS }, schema: { params: idParamsSchema, body: reasonedDecisionSchema } },
    (request) => rejectLoad(dependencies, request.caller, request.params.id, request.body),
  );

  app.post(
    '/loads/:id/reopen',
    { config: { access: BROKERS }, schema: { params: idParamsSchema, body: reasonedDecisionSchema } },
    (request) => reopenLoad(dependencies, request.caller, request.params.id, request.body),
  );

  app.post('/loads/approve', { config: { access: BROKERS }, schema: { body: bulkApprovalSchema } }, (request) =>
    approveLoads(dependencies, request.caller, request.body),
  );

  app.get('/accessorial-prices', { config: { access: BROKERS } }, (request) =>
    getAccessorialPrices(dependencies, request.caller),
  );

  app.put(
    '/accessorial-prices',
    { config: { access: BROKERS }, schema: { body: accessorialPricesSchema } },
    (request) => setAccessorialPrices(dependencies, request.caller, request.body),
  );
}

import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { newRepairRequestSchema, repairRequestInputSchema, repairStatusChangeSchema } from '@fuel-fleet/domain/repairs';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { changeRepairStatus, createRepairRequest, editRepairRequest, removeRepairRequest } from './repairs.service.ts';

export function registerRepairRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  app.post('/repair-requests', { config, schema: { body: newRepairRequestSchema } }, (request) =>
    createRepairRequest(dependencies, request.caller, request.body),
  );

  app.put(
    '/repair-requests/:id',
    { config, schema: { params: idParamsSchema, body: repairRequestInputSchema } },
    (request) => editRepairRequest(dependencies, request.caller, request.params.id, request.body),
  );

  app.post(
    '/repair-requests/:id/status',
    { config, schema: { params: idParamsSchema, body: repairStatusChangeSchema } },
    (request) => changeRepairStatus(dependencies, request.caller, request.params.id, request.body),
  );

  app.delete('/repair-requests/:id', { config, schema: { params: idParamsSchema } }, async (request, reply) => {
    await removeRepairRequest(dependencies, request.caller, request.params.id);
    return reply.status(204).send();
  });
}

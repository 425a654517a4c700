import { creationSchema, idParamsSchema } from '@fuel-fleet/domain/fields';
import {
  companyInputSchema,
  FLEET_RESOURCE_PATHS,
  stationInputSchema,
  terminalInputSchema,
  truckInputSchema,
  zoneInputSchema,
} from '@fuel-fleet/domain/fleet';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { createFleetRecord, deleteFleetRecord, editFleetRecord, setFleetRecordActive } from './fleet.service.ts';

const FLEET_RESOURCES = [
  { type: 'zone', body: zoneInputSchema },
  { type: 'company', body: companyInputSchema },
  { type: 'truck', body: truckInputSchema },
  { type: 'terminal', body: terminalInputSchema },
  { type: 'station', body: stationInputSchema },
] as const;

export function registerFleetRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };
  const params = idParamsSchema;

  for (const { type, body } of FLEET_RESOURCES) {
    const path = FLEET_RESOURCE_PATHS[type];

    app.post(path, { config, schema: { body: creationSchema.extend(body.shape) } }, (request) =>
      createFleetRecord(dependencies, request.caller, type, request.body),
    );

    app.put(`${path}/:id`, { config, schema: { params, body } }, (request) =>
      editFleetRecord(dependencies, request.caller, { type, id: request.params.id }, request.body),
    );

    app.post(`${path}/:id/archive`, { config, schema: { params } }, (request) =>
      setFleetRecordActive(dependencies, request.caller, { type, id: request.params.id }, false),
    );

    app.post(`${path}/:id/restore`, { config, schema: { params } }, (request) =>
      setFleetRecordActive(dependencies, request.caller, { type, id: request.params.id }, true),
    );

    app.delete(`${path}/:id`, { config, schema: { params } }, async (request, reply) => {
      await deleteFleetRecord(dependencies, request.caller, { type, id: request.params.id });
      return reply.status(204).send();
    });
  }
}

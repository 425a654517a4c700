import { editAlertSchema, publishAlertSchema } from '@fuel-fleet/domain/alerts';
import { idParamsSchema } from '@fuel-fleet/domain/fields';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { editAlert, endAlert, publishAlert } from './alerts.service.ts';

export function registerAlertRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  app.post('/alerts', { config, schema: { body: publishAlertSchema } }, (request) =>
    publishAlert(dependencies, request.caller, request.body),
  );

  app.put('/alerts/:id', { config, schema: { params: idParamsSchema, body: editAlertSchema } }, (request) =>
    editAlert(dependencies, request.caller, request.params.id, request.body),
  );

  app.post('/alerts/:id/end', { config, schema: { params: idParamsSchema } }, (request) =>
    endAlert(dependencies, request.caller, request.params.id),
  );
}

import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { memberUpdateSchema } from '@fuel-fleet/domain/members';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { getMemberSyncStatus } from './member-syncs.service.ts';
import { deactivateMember, editMember, reactivateMember } from './users.service.ts';

export function registerUserRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };
  const schema = { params: idParamsSchema };

  app.patch('/users/:id', { config, schema: { ...schema, body: memberUpdateSchema } }, (request) =>
    editMember(dependencies, request.caller, request.params.id, request.body),
  );

  app.get('/users/:id/sync-status', { config, schema }, (request) =>
    getMemberSyncStatus(dependencies, request.caller, request.params.id),
  );

  app.post('/users/:id/deactivate', { config: { access: { ...BROKERS, allowsReadOnly: true } }, schema }, (request) =>
    deactivateMember(dependencies, request.caller, request.params.id),
  );

  app.post('/users/:id/reactivate', { config, schema }, (request) =>
    reactivateMember(dependencies, request.caller, request.params.id),
  );
}

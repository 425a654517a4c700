import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { newInviteSchema } from '@fuel-fleet/domain/invites';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { createInvite, revokeInvite } from './invites.service.ts';

export function registerInviteRoutes(app: App, dependencies: Dependencies): void {
  app.post('/invites', { config: { access: BROKERS }, schema: { body: newInviteSchema } }, (request) =>
    createInvite(dependencies, request.caller, request.body),
  );

  app.delete(
    '/invites/:id',
    { config: { access: BROKERS }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await revokeInvite(dependencies, request.caller, request.params.id);
      return reply.status(204).send();
    },
  );
}

import { passwordChangeSchema } from '@fuel-fleet/domain/auth';
import { idParamsSchema } from '@fuel-fleet/domain/fields';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { changePassword, listDevices, signOutDevice, signOutOtherDevices } from './security.service.ts';

export function registerSecurityRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: { ...MEMBERS, allowsReadOnly: true } };

  app.post('/auth/password', { config, schema: { body: passwordChangeSchema } }, async (request, reply) => {
    await changePassword(dependencies, request.caller, request.body, request.ip);
    return reply.status(204).send();
  });

  app.get('/auth/sessions', { config: { access: MEMBERS } }, ({ caller }) => listDevices(dependencies, caller));

  app.delete('/auth/sessions', { config }, async ({ caller }, reply) => {
    await signOutOtherDevices(dependencies, caller);
    return reply.status(204).send();
  });

  app.delete('/auth/sessions/:id', { config, schema: { params: idParamsSchema } }, async (request, reply) => {
    await signOutDevice(dependencies, request.caller, request.params.id);
    return reply.status(204).send();
  });
}

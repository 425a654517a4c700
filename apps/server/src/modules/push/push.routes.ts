import { pushSettingInputSchema, pushTokenInputSchema } from '@fuel-fleet/domain/push';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { registerPushToken, updatePushSetting } from './push.service.ts';

export function registerPushRoutes(app: App, dependencies: Dependencies): void {
  app.put(
    '/push-token',
    { config: { access: { ...MEMBERS, allowsReadOnly: true } }, schema: { body: pushTokenInputSchema } },
    async (request, reply) => {
      await registerPushToken(dependencies, request.caller, request.body.token);
      return reply.status(204).send();
    },
  );

  app.patch('/push-settings', { config: { access: MEMBERS }, schema: { body: pushSettingInputSchema } }, (request) =>
    updatePushSetting(dependencies, request.caller, request.body),
  );
}

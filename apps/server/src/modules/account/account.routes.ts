import { profileChangesSchema } from '@fuel-fleet/domain/users';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { changeProfile } from './account.service.ts';

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  app.patch('/account', { config: { access: MEMBERS }, schema: { body: profileChangesSchema } }, (request) =>
    changeProfile(dependencies, request.caller, request.body),
  );
}

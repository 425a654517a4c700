import { memberUpdateSchema } from '@fuel-fleet/domain/members';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { editMember } from '../users/users.service.ts';

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  app.patch('/account', { config: { access: MEMBERS }, schema: { body: memberUpdateSchema.strict() } }, (request) =>
    editMember(dependencies, request.caller, request.caller.userId, request.body),
  );
}

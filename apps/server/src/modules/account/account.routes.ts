import { memberUpdateSchema } from '@fuel-fleet/domain/members';
import { consentInputSchema } from '@fuel-fleet/domain/privacy';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { editMember } from '../users/users.service.ts';
import { getAccountStatus, recordConsent } from './account.service.ts';

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  app.get('/account', { config: { access: MEMBERS } }, (request) => getAccountStatus(dependencies, request.caller));

  app.patch('/account', { config: { access: MEMBERS }, schema: { body: memberUpdateSchema.strict() } }, (request) =>
    editMember(dependencies, request.caller, request.caller.userId, request.body),
  );

  app.post(
    '/account/consent',
    { config: { access: { ...MEMBERS, allowsReadOnly: true } }, schema: { body: consentInputSchema } },
    (request) => recordConsent(dependencies, request.caller, request.body.privacyNoticeVersion),
  );
}

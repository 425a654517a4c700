import { organisationUpdateSchema } from '@fuel-fleet/domain/organisation';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { editOrganisation } from './organisations.service.ts';

export function registerOrganisationRoutes(app: App, dependencies: Dependencies): void {
  app.patch('/organisation', { config: { access: BROKERS }, schema: { body: organisationUpdateSchema } }, (request) =>
    editOrganisation(dependencies, request.caller, request.body),
  );
}

import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { rateInputSchema } from '@fuel-fleet/domain/rates';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { deleteRateVersion, setRate } from './rates.service.ts';

export function registerRateRoutes(app: App, dependencies: Dependencies): void {
  app.post('/rates', { config: { access: BROKERS }, schema: { body: rateInputSchema } }, (request) =>
    setRate(dependencies, request.caller, request.body),
  );

  app.delete(
    '/rates/:id',
    { config: { access: BROKERS }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteRateVersion(dependencies, request.caller, request.params.id);
      return reply.status(204).send();
    },
  );
}

import { RATE_PATHS, RATE_TYPES } from '@fuel-fleet/domain/customer-prices';
import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { rateInputSchema } from '@fuel-fleet/domain/rates';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { deleteRateVersion, setRate } from './rates.service.ts';

/** Driver rates and customer prices have the same endpoints, under different paths. */
export function registerRateRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  for (const type of RATE_TYPES) {
    app.post(RATE_PATHS[type], { config, schema: { body: rateInputSchema } }, (request) =>
      setRate(dependencies, request.caller, type, request.body),
    );

    app.delete(`${RATE_PATHS[type]}/:id`, { config, schema: { params: idParamsSchema } }, async (request, reply) => {
      await deleteRateVersion(dependencies, request.caller, type, request.params.id);
      return reply.status(204).send();
    });
  }
}

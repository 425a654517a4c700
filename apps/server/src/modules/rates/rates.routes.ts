import { rateInputSchema } from '@fuel-fleet/domain/rates';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { setRate } from './rates.service.ts';

export function registerRateRoutes(app: App, dependencies: Dependencies): void {
  app.post('/rates', { config: { access: BROKERS }, schema: { body: rateInputSchema } }, (request) =>
    setRate(dependencies, request.caller, request.body),
  );
}

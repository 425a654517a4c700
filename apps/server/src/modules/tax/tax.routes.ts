import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { driverTaxSettingInputSchema, taxRateInputSchema } from '@fuel-fleet/domain/tax';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { setDriverTaxSetting, setTaxRate } from './tax.service.ts';

export function registerTaxRoutes(app: App, dependencies: Dependencies): void {
  app.put('/organisation/tax-rate', { config: { access: BROKERS }, schema: { body: taxRateInputSchema } }, (request) =>
    setTaxRate(dependencies, request.caller, request.body),
  );

  app.put(
    '/users/:id/tax-settings',
    { config: { access: BROKERS }, schema: { params: idParamsSchema, body: driverTaxSettingInputSchema } },
    (request) => setDriverTaxSetting(dependencies, request.caller, request.params.id, request.body),
  );
}

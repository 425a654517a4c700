import { payrollQuerySchema } from '@fuel-fleet/domain/payroll';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS_AND_DRIVERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { getPayroll } from './payroll.service.ts';

export function registerPayrollRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/payroll',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { querystring: payrollQuerySchema } },
    (request) => getPayroll(dependencies, request.caller, request.query),
  );
}

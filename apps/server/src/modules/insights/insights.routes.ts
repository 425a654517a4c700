import { incomeFilterSchema, incomeLoadQuerySchema, periodSchema } from '@fuel-fleet/domain/insights';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { sendDownload } from '../../http/send-download.ts';
import { exportIncomeLoads, exportInsights } from './insights-export.service.ts';
import { getDashboardIncome, getIncomeTotals, getInsights, listIncomeLoads } from './insights.service.ts';

export function registerInsightRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  app.get('/insights', { config, schema: { querystring: periodSchema } }, ({ caller, query }) =>
    getInsights(dependencies, caller, query),
  );

  app.get(
    '/insights/export',
    { config, schema: { querystring: periodSchema } },
    async ({ caller, query, language }, reply) =>
      sendDownload(reply, await exportInsights(dependencies, caller, query, language)),
  );

  app.get('/insights/dashboard', { config }, ({ caller }) => getDashboardIncome(dependencies, caller));

  app.get('/insights/totals', { config, schema: { querystring: incomeFilterSchema } }, ({ caller, query }) =>
    getIncomeTotals(dependencies, caller, query),
  );

  app.get('/insights/loads', { config, schema: { querystring: incomeLoadQuerySchema } }, ({ caller, query }) =>
    listIncomeLoads(dependencies, caller, query),
  );

  app.get(
    '/insights/loads/export',
    { config, schema: { querystring: incomeFilterSchema } },
    async ({ caller, query, language }, reply) =>
      sendDownload(reply, await exportIncomeLoads(dependencies, caller, query, language)),
  );
}

import { idParamsSchema } from '@fuel-fleet/domain/fields';
import {
  payAdjustmentDeletionSchema,
  payAdjustmentEditSchema,
  payAdjustmentInputSchema,
} from '@fuel-fleet/domain/pay-adjustments';
import { closeWeekSchema, markWeekPaidSchema, payWeekSchema, reopenWeekSchema } from '@fuel-fleet/domain/pay-weeks';
import {
  payrollQuerySchema,
  rangeExportQuerySchema,
  weekExportQuerySchema,
  yearQuerySchema,
} from '@fuel-fleet/domain/payroll';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS, BROKERS_AND_DRIVERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { sendDownload } from '../../http/send-download.ts';
import { createAdjustment, deleteAdjustment, editAdjustment } from './adjustments.service.ts';
import { exportRange, exportWeek, exportYearlyTotals } from './exports/exports.service.ts';
import { closeWeek, markWeekPaid, reopenWeek } from './pay-weeks.service.ts';
import { getDriverPayroll, getPayroll, getYearlyTotals } from './payroll.service.ts';

function registerReportRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/payroll',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { querystring: payrollQuerySchema } },
    ({ caller, query }) => getPayroll(dependencies, caller, query),
  );

  app.get(
    '/payroll/drivers/:id',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { params: idParamsSchema, querystring: payWeekSchema } },
    ({ caller, params, query }) => getDriverPayroll(dependencies, caller, { ...query, driverId: params.id }),
  );

  app.get(
    '/payroll/yearly-totals',
    { config: { access: BROKERS }, schema: { querystring: yearQuerySchema } },
    ({ caller, query }) => getYearlyTotals(dependencies, caller, query.year),
  );
}

function registerAdjustmentRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  app.post('/pay-adjustments', { config, schema: { body: payAdjustmentInputSchema } }, ({ caller, body }) =>
    createAdjustment(dependencies, caller, body),
  );

  app.put(
    '/pay-adjustments/:id',
    { config, schema: { params: idParamsSchema, body: payAdjustmentEditSchema } },
    ({ caller, params, body }) => editAdjustment(dependencies, caller, params.id, body),
  );

  app.delete(
    '/pay-adjustments/:id',
    { config, schema: { params: idParamsSchema, querystring: payAdjustmentDeletionSchema } },
    ({ caller, params, query }) => deleteAdjustment(dependencies, caller, params.id, query),
  );
}

function registerWeekRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  app.post(
    '/payroll/weeks/:weekStart/close',
    { config, schema: { params: payWeekSchema, body: closeWeekSchema.nullish() } },
    ({ caller, params, body }) => closeWeek(dependencies, caller, params.weekStart, body ?? {}),
  );

  app.post(
    '/payroll/weeks/:weekStart/reopen',
    { config, schema: { params: payWeekSchema, body: reopenWeekSchema } },
    ({ caller, params, body }) => reopenWeek(dependencies, caller, params.weekStart, body),
  );

  app.post(
    '/payroll/weeks/:weekStart/mark-paid',
    { config, schema: { params: payWeekSchema, body: markWeekPaidSchema } },
    ({ caller, params, body }) => markWeekPaid(dependencies, caller, params.weekStart, body),
  );
}

function registerExportRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/payroll/export',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { querystring: weekExportQuerySchema } },
    async ({ caller, query, language }, reply) =>
      sendDownload(reply, await exportWeek(dependencies, caller, query, language)),
  );

  app.get(
    '/payroll/export/range',
    { config: { access: BROKERS_AND_DRIVERS }, schema: { querystring: rangeExportQuerySchema } },
    ({ caller, query, language }, reply) => sendDownload(reply, exportRange(dependencies, caller, query, language)),
  );

  app.get(
    '/payroll/export/yearly-totals',
    { config: { access: BROKERS }, schema: { querystring: yearQuerySchema } },
    async ({ caller, query }, reply) => sendDownload(reply, await exportYearlyTotals(dependencies, caller, query.year)),
  );
}

export function registerPayrollRoutes(app: App, dependencies: Dependencies): void {
  registerReportRoutes(app, dependencies);
  registerAdjustmentRoutes(app, dependencies);
  registerWeekRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);
}

import type { en } from '../en/index.ts';
import { common, commonErrors, commonValidation, format, photos, status, tabs } from './common.ts';
import { dashboard } from './dashboard.ts';
import { recovery, recoveryErrors } from './recovery.ts';
import { sync } from './sync.ts';
import { loads, loadsErrors, loadsValidation } from './loads.ts';
import { accounts, accountsErrors, accountsValidation } from './accounts.ts';
import { approvals, approvalsErrors, approvalsValidation } from './approvals.ts';
import { fleet, fleetErrors, fleetValidation } from './fleet.ts';
import { payroll, payrollErrors, payrollValidation } from './payroll.ts';
import { documents, documentsErrors, documentsValidation } from './documents.ts';
import { alerts, alertsErrors, alertsValidation } from './alerts.ts';
import { schedule, scheduleErrors, scheduleValidation } from './schedule.ts';
import { chat, chatErrors, chatValidation } from './chat.ts';
import { insights, insightsErrors, insightsValidation } from './insights.ts';
import { imports, importsErrors, importsValidation } from './imports.ts';
import { billing, billingErrors, billingValidation } from './billing.ts';
import { privacy, privacyErrors, privacyValidation } from './privacy.ts';

export const fr: typeof en = {
  common,
  tabs,
  format,
  status,
  photos,
  sync,
  recovery,
  dashboard,
  loads,
  accounts,
  approvals,
  fleet,
  payroll,
  documents,
  alerts,
  schedule,
  chat,
  insights,
  imports,
  billing,
  privacy,
  errors: {
    ...commonErrors,
    ...recoveryErrors,
    ...privacyErrors,
    ...billingErrors,
    ...importsErrors,
    ...insightsErrors,
    ...chatErrors,
    ...scheduleErrors,
    ...alertsErrors,
    ...documentsErrors,
    ...payrollErrors,
    ...fleetErrors,
    ...approvalsErrors,
    ...accountsErrors,
    ...loadsErrors,
  },
  validation: {
    ...commonValidation,
    ...privacyValidation,
    ...billingValidation,
    ...importsValidation,
    ...insightsValidation,
    ...chatValidation,
    ...scheduleValidation,
    ...alertsValidation,
    ...documentsValidation,
    ...payrollValidation,
    ...fleetValidation,
    ...approvalsValidation,
    ...accountsValidation,
    ...loadsValidation,
  },
};

import { DriverPayrollScreen } from '../../features/payroll/DriverPayrollScreen.tsx';
import { EditAdjustmentScreen } from '../../features/payroll/EditAdjustmentScreen.tsx';
import { MarkWeekPaidScreen } from '../../features/payroll/MarkWeekPaidScreen.tsx';
import { NewAdjustmentScreen } from '../../features/payroll/NewAdjustmentScreen.tsx';
import { PayrollExportScreen } from '../../features/payroll/PayrollExportScreen.tsx';
import { RangeExportScreen } from '../../features/payroll/RangeExportScreen.tsx';
import { ReopenWeekScreen } from '../../features/payroll/ReopenWeekScreen.tsx';
import { StatementListScreen } from '../../features/payroll/StatementListScreen.tsx';
import { StatementScreen } from '../../features/payroll/StatementScreen.tsx';
import { YearlyTotalsScreen } from '../../features/payroll/YearlyTotalsScreen.tsx';
import type { PayrollRoutes } from '../../routes/payroll.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const PAYROLL_SCREENS: ScreenDefinitions<PayrollRoutes> = {
  Statement: { component: StatementScreen, audience: ['broker', 'driver'] },
  Statements: { component: StatementListScreen, audience: ['driver'] },
  DriverPayroll: { component: DriverPayrollScreen, audience: ['broker'] },
  NewAdjustment: { component: NewAdjustmentScreen, audience: ['broker'], isSheet: true },
  EditAdjustment: { component: EditAdjustmentScreen, audience: ['broker'], isSheet: true },
  ReopenWeek: { component: ReopenWeekScreen, audience: ['broker'], isSheet: true },
  MarkWeekPaid: { component: MarkWeekPaidScreen, audience: ['broker'], isSheet: true },
  PayrollExport: { component: PayrollExportScreen, audience: ['broker'] },
  RangeExport: { component: RangeExportScreen, audience: ['broker', 'driver'], isSheet: true },
  YearlyTotals: { component: YearlyTotalsScreen, audience: ['broker'] },
};

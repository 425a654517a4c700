import { StatementScreen } from '../../features/payroll/StatementScreen.tsx';
import type { PayrollRoutes } from '../../routes/payroll.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const PAYROLL_SCREENS: ScreenDefinitions<PayrollRoutes> = {
  Statement: { component: StatementScreen, audience: ['broker', 'driver'] },
};

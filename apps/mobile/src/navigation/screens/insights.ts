import { ExpenseFormScreen } from '../../features/expenses/ExpenseFormScreen.tsx';
import { ExpensesScreen } from '../../features/expenses/ExpensesScreen.tsx';
import { BreakdownScreen } from '../../features/insights/BreakdownScreen.tsx';
import { IncomeLoadsScreen } from '../../features/insights/IncomeLoadsScreen.tsx';
import { InsightsScreen } from '../../features/insights/InsightsScreen.tsx';
import type { InsightRoutes } from '../../routes/insights.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const INSIGHT_SCREENS: ScreenDefinitions<InsightRoutes> = {
  Insights: { component: InsightsScreen, audience: ['broker'] },
  InsightBreakdown: { component: BreakdownScreen, audience: ['broker'] },
  IncomeLoads: { component: IncomeLoadsScreen, audience: ['broker'] },
  Expenses: { component: ExpensesScreen, audience: ['broker'] },
  ExpenseForm: { component: ExpenseFormScreen, audience: ['broker'], isSheet: true },
};

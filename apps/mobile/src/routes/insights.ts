import type { Breakdown, IncomeFilter, Period } from '@fuel-fleet/domain/insights';

export interface ExpenseFilter {
  categoryKey?: string;
  truckId?: string;
}

export type InsightRoutes = {
  Insights: undefined;
  InsightBreakdown: { period: Period; breakdown: Breakdown };
  /** The approved loads behind a figure. */
  IncomeLoads: { title: string; filter: IncomeFilter };
  Expenses: (ExpenseFilter & { period: Period }) | undefined;
  /** Creates an expense when it has no parameters. */
  ExpenseForm: { expenseId: string } | undefined;
};

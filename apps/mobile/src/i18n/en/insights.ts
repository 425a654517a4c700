import { expenses } from './expenses.ts';

export const insights = {
  title: 'Insights',
  period: { week: 'Week', eightWeeks: '8 weeks', quarter: 'Quarter', year: 'Year' },
  export: 'Export as CSV',
  exportName: '{{title}} {{firstDate}} to {{lastDate}}',
  emptyTitle: 'No approved loads in this period',
  emptyMessage: 'A load counts here once it’s approved, in its pay week.',
  approveLoads: 'Approve loads',
  loads: 'Loads',
  income: 'Income',
  totalIncome: 'Total income: {{amount}}',
  driverPay: 'Driver pay',
  margin: 'Margin',
  netIncome: 'Left after pay and expenses',
  loadCount_one: '{{count, number}}\u00a0load',
  loadCount_other: '{{count, number}}\u00a0loads',
  unpriced_one: '{{count, number}} load has no customer price',
  unpriced_other: '{{count, number}} loads have no customer price',
  unpricedMessage_one: 'Its income counts at its driver pay.',
  unpricedMessage_other: 'Their income counts at their driver pay.',
  unpricedCount: '{{count, number}}\u00a0without a price',
  noPrice: 'No customer price',
  growth: {
    up: 'Up {{percentage}} on the previous period',
    down: 'Down {{percentage}} on the previous period',
    unchanged: 'Same as the previous period',
  },
  breakdown: {
    weeks: 'Income by week',
    drivers: 'Top drivers',
    trucks: 'Trucks',
    companies: 'Margin by company',
    routes: 'Margin by route',
  },
  showAll: {
    weeks: 'All weeks',
    drivers: 'All drivers',
    trucks: 'All trucks',
    companies: 'All companies',
    routes: 'All routes',
  },
  ranking: { litres: 'By litres', loadCount: 'By loads', margin: 'Best first', lowestMargin: 'Worst first' },
  changeRanking: '{{ranking}}. Change the order',
  incomeChart:
    'Bar chart of income by week. Highest: {{highestAmount}}, {{highestWeek}}. Lowest: {{lowestAmount}}, {{lowestWeek}}.',
  expenseChart: 'Ring chart of expenses by category, {{total}} in all. The amounts follow.',
  remainingCategories: 'All others',
  paidToDrivers: 'Pay\u00a0{{amount}}',
  marginOfBilled: '{{percentage}} of {{amount}}',
  noMarginTitle: 'Add the missing customer prices',
  noMarginMessage: 'Loads you approve after that show what each company and route earns you.',
  footnote: 'Loads count in their pay week. Driver pay is for loads only, before bonuses, deductions and tax.',
  expenses,
};

export const insightsErrors = {
  EXPENSE_FROM_REPAIR: 'This expense comes from a repair. Change the repair instead.',
};

export const insightsValidation = {
  EXPENSE_AMOUNT_ZERO: 'The amount must be more than 0.',
};

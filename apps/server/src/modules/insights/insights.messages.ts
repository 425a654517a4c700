import type { StandardExpenseCategory } from '@fuel-fleet/domain/expenses';
import type { Breakdown, Period } from '@fuel-fleet/domain/insights';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';

export const LABELS = {
  insights: 'Insights',
  section: 'Section',
  name: 'Name',
  loads: 'Loads',
  litres: 'Litres',
  income: 'Income',
  driverPay: 'Driver pay',
  margin: 'Margin',
  expenses: 'Expenses',
  unpricedLoads: 'Loads without a customer price',
  total: 'Total',
  expenseCategory: 'Expense category',
  date: 'Date',
  bolNumber: 'BOL number',
  terminal: 'Terminal',
  station: 'Station',
  billedAmount: 'Billed',
};

export const BREAKDOWN_LABELS: Record<Breakdown, string> = {
  weeks: 'Pay week',
  drivers: 'Driver',
  trucks: 'Truck',
  companies: 'Company',
  routes: 'Route',
};

export const CATEGORY_LABELS: Record<StandardExpenseCategory, string> = {
  fuel: 'Fuel',
  repairs: 'Repairs',
  insurance: 'Insurance',
  tolls: 'Tolls',
  permits: 'Permits',
  lease: 'Lease',
  other: 'Other',
};

export function formatRouteName(terminalName: string, stationName: string): string {
  return `${terminalName} to ${stationName}`;
}

export function formatExportName(title: string, period: Period): string {
  return `${title} ${period.firstWeekStart} to ${getWeekEnd(period.lastWeekStart)}`;
}

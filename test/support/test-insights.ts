import { createRatedFleet } from './test-payroll.ts';

export const THREE_WEEKS = 'firstWeekStart=2026-12-21&lastWeekStart=2027-01-04';

/** Sets the customer price of the fleet's route: $400.00 a load unless `fields` says otherwise. */
export function setCustomerPrice(fleet, fields = {}) {
  const route = { terminalId: fleet.terminal.id, stationId: fleet.station.id };
  return fleet.broker.fetchBody('POST', '/customer-prices', {
    ...route,
    basis: 'per_load',
    amount: '400.00',
    ...fields,
  });
}

/** A fleet whose route pays $250.00 a load, and bills $400.00 unless `priceFields` says otherwise. */
export async function createPricedFleet(server, priceFields = {}) {
  const fleet = await createRatedFleet(server);
  return { ...fleet, price: await setCustomerPrice(fleet, priceFields) };
}

export function buildExpense(fields = {}) {
  return { category: 'fuel', amount: '100.00', date: '2027-01-05', ...fields };
}

export function addExpense(fleet, fields = {}) {
  return fleet.broker.fetchBody('POST', '/expenses', buildExpense(fields));
}

export function fetchInsights(fleet, query = THREE_WEEKS) {
  return fleet.broker.fetchBody('GET', `/insights?${query}`);
}

export async function fetchIncomeLoads(fleet, conditions = '') {
  const { items } = await fleet.broker.fetchBody('GET', `/insights/loads?${THREE_WEEKS}&${conditions}`);
  return items;
}

import { approveLoad, createFleet, setRate, submitLoad } from './test-fleet.ts';

export const CURRENT_WEEK = '2027-01-04';
export const PREVIOUS_WEEK = '2026-12-28';
export const EARLIER_WEEK = '2026-12-21';
export const HST_NUMBER = '123456782RT0001';

/** A fleet whose route pays $250.00 a load unless `rateFields` says otherwise. */
export async function createRatedFleet(server, rateFields = {}) {
  const fleet = await createFleet(server);
  await setRate(fleet, rateFields);
  return fleet;
}

export function submitLoadOn(fleet, localDate, fields = {}, driver = fleet.driver) {
  return submitLoad(fleet, { loadedAt: `${localDate}T14:00:00.000Z`, ...fields }, driver);
}

export async function approveLoadOn(fleet, localDate, fields = {}, driver = fleet.driver) {
  return approveLoad(fleet, await submitLoadOn(fleet, localDate, fields, driver));
}

export function registerForHst(fleet, fields = {}, driver = fleet.driver) {
  const settings = { hstRegistered: true, hstNumber: HST_NUMBER, effectiveFrom: EARLIER_WEEK, ...fields };
  return fleet.broker.fetchBody('PUT', `/users/${driver.user.id}/tax-settings`, settings);
}

export function buildAdjustment(fleet, fields = {}) {
  return {
    driverId: fleet.driver.user.id,
    weekStart: PREVIOUS_WEEK,
    kind: 'bonus',
    label: 'Safety bonus',
    amount: '100.00',
    ...fields,
  };
}

export function addAdjustment(fleet, fields = {}) {
  return fleet.broker.fetchBody('POST', '/pay-adjustments', buildAdjustment(fleet, fields));
}

export function fetchPayroll(client, weekStart = PREVIOUS_WEEK) {
  return client.fetchBody('GET', `/payroll?weekStart=${weekStart}`);
}

export async function closeWeek(fleet, weekStart = PREVIOUS_WEEK) {
  const { statements } = await fleet.broker.fetchBody('POST', `/payroll/weeks/${weekStart}/close`);
  return statements;
}

export function reopenWeek(fleet, weekStart = PREVIOUS_WEEK) {
  return fleet.broker.fetchBody('POST', `/payroll/weeks/${weekStart}/reopen`, { reason: 'Missed a bonus' });
}

export function markWeekPaid(fleet, weekStart = PREVIOUS_WEEK, paidOn = '2027-01-08') {
  return fleet.broker.fetchBody('POST', `/payroll/weeks/${weekStart}/mark-paid`, { paidOn });
}

import { addWeeks } from '@fuel-fleet/domain/calendar';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inviteMember, reopenLoad, setRate } from '../../../test/support/test-fleet.ts';
import { createPricedFleet, fetchInsights } from '../../../test/support/test-insights.ts';
import { approveLoadOn, closeWeek } from '../../../test/support/test-payroll.ts';
import { enqueueJob } from '../src/jobs/enqueue-job.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { SCHEDULE_INCOME_SUMMARIES_JOB } from '../src/modules/insights/insights.jobs.ts';
import { listQueryValues } from './support/database-contents.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { database } = server.dependencies;

async function runSummaryJobs() {
  await database.runSystemTransaction((scope) => enqueueJob(scope, SCHEDULE_INCOME_SUMMARIES_JOB, {}));
  await runQueuedJobs(server.dependencies);
}

async function fetchYearIncome(fleet) {
  const { totals } = await fetchInsights(fleet, 'firstWeekStart=2026-01-12&lastWeekStart=2027-01-04');
  return totals.income;
}

/** Fetches each period that starts and ends in the 8 weeks from October 19. */
function fetchEveryPeriod(fleet) {
  const weeks = Array.from({ length: 8 }, (_, index) => addWeeks('2026-10-19', index));
  const queries = weeks.flatMap((firstWeek, index) =>
    weeks.slice(index).map((lastWeek) => `firstWeekStart=${firstWeek}&lastWeekStart=${lastWeek}`),
  );
  return Array.fromAsync(queries, (query) => fetchInsights(fleet, query));
}

test('summaries change no figure of any period', async () => {
  const fleet = await createPricedFleet(server, { basis: 'per_litre', amount: '0.013337' });
  const colleague = await inviteMember(fleet.broker, 'driver');
  const unpricedStation = await fleet.broker.fetchBody('POST', '/stations', fleet.station);
  await setRate(fleet, { stationId: unpricedStation.id, basis: 'per_litre', amount: '0.009991' });
  const dates = ['2026-10-20', '2026-11-01', '2026-11-02', '2026-11-18', '2026-12-06', '2026-12-07'];
  for (const [index, date] of dates.entries()) {
    await approveLoadOn(fleet, date, { litres: 30_000.25 + index });
    await approveLoadOn(fleet, date, { litres: 20_000.5 + index, stationId: unpricedStation.id }, colleague);
  }
  const expectedInsights = await fetchEveryPeriod(fleet);

  await runSummaryJobs();

  expect(await fetchEveryPeriod(fleet)).toEqual(expectedInsights);
});

test('the job summarizes each month with income whose pay weeks have ended', async () => {
  const fleet = await createPricedFleet(server);
  for (const date of ['2026-10-20', '2027-01-03', '2027-01-04']) {
    await approveLoadOn(fleet, date);
  }

  await runSummaryJobs();

  const query = sql`select distinct month_start from income_summaries where org_id = ${fleet.orgId}`;
  expect(await listQueryValues(server, query)).toEqual(['2026-10-01', '2026-12-01']);
});

test('Insights reads a summarized month from its summary', async () => {
  const fleet = await createPricedFleet(server);
  await approveLoadOn(fleet, '2026-11-18');
  await runSummaryJobs();

  await listQueryValues(server, sql`update income_summaries set billed_amount = 1.23 where org_id = ${fleet.orgId}`);

  expect(await fetchYearIncome(fleet)).toBe('1.23');
});

test('an approval in a summarized month counts at once', async () => {
  const fleet = await createPricedFleet(server);
  await approveLoadOn(fleet, '2026-11-18');
  await runSummaryJobs();

  await approveLoadOn(fleet, '2026-12-06');

  expect(await fetchYearIncome(fleet)).toBe('800.00');
});

test('a reopened late load at once leaves the summarized month that was to pay it', async () => {
  const fleet = await createPricedFleet(server);
  await closeWeek(fleet, '2026-10-26');
  const lateLoad = await approveLoadOn(fleet, '2026-10-20');
  await runSummaryJobs();

  await reopenLoad(fleet, lateLoad);

  expect(await fetchYearIncome(fleet)).toBe('0.00');
});

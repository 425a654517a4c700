import { expect, inject, test } from 'vitest';
import { planSteps } from './plan-steps.ts';
import { runSimulation } from './run-simulation.ts';

// Seed 1 kills a server, and seed 3 terminates every database connection.
const report = await runSimulation({ seeds: [1, 2, 3], parallelism: 1, templateName: inject('templateName') });

test('every invariant holds in each seed', () => {
  expect(report).toMatchObject({ seedCount: 3, failures: [] });
});

test('no server process crashes', () => {
  expect(report.serverCrashes).toEqual([]);
});

test.each([
  'droppedRequest',
  'delayedRequest',
  'duplicatedRequest',
  'lostResponse',
  'offlineStep',
  'phoneKilledDuringWrite',
  'killedServer',
  'terminatedConnection',
  'expiredSession',
  'skewedClock',
])('the seeds inject %s', (fault) => {
  expect(report.faultCounts[fault]).toBeGreaterThan(0);
});

test('a seed always gives the same plan', () => {
  expect(planSteps(7)).toEqual(planSteps(7));
});

import { listWeekDates } from '@fuel-fleet/domain/calendar';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createFleet } from '../../../test/support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import {
  buildRequest,
  createShift,
  createTwoDriverFleet,
  sendRequestAction,
  submitSwap,
} from '../../../test/support/test-schedule.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

/** The queue reads PostgreSQL's clock, so the delayed jobs are made due instead of advancing the fake clock. */
async function deliverPayloads(token) {
  await server.dependencies.database.runSystemTransaction(({ transaction }) =>
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
      transaction,
    ),
  );
  return (await deliverPushes(server, token)).map((push) => push.payload);
}

test('seven shifts saved one by one send their driver one push for the week', async () => {
  const fleet = await createFleet(server);
  const token = await registerPushToken(fleet.driver);

  for (const date of listWeekDates('2027-01-11')) {
    await createShift(fleet, { date });
    await deliverPushes(server, token);
  }

  expect(await deliverPayloads(token)).toEqual([{ type: 'schedule', id: '2027-01-11' }]);
});

test('a past shift sends no push', async () => {
  const fleet = await createFleet(server);
  const token = await registerPushToken(fleet.driver);

  await createShift(fleet, { date: '2027-01-05' });

  expect(await deliverPayloads(token)).toEqual([]);
});

test('a request that is pushed twice sends the broker one push', async () => {
  const { broker, driver } = await createFleet(server);
  const token = await registerPushToken(broker);
  const request = buildRequest();

  await driver.pushRecord(request);
  await driver.pushRecord(request);

  expect(await deliverPayloads(token)).toEqual([{ type: 'request', id: request.id }]);
});

test('a swap sends the colleague a push without its reason', async () => {
  const fleet = await createTwoDriverFleet(server);
  const token = await registerPushToken(fleet.colleague);

  const { id } = await submitSwap(fleet);

  const pushes = await deliverPushes(server, token);
  expect(pushes).toMatchObject([{ payload: { type: 'request', id } }]);
  expect(JSON.stringify(pushes)).not.toContain('Dentist');
});

test.each([
  ['colleague', 'answer', 'broker'],
  ['colleague', 'answer', 'driver'],
  ['broker', 'approve', 'colleague'],
  ['broker', 'deny', 'driver'],
])('when the %s calls %s on a swap, the %s gets a push', async (actor, action, recipient) => {
  const fleet = await createTwoDriverFleet(server);
  const swap = await submitSwap(fleet);
  const token = await registerPushToken(fleet[recipient]);

  await sendRequestAction(fleet[actor], swap, action, { swapAnswer: 'accepted' });

  expect(await deliverPayloads(token)).toEqual([{ type: 'request', id: swap.id }]);
});

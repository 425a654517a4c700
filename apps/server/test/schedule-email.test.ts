import { afterAll, describe, expect, test } from 'vitest';
import { createFleet, inviteMember, signUpBroker } from '../../../test/support/test-fleet.ts';
import { createShift, createTwoDriverFleet } from '../../../test/support/test-schedule.ts';
import { startSmtpServer } from '../../../test/support/test-smtp-server.ts';
import { createSmtpMailer } from '../src/adapters/smtp-mailer.ts';
import { createTestServer } from './support/test-server.ts';

const smtp = await startSmtpServer();
afterAll(() => smtp.stopServer());
const mailer = createSmtpMailer({ smtpUrl: smtp.url, from: 'fleet@test.example', timeoutMs: 4000 });
const server = await createTestServer({ overrides: { mailer } });

/** Returns whether each driver's e-mail was sent. */
async function emailSchedule(broker, drivers, weekStart = '2027-01-04') {
  const driverIds = drivers.map((driver) => driver.user.id);
  const { results } = await broker.fetchBody('POST', '/schedule/email', { weekStart, driverIds });
  return results.map((result) => result.isSent);
}

async function receiveEmail(fleet, weekStart) {
  await emailSchedule(fleet.broker, [fleet.driver], weekStart);
  return smtp.listMessages(fleet.driver)[0];
}

test("an e-mail lists only its driver's shifts of that week, in all three parts", async () => {
  const fleet = await createTwoDriverFleet(server);
  await createShift(fleet, { truckId: fleet.truck.id });
  await createShift(fleet, { date: '2027-01-11' });
  await createShift(fleet, { date: '2027-01-05', driverId: fleet.colleague.user.id });

  await emailSchedule(fleet.broker, [fleet.driver, fleet.colleague]);

  const [{ text, html, calendar }] = smtp.listMessages(fleet.driver);
  expect(text.match(/^\w+day, .*/gm)).toEqual(['Saturday, Jan 9 · 5:00 a.m. – 3:00 p.m. · Unit 214']);
  expect(html).toMatch(/<td[^>]*>Saturday, Jan 9<.*>5:00 a\.m\. – 3:00 p\.m\.<.*>Unit 214<\/td>/s);
  expect(calendar.match(/^DTSTART.*/gm)).toEqual(['DTSTART:20270109T100000Z']);
});

test('a week without shifts says so and has no calendar file', async () => {
  const { text, calendar } = await receiveEmail(await createFleet(server));

  expect(text).toContain('You have no shifts with Sandhu Petroleum that week.');
  expect(calendar).toBeUndefined();
});

test.each([
  ['2027-03-08', '2027-03-13', 'DTSTART:20270313T220000Z\r\nDTEND:20270314T070000Z'],
  ['2027-11-01', '2027-11-06', 'DTSTART:20271106T210000Z\r\nDTEND:20271107T080000Z'],
])(
  'an overnight shift keeps its wall-clock times across the clock change in the week of %s',
  async (weekStart, date, expected) => {
    const fleet = await createFleet(server);
    await createShift(fleet, { date, start: '17:00', end: '03:00' });

    expect((await receiveEmail(fleet, weekStart)).calendar).toContain(expected);
  },
);

test.each(['refusedAddresses', 'stalledAddresses'])(
  'an address in %s fails for that driver only',
  async (failureKind) => {
    const { broker, driver, colleague } = await createTwoDriverFleet(server);
    smtp[failureKind].add(driver.user.email);

    expect(await emailSchedule(broker, [driver, colleague])).toEqual([false, true]);
  },
);

test("another organisation's driver gets no e-mail", async () => {
  const { driver } = await createFleet(server);

  expect(await emailSchedule(await signUpBroker(server), [driver])).toEqual([false]);
  expect(smtp.listMessages(driver)).toEqual([]);
});

describe('names with HTML and line breaks stay text', () => {
  async function receiveEmailWithMarkupNames() {
    const broker = await signUpBroker(server, { organisationName: '<b>Fuel</b>;\r\nBcc: copy@test.example' });
    const driver = await inviteMember(broker, 'driver', { fullName: '<img src=x>\nTremblay' });
    const truck = await broker.fetchBody('POST', '/trucks', {
      unitNumber: '<i>7\r\nEND:VEVENT',
      plate: 'PA 1',
      capacityLitres: 1000,
    });
    await createShift({ broker, driver }, { truckId: truck.id });
    return receiveEmail({ broker, driver });
  }

  test('in the body', async () => {
    const { html } = await receiveEmailWithMarkupNames();

    expect(html).toContain('Hi &lt;img src=x&gt; Tremblay,');
    expect(html).not.toMatch(/<(img|b|i)\b/);
  });

  test('in the headers', async () => {
    const { headers, recipients } = await receiveEmailWithMarkupNames();

    expect(headers).not.toMatch(/^Bcc:/im);
    expect(recipients).toHaveLength(1);
  });

  test('in the calendar file', async () => {
    const { calendar } = await receiveEmailWithMarkupNames();

    expect(calendar.match(/^(SUMMARY|DESCRIPTION|Bcc|END:VEVENT).*/gm)).toEqual([
      'SUMMARY:Shift at <b>Fuel</b>\\; Bcc: copy@test.example',
      'DESCRIPTION:Unit <i>7 END:VEVENT',
      'END:VEVENT',
    ]);
  });
});

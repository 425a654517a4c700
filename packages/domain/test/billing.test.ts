import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDuePeriods } from '../src/billing-cycle.ts';
import { addDays } from '../src/calendar.ts';
import { isTrialEnding } from '../src/organisation.ts';
import { calculateInvoiceAmounts } from '../src/sales-tax.ts';

function buildCycle(anchorDate) {
  return { anchorDate, invoicedPeriodCount: 0, isRenewing: true };
}

test.each([
  ['ON', '149.00', ['19.37'], '168.37'],
  ['NS', '149.00', ['20.86'], '169.86'],
  ['NB', '149.00', ['22.35'], '171.35'],
  ['AB', '149.00', ['7.45'], '156.45'],
  ['AB', '20.10', ['1.01'], '21.11'],
  ['SK', '149.00', ['7.45'], '156.45'],
  ['BC', '149.00', ['7.45', '10.43'], '166.88'],
  ['QC', '149.00', ['7.45', '14.86'], '171.31'],
  // Rounding 14.975% once would give 114.14.
  ['QC', '99.27', ['4.96', '9.90'], '114.13'],
])('the tax in %s on %s is %j', (province, subtotal, expectedAmounts, expectedTotal) => {
  expect(calculateInvoiceAmounts(subtotal, province, { BC: '0.07' })).toMatchObject({
    taxLines: expectedAmounts.map((amount) => ({ amount })),
    total: expectedTotal,
  });
});

test('a cycle that starts on the 31st returns to the 31st after February', () => {
  expect(listDuePeriods(buildCycle('2027-01-31'), '2027-03-31')).toEqual([
    { periodStart: '2027-01-31', periodEnd: '2027-02-27' },
    { periodStart: '2027-02-28', periodEnd: '2027-03-30' },
    { periodStart: '2027-03-31', periodEnd: '2027-04-29' },
  ]);
});

test('every day of a subscription is in exactly one period', async () => {
  await fc.assert(
    fc.property(fc.nat(1500), fc.nat(400), (anchorOffset, dayOffset) => {
      const anchorDate = addDays('2027-01-01', anchorOffset);
      const date = addDays(anchorDate, dayOffset);

      const periods = listDuePeriods(buildCycle(anchorDate), addDays(anchorDate, 400));

      expect(periods.filter(({ periodStart, periodEnd }) => periodStart <= date && date <= periodEnd)).toHaveLength(1);
    }),
  );
});

test.each([
  ['trial', '2027-01-31T14:59:59.999Z', false],
  ['trial', '2027-01-31T15:00:00.000Z', true],
  ['trial', '2027-02-07T15:00:00.000Z', false],
  ['active', '2027-02-05T15:00:00.000Z', false],
])('the trial warning for status %s at %s is %s', (subscriptionStatus, now, expected) => {
  expect(isTrialEnding({ subscriptionStatus, trialEndsAt: '2027-02-07T15:00:00.000Z' }, now)).toBe(expected);
});

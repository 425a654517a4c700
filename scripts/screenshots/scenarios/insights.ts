import { sql } from 'kysely';
import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

function scrollToText(phone: PreviewPhone, text: string | RegExp): Promise<void> {
  return phone.locateText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openInsights(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.pressButton('Income this week');
  await phone.waitForText('Top drivers');
}

export const SCENARIOS: Scenarios = {
  async dashboard({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.waitForText('Income this week');
    await captureScreen('dashboard');
    await phone.pressButton(/^Rates$/);
    await phone.pressButton('Customer price');
    await captureScreen('price-matrix');
    await phone.pressButton('Hamilton to Appleby Line');
    await captureScreen('price-form');
    await phone.pressButton('Cancel');
    await phone.pressButton('Back');
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('dashboard-offline');
    await phone.pressButton('Income this week');
    await phone.waitForText('Retry');
    await captureScreen('insights-error');
  },

  async unavailable({ phone, captureScreen }) {
    const requestFailure = Promise.withResolvers<void>();
    await phone.page.route(/\/api\/insights/, (route) => requestFailure.promise.then(() => route.abort()));
    await phone.launchAs(DEMO_BROKER_NAME);
    await captureScreen('dashboard-loading');
    await phone.pressButton(/^Insights$/);
    await captureScreen('insights-loading');
    await phone.pressButton('Back');
    requestFailure.resolve();
    await phone.waitForText('Retry');
    await phone.locateText('Income this week').scrollIntoViewIfNeeded();
    await captureScreen('dashboard-error');
  },

  async newFleet({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.waitForText('Set up your fleet');
    await captureScreen('checklist');
    await phone.pressButton(/^Insights$/);
    await phone.waitForText('No approved loads');
    await captureScreen('insights-empty');
    await phone.pressButton('Back');
    await phone.pressButton(/^Expenses$/);
    await captureScreen('expenses-empty');
    await phone.pressButton('Add expense');
    await phone.pressButton('Save expense');
    await captureScreen('expense-errors');
  },

  async insights({ phone, captureScreen }) {
    await openInsights(phone);
    await phone.page.getByRole('img', { name: 'Bar chart' }).click({ position: { x: 180, y: 120 } });
    await captureScreen('income');
    await scrollToText(phone, 'Top drivers');
    await captureScreen('drivers-and-expenses');
    await scrollToText(phone, /^Trucks$/);
    await captureScreen('trucks');
    await scrollToText(phone, 'Margin by company');
    await captureScreen('margins');
    await phone.pressButton('All drivers');
    await captureScreen('all-drivers');
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('Margin');
    await captureScreen('driver-loads');
  },

  async expenses({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(/^Expenses$/);
    await phone.waitForText('Cardlock statement');
    await captureScreen('expenses');
    await phone.pressButton(/^Category$/);
    await phone.page.getByRole('dialog').getByText('Repairs').click();
    await phone.pressButton('Replace both steer tires');
    await captureScreen('repair-expense');
  },

  async extreme({ phone, captureScreen, demo: { dependencies, broker } }) {
    await dependencies.database.runTenantTransaction(broker.orgId, ({ transaction }) =>
      sql`
        update loads set billed_amount = billed_amount * case when extract(day from pay_week_start) < 8 then -20 else 40 end
      `.execute(transaction),
    );
    await openInsights(phone);
    await phone.pressButton(/^Year$/);
    await phone.waitForText('Top drivers');
    await captureScreen('year-with-negative-weeks');
    await scrollToText(phone, /^Trucks$/);
    await captureScreen('trucks-seven-figures');
  },
};

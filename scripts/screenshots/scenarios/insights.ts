import { sql } from 'kysely';
import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import { expireTrial } from '../scenario-steps.ts';
import type { Scenarios } from '../scenario.ts';

function scrollToText(phone: PreviewPhone, text: string): Promise<void> {
  return phone.locateText(text, { exact: true }).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openInsights(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.pressButton(t('dashboard.income'));
  await phone.waitForText(t('insights.breakdown.drivers'));
}

export const SCENARIOS: Scenarios = {
  async dashboard({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.waitForText(t('dashboard.income'));
    await phone.waitForText(t('dashboard.loadsToApprove'));
    await captureScreen('dashboard');
    await phone.pressButton(t('dashboard.tiles.Rates'), { exact: true });
    await phone.pressButton(t('fleet.rates.customer_price.name'));
    await captureScreen('price-matrix');
    await phone.pressButton(/Hamilton.+Appleby Line/);
    await phone.waitForText(t('fleet.rates.customer_price.save'));
    await captureScreen('price-form');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.back'));
    await phone.setSwitch('airplaneMode', true);
    await scrollToText(phone, t('status.offline'));
    await captureScreen('dashboard-offline');
    await phone.pressButton(t('dashboard.income'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('insights-error');
  },

  async unavailable({ phone, captureScreen }) {
    const requestFailure = Promise.withResolvers<void>();
    await phone.page.route(/\/api\/insights/, (route) => requestFailure.promise.then(() => route.abort()));
    await phone.launchAs(DEMO_BROKER_NAME);
    await captureScreen('dashboard-loading');
    await phone.pressButton(t('dashboard.tiles.Insights'), { exact: true });
    await captureScreen('insights-loading');
    await phone.pressButton(t('common.back'));
    requestFailure.resolve();
    await phone.waitForText(t('common.retry'));
    await phone.locateText(t('dashboard.income')).scrollIntoViewIfNeeded();
    await captureScreen('dashboard-error');
  },

  async newFleet({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('dashboard.tiles.Insights'), { exact: true });
    await phone.waitForText(t('insights.emptyTitle'));
    await captureScreen('insights-empty');
    await phone.pressButton(t('common.back'));
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('dashboard.tiles.Expenses'), { exact: true });
    await captureScreen('expenses-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(t('insights.expenses.emptyTitle'));
    await captureScreen('expenses-empty');
    await phone.pressButton(t('insights.expenses.add'));
    await phone.pressButton(t('insights.expenses.save'));
    await captureScreen('expense-errors');
  },

  async insights({ phone, captureScreen }) {
    await openInsights(phone);
    const [chartName] = t('insights.incomeChart').split('.');
    await phone.page.getByRole('img', { name: chartName }).click({ position: { x: 180, y: 120 } });
    await captureScreen('income');
    await scrollToText(phone, t('insights.breakdown.drivers'));
    await captureScreen('drivers-and-expenses');
    await scrollToText(phone, t('insights.breakdown.trucks'));
    await captureScreen('trucks');
    await scrollToText(phone, t('insights.breakdown.companies'));
    await captureScreen('margins');
    await phone.pressButton(t('insights.showAll.drivers'));
    await captureScreen('all-drivers');
    await phone.fillField(t('common.search'), 'Ali');
    await phone.pressButton('Ali Hassan');
    await phone.waitForText(t('insights.margin'));
    await captureScreen('driver-loads');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('insights.showAll.weeks'));
    await captureScreen('all-weeks-offline');
    await phone.pressButton('$');
    await phone.waitForText(t('common.retry'));
    await captureScreen('week-loads-offline');
  },

  async expenses(context) {
    const { phone, captureScreen } = context;
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('dashboard.tiles.Expenses'), { exact: true });
    await phone.waitForText(t('common.unit', { unitNumber: '' }));
    await captureScreen('expenses');
    await phone.pressButton(t('insights.expenses.category'), { exact: true });
    await phone.pressButton(t('insights.expenses.categories.repairs'), { exact: true });
    await phone.pressButton('Replace both steer tires');
    await captureScreen('repair-expense');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton('Scheduled service');
    await phone.pressButton(t('photos.gallery'));
    await phone.page.getByLabel(t('photos.open', { number: 1 })).waitFor();
    await captureScreen('expense-form');
    await phone.pressButton(t('insights.expenses.delete'));
    await captureScreen('delete-confirmation');
    await expireTrial(context);
    await phone.launchApp();
    await phone.waitForText(t('billing.banner.trialEnded'));
    await phone.waitForText(t('dashboard.loadsToApprove'));
    await captureScreen('dashboard-read-only');
  },

  async extreme({ phone, captureScreen, demo: { dependencies, broker } }) {
    await dependencies.database.runTenantTransaction(broker.orgId, ({ transaction }) =>
      sql`
        update loads set billed_amount = billed_amount * case when extract(day from pay_week_start) < 8 then -20 else 40 end
      `.execute(transaction),
    );
    await openInsights(phone);
    await phone.pressButton(t('insights.period.year'), { exact: true });
    await phone.waitForText(t('insights.breakdown.drivers'));
    await captureScreen('year-with-negative-weeks');
    await scrollToText(phone, t('insights.breakdown.trucks'));
    await captureScreen('trucks-seven-figures');
    await phone.pressButton(t('common.back'));
    await captureScreen('dashboard-negative');
  },
};

import { randomUUID } from 'node:crypto';
import { addDays, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { LOCALES } from '@fuel-fleet/domain/language';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import type { PushControlMessage } from '../../../apps/mobile/dev/preview/push-controls.ts';
import { Formatter } from '../../../apps/mobile/src/i18n/formatter.ts';
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import type { SeedContext } from '../../../apps/server/dev/seed/seed-context.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { createAdjustment } from '../../../apps/server/src/modules/payroll/adjustments.service.ts';
import { getLanguage, t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import { expireTrial, scrollToButton } from '../scenario-steps.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_NAME = 'Aaliyah Marie-Ève Desrosiers-Vaillancourt de la Chevrotière';

/** Leaves out the year, so the result is a prefix of the app's text for that week. */
function formatWeek(weekStart: LocalDate): string {
  return new Formatter(t, LOCALES[getLanguage()], 'UTC', addDays(weekStart, 6)).formatWeek(weekStart);
}

/** Adds a driver whose only pay line is `deduction`. */
async function seedNegativePay(
  { dependencies, broker }: SeedContext,
  deduction: Pick<PayAdjustmentRecord, 'weekStart' | 'label' | 'amount' | 'repeatUntil'>,
): Promise<void> {
  const driver = await seedInvitedMember(dependencies, broker, 'driver', LONG_NAME);
  await createAdjustment(dependencies, broker, { ...deduction, driverId: driver.userId, kind: 'deduction' });
}

async function openPayroll(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.openTab(t('tabs.Payroll'));
  await phone.waitForText(t('payroll.fleet.adjustments'));
}

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab(t('tabs.Pay'));
    await phone.waitForText('Weekend bonus');
    await captureScreen('pay');
    await scrollToButton(phone, t('payroll.statements.yearToDate'));
    await captureScreen('pay-lines');
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('common.previousWeek'));
    await captureScreen('pay-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.pressButton(t('payroll.statements.yearToDate'));
    await phone.pressButton('2026', { exact: true });
    await phone.waitForText(t('payroll.statements.yearTotal', { year: 2026 }));
    await captureScreen('statements');
    await phone.pressButton(formatWeek('2026-12-14'));
    await phone.waitForText('Safety bonus');
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('statement-offline');
    const pushTap: PushControlMessage = {
      action: 'tapPush',
      push: { title: '', body: '', payload: { type: 'statement', id: randomUUID() } },
    };
    await phone.page.evaluate((message) => window.postMessage(message), pushTap);
    await phone.waitForText(t('status.unsyncedTitle'));
    await captureScreen('statement-unsynced');
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('payroll.statement.voidedMessage'));
    await captureScreen('statement-voided');
  },

  async closing({ phone, captureScreen, demo }) {
    await seedNegativePay(demo, { weekStart: '2026-12-28', label: 'Insurance', amount: '185.00', repeatUntil: null });
    await openPayroll(phone);
    await captureScreen('payroll');
    await phone.pressButton(t('common.previousWeek'));
    await phone.pressButton(t('payroll.close.actionWithTotal', { total: '' }));
    await captureScreen('close-confirmation');
    await phone.pressButton(t('payroll.close.confirm'));
    await phone.waitForText(t('payroll.markPaid.action'));
    await captureScreen('closed');
    await phone.pressButton(t('payroll.reopen.action'));
    await phone.pressButton(t('payroll.reopen.submit'));
    await captureScreen('reopen-required');
    await phone.pressButton(t('common.cancel'), { exact: true });
    await phone.pressButton(t('payroll.export.title'));
    await captureScreen('export');
    await phone.pressButton(t('payroll.export.range'));
    await captureScreen('export-range');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('payroll.yearly.title'));
    await phone.waitForText(t('payroll.yearly.total', { year: 2026 }));
    await captureScreen('yearly-totals');
    await phone.pressButton(formatWeek('2026-12-28'));
    await captureScreen('mark-paid');
    await phone.pressButton(t('payroll.markPaid.submit'));
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    await phone.waitForText(t('payroll.markPaid.changeDate'));
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('paid-offline');
    await phone.pressButton(t('common.previousWeek'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('unavailable-offline');
  },

  async adjustments({ phone, captureScreen, demo }) {
    const weekStart = getWeekStart(demo.today);
    const label = 'Lease-to-own instalment for the quad-axle tanker';
    await seedNegativePay(demo, { weekStart, label, amount: '1234567.89', repeatUntil: '2027-03-31' });
    await openPayroll(phone);
    await captureScreen('payroll-extreme');
    await phone.pressButton(t('payroll.adjustment.action'), { exact: true });
    await phone.pressButton(t('payroll.adjustment.add.bonus'));
    await captureScreen('adjustment-required');
    await phone.pressButton(t('common.cancel'));
    await scrollToButton(phone, LONG_NAME);
    await captureScreen('payroll-drivers');
    await phone.pressButton(LONG_NAME);
    await phone.waitForText(label);
    await captureScreen('driver-negative');
    await phone.pressButton(label);
    await captureScreen('adjustment-edit');
    const week = formatWeek(weekStart);
    await phone.pressButton(t('payroll.adjustment.delete.week_and_later', { week }));
    await captureScreen('adjustment-delete-confirmation');
    await phone.page.route('**/pay-adjustments/*', (route) => route.abort());
    await phone.pressButton(t('payroll.adjustment.deleteConfirm'), { exact: true });
    await phone.waitForText(t('errors.NETWORK_UNAVAILABLE'));
    await captureScreen('adjustment-delete-failed');
  },

  async readOnly(context) {
    const { phone, captureScreen } = context;
    await openPayroll(phone);
    await scrollToButton(phone, 'Ali Hassan');
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('Clean inspection');
    await captureScreen('driver-breakdown');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.previousWeek'));
    await expireTrial(context);
    await phone.waitForText(t('billing.banner.trialEnded'));
    await captureScreen('payroll-read-only');
  },

  async empty({ phone, captureScreen, demo }) {
    await phone.launchAsNewBroker();
    await phone.openTab(t('tabs.Payroll'));
    await phone.waitForText(t('payroll.fleet.noDriversTitle'));
    await captureScreen('payroll-empty');
    // The handler never answers, so the report stays pending.
    await phone.page.route(/\/payroll\?/, () => undefined);
    await phone.pressButton(t('common.previousWeek'));
    await captureScreen('payroll-loading');
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', 'Zoe Arsenault');
    await phone.launchAs('Zoe Arsenault');
    await phone.openTab(t('tabs.Pay'));
    await phone.waitForText(t('payroll.week.emptyTitle'));
    await captureScreen('pay-empty');
    await phone.pressButton(t('payroll.statements.yearToDate'));
    await phone.waitForText(t('payroll.statements.emptyMessage'));
    await captureScreen('statements-empty');
  },
};

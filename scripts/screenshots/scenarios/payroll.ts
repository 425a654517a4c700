import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { createAdjustment } from '../../../apps/server/src/modules/payroll/adjustments.service.ts';
import { t } from '../language.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_NAME = 'Aaliyah Marie-Ève Desrosiers-Vaillancourt de la Chevrotière';

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab(t('tabs.Pay'));
    await phone.waitForText(t('payroll.adjustment.labelPlaceholder.bonus'));
    await captureScreen('pay');
    await phone.locateText(t('payroll.statements.yearToDate')).evaluate((element) => element.scrollIntoView());
    await captureScreen('pay-lines');
    await phone.pressButton(t('payroll.statements.yearToDate'));
    await phone.pressButton(/^2026$/);
    await phone.waitForText('Total for 2026');
    await captureScreen('statements');
    await phone.pressButton('Dec 14');
    await phone.waitForText('Safety bonus');
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('statement-offline');
  },

  async closing({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab(t('tabs.Payroll'));
    await phone.waitForText('Estimate for');
    await captureScreen('payroll');
    await phone.pressButton('is still open');
    await phone.pressButton('Close week ·');
    await captureScreen('close-confirmation');
    await phone.pressButton(t('payroll.close.confirm'));
    await phone.waitForText(t('payroll.markPaid.action'));
    await captureScreen('closed');
    await phone.pressButton(t('payroll.reopen.action'));
    await phone.pressButton(t('payroll.reopen.submit'));
    await captureScreen('reopen-required');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('payroll.export.title'));
    await captureScreen('export');
    await phone.pressButton(t('payroll.export.range'));
    await captureScreen('export-range');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('payroll.yearly.title'));
    await phone.waitForText('Paid in 2026');
    await captureScreen('yearly-totals');
    await phone.pressButton('marked paid');
    await captureScreen('mark-paid');
    await phone.pressButton(t('payroll.markPaid.submit'));
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    await phone.waitForText('Paid Jan 8');
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('paid-offline');
    await phone.pressButton(t('common.previousWeek'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('unavailable-offline');
  },

  async adjustments({ phone, captureScreen, demo }) {
    const driver = await seedInvitedMember(demo.dependencies, demo.broker, 'driver', LONG_NAME);
    await createAdjustment(demo.dependencies, demo.broker, {
      driverId: driver.userId,
      weekStart: getWeekStart(demo.today),
      kind: 'deduction',
      label: 'Lease-to-own instalment for the quad-axle tanker',
      amount: '1234567.89',
      repeatUntil: '2027-03-31',
    });
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab(t('tabs.Payroll'));
    await phone.pressButton(t('payroll.adjustment.action'), { exact: true });
    await phone.pressButton(t('payroll.adjustment.add.bonus'));
    await captureScreen('adjustment-required');
    await phone.pressButton(t('common.cancel'));
    await phone.locateText('is still open').scrollIntoViewIfNeeded();
    await captureScreen('payroll-extreme');
    await phone.pressButton(LONG_NAME);
    await phone.waitForText('Weekly until');
    await captureScreen('driver-negative');
    await phone.pressButton('Weekly until');
    await captureScreen('adjustment-edit');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.back'));
    await phone.page.mouse.move(160, 500);
    await phone.page.mouse.wheel(0, 300);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('Clean inspection');
    await captureScreen('driver-breakdown');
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
    await phone.waitForText(t('payroll.fleet.closedTotal_zero'));
    await captureScreen('statements-empty');
  },
};

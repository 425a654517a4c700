import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { createAdjustment } from '../../../apps/server/src/modules/payroll/adjustments.service.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_NAME = 'Aaliyah Marie-Ève Desrosiers-Vaillancourt de la Chevrotière';

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab('Pay');
    await phone.waitForText('Weekend bonus');
    await captureScreen('pay');
    await phone.locateText('Year to date').evaluate((element) => element.scrollIntoView());
    await captureScreen('pay-lines');
    await phone.pressButton('Year to date');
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
    await phone.openTab('Payroll');
    await phone.waitForText('Estimate for');
    await captureScreen('payroll');
    await phone.pressButton('is still open');
    await phone.pressButton('Close week ·');
    await captureScreen('close-confirmation');
    await phone.pressButton('Close and issue statements');
    await phone.waitForText('Mark as paid');
    await captureScreen('closed');
    await phone.pressButton('Reopen');
    await phone.pressButton('Void statements');
    await captureScreen('reopen-required');
    await phone.pressButton('Cancel');
    await phone.pressButton('Export');
    await captureScreen('export');
    await phone.pressButton('Date range');
    await captureScreen('export-range');
    await phone.pressButton('Cancel');
    await phone.pressButton('Yearly totals');
    await phone.waitForText('Paid in 2026');
    await captureScreen('yearly-totals');
    await phone.pressButton('marked paid');
    await captureScreen('mark-paid');
    await phone.pressButton('Save payment');
    await phone.pressButton('Back');
    await phone.pressButton('Back');
    await phone.waitForText('Paid Jan 8');
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('paid-offline');
    await phone.pressButton('Previous week');
    await phone.waitForText('Retry');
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
    await phone.openTab('Payroll');
    await phone.pressButton(/^Adjustment$/);
    await phone.pressButton('Add bonus');
    await captureScreen('adjustment-required');
    await phone.pressButton('Cancel');
    await phone.locateText('is still open').scrollIntoViewIfNeeded();
    await captureScreen('payroll-extreme');
    await phone.pressButton(LONG_NAME);
    await phone.waitForText('Weekly until');
    await captureScreen('driver-negative');
    await phone.pressButton('Weekly until');
    await captureScreen('adjustment-edit');
    await phone.pressButton('Cancel');
    await phone.pressButton('Back');
    await phone.page.mouse.move(160, 500);
    await phone.page.mouse.wheel(0, 300);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('Clean inspection');
    await captureScreen('driver-breakdown');
  },

  async empty({ phone, captureScreen, demo }) {
    await phone.launchAsNewBroker();
    await phone.openTab('Payroll');
    await phone.waitForText('No drivers to pay yet');
    await captureScreen('payroll-empty');
    // The handler never answers, so the report stays pending.
    await phone.page.route(/\/payroll\?/, () => undefined);
    await phone.pressButton('Previous week');
    await captureScreen('payroll-loading');
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', 'Zoe Arsenault');
    await phone.launchAs('Zoe Arsenault');
    await phone.openTab('Pay');
    await phone.waitForText('No loads this week');
    await captureScreen('pay-empty');
    await phone.pressButton('Year to date');
    await phone.waitForText('No statements');
    await captureScreen('statements-empty');
  },
};

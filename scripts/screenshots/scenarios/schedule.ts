import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { createShift } from '../../../apps/server/src/modules/schedule/shifts.service.ts';
import { t } from '../language.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_DRIVER_NAME = 'Abdurrahman Saint-Laurent-Vaillancourt';

export const SCENARIOS: Scenarios = {
  async builder({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('schedule.builder.title'), { exact: true });
    await phone.pressButton(t('common.nextWeek'));
    await phone.waitForText('booked twice');
    await captureScreen('builder');
    await phone.pressButton('booked twice');
    await captureScreen('warnings');
    await phone.pressButton(/^Wednesday, Jan 13/);
    await captureScreen('editor');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('schedule.builder.templates'));
    await captureScreen('templates');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.nextWeek'));
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton('Ali Hassan, Monday');
    await phone.waitForText('saved yet');
    await captureScreen('builder-offline');
    await phone.pressButton(t('common.search'), { exact: true });
    await phone.fillField(t('schedule.builder.search'), 'zz');
    await captureScreen('builder-no-results');
  },

  async email({ phone, captureScreen, demo }) {
    const { dependencies, broker, today } = demo;
    const { userId } = await seedInvitedMember(dependencies, broker, 'driver', LONG_DRIVER_NAME);
    await createShift(dependencies, broker, {
      driverId: userId,
      date: today,
      start: '10:30',
      end: '22:45',
      truckId: null,
    });
    await dependencies.database.runTenantTransaction(broker.orgId, ({ transaction }) =>
      transaction.updateTable('users').set({ email: 'abdul@mail.invalid' }).where('id', '=', userId).execute(),
    );
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('schedule.builder.title'), { exact: true });
    await captureScreen('builder-long-name');
    await phone.pressButton(t('schedule.email.title'));
    await captureScreen('email');
    await phone.pressButton('Send to');
    await phone.waitForText(t('common.retry'));
    await captureScreen('email-failed');
  },

  async largeFleet({ phone, captureScreen, demo }) {
    const { orgId } = demo.broker;
    const drivers = Array.from({ length: 60 - DEMO_DRIVER_NAMES.length }, (_, index) => ({
      orgId,
      role: 'driver' as const,
      fullName: `Relief ${index + 10}`,
      email: `relief${index}@demo.example`,
    }));
    await demo.dependencies.database.runTenantTransaction(orgId, ({ transaction }) =>
      transaction.insertInto('users').values(drivers).execute(),
    );
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('schedule.builder.title'), { exact: true });
    await phone.page.getByLabel('Ali Hassan, Monday').hover();
    await phone.page.mouse.wheel(0, 10_000);
    await captureScreen('builder-60-drivers');
  },

  async inbox({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('schedule.builder.title'), { exact: true });
    await phone.pressButton(/^Requests, /);
    await phone.waitForText(t('schedule.inbox.effectTitle'));
    await captureScreen('inbox');
    await phone.page.getByRole('radio', { name: t('schedule.inbox.filter.decided') }).click();
    await captureScreen('inbox-decided');
  },

  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab(t('schedule.builder.title'));
    await phone.waitForText(t('schedule.driver.upNext'));
    await captureScreen('driver');
    await phone.pressButton('Swap with Ali');
    await captureScreen('swap-answer');
    await phone.pressButton(t('common.back'));
    await phone.pressButton('Dentist');
    await phone.waitForText(t('schedule.request.withdraw'));
    await captureScreen('own-request');
    await phone.pressButton(t('common.edit'));
    await phone.fillField(t('schedule.request.reason'), 'Dentist in the morning');
    await captureScreen('request-edit');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('schedule.form.submit'));
    await phone.pressButton(t('common.back'));
    await phone.waitForText('1 request is saved');
    await captureScreen('driver-offline');
    await phone.pressButton(/^Saturday, Jan 9/);
    await phone.page.getByRole('radio', { name: t('schedule.request.kind.swap') }).click();
    await phone.pressButton(t('schedule.form.submit'));
    await captureScreen('request-required');
  },

  async emptyDriver({ phone, captureScreen, demo }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', LONG_DRIVER_NAME);
    await phone.launchAs(LONG_DRIVER_NAME);
    await phone.openTab(t('schedule.builder.title'));
    await captureScreen('driver-empty');
  },

  async emptyBroker({ phone, captureScreen, server }) {
    const { user } = await phone.launchAsNewBroker();
    await phone.pressButton(t('schedule.builder.title'), { exact: true });
    const url = `/dev/organisations/${user.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText('subscription has ended');
    await captureScreen('builder-empty-read-only');
  },
};

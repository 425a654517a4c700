import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { LOCALES } from '@fuel-fleet/domain/language';
import { Formatter } from '../../../apps/mobile/src/i18n/formatter.ts';
import {
  buildDemoEmail,
  DEMO_BROKER_NAME,
  DEMO_DRIVER_NAMES,
  DEMO_TIME_ZONE,
} from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { emailSchedule } from '../../../apps/server/src/modules/schedule/schedule-email.service.ts';
import { createShift } from '../../../apps/server/src/modules/schedule/shifts.service.ts';
import { openUnknownRecord } from '../driver-steps.ts';
import { getLanguage, t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME, COLLEAGUE_NAME] = DEMO_DRIVER_NAMES;
const LONG_DRIVER_NAME = 'Abdurrahman Saint-Laurent-Vaillancourt';

function formatDay(date: LocalDate): string {
  return new Formatter(t, LOCALES[getLanguage()], DEMO_TIME_ZONE, date).formatWeekdayAndDate(date);
}

function openBuilder(phone: PreviewPhone): Promise<void> {
  return phone.pressButton(t('dashboard.tiles.ScheduleBuilder'), { exact: true });
}

export const SCENARIOS: Scenarios = {
  async builder({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openBuilder(phone);
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('common.nextWeek'));
    await captureScreen('builder-loading');
    await phone.setSwitch('stalledQueries', false);
    const warningTitle = t('schedule.warnings.truck_overlap', { name: '206' });
    await phone.waitForText(warningTitle);
    await captureScreen('builder');
    await phone.pressButton(warningTitle);
    await captureScreen('warnings');
    await phone.locateText(formatDay('2027-01-13')).click();
    await captureScreen('editor');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('schedule.builder.templates'));
    await captureScreen('templates');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.nextWeek'));
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(`${COLLEAGUE_NAME}, ${formatDay('2027-01-18')}`);
    await phone.waitForText(t('schedule.builder.offline'));
    await captureScreen('builder-offline');
    await phone.page.route('**/api/shifts/batch', (route) => route.continue({ postData: {} }));
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('common.retry'));
    await captureScreen('builder-refused');
    await phone.pressButton(t('common.retry'));
    await phone.waitForText(t('schedule.builder.discardTitle', { count: 1 }));
    await captureScreen('builder-discard-confirmation');
    await phone.pressButton(t('common.discard'));
    await phone.pressButton(t('common.search'), { exact: true });
    await phone.fillField(t('schedule.builder.search'), 'zz');
    await captureScreen('builder-no-results');
  },

  async unsentEdits({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openBuilder(phone);
    await phone.pressButton(t('common.nextWeek'));
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(`${COLLEAGUE_NAME}, ${formatDay('2027-01-11')}`);
    await phone.pressButton(`${COLLEAGUE_NAME}, ${formatDay('2027-01-12')}`);
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.settings'));
    await phone.pressButton(t('status.waitingCount.shift_edit', { count: 2 }));
    await phone.waitForText(t('sync.openSchedule'));
    await captureScreen('unsent-edits');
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
    await openBuilder(phone);
    await phone.waitForText(t('schedule.warnings.driver_document', { name: DRIVER_NAME }));
    await captureScreen('builder-long-name');
    await phone.pressButton(t('schedule.email.title'));
    await captureScreen('email');
    await phone.pressButton(t('schedule.email.send', { count: DEMO_DRIVER_NAMES.length + 1 }));
    await phone.waitForText(t('common.retry'));
    await captureScreen('email-failed');
  },

  async emailMessage({ phone, captureScreen, demo, server }) {
    // The e-mail is in the language of the driver's last sync.
    await phone.launchAs(DRIVER_NAME);
    const driverIds = demo.drivers.map((driver) => driver.userId);
    await emailSchedule(demo.dependencies, demo.broker, { weekStart: '2027-01-04', driverIds });
    const email = server.mailer.sentEmails.find(({ to }) => to === buildDemoEmail(DRIVER_NAME));
    await phone.page.goto('about:blank');
    await phone.page.setContent(email?.html ?? '');
    await captureScreen('email-message');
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
    await openBuilder(phone);
    await phone.page.getByLabel(`${COLLEAGUE_NAME}, ${formatDay('2027-01-04')}`).hover();
    await phone.page.mouse.wheel(0, 10_000);
    await captureScreen('builder-60-drivers');
  },

  async inbox({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openBuilder(phone);
    await phone.waitForText(t('schedule.builder.onShift'));
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('schedule.inbox.open', { count: 3 }));
    await captureScreen('inbox-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(t('schedule.inbox.effectTitle'));
    await captureScreen('inbox');
    await phone.pressButton(t('schedule.inbox.deny'), { exact: true });
    await captureScreen('deny-confirmation');
    await phone.pressButton(t('common.cancel'));
    await phone.page
      .getByRole('button', { name: t('schedule.inbox.approve'), exact: true })
      .nth(1)
      .click();
    await phone.waitForText(t('schedule.editor.requestedChange'));
    await captureScreen('editor-change-request');
    await phone.pressButton(t('common.cancel'));
    await phone.page.getByRole('radio', { name: t('schedule.inbox.filter.decided') }).click();
    await captureScreen('inbox-decided');
    await phone.pressButton(DRIVER_NAME);
    await phone.waitForText('Family visit');
    await captureScreen('request-decided');
  },

  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.setSwitch('stalledQueries', true);
    await phone.openTab(t('tabs.Schedule'));
    await captureScreen('driver-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(t('schedule.driver.upNext'));
    await captureScreen('driver');
    await phone.pressButton(t('schedule.request.summary.swap', { name: COLLEAGUE_NAME }));
    await captureScreen('swap-answer');
    await phone.pressButton(t('common.back'));
    await phone.pressButton('Dentist');
    await phone.waitForText(t('schedule.request.withdraw'));
    await captureScreen('own-request');
    await phone.pressButton(t('schedule.request.withdraw'));
    await captureScreen('withdraw-confirmation');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.edit'));
    await phone.fillField(t('schedule.request.reason'), 'Dentist in the morning');
    await captureScreen('request-edit');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('schedule.form.submit'));
    await phone.pressButton(t('common.back'));
    await phone.waitForText(t('status.waitingCount.schedule_request', { count: 1 }));
    await captureScreen('driver-offline');
    await phone.pressButton(formatDay('2027-01-09'));
    await phone.page.getByRole('radio', { name: t('schedule.request.kind.swap') }).click();
    await phone.pressButton(t('schedule.form.submit'));
    await captureScreen('request-required');
  },

  async unknownRequest({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.setSwitch('stalledQueries', true);
    await openUnknownRecord(phone, 'request');
    await phone.waitForText(t('schedule.request.title'), { exact: true });
    await captureScreen('request-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(t('schedule.request.missingTitle'));
    await captureScreen('request-missing');
  },

  async emptyDriver({ phone, captureScreen, demo }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', LONG_DRIVER_NAME);
    await phone.launchAs(LONG_DRIVER_NAME);
    await phone.openTab(t('tabs.Schedule'));
    await captureScreen('driver-empty');
  },

  async emptyBroker({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await openBuilder(phone);
    await captureScreen('builder-empty');
  },

  async readOnly({ phone, captureScreen, demo, server }) {
    const { orgId } = demo.broker;
    await demo.dependencies.database.runTenantTransaction(orgId, ({ transaction }) =>
      transaction.deleteFrom('scheduleRequests').execute(),
    );
    const url = `/dev/organisations/${orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.launchAs(DEMO_BROKER_NAME);
    await openBuilder(phone);
    await phone.waitForText(t('schedule.builder.onShift'));
    await captureScreen('builder-read-only');
    await phone.pressButton(t('schedule.inbox.open', { count: 0 }));
    await phone.waitForText(t('schedule.inbox.emptyMessage'));
    await captureScreen('inbox-empty-read-only');
  },
};

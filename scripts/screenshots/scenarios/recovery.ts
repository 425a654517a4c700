import { DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import { fillNewLoad, takePhoto } from '../driver-steps.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const RENDER_ERROR_MESSAGE = 'Simulated render error';

async function queueLoad(phone: PreviewPhone): Promise<void> {
  await phone.page.route('**/sync/push', (route) => route.abort());
  await phone.launchAs(DRIVER_NAME);
  await fillNewLoad(phone);
  await phone.pressButton(t('loads.form.save'));
  await phone.waitForText(t('status.syncState.local'));
}

export const SCENARIOS: Scenarios = {
  async renderError({ phone, captureScreen }) {
    await queueLoad(phone);
    await phone.launchApp();
    await phone.waitForText(t('status.syncState.local'));
    await phone.page.evaluate((message) => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        get() {
          throw new Error(message);
        },
      });
      document.querySelectorAll<HTMLElement>('[role=tab]')[1]?.click();
    }, RENDER_ERROR_MESSAGE);
    await phone.waitForText(t('recovery.unsentTitle', { count: 1 }));
    // React logs each error that a boundary catches.
    phone.problems.push(...phone.problems.splice(0).filter((problem) => !problem.includes(RENDER_ERROR_MESSAGE)));
    await captureScreen('render-error');
    await phone.pressButton(t('recovery.signOut'));
    await captureScreen('sign-out-confirmation');
  },

  async updateRequired({ phone, captureScreen, server }) {
    await queueLoad(phone);
    server.dependencies.settings.minimumAppVersion = '9.2.0';
    await phone.launchApp();
    await phone.waitForText(t('recovery.unsentTitle', { count: 1 }));
    await captureScreen('update-required');
  },

  async updateRequiredSignedOut({ phone, captureScreen, server }) {
    server.dependencies.settings.minimumAppVersion = '9.2.0';
    await phone.launchApp();
    await phone.waitForText(t('recovery.updateTitle'));
    await captureScreen('update-required-signed-out');
  },

  async storageFull({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await fillNewLoad(phone);
    await takePhoto(phone);
    await phone.setSwitch('storageFull', true);
    await phone.pressButton(t('loads.form.save'));
    await phone.waitForText(t('errors.STORAGE_FULL'));
    await captureScreen('storage-full-load');
    await phone.pressButton(t('photos.camera'));
    await captureScreen('storage-full-photo');
    await phone.launchApp();
    await phone.waitForText(t('recovery.reopen'));
    await captureScreen('storage-full-start');
  },
};

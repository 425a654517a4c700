import { createRoot } from 'react-dom/client';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { systemClock } from '../../src/adapters/system-clock.ts';
import { App } from '../../src/App.tsx';
import type { Services } from '../../src/services/services.ts';
import { simulateFullDisk } from '../fakes/fake-disk.ts';
import { createFakeDeviceServices } from '../fakes/fake-services.ts';
import { FakeDateTimeDialog } from '../fakes/FakeDateTimeDialog.tsx';
import { simulateStalledQueries } from '../fakes/stalled-queries.ts';
import {
  browserDocumentPicker,
  createTabStorage,
  downloadDocument,
  drawSamplePhoto,
  openBlobStore,
} from './browser-services.ts';
import { simulateFontScale } from './font-scale.ts';
import { popupBrowser } from './popup-browser.ts';
import { listenForPushControls } from './push-controls.ts';
import { isSwitchOn } from './switches.ts';

const PHONE_INSETS = { top: 47, bottom: 28, left: 0, right: 0 };

const fakes = createFakeDeviceServices(await openBlobStore(), drawSamplePhoto);
fakes.deviceLocale.languageTag = navigator.language;
const services: Services = {
  ...fakes,
  apiUrl: `${location.origin}/api`,
  clock: systemClock,
  databaseStorage: getRxStorageDexie(),
  dateTimePicker: { Dialog: FakeDateTimeDialog },
  documentPicker: browserDocumentPicker,
  documentViewer: { viewDocument: async ({ uri }) => void window.open(uri) },
  inAppBrowser: popupBrowser,
  preferences: createTabStorage('preferences'),
  secureStorage: createTabStorage('secure'),
  shareSheet: { shareText: async (text) => void window.prompt('Share', text), shareDocument: downloadDocument },
};
simulateFullDisk(services, () => isSwitchOn('storageFull'));
simulateStalledQueries(services, () => isSwitchOn('stalledQueries'));

let isAirplaneMode = false;

function applySwitches(): void {
  // Setting the mode closes every socket, so a change of another switch must not set it again.
  if (isSwitchOn('airplaneMode') !== isAirplaneMode) {
    isAirplaneMode = isSwitchOn('airplaneMode');
    fakes.transport.setAirplaneMode(isAirplaneMode);
  }
  for (const permission of ['camera', 'photos', 'notifications'] as const) {
    const status = isSwitchOn(permission) ? 'blocked' : 'granted';
    fakes.permissions.statuses[permission] = status;
    fakes.permissions.requestResults[permission] = status;
  }
  if (isSwitchOn('notificationsUnrequested')) {
    fakes.permissions.statuses.notifications = 'denied';
  }
}
applySwitches();
window.addEventListener('storage', applySwitches);
listenForPushControls(fakes.pushService);

// React Navigation writes each route to the address, where a reload would not find this page.
for (const methodName of ['pushState', 'replaceState'] as const) {
  const updateHistory = history[methodName].bind(history);
  history[methodName] = (state: unknown) => updateHistory(state, '');
}

const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
if (fontScale !== 1) {
  simulateFontScale(fontScale);
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <SafeAreaFrameContext value={{ x: 0, y: 0, width: innerWidth, height: innerHeight }}>
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>
  </SafeAreaFrameContext>,
);

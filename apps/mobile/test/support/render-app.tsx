import { fireEvent, render, screen } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FakeDateTimeDialog } from '../../dev/fakes/FakeDateTimeDialog.tsx';
import { App } from '../../src/App.tsx';
import { createTestDevice } from './test-device.ts';

export { fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';

/** The real server that Jest's global setup started. Its clock stands at TEST_NOW. */
export const server = { url: process.env.TEST_SERVER_URL };

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export function createDevice(serviceOverrides = {}) {
  return createTestDevice(server, { dateTimePicker: { Dialog: FakeDateTimeDialog }, ...serviceOverrides });
}

/** Starts the app with whatever session `device` has stored. */
export async function launchApp(device = createDevice()) {
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={device.services} />
    </SafeAreaProvider>,
  );
  return device;
}

/** Starts the app signed in as `client`, and waits for the tabs. */
export async function renderApp(client, device = createDevice()) {
  await device.services.secureStorage.setValue('session', JSON.stringify(client.session));
  await launchApp(device);
  await screen.findByLabelText('Settings');
  return device;
}

export async function quitApp(device) {
  await screen.unmount();
  await device.sessionManager.close();
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressText(text) {
  await fireEvent.press(await screen.findByText(text));
}

export async function openTab(name) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  const tabs = await screen.findAllByRole(role, { name: new RegExp(`^${name}(, \\d+ unread)?$`) });
  await fireEvent.press(tabs.at(-1));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers the open date or time picker. */
export async function pickDateTime(text) {
  await fillField('Picker value', text);
  await pressButton('OK');
}

import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { beforeEach, expect, test, vi } from 'vitest';
import { createNativeInAppBrowser } from '../src/adapters/native-in-app-browser.ts';

vi.mock('react-native', () => ({ Linking: { openURL: vi.fn() } }));
vi.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: vi.fn(async () => true), open: vi.fn(async () => ({ type: 'cancel' })) },
}));

const PAGE_URL = 'https://fleet.example/billing/plan';

beforeEach(() => {
  vi.resetAllMocks();
});

test('opens in the app again after a reported dismissal', async () => {
  const browser = createNativeInAppBrowser();

  await browser.openUrl(PAGE_URL);
  await browser.openUrl(PAGE_URL);

  expect(InAppBrowser.open).toHaveBeenCalledTimes(2);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('opens in the system browser after a swipe that the library did not report', async () => {
  InAppBrowser.open.mockReturnValue(new Promise(() => undefined));
  const browser = createNativeInAppBrowser();
  await browser.openUrl(PAGE_URL);

  await browser.openUrl(PAGE_URL);

  expect(Linking.openURL.mock.calls).toEqual([[PAGE_URL]]);
});

test.each([
  ['no browser supports Custom Tabs', () => InAppBrowser.isAvailable.mockResolvedValue(false)],
  ['the native module is missing', () => InAppBrowser.isAvailable.mockRejectedValue(new TypeError('null'))],
  ['the launch fails', () => InAppBrowser.open.mockRejectedValue(new Error('No activity'))],
])('opens in the system browser when %s', async (_title, injectFault) => {
  injectFault();

  await createNativeInAppBrowser().openUrl(PAGE_URL);

  expect(Linking.openURL.mock.calls).toEqual([[PAGE_URL]]);
});

test('rejects when no browser opens', async () => {
  InAppBrowser.open.mockRejectedValue(new Error('No activity'));
  Linking.openURL.mockRejectedValue(new Error('No app handles the URL'));

  await expect(createNativeInAppBrowser().openUrl(PAGE_URL)).rejects.toThrow('No app handles the URL');
});

import { getApps } from '@react-native-firebase/app';
import * as messaging from '@react-native-firebase/messaging';
import { firstValueFrom } from 'rxjs';
import { beforeEach, expect, test, vi } from 'vitest';
import { createFirebasePushService } from '../src/adapters/firebase-push-service.ts';

vi.mock('@react-native-firebase/app', () => ({ getApps: vi.fn(() => [{ name: '[DEFAULT]' }]) }));
vi.mock('@react-native-firebase/messaging', () => ({
  deleteToken: vi.fn(),
  getInitialNotification: vi.fn(async () => null),
  getMessaging: vi.fn(() => 'instance'),
  getToken: vi.fn(async () => 'fcm-token'),
  onMessage: vi.fn(),
  onNotificationOpenedApp: vi.fn(),
  onTokenRefresh: vi.fn(),
  setAutoInitEnabled: vi.fn(),
  setBackgroundMessageHandler: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
});

function buildRemoteMessage(id, type = 'alert') {
  return { messageId: `message-${id}`, notification: { title: 'Rack down', body: 'Check first.' }, data: { type, id } };
}

function collectValues(observable) {
  const values = [];
  observable.subscribe((value) => values.push(value));
  return values;
}

/** Calls the listener that the adapter last passed to `addListener`. */
function emitEvent(addListener, value) {
  const [, listener] = addListener.mock.lastCall;
  listener(value);
}

test('without a Firebase app, push is off and the messaging module is never created', () => {
  getApps.mockReturnValue([]);

  expect(createFirebasePushService().isConfigured).toBe(false);
  expect(messaging.getMessaging).not.toHaveBeenCalled();
});

test('maps a foreground message to its text and payload', () => {
  const pushes = collectValues(createFirebasePushService().observeForegroundPushes());

  emitEvent(messaging.onMessage, buildRemoteMessage('a1'));

  expect(pushes).toEqual([{ title: 'Rack down', body: 'Check first.', payload: { type: 'alert', id: 'a1' } }]);
});

test('ignores a message of an unknown type', () => {
  const pushes = collectValues(createFirebasePushService().observeForegroundPushes());

  emitEvent(messaging.onMessage, buildRemoteMessage('a1', 'invoice'));

  expect(pushes).toEqual([]);
});

test('emits the push that launched the app', async () => {
  messaging.getInitialNotification.mockResolvedValue(buildRemoteMessage('a1'));

  expect(await firstValueFrom(createFirebasePushService().observeOpenedPushes())).toEqual({ type: 'alert', id: 'a1' });
});

test('emits a tap once when it is both an event and the initial notification', async () => {
  const initialNotification = Promise.resolve(buildRemoteMessage('a1'));
  messaging.getInitialNotification.mockReturnValue(initialNotification);
  const payloads = collectValues(createFirebasePushService().observeOpenedPushes());
  await expect.poll(() => payloads).toHaveLength(1);

  emitEvent(messaging.onNotificationOpenedApp, buildRemoteMessage('a1'));
  emitEvent(messaging.onNotificationOpenedApp, buildRemoteMessage('a2'));

  expect(payloads.map((payload) => payload.id)).toEqual(['a1', 'a2']);
});

test('emits a refreshed token', () => {
  const tokens = collectValues(createFirebasePushService().observeTokenRefreshes());

  emitEvent(messaging.onTokenRefresh, 'next-token');

  expect(tokens).toEqual(['next-token']);
});

test('turns auto-initialization on with the first token', async () => {
  expect(await createFirebasePushService().getToken()).toBe('fcm-token');
  expect(messaging.setAutoInitEnabled).toHaveBeenCalledWith('instance', true);
});

test('turns auto-initialization off before deleting the token, so that Firebase creates no other', async () => {
  await createFirebasePushService().deleteToken();

  expect(messaging.setAutoInitEnabled).toHaveBeenCalledWith('instance', false);
  expect(messaging.deleteToken).toHaveBeenCalledAfter(messaging.setAutoInitEnabled);
});

import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { check, checkNotifications, openSettings, request, requestNotifications } from 'react-native-permissions';
import { firstValueFrom } from 'rxjs';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { nativeAppLifecycle } from '../src/adapters/native-app-lifecycle.ts';
import { nativeDeviceLocale } from '../src/adapters/native-device-locale.ts';
import { nativeHaptics } from '../src/adapters/native-haptics.ts';
import { createNativeNetworkMonitor } from '../src/adapters/native-network-monitor.ts';
import { nativePermissionService } from '../src/adapters/native-permission-service.ts';
import { systemClock } from '../src/adapters/system-clock.ts';

vi.mock('react-native', () => ({ Platform: {}, AppState: { addEventListener: vi.fn(() => ({ remove: vi.fn() })) } }));
vi.mock('@react-native-community/netinfo', () => ({ default: { configure: vi.fn(), addEventListener: vi.fn() } }));
vi.mock('react-native-haptic-feedback', () => ({ trigger: vi.fn() }));
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.CAMERA', PHOTO_LIBRARY: 'ios.PHOTO_LIBRARY' },
    ANDROID: { CAMERA: 'android.CAMERA', WRITE_EXTERNAL_STORAGE: 'android.STORAGE' },
  },
  check: vi.fn(),
  checkNotifications: vi.fn(),
  openSettings: vi.fn(),
  request: vi.fn(async () => 'granted'),
  requestNotifications: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
});

describe('permissions', () => {
  test.each([
    ['camera', 'ios', '18.0', ['ios.CAMERA']],
    ['photos', 'ios', '18.0', ['ios.PHOTO_LIBRARY']],
    ['camera', 'android', 30, ['android.CAMERA']],
    ['photos', 'android', 30, []],
    ['camera', 'android', 29, ['android.CAMERA', 'android.STORAGE']],
    ['photos', 'android', 29, ['android.STORAGE']],
  ])('%s on %s %s requests %j', async (permission, OS, Version, expectedPermissions) => {
    Object.assign(Platform, { OS, Version });

    expect(await nativePermissionService.requestPermission(permission)).toBe('granted');
    expect(request.mock.calls.flat()).toEqual(expectedPermissions);
  });

  test('blocked storage access blocks the camera on Android 10', async () => {
    Object.assign(Platform, { OS: 'android', Version: 29 });
    request.mockResolvedValueOnce('granted').mockResolvedValueOnce('blocked');

    expect(await nativePermissionService.requestPermission('camera')).toBe('blocked');
  });

  test.each([
    ['photos', 'limited'],
    ['notifications', 'denied'],
  ])('checking %s returns %s without a prompt', async (permission, expectedStatus) => {
    Object.assign(Platform, { OS: 'ios', Version: '18.0' });
    check.mockResolvedValue('limited');
    checkNotifications.mockResolvedValue({ status: 'denied', settings: {} });

    expect(await nativePermissionService.checkPermission(permission)).toBe(expectedStatus);
  });

  test('the settings open on the app’s page', async () => {
    await nativePermissionService.openSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });

  test('notifications return the status of their own request', async () => {
    requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });

    expect(await nativePermissionService.requestPermission('notifications')).toBe('blocked');
  });
});

describe('the network monitor', () => {
  test('probes the API server', () => {
    createNativeNetworkMonitor('https://api.example');

    expect(NetInfo.configure.mock.lastCall).toMatchObject([{ reachabilityUrl: 'https://api.example/health' }]);
  });

  test.each([
    [true, true, true],
    [null, null, true],
    [true, false, false],
    [false, null, false],
  ])('maps isConnected=%s and isInternetReachable=%s to %s', async (isConnected, isInternetReachable, expected) => {
    NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected, isInternetReachable }));

    expect(await firstValueFrom(createNativeNetworkMonitor('https://api.example').observeIsOnline())).toBe(expected);
  });
});

test('the app lifecycle ignores the inactive state of a system prompt', () => {
  const values = [];
  nativeAppLifecycle.observeIsForeground().subscribe((isForeground) => values.push(isForeground));
  const [, listener] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) {
    listener(state);
  }

  expect(values).toEqual([false, true]);
});

test.each([
  ['success', 'impactLight'],
  ['error', 'notificationError'],
])('%s feedback plays %s', (kind, expectedType) => {
  nativeHaptics.playFeedback(kind);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});

test('the device locale is the engine’s default at the time of the call', () => {
  const resolvedOptions = vi.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  onTestFinished(() => resolvedOptions.mockRestore());
  resolvedOptions.mockReturnValueOnce({ locale: 'en-CA' }).mockReturnValueOnce({ locale: 'fr-CA' });

  expect([nativeDeviceLocale.getLanguageTag(), nativeDeviceLocale.getLanguageTag()]).toEqual(['en-CA', 'fr-CA']);
});

test('the clock returns the system time in UTC', () => {
  vi.setSystemTime('2027-01-08T07:30-05:00');
  onTestFinished(() => void vi.useRealTimers());

  expect(systemClock.getNow()).toBe('2027-01-08T12:30:00.000Z');
});

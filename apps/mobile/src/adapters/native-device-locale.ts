import type { DeviceLocale } from '../services/device-locale.ts';

/** Hermes takes its default locale from the operating system. `I18nManager` reports a locale only on Android. */
export const nativeDeviceLocale: DeviceLocale = {
  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};

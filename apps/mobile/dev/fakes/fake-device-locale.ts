import type { DeviceLocale } from '../../src/services/device-locale.ts';

export class FakeDeviceLocale implements DeviceLocale {
  languageTag = 'en-CA';

  getLanguageTag(): string {
    return this.languageTag;
  }
}

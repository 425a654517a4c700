export interface DeviceLocale {
  /** The BCP 47 tag that the phone's settings give this app, such as "fr-CA". */
  getLanguageTag(): string;
}

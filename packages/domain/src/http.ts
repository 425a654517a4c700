/** Carries the server's clock. Its presence also tells an API response from a captive portal's. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface RemoteConfig {
  mechanics_enabled: boolean;
  /** The platforms, as `Platform.OS` names them, whose store forbids a link to an outside purchase. */
  purchase_link_hidden_on: string[];
  /** An app below this version shows only the update screen. */
  minimum_app_version?: string;
  /** The App Store listing, whose address does not follow from the bundle identifier. */
  app_store_url?: string;
}

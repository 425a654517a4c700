/** Carries the server's clock. Its presence also tells an API response from a captive portal's. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface RemoteConfig {
  mechanics_enabled: boolean;
}

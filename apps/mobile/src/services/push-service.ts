import type { PushNotification, PushPayload } from '@fuel-fleet/domain/push';
import type { Observable } from 'rxjs';

export interface PushService {
  /** False in a build without Firebase configuration files. */
  readonly isConfigured: boolean;
  /** Returns the phone's token. Creating one needs a connection. */
  getToken(): Promise<string>;
  /** Invalidates the token, so that nothing sent to it arrives. Rejects without a connection. */
  deleteToken(): Promise<void>;
  observeTokenRefreshes(): Observable<string>;
  /** Emits the pushes that arrive while the app is in the foreground, which the system does not display. */
  observeForegroundPushes(): Observable<PushNotification>;
  /** Emits each tapped push once, including the one that launched the app. */
  observeOpenedPushes(): Observable<PushPayload>;
}

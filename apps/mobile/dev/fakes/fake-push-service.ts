import type { PushNotification, PushPayload } from '@fuel-fleet/domain/push';
import { startWith, Subject, type Observable } from 'rxjs';
import { v4 as generateUuid } from 'uuid';
import type { PushService } from '../../src/services/push-service.ts';
import type { FakeNetwork } from './fake-network.ts';

export class FakePushService implements PushService {
  isConfigured = true;
  /** Undefined until the app asks for a token, and after it deletes it. */
  token: string | undefined;
  readonly foregroundPushes = new Subject<PushNotification>();
  private readonly tokenRefreshes = new Subject<string>();
  private readonly openedPushes = new Subject<PushPayload>();
  private readonly network: FakeNetwork;
  private launchPayload: PushPayload | undefined;

  constructor(network: FakeNetwork) {
    this.network = network;
  }

  /** Replaces the token, as the push provider does from time to time. */
  refreshToken(): string {
    this.token = `token-${generateUuid()}`;
    this.tokenRefreshes.next(this.token);
    return this.token;
  }

  /** Taps a push in the system's list. While the app is not running, the next launch receives it. */
  tapPush(payload: PushPayload): void {
    if (this.openedPushes.observed) {
      this.openedPushes.next(payload);
    } else {
      this.launchPayload = payload;
    }
  }

  async getToken(): Promise<string> {
    return this.token ?? this.refreshToken();
  }

  async deleteToken(): Promise<void> {
    if (!this.network.reportedIsOnline.value) {
      throw new Error('SERVICE_NOT_AVAILABLE');
    }
    this.token = undefined;
  }

  observeTokenRefreshes(): Observable<string> {
    return this.tokenRefreshes;
  }

  observeForegroundPushes(): Observable<PushNotification> {
    return this.foregroundPushes;
  }

  observeOpenedPushes(): Observable<PushPayload> {
    const { launchPayload } = this;
    this.launchPayload = undefined;
    return launchPayload === undefined ? this.openedPushes : this.openedPushes.pipe(startWith(launchPayload));
  }
}

import type { Instant } from '@fuel-fleet/domain/calendar';
import type { PushNotification } from '@fuel-fleet/domain/push';

export interface Push extends PushNotification {
  token: string;
}

/** 'invalid_token' is permanent: the app was removed, or the token was deleted or is malformed. */
export type PushOutcome = 'sent' | 'invalid_token' | 'not_configured';

export interface PushService {
  /** Rejects when a later attempt may succeed. A phone that stays offline until `expiresAt` does not get the push. */
  sendPush(push: Push, expiresAt?: Instant): Promise<PushOutcome>;
}

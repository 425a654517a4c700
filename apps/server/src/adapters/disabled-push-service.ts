import type { PushService } from '../services/push-service.ts';

/** Serves a deployment without FCM credentials. */
export const disabledPushService: PushService = {
  sendPush: async () => 'not_configured',
};

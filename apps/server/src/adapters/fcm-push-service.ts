import { addMilliseconds, countMillisecondsBetween, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { z } from 'zod';
import type { Clock } from '../services/clock.ts';
import type { Push, PushService } from '../services/push-service.ts';
import { GoogleAccessTokenCache, type ServiceAccount } from './google-access-token-cache.ts';

export const FCM_API_URL = 'https://fcm.googleapis.com';

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_TIME_TO_LIVE_MS = 28 * DAY_MS;
const DEFAULT_QUOTA_DELAY_SECONDS = 60;

/** SENDER_ID_MISMATCH is absent: credentials of the wrong project would otherwise delete every token. */
const INVALID_TOKEN_ERROR_CODES = ['UNREGISTERED', 'INVALID_ARGUMENT'];

const errorDetailSchema = z.object({
  errorCode: z.string().default(''),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorResponseSchema = z.object({ error: z.object({ details: z.array(errorDetailSchema) }) });

interface FcmOptions {
  serviceAccount: ServiceAccount;
  apiUrl: string;
  clock: Clock;
  timeoutMs?: number;
}

function buildMessage({ token, title, body, payload }: Push, now: Instant, expiresAt: Instant | undefined): object {
  const remainingMs = expiresAt === undefined ? MAX_TIME_TO_LIVE_MS : countMillisecondsBetween(now, expiresAt);
  const timeToLiveMs = Math.min(Math.max(remainingMs, 0), MAX_TIME_TO_LIVE_MS);
  // A later push about the same record replaces the earlier one in the notification list.
  const collapseId = `${payload.type}:${payload.id}`;
  return {
    token,
    notification: { title, body },
    data: payload,
    android: {
      priority: 'HIGH',
      ttl: `${Math.floor(timeToLiveMs / 1000)}s`,
      notification: { channelId: payload.type, tag: collapseId, defaultSound: true },
    },
    apns: {
      headers: {
        'apns-collapse-id': collapseId,
        'apns-expiration': String(Math.floor((Date.parse(now) + timeToLiveMs) / 1000)),
      },
      payload: { aps: { sound: 'default', 'thread-id': payload.type } },
    },
  };
}

/** INVALID_ARGUMENT also reports a defect in another field of the message, which says nothing about the token. */
function isInvalidTokenError(responseBody: unknown): boolean {
  const details = errorResponseSchema.safeParse(responseBody).data?.error.details ?? [];
  return (
    details.some((detail) => INVALID_TOKEN_ERROR_CODES.includes(detail.errorCode)) &&
    details.flatMap((detail) => detail.fieldViolations).every((violation) => violation.field === 'message.token')
  );
}

function getRetryDelayMs(response: Response): number {
  const defaultSeconds = response.status === 429 ? DEFAULT_QUOTA_DELAY_SECONDS : 0;
  return (Number(response.headers.get('retry-after')) || defaultSeconds) * 1000;
}

function readResponseBody(response: Response): Promise<unknown> {
  return response.headers.get('content-type')?.includes('json') ? response.json() : response.text();
}

/** Sends through the FCM HTTP v1 API, once per call. The job queue retries a rejection with exponential backoff. */
export function createFcmPushService({ serviceAccount, apiUrl, clock, timeoutMs = 15_000 }: FcmOptions): PushService {
  const accessTokens = new GoogleAccessTokenCache({ serviceAccount, scope: FCM_SCOPE, clock, timeoutMs });
  let pausedUntil: Instant | undefined;

  return {
    async sendPush(push, expiresAt) {
      const now = clock.getNow();
      if (pausedUntil !== undefined && now < pausedUntil) {
        throw new Error(`FCM requested a delay; no request is sent before pausedUntil=${pausedUntil}`);
      }

      const response = await fetch(`${apiUrl}/v1/projects/${serviceAccount.project_id}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${await accessTokens.getAccessToken()}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: buildMessage(push, now, expiresAt) }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const responseBody = await readResponseBody(response);
      if (response.ok) {
        return 'sent';
      }
      if (isInvalidTokenError(responseBody)) {
        return 'invalid_token';
      }

      if (response.status === 401) {
        accessTokens.discardAccessToken();
      }
      const retryDelayMs = getRetryDelayMs(response);
      if (retryDelayMs > 0) {
        pausedUntil = addMilliseconds(clock.getNow(), retryDelayMs);
      }
      throw new Error(`FCM returned status=${response.status}: ${JSON.stringify(responseBody)}`);
    },
  };
}

import { createPrivateKey } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../services/clock.ts';

const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Takes the content of a service account's JSON key file, and throws when a field or the key is invalid. */
export function parseServiceAccount(json: string): ServiceAccount {
  return serviceAccountSchema.parse(JSON.parse(json));
}

interface AccessTokenOptions {
  serviceAccount: ServiceAccount;
  scope: string;
  clock: Clock;
  timeoutMs: number;
}

/** Obtains OAuth 2.0 access tokens through the JWT bearer grant (RFC 7523). Concurrent callers share one exchange. */
export class GoogleAccessTokenCache {
  private readonly options: AccessTokenOptions;
  private cachedToken: { value: string; expiresAt: Instant } | undefined;
  private pendingExchange: Promise<string> | undefined;

  constructor(options: AccessTokenOptions) {
    this.options = options;
  }

  async getAccessToken(): Promise<string> {
    if (this.cachedToken !== undefined && this.options.clock.getNow() < this.cachedToken.expiresAt) {
      return this.cachedToken.value;
    }
    this.pendingExchange ??= this.fetchAccessToken().finally(() => {
      this.pendingExchange = undefined;
    });
    return this.pendingExchange;
  }

  discardAccessToken(): void {
    this.cachedToken = undefined;
  }

  private async fetchAccessToken(): Promise<string> {
    const { serviceAccount, scope, clock, timeoutMs } = this.options;
    const now = clock.getNow();
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(addMilliseconds(now, HOUR_MS)))
      .sign(serviceAccount.private_key);

    const response = await fetch(serviceAccount.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`OAuth token exchange returned status=${response.status}: ${await response.text()}`);
    }

    const token = tokenResponseSchema.parse(await response.json());
    const expiresAt = addMilliseconds(now, token.expires_in * 1000 - EXPIRY_MARGIN_MS);
    this.cachedToken = { value: token.access_token, expiresAt };
    return token.access_token;
  }
}

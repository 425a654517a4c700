import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@fuel-fleet/domain/auth';
import { MINUTE_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Caller } from '../../http/caller.ts';
import { UnauthorizedError } from '../../http/errors.ts';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** A token of one audience is refused by the other, so a phone's token cannot skip the deletion page's code. */
type TokenAudience = 'api' | 'deletion_page';

export function generateSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash is enough for a token with 256 random bits. */
export function hashSecretToken(token: string): string {
  return hash('sha256', token);
}

export function generateEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

/** A keyed hash, so that a copy of the database is not enough to recover a short code or an address by enumeration. */
export function hashGuessableValue(value: string, secret: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}

export function signAccessToken(
  caller: Caller,
  jwtSecret: string,
  now: Instant,
  audience: TokenAudience = 'api',
): Promise<string> {
  return new SignJWT({ orgId: caller.orgId, role: caller.role, sessionId: caller.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(caller.userId)
    .setAudience(audience)
    .setExpirationTime(new Date(Date.parse(now) + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(jwtSecret));
}

/** Returns the token's session id. */
export async function verifyAccessToken(
  accessToken: string,
  jwtSecret: string,
  now: Instant,
  audience: TokenAudience = 'api',
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sessionId: string }>(accessToken, Buffer.from(jwtSecret), {
      algorithms: ['HS256'],
      audience,
      currentDate: new Date(now),
    });
    return payload.sessionId;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new UnauthorizedError('UNAUTHENTICATED', `Access token rejected (${error.code})`);
    }
    throw error;
  }
}

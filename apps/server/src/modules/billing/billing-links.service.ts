import type { BillingLink, BillingPage } from '@fuel-fleet/domain/billing';
import { addMilliseconds, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { findActiveCredentials } from '../auth/auth.repository.ts';
import { countEmailRequest } from '../auth/rate-limits.service.ts';
import { listValidSessionIds } from '../auth/sessions.repository.ts';
import { listUsers } from '../users/users.repository.ts';
import { SEND_BILLING_LINK_JOB } from './billing-job-names.ts';
import { buildPagePath, buildPublicUrl, LINK_VALIDITY_MINUTES } from './billing-urls.ts';

/** Differs from the audience of access tokens, so neither kind of token can stand in for the other. */
const LINK_AUDIENCE = 'billing';

/** A link that was sent by e-mail has no session. */
export interface LinkOwner {
  orgId: string;
  userId: string;
  sessionId?: string;
}

export interface LinkUser {
  orgId: string;
  email: string;
}

export async function createBillingLink(
  { settings, clock }: Dependencies,
  { orgId, userId, sessionId }: LinkOwner,
  page: BillingPage,
): Promise<BillingLink> {
  const token = await new SignJWT({ orgId, userId, sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(LINK_AUDIENCE)
    .setExpirationTime(new Date(addMilliseconds(clock.getNow(), LINK_VALIDITY_MINUTES * MINUTE_MS)))
    .sign(Buffer.from(settings.jwtSecret));
  return { url: buildPublicUrl(settings.publicUrl, buildPagePath(page, token)) };
}

/** Returns undefined unless the owner is an active broker whose session, if there is one, is still valid. */
export function findLinkUser(
  { database, clock }: Dependencies,
  { orgId, userId, sessionId }: LinkOwner,
): Promise<LinkUser | undefined> {
  return database.runTenantQuery(orgId, async (scope) => {
    const [user] = await listUsers(scope, [userId]);
    const hasEndedSession =
      sessionId !== undefined && (await listValidSessionIds(scope, [sessionId], clock.getNow())).length === 0;
    return user?.active && user.role === 'broker' && !hasEndedSession ? user : undefined;
  });
}

export async function authenticateBillingLink(
  dependencies: Dependencies,
  token: string,
): Promise<LinkUser | undefined> {
  const { settings, clock } = dependencies;
  const options = { algorithms: ['HS256'], audience: LINK_AUDIENCE, currentDate: new Date(clock.getNow()) };
  try {
    const { payload } = await jwtVerify<LinkOwner>(token, Buffer.from(settings.jwtSecret), options);
    return await findLinkUser(dependencies, payload);
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}

/** A job sends the e-mail, so the response is the same for every address. */
export async function requestBillingLink(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
  language: Language,
): Promise<void> {
  await countEmailRequest(dependencies, email, ipAddress);
  await dependencies.database.runSystemTransaction(async (scope) => {
    const user = await findActiveCredentials(scope, email);
    if (user !== undefined) {
      await enqueueJob(scope, SEND_BILLING_LINK_JOB, { orgId: user.orgId, userId: user.id, language });
    }
  });
}

import { addMilliseconds } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import type { DeletionKind } from '@fuel-fleet/domain/privacy.messages';
import { isLastBroker } from '@fuel-fleet/domain/users';
import type { SystemScope } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Caller } from '../../../http/caller.ts';
import { UnprocessableError } from '../../../http/errors.ts';
import { listAccountsByEmail } from '../../auth/auth.repository.ts';
import { consumeMagicLink, verifyEmailCode } from '../../auth/magic-links.service.ts';
import { limitFailures } from '../../auth/rate-limits.service.ts';
import { insertSession } from '../../auth/sessions.repository.ts';
import { getUnrevokedSession } from '../../auth/sessions.service.ts';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  generateSecretToken,
  hashSecretToken,
  signAccessToken,
  verifyAccessToken,
} from '../../auth/tokens.ts';
import { getOrganisation } from '../../organisations/organisations.repository.ts';
import { getUser, listUsers } from '../../users/users.repository.ts';
import { eraseAccount, eraseOrganisation } from '../deletion.service.ts';
import { PRIVACY_MESSAGES } from '../privacy.messages.ts';

/** What the confirmation page is about to delete. */
export interface PendingDeletion {
  kind: DeletionKind;
  accessToken: string;
  caller: Caller;
  fullName: string;
  organisationName: string;
}

/** Unlike the API, accepts the token of a deactivated member. */
export async function getPendingDeletion(
  { database, clock, settings }: Dependencies,
  accessToken: string,
): Promise<PendingDeletion> {
  const now = clock.getNow();
  const sessionId = await verifyAccessToken(accessToken, settings.jwtSecret, now, 'deletion_page');
  const caller = await database.runSystemQuery((scope) => getUnrevokedSession(scope, sessionId, now));
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const user = await getUser(scope, caller.userId);
    const kind = isLastBroker(user, await listUsers(scope)) ? 'organisation' : 'account';
    const organisation = await getOrganisation(scope);
    return { kind, accessToken, caller, fullName: user.fullName, organisationName: organisation.name };
  });
}

/** The session cannot be refreshed, because its refresh token is discarded. Returns its access token. */
async function startDeletionSession(
  { clock, settings }: Dependencies,
  scope: SystemScope,
  account: Omit<Caller, 'sessionId'>,
  language: Language,
): Promise<string> {
  const now = clock.getNow();
  const sessionId = await insertSession(scope, {
    orgId: account.orgId,
    userId: account.userId,
    deviceName: PRIVACY_MESSAGES[language].deletion.deviceName,
    refreshTokenHash: hashSecretToken(generateSecretToken()),
    createdAt: now,
    lastUsedAt: now,
    expiresAt: addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS),
  });
  return signAccessToken({ ...account, sessionId }, settings.jwtSecret, now, 'deletion_page');
}

/** Redeems the code for a short session of each account with that address, including those at former fleets. */
export async function startDeletions(
  dependencies: Dependencies,
  { email, emailCode }: { email: string; emailCode: string },
  ipAddress: string,
  language: Language,
): Promise<PendingDeletion[]> {
  const magicLink = await limitFailures(dependencies, { signInFailuresByIp: { ipAddress } }, () =>
    verifyEmailCode(dependencies, email, emailCode),
  );
  const accessTokens = await dependencies.database.runSystemTransaction(async (scope) => {
    await consumeMagicLink(scope, magicLink);
    const tokens: string[] = [];
    for (const account of await listAccountsByEmail(scope, email)) {
      tokens.push(await startDeletionSession(dependencies, scope, account, language));
    }
    return tokens;
  });
  if (accessTokens.length === 0) {
    throw new UnprocessableError('ACCOUNT_NOT_FOUND', 'No user has this email');
  }
  return Promise.all(accessTokens.map((accessToken) => getPendingDeletion(dependencies, accessToken)));
}

export function finishDeletion(
  dependencies: Dependencies,
  { kind, caller }: PendingDeletion,
  typedName: string,
): Promise<void> {
  return kind === 'account' ? eraseAccount(dependencies, caller) : eraseOrganisation(dependencies, caller, typedName);
}

import type { IdentityProof } from '@fuel-fleet/domain/auth';
import { hash as hashPassword, verify as matchesPasswordHash } from '@node-rs/argon2';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { UnprocessableError, type HttpError } from '../../http/errors.ts';
import { getUser } from '../users/users.repository.ts';
import { findActiveCredentials, type Credentials } from './auth.repository.ts';
import { consumeMagicLink, verifyEmailCode } from './magic-links.service.ts';
import { limitFailures } from './rate-limits.service.ts';
import { generateSecretToken } from './tokens.ts';

/** Verified when an address has no password, so that the response time does not reveal which addresses exist. */
const UNMATCHABLE_PASSWORD_HASH = await hashPassword(generateSecretToken());

interface PasswordAttempt {
  email: string;
  password?: string;
  ipAddress: string;
}

export function verifyPassword(
  dependencies: Dependencies,
  { email, password = '', ipAddress }: PasswordAttempt,
  createMismatchError: () => HttpError,
): Promise<Credentials> {
  const subjects = { passwordFailuresByEmailAndIp: { email, ipAddress }, passwordFailuresByEmail: { email } };
  return limitFailures(dependencies, subjects, async () => {
    const credentials = await dependencies.database.runSystemQuery((scope) => findActiveCredentials(scope, email));
    const isMatch = await matchesPasswordHash(credentials?.passwordHash ?? UNMATCHABLE_PASSWORD_HASH, password);
    if (credentials === undefined || !isMatch) {
      throw createMismatchError();
    }
    return credentials;
  });
}

/** Not a 401, which the app would take for an expired access token and retry. */
function createIncorrectPasswordError(): HttpError {
  return new UnprocessableError('PASSWORD_INCORRECT', 'password does not match that of the caller', {
    password: 'PASSWORD_INCORRECT',
  });
}

/** Rejects unless `proof` has the caller's password or an e-mail code, which it consumes. Call outside a transaction. */
export async function confirmIdentity(
  dependencies: Dependencies,
  caller: Pick<Caller, 'orgId' | 'userId'>,
  proof: IdentityProof,
  ipAddress: string,
): Promise<void> {
  const { database } = dependencies;
  const { email } = await database.runTenantQuery(caller.orgId, (scope) => getUser(scope, caller.userId));
  if (proof.emailCode === undefined) {
    await verifyPassword(dependencies, { email, password: proof.password, ipAddress }, createIncorrectPasswordError);
  } else {
    const magicLink = await verifyEmailCode(dependencies, email, proof.emailCode);
    await database.runSystemTransaction((scope) => consumeMagicLink(scope, magicLink));
  }
}

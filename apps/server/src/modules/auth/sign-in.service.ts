import type {
  AuthResponse,
  LinkPasswordResetInput,
  LinkSignInInput,
  PasswordResetInput,
  SignInInput,
} from '@fuel-fleet/domain/auth';
import { hash as hashPassword } from '@node-rs/argon2';
import { lockOrganisation, type SystemScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthorizedError, UnprocessableError } from '../../http/errors.ts';
import { findActiveCredentials, type Credentials } from './auth.repository.ts';
import { verifyPassword } from './identity.service.ts';
import type { MagicLink } from './magic-links.repository.ts';
import { consumeMagicLink, verifyEmailCode, verifyLinkToken } from './magic-links.service.ts';
import { revokeUserSessions } from './sessions.repository.ts';
import { startSession } from './sessions.service.ts';
import { replacePasswordHash } from './passwords.service.ts';

function createCredentialsError(): UnauthorizedError {
  return new UnauthorizedError('INVALID_CREDENTIALS', 'email and password do not match an active user');
}

/** The caller has proved that they own the address, so they may learn that it has no account. */
async function redeemMagicLink(scope: SystemScope, magicLink: MagicLink): Promise<Credentials> {
  await consumeMagicLink(scope, magicLink);
  const credentials = await findActiveCredentials(scope, magicLink.email);
  if (credentials === undefined) {
    throw new UnprocessableError('ACCOUNT_NOT_FOUND', 'No active user has this email');
  }
  return credentials;
}

function signInWithMagicLink(
  dependencies: Dependencies,
  magicLink: MagicLink,
  deviceName: string | undefined,
): Promise<AuthResponse> {
  return dependencies.database.runSystemTransaction(async (scope) => {
    const { id, orgId } = await redeemMagicLink(scope, magicLink);
    return startSession(dependencies, { ...scope, orgId }, id, deviceName);
  });
}

async function signInWithPassword(
  dependencies: Dependencies,
  { email, password, deviceName }: SignInInput,
  ipAddress: string,
): Promise<AuthResponse> {
  const credentials = await verifyPassword(dependencies, { email, password, ipAddress }, createCredentialsError);
  return dependencies.database.runSystemTransaction(async (systemScope) => {
    const scope = { ...systemScope, orgId: credentials.orgId };
    // A password reset or deactivation that committed during the verification has not revoked this session.
    await lockOrganisation(scope);
    if ((await findActiveCredentials(scope, email))?.passwordHash !== credentials.passwordHash) {
      throw createCredentialsError();
    }
    return startSession(dependencies, scope, credentials.id, deviceName);
  });
}

export async function signIn(dependencies: Dependencies, input: SignInInput, ipAddress: string): Promise<AuthResponse> {
  if (input.emailCode === undefined) {
    return signInWithPassword(dependencies, input, ipAddress);
  }
  const magicLink = await verifyEmailCode(dependencies, input.email, input.emailCode);
  return signInWithMagicLink(dependencies, magicLink, input.deviceName);
}

export async function signInWithLinkToken(dependencies: Dependencies, input: LinkSignInInput): Promise<AuthResponse> {
  return signInWithMagicLink(dependencies, await verifyLinkToken(dependencies, input), input.deviceName);
}

/** Sets the password, ends every session of the user, and starts a new one. */
export async function resetPassword(
  dependencies: Dependencies,
  input: PasswordResetInput | LinkPasswordResetInput,
): Promise<AuthResponse> {
  const { database, clock } = dependencies;
  const magicLink =
    'linkToken' in input
      ? await verifyLinkToken(dependencies, input)
      : await verifyEmailCode(dependencies, input.email, input.emailCode);
  const passwordHash = await hashPassword(input.newPassword);

  const session = await database.runSystemTransaction(async (systemScope) => {
    const { id, orgId } = await redeemMagicLink(systemScope, magicLink);
    const scope = { ...systemScope, orgId };
    await lockOrganisation(scope);
    await replacePasswordHash(scope, id, passwordHash, clock.getNow());
    await revokeUserSessions(scope, id, clock.getNow());
    return startSession(dependencies, scope, id, input.deviceName);
  });
  await database.events.publishEvent({ kind: 'sessions_ended', userId: session.user.id });
  return session;
}

import type { AuthResponse, SignInInput, SignUpInput } from '@fuel-fleet/domain/auth';
import type { Role } from '@fuel-fleet/domain/users';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { lockOrganisation, type TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, UnauthorizedError, UnprocessableError } from '../../http/errors.ts';
import { findUsableInvite, markInviteUsed } from '../invites/invites.repository.ts';
import { createOrganisation } from '../organisations/organisations.service.ts';
import { findActiveCredentials, insertUser } from './auth.repository.ts';
import { startSession } from './sessions.service.ts';
import { generateSecretToken } from './tokens.ts';

/** Verified when an address is unknown, so that the response time does not reveal which addresses exist. */
const UNMATCHABLE_PASSWORD_HASH = await hashPassword(generateSecretToken());

interface NewUser {
  email: string;
  fullName: string;
  passwordHash: string;
}

async function createUser(scope: TenantScope, user: NewUser, role: Role): Promise<string> {
  const userId = await insertUser(scope, { ...user, orgId: scope.orgId, role });
  if (userId === undefined) {
    throw new ConflictError('EMAIL_IN_USE', 'An active user has this email', { email: 'EMAIL_IN_USE' });
  }
  return userId;
}

function createInviteError(): UnprocessableError {
  return new UnprocessableError('INVITE_INVALID', 'inviteCode is unknown, used or expired', {
    inviteCode: 'INVITE_INVALID',
  });
}

export async function signUp(dependencies: Dependencies, input: SignUpInput): Promise<AuthResponse> {
  const now = dependencies.clock.getNow();
  const user = { email: input.email, fullName: input.fullName, passwordHash: await hashPassword(input.password) };

  return dependencies.database.runSystemTransaction(async (systemScope) => {
    if (input.organisationName !== undefined) {
      const orgId = await createOrganisation(systemScope, input.organisationName, input.province, now);
      const scope = { ...systemScope, orgId };
      return startSession(dependencies, scope, await createUser(scope, user, 'broker'));
    }

    const invite = await findUsableInvite(systemScope, input.inviteCode ?? '', now);
    if (invite === undefined) {
      throw createInviteError();
    }
    const scope = { ...systemScope, orgId: invite.orgId };
    await lockOrganisation(scope);
    const userId = await createUser(scope, user, invite.role);
    if (!(await markInviteUsed(scope, invite.id, userId))) {
      throw createInviteError();
    }
    return startSession(dependencies, scope, userId);
  });
}

export async function signIn(dependencies: Dependencies, input: SignInInput): Promise<AuthResponse> {
  const { database } = dependencies;
  const credentials = await database.runSystemQuery((scope) => findActiveCredentials(scope, input.email));
  const isPasswordValid = await verifyPassword(credentials?.passwordHash ?? UNMATCHABLE_PASSWORD_HASH, input.password);
  if (credentials === undefined || !isPasswordValid) {
    throw new UnauthorizedError('INVALID_CREDENTIALS', 'email and password do not match an active user');
  }
  return database.runSystemTransaction((scope) =>
    startSession(dependencies, { ...scope, orgId: credentials.orgId }, credentials.id),
  );
}

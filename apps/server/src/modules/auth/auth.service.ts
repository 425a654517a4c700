import type { AuthResponse, SignUpInput } from '@fuel-fleet/domain/auth';
import type { InviteRecord } from '@fuel-fleet/domain/invites';
import type { Role } from '@fuel-fleet/domain/users';
import { hash as hashPassword } from '@node-rs/argon2';
import { lockOrganisation, type TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, UnprocessableError } from '../../http/errors.ts';
import { insertConsent } from '../account/account.repository.ts';
import { findUsableInvite, markInviteUsed } from '../invites/invites.repository.ts';
import { createOrganisation } from '../organisations/organisations.service.ts';
import { insertUser } from './auth.repository.ts';
import { consumeMagicLink, verifyEmailCode } from './magic-links.service.ts';
import { startSession } from './sessions.service.ts';

type UsableInvite = Pick<InviteRecord, 'id' | 'orgId' | 'role'>;

interface NewUser {
  email: string;
  fullName: string;
  passwordHash: string | null;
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

async function getUsableInvite({ database, clock }: Dependencies, inviteCode: string): Promise<UsableInvite> {
  const invite = await database.runSystemQuery((scope) => findUsableInvite(scope, inviteCode, clock.getNow()));
  if (invite === undefined) {
    throw createInviteError();
  }
  return invite;
}

/** Returns the id of the new member. */
async function redeemInvite(scope: TenantScope, invite: UsableInvite, user: NewUser): Promise<string> {
  await lockOrganisation(scope);
  const userId = await createUser(scope, user, invite.role);
  if (!(await markInviteUsed(scope, invite.id, userId))) {
    throw createInviteError();
  }
  return userId;
}

/** One transaction makes every write, so a failure consumes neither the invite nor the e-mail code. */
export async function signUp(dependencies: Dependencies, input: SignUpInput): Promise<AuthResponse> {
  const { email, fullName, password, emailCode, inviteCode, organisationName = '', province, deviceName } = input;
  const invite = inviteCode === undefined ? undefined : await getUsableInvite(dependencies, inviteCode);
  const magicLink = emailCode === undefined ? undefined : await verifyEmailCode(dependencies, email, emailCode);
  const user = { email, fullName, passwordHash: password === undefined ? null : await hashPassword(password) };

  return dependencies.database.runSystemTransaction(async (systemScope) => {
    if (magicLink !== undefined) {
      await consumeMagicLink(systemScope, magicLink);
    }
    const now = dependencies.clock.getNow();
    const orgId = invite?.orgId ?? (await createOrganisation(systemScope, organisationName, province, now));
    const scope = { ...systemScope, orgId };
    const userId = invite ? await redeemInvite(scope, invite, user) : await createUser(scope, user, 'broker');
    if (input.privacyNoticeVersion !== undefined) {
      await insertConsent(scope, userId, { noticeVersion: input.privacyNoticeVersion, acceptedAt: now });
    }
    return startSession(dependencies, scope, userId, deviceName);
  });
}

import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALIDITY_DAYS,
  type InviteInput,
  type InviteRecord,
} from '@fuel-fleet/domain/invites';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { deleteInvite, insertInvite, listInvites } from './invites.repository.ts';

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

export async function issueInvite(scope: TenantScope, input: InviteInput, now: Instant): Promise<InviteRecord> {
  const expiresAt = addMilliseconds(now, INVITE_VALIDITY_DAYS * DAY_MS);
  const invite = await insertInvite(scope, { ...input, code: generateInviteCode(), expiresAt });
  return invite ?? issueInvite(scope, input, now);
}

export function createInvite(
  { database, clock }: Dependencies,
  caller: Caller,
  input: InviteInput,
): Promise<InviteRecord> {
  return database.runTenantTransaction(caller.orgId, (scope) => issueInvite(scope, input, clock.getNow()));
}

export function revokeInvite({ database }: Dependencies, caller: Caller, inviteId: string): Promise<void> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const [invite] = await listInvites(scope, [inviteId]);
    if (invite === undefined) {
      throw new NotFoundError(`No invite with id=${inviteId}`);
    }
    if (invite.usedBy !== null) {
      throw new ConflictError('INVITE_USED', `Invite id=${inviteId} was used by userId=${invite.usedBy}`);
    }
    await deleteInvite(scope, inviteId);
  });
}

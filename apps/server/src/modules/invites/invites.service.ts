import { randomInt, randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALIDITY_DAYS,
  type InviteInput,
  type InviteRecord,
} from '@fuel-fleet/domain/invites';
import type { TenantScope } from '../../database/database.ts';
import { splitIntoInsertBatches } from '../../database/insert-batches.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { deleteInvite, insertInvites, listInvites } from './invites.repository.ts';

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

/** An invite whose random code is taken is issued again with another. */
export async function issueInvites(scope: TenantScope, inputs: InviteInput[], now: Instant): Promise<InviteRecord[]> {
  const expiresAt = addMilliseconds(now, INVITE_VALIDITY_DAYS * DAY_MS);
  const invites: InviteRecord[] = [];
  for (const batch of splitIntoInsertBatches(inputs)) {
    const candidates = batch.map((input) => ({ ...input, id: randomUUID(), code: generateInviteCode(), expiresAt }));
    const insertedInvites = await insertInvites(scope, candidates);
    const insertedIds = new Set(insertedInvites.map((invite) => invite.id));
    const collisions = candidates.filter((candidate) => !insertedIds.has(candidate.id));
    invites.push(...insertedInvites, ...(await issueInvites(scope, collisions, now)));
  }
  return invites;
}

export async function issueInvite(scope: TenantScope, input: InviteInput, now: Instant): Promise<InviteRecord> {
  const [invite] = await issueInvites(scope, [input], now);
  return invite as InviteRecord;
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

import { randomInt, randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALIDITY_DAYS,
  type InviteRecord,
  type NewInvite,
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

/** An invite whose code or id is taken is issued again with a random code and id. */
export async function issueInvites(scope: TenantScope, inputs: NewInvite[], now: Instant): Promise<InviteRecord[]> {
  const expiresAt = addMilliseconds(now, INVITE_VALIDITY_DAYS * DAY_MS);
  const invites: InviteRecord[] = [];
  for (const batch of splitIntoInsertBatches(inputs)) {
    const candidates = batch.map(({ newId = randomUUID(), role, label }) => ({
      id: newId,
      role,
      label,
      code: generateInviteCode(),
      expiresAt,
    }));
    const insertedInvites = await insertInvites(scope, candidates);
    const insertedIds = new Set(insertedInvites.map((invite) => invite.id));
    const collisions = candidates.filter((candidate) => !insertedIds.has(candidate.id));
    invites.push(...insertedInvites, ...(await issueInvites(scope, collisions, now)));
  }
  return invites;
}

export async function issueInvite(scope: TenantScope, input: NewInvite, now: Instant): Promise<InviteRecord> {
  const [invite] = await issueInvites(scope, [input], now);
  return invite as InviteRecord;
}

async function deleteUnusedInvite(scope: TenantScope, { id, usedBy }: InviteRecord): Promise<void> {
  if (usedBy !== null) {
    throw new ConflictError('INVITE_USED', `Invite id=${id} was used by userId=${usedBy}`);
  }
  await deleteInvite(scope, id);
}

/** A retry with other values gets a new code, so that a code that was already shared cannot gain another role. */
export function createInvite(
  { database, clock }: Dependencies,
  caller: Caller,
  input: NewInvite,
): Promise<InviteRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const [earlierInvite] = input.newId === undefined ? [] : await listInvites(scope, [input.newId]);
    if (earlierInvite !== undefined) {
      if (earlierInvite.role === input.role && earlierInvite.label === input.label) {
        return earlierInvite;
      }
      await deleteUnusedInvite(scope, earlierInvite);
    }
    return issueInvite(scope, input, clock.getNow());
  });
}

export function revokeInvite({ database }: Dependencies, caller: Caller, inviteId: string): Promise<void> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const [invite] = await listInvites(scope, [inviteId]);
    if (invite === undefined) {
      throw new NotFoundError(`No invite with id=${inviteId}`);
    }
    await deleteUnusedInvite(scope, invite);
  });
}

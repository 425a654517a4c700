import type { Instant } from '@fuel-fleet/domain/calendar';
import type { InviteRecord } from '@fuel-fleet/domain/invites';
import type { SystemScope } from '../../database/database.ts';
import { updatePasswordHash } from '../auth/auth.repository.ts';
import { issueInvite } from '../invites/invites.service.ts';
import { applyAccountErasure, applyOrganisationErasure } from '../privacy/deletion.service.ts';
import { getUser } from '../users/users.repository.ts';
import { applyDeactivation } from '../users/users.service.ts';
import { findAccessState, type JournalEntry } from './access-journal.ts';
import { listOrganisationIdsWithoutBroker } from './restore.repository.ts';

/** Removes the access that the restored database grants and `entry` does not. It never grants any. */
export async function replayJournalEntry(systemScope: SystemScope, entry: JournalEntry): Promise<void> {
  const { orgId, userId, status, changedAt } = entry;
  const scope = { ...systemScope, orgId };
  const restoredState = await findAccessState(scope, userId);
  if (restoredState?.status === 'organisation_deleted') {
    return;
  }
  if (status === 'organisation_deleted') {
    await applyOrganisationErasure(scope, userId, changedAt);
    return;
  }
  if (restoredState === undefined || restoredState.status === 'account_deleted') {
    return;
  }

  const member = await getUser(scope, userId);
  if (entry.passwordDigest !== restoredState.passwordDigest) {
    await updatePasswordHash(scope, userId, null);
  }
  if (status !== 'active' && member.active) {
    // The caller is only named in audit entries.
    await applyDeactivation(scope, { orgId, userId: entry.actorId, role: 'broker', sessionId: '' }, member, changedAt);
  }
  if (status === 'account_deleted') {
    await applyAccountErasure(scope, member, changedAt);
  }
}

/** A fleet has no broker when those in the backup were removed by one who joined after it. */
export async function inviteMissingBrokers(systemScope: SystemScope, now: Instant): Promise<InviteRecord[]> {
  const invites: InviteRecord[] = [];
  for (const orgId of await listOrganisationIdsWithoutBroker(systemScope)) {
    invites.push(await issueInvite({ ...systemScope, orgId }, { role: 'broker', label: null }, now));
  }
  return invites;
}

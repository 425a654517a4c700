import type { IdentityProof, OrganisationDeletionInput } from '@fuel-fleet/domain/auth';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { getFileId } from '@fuel-fleet/domain/files';
import { matchesOrganisationName } from '@fuel-fleet/domain/privacy';
import type { UserRecord } from '@fuel-fleet/domain/users';
import { lockOrganisation, type TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { UnprocessableError } from '../../http/errors.ts';
import { confirmIdentity } from '../auth/identity.service.ts';
import { insertSessionTombstones } from '../auth/session-tombstones.repository.ts';
import { getUnrevokedSession } from '../auth/sessions.service.ts';
import { deleteFileReferences } from '../files/files.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { enqueueJournalEntry } from '../restore/access-journal.ts';
import { getBrokerLanguage } from '../users/member-syncs.repository.ts';
import { getUser, listUsers } from '../users/users.repository.ts';
import { applyDeactivation, assertNotLastBroker } from '../users/users.service.ts';
import {
  deletePersonalDocuments,
  deletePersonalRows,
  deleteReleasedFiles,
  deleteUserMessages,
  eraseProfile,
  hasRetainedRecords,
  type ErasedRecord,
} from './account-erasure.repository.ts';
import { deleteOrganisationRows } from './organisation-erasure.repository.ts';
import { enqueueFileErasure } from './privacy.jobs.ts';
import { PRIVACY_MESSAGES } from './privacy.messages.ts';

function listIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

function listFileIds(records: ErasedRecord[]): string[] {
  return records.flatMap((record) => record.filePath ?? []).map(getFileId);
}

/** Needs a system transaction, and a `user` who has been deactivated. */
export async function applyAccountErasure(scope: TenantScope, user: UserRecord, now: Instant): Promise<void> {
  await insertSessionTombstones(scope, [user.id]);
  await deletePersonalRows(scope, user.id);
  const messages = await deleteUserMessages(scope, user.id);
  const documents = await deletePersonalDocuments(scope, user.id);
  await deleteFileReferences(scope, 'message', listIds(messages));
  await deleteFileReferences(scope, 'compliance_doc', listIds(documents));

  const fileIds = await deleteReleasedFiles(scope, user.id, listFileIds([...messages, ...documents]));
  const directoryKeys = fileIds.map((fileId) => `${scope.orgId}/${fileId}`);
  await enqueueFileErasure(scope, directoryKeys);

  const isNameRetained = await hasRetainedRecords(scope, user.id);
  const { erasedName } = PRIVACY_MESSAGES[await getBrokerLanguage(scope)];
  await eraseProfile(scope, user.id, isNameRetained ? user.fullName : erasedName, now);
  await enqueueJournalEntry(scope, { userId: user.id }, now);
}

/** Needs a system transaction. Returns the ids of the former members. */
export async function applyOrganisationErasure(scope: TenantScope, brokerId: string, now: Instant): Promise<string[]> {
  const memberIds = listIds(await listUsers(scope));
  await insertSessionTombstones(scope, memberIds);
  await deleteOrganisationRows(scope);
  await enqueueFileErasure(scope, [scope.orgId]);
  await enqueueJournalEntry(scope, { userId: brokerId }, now);
  return memberIds;
}

/** A system transaction under the organisation's lock, for a caller whose session is still valid. */
function runErasureTransaction<Result>(
  { database, clock }: Dependencies,
  caller: Caller,
  operation: (scope: TenantScope) => Promise<Result>,
): Promise<Result> {
  return database.runSystemTransaction(async (systemScope) => {
    const scope = { ...systemScope, orgId: caller.orgId };
    await lockOrganisation(scope);
    await getUnrevokedSession(scope, caller.sessionId, clock.getNow());
    return operation(scope);
  });
}

export async function eraseAccount(dependencies: Dependencies, caller: Caller): Promise<void> {
  const now = dependencies.clock.getNow();
  await runErasureTransaction(dependencies, caller, async (scope) => {
    const user = await getUser(scope, caller.userId);
    if (user.active) {
      await assertNotLastBroker(scope, user);
      await applyDeactivation(scope, caller, user, now);
    }
    await applyAccountErasure(scope, user, now);
  });
  await dependencies.database.events.publishEvent({ kind: 'sessions_ended', userId: caller.userId });
}

export async function eraseOrganisation(dependencies: Dependencies, caller: Caller, typedName: string): Promise<void> {
  const userIds = await runErasureTransaction(dependencies, caller, async (scope) => {
    if (!matchesOrganisationName(typedName, (await getOrganisation(scope)).name)) {
      throw new UnprocessableError(
        'ORGANISATION_NAME_MISMATCH',
        `organisationName is not that of orgId=${scope.orgId}`,
        {
          organisationName: 'ORGANISATION_NAME_MISMATCH',
        },
      );
    }
    return applyOrganisationErasure(scope, caller.userId, dependencies.clock.getNow());
  });
  for (const userId of userIds) {
    await dependencies.database.events.publishEvent({ kind: 'sessions_ended', userId });
  }
}

export async function deleteAccount(
  dependencies: Dependencies,
  caller: Caller,
  proof: IdentityProof,
  ipAddress: string,
): Promise<void> {
  await confirmIdentity(dependencies, caller, proof, ipAddress);
  await eraseAccount(dependencies, caller);
}

export async function deleteOrganisation(
  dependencies: Dependencies,
  caller: Caller,
  { organisationName, ...proof }: OrganisationDeletionInput,
  ipAddress: string,
): Promise<void> {
  await confirmIdentity(dependencies, caller, proof, ipAddress);
  await eraseOrganisation(dependencies, caller, organisationName);
}

import { hash } from 'node:crypto';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { idSchema, instantSchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import type { TenantScope } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import type { JobDefinition } from '../../jobs/job-definition.ts';
import type { FileStorage } from '../../services/file-storage.ts';
import { findOrganisation } from '../organisations/organisations.repository.ts';
import { findMemberAccess } from './restore.repository.ts';

// The journal holds the latest access state of each member whose access has changed. It is in the file storage,
// which a database restore does not roll back.

const JOURNAL_DIRECTORY_KEY = 'access-journal';

const accessChangeSchema = z.object({ orgId: idSchema, userId: idSchema, actorId: idSchema, changedAt: instantSchema });

const accessStateSchema = z.object({
  status: z.enum(['active', 'deactivated', 'account_deleted', 'organisation_deleted']),
  /** A digest of the salted hash. It shows that a password changed, and is useless for guessing one. */
  passwordDigest: z.string().nullable(),
});
type AccessState = z.infer<typeof accessStateSchema>;

const journalEntrySchema = accessChangeSchema.extend(accessStateSchema.shape);
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** Returns undefined for a user who is not in the organisation, such as one who joined after the restored backup. */
export async function findAccessState(scope: TenantScope, userId: string): Promise<AccessState | undefined> {
  if ((await findOrganisation(scope)) === undefined) {
    return { status: 'organisation_deleted', passwordDigest: null };
  }
  const member = await findMemberAccess(scope, userId);
  if (member === undefined) {
    return undefined;
  }
  if (member.erasedAt !== null) {
    return { status: 'account_deleted', passwordDigest: null };
  }
  return {
    status: member.active ? 'active' : 'deactivated',
    passwordDigest: member.passwordHash === null ? null : hash('sha256', member.passwordHash),
  };
}

/** Reads the state when it runs, so a retry cannot overwrite a later change. */
export const WRITE_ACCESS_JOURNAL_JOB: JobDefinition = {
  name: 'write_access_journal',
  async runJob({ database, fileStorage }, payload) {
    const change = accessChangeSchema.parse(payload);
    const state = await database.runTenantQuery(change.orgId, (scope) => findAccessState(scope, change.userId));
    const entry = journalEntrySchema.parse({ ...change, ...state });
    await fileStorage.writeFile(`${JOURNAL_DIRECTORY_KEY}/${entry.userId}`, Buffer.from(JSON.stringify(entry)));
  },
};

/** Call in each transaction that changes a member's status or password, or deletes their organisation. */
export function enqueueJournalEntry(
  scope: TenantScope,
  { userId, actorId = userId }: { userId: string; actorId?: string },
  changedAt: Instant,
): Promise<void> {
  return enqueueJob(scope, WRITE_ACCESS_JOURNAL_JOB.name, { orgId: scope.orgId, userId, actorId, changedAt });
}

export async function readJournalEntries(fileStorage: FileStorage): Promise<JournalEntry[]> {
  const entries: JournalEntry[] = [];
  for (const key of await fileStorage.listKeys(JOURNAL_DIRECTORY_KEY)) {
    entries.push(journalEntrySchema.parse(JSON.parse(String(await fileStorage.readFile(key)))));
  }
  return entries;
}

import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';
import { enqueueJournalEntry } from '../restore/access-journal.ts';
import { updateCredentials, type CredentialChanges } from './auth.repository.ts';

/** The journal entry keeps a restore from bringing the earlier password back. */
export async function replaceCredentials(
  scope: TenantScope,
  userId: string,
  changes: CredentialChanges,
  now: Instant,
): Promise<void> {
  await updateCredentials(scope, userId, changes);
  await enqueueJournalEntry(scope, { userId }, now);
}

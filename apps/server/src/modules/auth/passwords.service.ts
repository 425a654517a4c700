import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';
import { enqueueJournalEntry } from '../restore/access-journal.ts';
import { updatePasswordHash } from './auth.repository.ts';

/** The journal entry keeps a restore from bringing the earlier password back. */
export async function replacePasswordHash(
  scope: TenantScope,
  userId: string,
  passwordHash: string,
  now: Instant,
): Promise<void> {
  await updatePasswordHash(scope, userId, passwordHash);
  await enqueueJournalEntry(scope, { userId }, now);
}

import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { isInvitePending, type InviteRecord } from '@fuel-fleet/domain/invites';
import { useNow } from './current-time.ts';
import { useDatedRecords } from './dated-records.ts';

/** The invites that can still be used. Returns undefined while reading. */
export function usePendingInvites(): InviteRecord[] | undefined {
  const now = useNow();
  // The lookup key of an invite is its `expiresAt`, which is in UTC.
  return useDatedRecords('invite', getLocalDate(now, 'UTC'))?.filter((invite) => isInvitePending(invite, now));
}

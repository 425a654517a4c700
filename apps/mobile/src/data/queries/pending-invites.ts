import { isInvitePending, type InviteRecord } from '@fuel-fleet/domain/invites';
import { useNow } from './current-time.ts';
import { useRecords } from './records.ts';

/** The invites that can still be used. Returns undefined while reading. */
export function usePendingInvites(): InviteRecord[] | undefined {
  const now = useNow();
  return useRecords('invite')?.filter((invite) => isInvitePending(invite, now));
}

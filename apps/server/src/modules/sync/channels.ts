import type { Caller } from '../../http/caller.ts';

/** The migrations' `track_sync_changes` calls assign each row to these channels. */
export function listCallerChannels({ role, orgId, userId }: Caller): string[] {
  const memberChannels = [`broadcast::${orgId}`, `user::${userId}`];
  switch (role) {
    case 'broker':
      return [...memberChannels, `reference::${orgId}`, `org::${orgId}`];
    case 'driver':
      return [...memberChannels, `reference::${orgId}`, `drivers::${orgId}`, `driver::${userId}`];
    case 'mechanic':
      return [...memberChannels, `mechanics::${orgId}`];
  }
}

/** The channels whose old history a first pull skips. A broker keeps every rate, and a driver their own records. */
export function listHistoryLimitedChannels({ role, orgId }: Caller): string[] {
  return [`broadcast::${orgId}`, role === 'broker' ? `org::${orgId}` : `reference::${orgId}`];
}

import type { Role } from '@fuel-fleet/domain/users';

/** The authenticated user of a request or socket, as read from the database. */
export interface Caller {
  userId: string;
  orgId: string;
  role: Role;
  sessionId: string;
}

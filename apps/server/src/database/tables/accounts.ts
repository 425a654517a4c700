import type { Instant } from '@fuel-fleet/domain/calendar';
import type { Role } from '@fuel-fleet/domain/users';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    orgId: string;
    role: Role;
    fullName: string;
    email: string;
    phone: string | null;
    zoneIds: Generated<string[]>;
    passwordHash: string | null;
    active: Generated<boolean>;
    erasedAt: Instant | null;
  };
  sessions: {
    id: Generated<string>;
    orgId: string;
    userId: string;
    refreshTokenHash: string;
    deviceName: string | null;
    createdAt: Instant;
    lastUsedAt: Instant;
    expiresAt: Instant;
    revokedAt: Instant | null;
  };
  magicLinks: {
    id: Generated<string>;
    email: string;
    codeHash: string;
    tokenHash: string;
    expiresAt: Instant;
  };
  rateLimitCounters: {
    key: string;
    attemptCount: number;
    expiresAt: Instant;
  };
  invites: {
    id: Generated<string>;
    orgId: string;
    code: string;
    role: Role;
    label: string | null;
    expiresAt: Instant;
    usedBy: string | null;
  };
}

import type { Instant } from '@fuel-fleet/domain/calendar';

export interface PrivacyTables {
  privacyConsents: {
    orgId: string;
    userId: string;
    noticeVersion: number;
    acceptedAt: Instant;
  };
  sessionTombstones: {
    refreshTokenHash: string;
    expiresAt: Instant;
  };
}

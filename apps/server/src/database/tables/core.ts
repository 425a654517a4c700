import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import type { Province } from '@fuel-fleet/domain/provinces';
import type { RecordType } from '@fuel-fleet/domain/records';
import type { CollectionName } from '@fuel-fleet/domain/sync';
import type { Generated } from 'kysely';

export interface CoreTables {
  organisations: {
    id: Generated<string>;
    name: string;
    province: Province;
    timeZone: string;
    firstOpenWeekStart: LocalDate | null;
    subscriptionStatus: SubscriptionStatus;
    trialEndsAt: Instant;
    syncEpoch: Generated<string>;
    /** Every new statement number exceeds this. A restore raises it past the numbers that the backup lacks. */
    statementNumberBound: Generated<number>;
    createdAt: Instant;
  };
  syncChanges: {
    orgId: string;
    recordId: string;
    recordType: RecordType;
    channel: string;
    collection: CollectionName;
    sequence: Generated<string>;
    historyDate: LocalDate | null;
  };
  files: {
    id: string;
    orgId: string;
    ownerId: string;
    claimedAt: Instant;
    uploadedAt: Instant | null;
    contentHash: string | null;
    contentType: string | null;
    /** When the daily clean-up first found that no record names the file. */
    unreferencedAt: Instant | null;
  };
  fileReferences: {
    orgId: string;
    recordId: string;
    recordType: RecordType;
    fileId: string;
  };
  restores: {
    restoredAt: Instant;
  };
}

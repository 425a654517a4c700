import type { Instant } from '@fuel-fleet/domain/calendar';
import type { LoadLink } from '@fuel-fleet/domain/chat';
import type { Money } from '@fuel-fleet/domain/money';
import type { RepairRequestInput, RepairStatus } from '@fuel-fleet/domain/repairs';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface ChatTables {
  messages: {
    orgId: string;
    id: string;
    sequence: GeneratedAlways<string>;
    conversationId: string;
    senderId: string;
    recipientId: string;
    text: string | null;
    photoPath: string | null;
    loadLink: JSONColumnType<LoadLink | null, string | null, string | null>;
    sentAt: Instant;
  };
  conversations: {
    orgId: string;
    id: string;
    userId: string;
    contactId: string;
    lastMessageId: string;
    readSequence: Generated<string>;
    contactReadSequence: Generated<string>;
  };
  socketLeases: {
    id: Generated<string>;
    orgId: string;
    userId: string;
    expiresAt: Instant;
  };
  repairRequests: RepairRequestInput & {
    orgId: string;
    id: Generated<string>;
    status: Generated<RepairStatus>;
    invoiceAmount: Money | null;
    createdAt: Instant;
    completedAt: Instant | null;
  };
}

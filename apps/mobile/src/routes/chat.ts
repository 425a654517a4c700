import type { LoadLink } from '@fuel-fleet/domain/chat';

/** What the composer starts with. */
export interface MessagePrefill {
  text?: string;
  loadLink?: LoadLink;
}

export type ChatRoutes = {
  Conversation: ({ conversationId: string } | { userId: string }) & { prefill?: MessagePrefill };
  NewConversation: { prefill?: MessagePrefill };
  RepairRequests: undefined;
  RepairRequest: { requestId: string };
  RepairRequestForm: { requestId: string } | undefined;
  RepairCompletion: { requestId: string };
};

import type { LoadLink } from '@fuel-fleet/domain/chat';

export type ChatRoutes = {
  Conversation: ({ conversationId: string } | { userId: string }) & { loadLink?: LoadLink };
  NewConversation: { loadLink?: LoadLink };
  RepairRequests: undefined;
  RepairRequest: { requestId: string };
  RepairRequestForm: { requestId: string } | undefined;
  RepairCompletion: { requestId: string };
};

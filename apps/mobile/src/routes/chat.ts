export type ChatRoutes = { Conversation: { conversationId: string } | { userId: string }; RepairRequests: undefined };

import { ConversationScreen } from '../../features/chat/ConversationScreen.tsx';
import { RepairRequestsScreen } from '../../features/repairs/RepairRequestsScreen.tsx';
import type { ChatRoutes } from '../../routes/chat.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const CHAT_SCREENS: ScreenDefinitions<ChatRoutes> = {
  Conversation: { component: ConversationScreen, audience: ['broker', 'driver', 'mechanic'] },
  RepairRequests: { component: RepairRequestsScreen, audience: ['broker'] },
};

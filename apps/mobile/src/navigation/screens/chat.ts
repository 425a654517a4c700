import { ConversationScreen } from '../../features/chat/ConversationScreen.tsx';
import { NewConversationScreen } from '../../features/chat/NewConversationScreen.tsx';
import { RepairCompletionScreen } from '../../features/repairs/RepairCompletionScreen.tsx';
import { RepairRequestFormScreen } from '../../features/repairs/RepairRequestFormScreen.tsx';
import { RepairRequestScreen } from '../../features/repairs/RepairRequestScreen.tsx';
import { RepairRequestsScreen } from '../../features/repairs/RepairRequestsScreen.tsx';
import type { ChatRoutes } from '../../routes/chat.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const CHAT_SCREENS: ScreenDefinitions<ChatRoutes> = {
  Conversation: { component: ConversationScreen, audience: ['broker', 'driver', 'mechanic'] },
  NewConversation: { component: NewConversationScreen, audience: ['broker', 'driver', 'mechanic'], isSheet: true },
  RepairRequests: { component: RepairRequestsScreen, audience: ['broker'] },
  RepairRequest: { component: RepairRequestScreen, audience: ['broker', 'mechanic'] },
  RepairRequestForm: { component: RepairRequestFormScreen, audience: ['broker'], isSheet: true },
  RepairCompletion: { component: RepairCompletionScreen, audience: ['broker'], isSheet: true },
};

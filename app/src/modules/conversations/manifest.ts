import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { ClientConversationScreen } from './screens/ClientConversationScreen';
import { ConversationListScreen } from './screens/ConversationListScreen';
import { SenderConversationScreen } from './screens/SenderConversationScreen';
import { markMessagesReadOperation } from './services/conversationRequests';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Conversations: undefined;
    ClientMessages: { clientId: string; orderId?: string };
    SenderMessages: { messageId: string };
  }
}

export const conversationManifest = {
  screens: [
    {
      name: 'Conversations',
      component: ConversationListScreen,
      path: 'conversations',
      permission: 'clients.edit',
      menuEntry: { group: 'clients', position: 5, title: 'Переписка', icon: ChatCircleTextIcon },
    },
    {
      name: 'ClientMessages',
      component: ClientConversationScreen,
      path: 'client/:clientId/messages',
    },
    {
      name: 'SenderMessages',
      component: SenderConversationScreen,
      path: 'inbound-message/:messageId',
      permission: 'clients.edit',
    },
  ],
  operations: [markMessagesReadOperation],
} satisfies ModuleManifest;

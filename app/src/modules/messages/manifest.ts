import type { TemplateName } from '@domkrat/core/messages/templateDefinitions';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { messageCodeMessages } from './model/codeMessages';
import { messageActionDescriptions } from './model/messageActionDescriptions';
import { ClientMessagesScreen } from './screens/ClientMessagesScreen';
import { MessageLogScreen } from './screens/MessageLogScreen';
import { MessageSettingsScreen } from './screens/MessageSettingsScreen';
import { MessageTemplateScreen } from './screens/MessageTemplateScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    MessageLog: undefined;
    ClientMessages: { clientId: string };
    MessageSettings: undefined;
    MessageTemplate: { template: TemplateName };
  }
}

export const messageManifest = {
  screens: [
    {
      name: 'MessageLog',
      component: MessageLogScreen,
      path: 'messages',
      permission: ['clients.edit', 'marketing.manage'],
      menuEntry: { group: 'clients', position: 40, title: 'Сообщения', icon: ChatCircleTextIcon },
    },
    { name: 'ClientMessages', component: ClientMessagesScreen, path: 'client/:clientId/messages' },
    {
      name: 'MessageSettings',
      component: MessageSettingsScreen,
      path: 'settings/messages',
      permission: 'settings.manage',
      menuEntry: {
        group: 'clientSettings',
        position: 30,
        title: 'Сообщения клиентам',
        subtitle: 'Мессенджеры, шаблоны, напоминания',
        icon: ChatCircleTextIcon,
      },
    },
    {
      name: 'MessageTemplate',
      component: MessageTemplateScreen,
      path: 'settings/messages/:template',
      permission: 'settings.manage',
    },
  ],
  codeMessages: messageCodeMessages,
  actionDescriptions: messageActionDescriptions,
} satisfies ModuleManifest;

import type { TemplateName } from '@domkrat/core/messages/templateDefinitions';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { messageCodeMessages } from './model/codeMessages';
import { messageActionDescriptions } from './model/messageActionDescriptions';
import { MessageLogScreen } from './screens/MessageLogScreen';
import { MessageSettingsScreen } from './screens/MessageSettingsScreen';
import { MessageTemplateScreen } from './screens/MessageTemplateScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    MessageLog: undefined;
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
      menuEntry: {
        group: 'clients',
        position: 40,
        title: 'Отправленные сообщения',
        icon: PaperPlaneTiltIcon,
      },
    },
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

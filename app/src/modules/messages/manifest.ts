import type { TemplateName } from '@domkrat/core/messages/templates';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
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

export const messageScreens: ScreenDefinition[] = [
  {
    name: 'MessageLog',
    component: MessageLogScreen,
    path: 'messages',
    permission: ['clients.edit', 'marketing.manage'],
  },
  { name: 'ClientMessages', component: ClientMessagesScreen, path: 'client/:clientId/messages' },
  {
    name: 'MessageSettings',
    component: MessageSettingsScreen,
    path: 'settings/messages',
    permission: 'settings.manage',
  },
  {
    name: 'MessageTemplate',
    component: MessageTemplateScreen,
    path: 'settings/messages/:template',
    permission: 'settings.manage',
  },
];

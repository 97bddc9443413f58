import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { NotificationListScreen } from './screens/NotificationListScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const notificationScreens: ScreenDefinition[] = [
  { name: 'Notifications', component: NotificationListScreen, path: 'notifications' },
];

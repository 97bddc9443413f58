import type { ModuleManifest } from '../../manifest/moduleManifest';
import { PushRegistration } from './components/PushRegistration';
import { NotificationListScreen } from './screens/NotificationListScreen';
import { markNotificationsReadOperation } from './services/notificationRequests';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const notificationManifest = {
  screens: [{ name: 'Notifications', component: NotificationListScreen, path: 'notifications' }],
  overlays: [{ component: PushRegistration }],
  operations: [markNotificationsReadOperation],
} satisfies ModuleManifest;

import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { ConflictAnnouncer } from './components/ConflictAnnouncer';
import { OutboxScreen } from './screens/OutboxScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Outbox: undefined;
  }
}

export const moreManifest = {
  screens: [
    {
      name: 'Outbox',
      component: OutboxScreen,
      path: 'outbox',
      menuEntry: { group: 'app', position: 20, title: 'Не отправлено', icon: CloudArrowUpIcon },
    },
  ],
  overlays: [{ component: ConflictAnnouncer }],
} satisfies ModuleManifest;

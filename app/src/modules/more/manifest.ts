import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { OutboxScreen } from './screens/OutboxScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Outbox: undefined;
  }
}

export const moreScreens: ScreenDefinition[] = [
  { name: 'Outbox', component: OutboxScreen, path: 'outbox' },
];

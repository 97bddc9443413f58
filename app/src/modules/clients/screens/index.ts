import type { ScreenDefinition } from '../../../navigation/screenDefinition';
import { ClientFormScreen } from './ClientFormScreen';

declare module '../../../navigation/routeParams' {
  interface RouteParams {
    ClientForm: { clientId?: string } | undefined;
  }
}

export const clientScreens: ScreenDefinition[] = [
  {
    name: 'ClientForm',
    component: ClientFormScreen,
    path: 'client-form',
    permission: ['clients.edit', 'orders.edit'],
  },
];

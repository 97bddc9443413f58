import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { BoardColumnsScreen } from './screens/BoardColumnsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    BoardColumns: undefined;
  }
}

export const boardScreens: ScreenDefinition[] = [
  {
    name: 'BoardColumns',
    component: BoardColumnsScreen,
    path: 'board-columns',
    permission: 'settings.manage',
  },
];

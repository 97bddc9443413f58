import { KanbanIcon } from 'phosphor-react-native/src/icons/Kanban';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { boardCodeMessages } from './model/codeMessages';
import { BoardColumnsScreen } from './screens/BoardColumnsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    BoardColumns: undefined;
  }
}

export const boardManifest = {
  screens: [
    {
      name: 'BoardColumns',
      component: BoardColumnsScreen,
      path: 'board-columns',
      permission: 'settings.manage',
      menuEntry: {
        group: 'shopSettings',
        position: 30,
        title: 'Этапы доски',
        subtitle: 'Названия и порядок колонок',
        icon: KanbanIcon,
      },
    },
  ],
  codeMessages: boardCodeMessages,
} satisfies ModuleManifest;

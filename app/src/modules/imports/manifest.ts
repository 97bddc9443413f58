import { ANY_IMPORT_PERMISSION } from '@domkrat/core/imports/fields';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { importCodeMessages } from './model/codeMessages';
import { importActionDescriptions } from './model/importActionDescriptions';
import { ImportScreen } from './screens/ImportScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Import: undefined;
  }
}

export const importManifest = {
  screens: [
    {
      name: 'Import',
      component: ImportScreen,
      path: 'import',
      permission: ANY_IMPORT_PERMISSION,
      menuEntry: { group: 'management', position: 10, title: 'Импорт и экспорт', icon: TableIcon },
    },
  ],
  codeMessages: importCodeMessages,
  actionDescriptions: importActionDescriptions,
} satisfies ModuleManifest;

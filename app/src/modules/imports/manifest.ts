import { ANY_IMPORT_PERMISSION } from '@domkrat/core/imports/fields';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { ImportScreen } from './screens/ImportScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Import: undefined;
  }
}

export const importScreens: ScreenDefinition[] = [
  { name: 'Import', component: ImportScreen, path: 'import', permission: ANY_IMPORT_PERMISSION },
];

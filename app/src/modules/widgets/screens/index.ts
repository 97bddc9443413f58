import type { ScreenDefinition } from '../../../navigation/screenDefinition';
import { WidgetsScreen } from './WidgetsScreen';

declare module '../../../navigation/routeParams' {
  interface RouteParams {
    Widgets: undefined;
  }
}

export const widgetScreens: ScreenDefinition[] = [
  { name: 'Widgets', component: WidgetsScreen, path: 'widgets' },
];

import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { WidgetsScreen } from './screens/WidgetsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Widgets: undefined;
  }
}

export const widgetScreens: ScreenDefinition[] = [
  { name: 'Widgets', component: WidgetsScreen, path: 'widgets' },
];

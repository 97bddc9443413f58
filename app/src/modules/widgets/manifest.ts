import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { WidgetPublisher } from './components/WidgetPublisher';
import { WIDGETS_SCREEN_TITLE, WidgetsScreen } from './screens/WidgetsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Widgets: undefined;
  }
}

export const widgetManifest = {
  screens: [
    {
      name: 'Widgets',
      component: WidgetsScreen,
      path: 'widgets',
      menuEntry: { group: 'app', position: 10, title: WIDGETS_SCREEN_TITLE, icon: SquaresFourIcon },
    },
  ],
  overlays: [{ component: WidgetPublisher }],
} satisfies ModuleManifest;

import { ShoppingCartIcon } from 'phosphor-react-native/src/icons/ShoppingCart';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { partCodeMessages } from './model/codeMessages';
import { partActionDescriptions } from './model/partActionDescriptions';
import { PartsScreen } from './screens/PartsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Parts: undefined;
  }
}

export const partManifest = {
  screens: [
    {
      name: 'Parts',
      component: PartsScreen,
      path: 'parts',
      permission: 'suppliers.manage',
      menuEntry: { group: 'stock', position: 5, title: 'Нужно заказать', icon: ShoppingCartIcon },
    },
  ],
  codeMessages: partCodeMessages,
  actionDescriptions: partActionDescriptions,
} satisfies ModuleManifest;

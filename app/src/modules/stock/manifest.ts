import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { stockCodeMessages } from './model/codeMessages';
import { stockActionDescriptions } from './model/stockActionDescriptions';
import { CategoryListScreen } from './screens/CategoryListScreen';
import { ItemCardScreen } from './screens/ItemCardScreen';
import { ItemFormScreen } from './screens/ItemFormScreen';
import { ItemMovementsScreen } from './screens/ItemMovementsScreen';
import { ScannerScreen } from './screens/ScannerScreen';
import { StocktakeDraftScreen } from './screens/StocktakeDraftScreen';
import { StocktakeListScreen } from './screens/StocktakeListScreen';
import { StocktakeScreen } from './screens/StocktakeScreen';
import { stockOperations } from './services/stockOperations';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    ItemCard: { itemId: string };
    ItemForm: { itemId?: string } | undefined;
    ItemMovements: { itemId: string };
    Scanner: undefined;
    Categories: undefined;
    Stocktakes: undefined;
    StocktakeDraft: undefined;
    Stocktake: { stocktakeId: string };
  }
}

export const stockManifest = {
  screens: [
    { name: 'ItemCard', component: ItemCardScreen, path: 'item/:itemId' },
    { name: 'ItemForm', component: ItemFormScreen, path: 'item-form', permission: 'stock.edit' },
    { name: 'ItemMovements', component: ItemMovementsScreen, path: 'item/:itemId/movements' },
    { name: 'Scanner', component: ScannerScreen, path: 'scanner' },
    {
      name: 'Categories',
      component: CategoryListScreen,
      path: 'categories',
      permission: 'stock.edit',
      menuEntry: { group: 'stock', position: 20, title: 'Категории товаров', icon: TagIcon },
    },
    {
      name: 'Stocktakes',
      component: StocktakeListScreen,
      path: 'stocktakes',
      permission: 'stock.edit',
      menuEntry: { group: 'stock', position: 30, title: 'Инвентаризация', icon: ListNumbersIcon },
    },
    {
      name: 'StocktakeDraft',
      component: StocktakeDraftScreen,
      path: 'stocktake-draft',
      permission: 'stock.edit',
    },
    {
      name: 'Stocktake',
      component: StocktakeScreen,
      path: 'stocktake/:stocktakeId',
      permission: 'stock.edit',
    },
  ],
  operations: stockOperations,
  codeMessages: stockCodeMessages,
  actionDescriptions: stockActionDescriptions,
} satisfies ModuleManifest;

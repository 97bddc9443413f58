import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { CategoryListScreen } from './screens/CategoryListScreen';
import { ItemCardScreen } from './screens/ItemCardScreen';
import { ItemFormScreen } from './screens/ItemFormScreen';
import { ItemMovementsScreen } from './screens/ItemMovementsScreen';
import { ScannerScreen } from './screens/ScannerScreen';
import { StocktakeDraftScreen } from './screens/StocktakeDraftScreen';
import { StocktakeListScreen } from './screens/StocktakeListScreen';
import { StocktakeScreen } from './screens/StocktakeScreen';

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

export const stockScreens: ScreenDefinition[] = [
  { name: 'ItemCard', component: ItemCardScreen, path: 'item/:itemId' },
  { name: 'ItemForm', component: ItemFormScreen, path: 'item-form', permission: 'stock.edit' },
  { name: 'ItemMovements', component: ItemMovementsScreen, path: 'item/:itemId/movements' },
  { name: 'Scanner', component: ScannerScreen, path: 'scanner' },
  {
    name: 'Categories',
    component: CategoryListScreen,
    path: 'categories',
    permission: 'stock.edit',
  },
  {
    name: 'Stocktakes',
    component: StocktakeListScreen,
    path: 'stocktakes',
    permission: 'stock.edit',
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
];

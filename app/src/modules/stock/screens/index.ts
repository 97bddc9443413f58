import type { ScreenDefinition } from '../../../navigation/screenDefinition';
import { CategoryListScreen } from './CategoryListScreen';
import { ItemCardScreen } from './ItemCardScreen';
import { ItemFormScreen } from './ItemFormScreen';
import { ItemMovementsScreen } from './ItemMovementsScreen';
import { ScannerScreen } from './ScannerScreen';
import { StocktakeDraftScreen } from './StocktakeDraftScreen';
import { StocktakeListScreen } from './StocktakeListScreen';
import { StocktakeScreen } from './StocktakeScreen';

declare module '../../../navigation/routeParams' {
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

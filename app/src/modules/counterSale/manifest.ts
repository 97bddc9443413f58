import type { ModuleManifest } from '../../manifest/moduleManifest';
import { CounterSaleScreen } from './screens/CounterSaleScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    CounterSale: undefined;
  }
}

export const counterSaleManifest = {
  screens: [
    { name: 'CounterSale', component: CounterSaleScreen, path: 'sale', permission: 'till.operate' },
  ],
} satisfies ModuleManifest;

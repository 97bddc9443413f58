import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { CatalogueScreen } from './screens/CatalogueScreen';
import { PackageFormScreen } from './screens/PackageFormScreen';
import { ServiceFormScreen } from './screens/ServiceFormScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Catalogue: undefined;
    ServiceForm: { serviceId?: string } | undefined;
    PackageForm: { packageId?: string } | undefined;
  }
}

export const catalogueScreens: ScreenDefinition[] = [
  { name: 'Catalogue', component: CatalogueScreen, path: 'catalogue' },
  {
    name: 'ServiceForm',
    component: ServiceFormScreen,
    path: 'service-form',
    permission: 'stock.edit',
  },
  {
    name: 'PackageForm',
    component: PackageFormScreen,
    path: 'package-form',
    permission: 'stock.edit',
  },
];

import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { catalogueActionDescriptions } from './model/catalogueActionDescriptions';
import { CatalogueScreen } from './screens/CatalogueScreen';
import { PackageFormScreen } from './screens/PackageFormScreen';
import { ServiceFormScreen } from './screens/ServiceFormScreen';
import { catalogueOperations } from './services/catalogueOperations';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Catalogue: undefined;
    ServiceForm: { serviceId?: string } | undefined;
    PackageForm: { packageId?: string } | undefined;
  }
}

export const catalogueManifest = {
  screens: [
    {
      name: 'Catalogue',
      component: CatalogueScreen,
      path: 'catalogue',
      menuEntry: { group: 'work', position: 20, title: 'Прайс', icon: ListChecksIcon },
    },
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
  ],
  operations: catalogueOperations,
  actionDescriptions: catalogueActionDescriptions,
} satisfies ModuleManifest;

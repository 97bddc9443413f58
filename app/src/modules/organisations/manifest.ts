import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { LoyaltySettingsScreen } from './screens/LoyaltySettingsScreen';
import { OrganisationDetailsScreen } from './screens/OrganisationDetailsScreen';
import { SbpSettingsScreen } from './screens/SbpSettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TillModeScreen } from './screens/TillModeScreen';
import { WarrantySettingsScreen } from './screens/WarrantySettingsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Settings: undefined;
    OrganisationDetails: undefined;
    WarrantySettings: undefined;
    TillMode: undefined;
    SbpSettings: undefined;
    LoyaltySettings: undefined;
  }
}

const permission = 'settings.manage';

export const organisationScreens: ScreenDefinition[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings', permission },
  {
    name: 'OrganisationDetails',
    component: OrganisationDetailsScreen,
    path: 'settings/details',
    permission,
  },
  {
    name: 'WarrantySettings',
    component: WarrantySettingsScreen,
    path: 'settings/warranty',
    permission,
  },
  { name: 'TillMode', component: TillModeScreen, path: 'settings/till-mode', permission },
  { name: 'SbpSettings', component: SbpSettingsScreen, path: 'settings/sbp', permission },
  {
    name: 'LoyaltySettings',
    component: LoyaltySettingsScreen,
    path: 'settings/loyalty',
    permission,
  },
];

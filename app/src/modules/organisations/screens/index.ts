import type { ScreenDefinition } from '../../../navigation/screenDefinition';
import { LoyaltySettingsScreen } from './LoyaltySettingsScreen';
import { OrganisationDetailsScreen } from './OrganisationDetailsScreen';
import { SbpSettingsScreen } from './SbpSettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { TillModeScreen } from './TillModeScreen';
import { WarrantySettingsScreen } from './WarrantySettingsScreen';

declare module '../../../navigation/routeParams' {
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

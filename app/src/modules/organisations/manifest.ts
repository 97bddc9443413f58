import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { organisationActionDescriptions } from './model/organisationActionDescriptions';
import { BankDetailsScreen } from './screens/BankDetailsScreen';
import { LoyaltySettingsScreen } from './screens/LoyaltySettingsScreen';
import { MarkupSettingsScreen } from './screens/MarkupSettingsScreen';
import { OrganisationDetailsScreen } from './screens/OrganisationDetailsScreen';
import { OrganisationListScreen } from './screens/OrganisationListScreen';
import { SbpSettingsScreen } from './screens/SbpSettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TillModeScreen } from './screens/TillModeScreen';
import { WarrantySettingsScreen } from './screens/WarrantySettingsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    OrganisationList: undefined;
    Settings: undefined;
    OrganisationDetails: undefined;
    WarrantySettings: undefined;
    TillMode: undefined;
    SbpSettings: undefined;
    BankDetails: undefined;
    LoyaltySettings: undefined;
    MarkupSettings: undefined;
  }
}

const permission = 'settings.manage';

export const organisationManifest = {
  screens: [
    { name: 'OrganisationList', component: OrganisationListScreen, path: 'organisations' },
    {
      name: 'Settings',
      component: SettingsScreen,
      path: 'settings',
      permission,
      menuEntry: { group: 'management', position: 30, title: 'Настройки', icon: GearIcon },
    },
    {
      name: 'OrganisationDetails',
      component: OrganisationDetailsScreen,
      path: 'settings/details',
      permission,
      menuEntry: {
        group: 'shopSettings',
        position: 10,
        title: 'Реквизиты и налоги',
        subtitle: 'Для документов и чеков',
        icon: BuildingsIcon,
      },
    },
    {
      name: 'WarrantySettings',
      component: WarrantySettingsScreen,
      path: 'settings/warranty',
      permission,
      menuEntry: {
        group: 'shopSettings',
        position: 20,
        title: 'Гарантия',
        subtitle: 'Текст в заказ-наряде и акте',
        icon: ShieldCheckIcon,
      },
    },
    {
      name: 'TillMode',
      component: TillModeScreen,
      path: 'settings/till-mode',
      permission,
      menuEntry: {
        group: 'paymentSettings',
        position: 20,
        title: 'Режим кассы',
        subtitle: 'Кто принимает оплату',
        icon: UserSwitchIcon,
      },
    },
    {
      name: 'SbpSettings',
      component: SbpSettingsScreen,
      path: 'settings/sbp',
      permission,
      menuEntry: {
        group: 'paymentSettings',
        position: 30,
        title: 'Оплата по СБП',
        subtitle: 'QR-код вашего банка',
        icon: QrCodeIcon,
      },
    },
    {
      name: 'BankDetails',
      component: BankDetailsScreen,
      path: 'settings/bank',
      permission,
      menuEntry: {
        group: 'paymentSettings',
        position: 40,
        title: 'Банковские реквизиты',
        subtitle: 'Для счетов организациям',
        icon: BankIcon,
      },
    },
    {
      name: 'MarkupSettings',
      component: MarkupSettingsScreen,
      path: 'settings/markup',
      permission,
      menuEntry: {
        group: 'shopSettings',
        position: 35,
        title: 'Наценка на запчасти',
        subtitle: 'Цена продажи из закупочной',
        icon: TrendUpIcon,
      },
    },
    {
      name: 'LoyaltySettings',
      component: LoyaltySettingsScreen,
      path: 'settings/loyalty',
      permission,
      menuEntry: {
        group: 'clientSettings',
        position: 10,
        title: 'Баллы клиентов',
        subtitle: 'Начисление и списание',
        icon: GiftIcon,
      },
    },
  ],
  actionDescriptions: organisationActionDescriptions,
} satisfies ModuleManifest;

import { ANY_IMPORT_PERMISSION } from '@domkrat/core/imports/fields';
import { SHIFT_VIEW_PERMISSIONS } from '@domkrat/core/shifts/shiftAccess';
import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import type { MenuGroup } from '../../../navigation/MenuSection';
import { WIDGETS_SCREEN_TITLE } from '../../widgets/screens/WidgetsScreen';

export const menuGroups: MenuGroup[] = [
  {
    title: 'Работа',
    entries: [
      { screen: 'Schedule', title: 'Расписание', icon: CalendarBlankIcon },
      { screen: 'Catalogue', title: 'Прайс', icon: ListChecksIcon },
      { screen: 'KnowledgeBase', title: 'База знаний', icon: BookOpenTextIcon },
    ],
  },
  {
    title: 'Деньги',
    entries: [
      {
        screen: 'Shift',
        title: 'Кассовая смена',
        icon: CashRegisterIcon,
        permission: SHIFT_VIEW_PERMISSIONS,
      },
      { screen: 'Finance', title: 'Финансы', icon: ChartBarIcon, permission: 'finance.view' },
      { screen: 'Instalments', title: 'Рассрочки', icon: ClockCountdownIcon },
      { screen: 'Payroll', title: 'Зарплата', icon: HandCoinsIcon, permission: 'payroll.manage' },
      { screen: 'MyPay', title: 'Моя зарплата', icon: WalletIcon },
    ],
  },
  {
    title: 'Склад',
    entries: [
      {
        screen: 'Suppliers',
        title: 'Поставщики и приход',
        icon: TruckIcon,
        permission: 'suppliers.manage',
      },
      { screen: 'Categories', title: 'Категории товаров', icon: TagIcon, permission: 'stock.edit' },
      {
        screen: 'Stocktakes',
        title: 'Инвентаризация',
        icon: ListNumbersIcon,
        permission: 'stock.edit',
      },
    ],
  },
  {
    title: 'Клиенты',
    entries: [
      { screen: 'Reviews', title: 'Отзывы', icon: StarIcon, permission: 'marketing.manage' },
      {
        screen: 'Winback',
        title: 'Давно не были',
        icon: MegaphoneIcon,
        permission: 'marketing.manage',
      },
      { screen: 'CallLog', title: 'Звонки', icon: PhoneIcon, permission: CALL_PERMISSIONS },
      {
        screen: 'MessageLog',
        title: 'Сообщения',
        icon: ChatCircleTextIcon,
        permission: ['clients.edit', 'marketing.manage'],
      },
    ],
  },
  {
    title: 'Управление',
    entries: [
      {
        screen: 'Import',
        title: 'Импорт и экспорт',
        icon: TableIcon,
        permission: ANY_IMPORT_PERMISSION,
      },
      { screen: 'Team', title: 'Команда', icon: UsersThreeIcon, permission: 'team.manage' },
      { screen: 'Settings', title: 'Настройки', icon: GearIcon, permission: 'settings.manage' },
    ],
  },
  {
    title: 'Приложение',
    entries: [
      { screen: 'Widgets', title: WIDGETS_SCREEN_TITLE, icon: SquaresFourIcon },
      { screen: 'Outbox', title: 'Не отправлено', icon: CloudArrowUpIcon },
    ],
  },
];

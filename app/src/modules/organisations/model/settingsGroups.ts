import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { GarageIcon } from 'phosphor-react-native/src/icons/Garage';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { KanbanIcon } from 'phosphor-react-native/src/icons/Kanban';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import type { MenuGroup } from '../../../navigation/MenuSection';

export const settingsGroups: MenuGroup[] = [
  {
    title: 'Автосервис',
    entries: [
      {
        screen: 'OrganisationDetails',
        title: 'Реквизиты и налоги',
        subtitle: 'Для документов и чеков',
        icon: BuildingsIcon,
      },
      {
        screen: 'WarrantySettings',
        title: 'Гарантия',
        subtitle: 'Текст в заказ-наряде и акте',
        icon: ShieldCheckIcon,
      },
      {
        screen: 'BoardColumns',
        title: 'Этапы доски',
        subtitle: 'Названия и порядок колонок',
        icon: KanbanIcon,
      },
      {
        screen: 'Bays',
        title: 'Посты',
        subtitle: 'Подъёмники и места для записи',
        icon: GarageIcon,
      },
    ],
  },
  {
    title: 'Касса и оплата',
    entries: [
      {
        screen: 'RegisterStatus',
        title: 'Онлайн-касса',
        subtitle: 'Подключение и состояние',
        icon: CashRegisterIcon,
      },
      {
        screen: 'TillMode',
        title: 'Режим кассы',
        subtitle: 'Кто принимает оплату',
        icon: UserSwitchIcon,
      },
      {
        screen: 'SbpSettings',
        title: 'Оплата по СБП',
        subtitle: 'QR-код вашего банка',
        icon: QrCodeIcon,
      },
    ],
  },
  {
    title: 'Клиенты',
    entries: [
      {
        screen: 'LoyaltySettings',
        title: 'Баллы клиентов',
        subtitle: 'Начисление и списание',
        icon: GiftIcon,
      },
      {
        screen: 'MapLinks',
        title: 'Ссылки на карты',
        subtitle: 'Где клиенты оставляют отзывы',
        icon: MapPinIcon,
      },
      {
        screen: 'MessageSettings',
        title: 'Сообщения клиентам',
        subtitle: 'Мессенджеры, шаблоны, напоминания',
        icon: ChatCircleTextIcon,
      },
      {
        screen: 'TelephonyStatus',
        title: 'Телефония',
        subtitle: 'Подключение АТС',
        icon: PhoneIcon,
      },
    ],
  },
];

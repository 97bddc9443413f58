import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import type { MenuGroup } from './components/MenuSection';

export const menuGroups: MenuGroup[] = [
  {
    title: 'Приложение',
    entries: [{ screen: 'Outbox', title: 'Не отправлено', icon: CloudArrowUpIcon }],
  },
];

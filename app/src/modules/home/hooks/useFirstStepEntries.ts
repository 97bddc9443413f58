import { compact } from 'es-toolkit';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { FileXlsIcon } from 'phosphor-react-native/src/icons/FileXls';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { MenuEntry } from '../../../navigation/MenuSection';
import { useOrganisation, useRows, useTable } from '../../../sync/useCache';

/** Returns the set-up steps that a new organisation has not taken yet. */
export function useFirstStepEntries(): MenuEntry[] {
  const { tax_id, address } = useOrganisation();
  const employeeCount = useTable('employees').size;
  const hasMechanic = useRows('employees').some(({ role }) => role === 'mechanic');
  const hasWorkingHours = useTable('working_hours').size > 0;
  const serviceCount = useTable('services').size;
  const itemCount = useTable('items').size;
  const clientCount = useTable('clients').size;
  const hasRegister = useRows('integrations').some(({ kind }) => kind === 'fiscal_register');
  const hasClosedOrder = useRows('work_orders').some(({ status }) => status === 'closed');

  return compact<MenuEntry | false>([
    !(tax_id && address) && {
      screen: 'OrganisationDetails',
      title: 'Заполните реквизиты',
      subtitle: 'Нужны для документов и чеков',
      icon: BuildingsIcon,
      permission: 'settings.manage',
    },
    !hasRegister && {
      screen: 'RegisterStatus',
      title: 'Подключите кассу',
      subtitle: 'Без неё чеки не пробиваются',
      icon: CashRegisterIcon,
      permission: 'settings.manage',
    },
    // A director who hands orders over without staff works alone.
    employeeCount === 1 &&
      !hasClosedOrder && {
        screen: 'Team',
        title: 'Добавьте сотрудников',
        subtitle: 'Они войдут по телефону или почте',
        icon: UsersThreeIcon,
        permission: 'team.manage',
      },
    // A shop that hands orders over with the default hours has accepted them.
    hasMechanic &&
      !hasWorkingHours &&
      !hasClosedOrder && {
        screen: 'WorkingHours',
        title: 'Задайте графики работы',
        subtitle: 'Пока у механиков нет выходных',
        icon: ClockIcon,
        permission: 'schedule.edit',
      },
    serviceCount === 0 && {
      screen: 'Catalogue',
      title: 'Составьте прайс',
      subtitle: 'Чтобы быстро собирать заказы',
      icon: ListChecksIcon,
      permission: 'stock.edit',
    },
    itemCount + clientCount === 0 && {
      screen: 'Import',
      title: 'Перенесите данные',
      subtitle: 'Склад и клиенты из Excel или 1С',
      icon: FileXlsIcon,
      permission: ['stock.edit', 'clients.edit'],
    },
  ]);
}

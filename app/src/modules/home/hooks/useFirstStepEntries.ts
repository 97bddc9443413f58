import { compact } from 'es-toolkit';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { FileXlsIcon } from 'phosphor-react-native/src/icons/FileXls';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useOrganisation, useTable } from '../../../sync/useCache';
import type { MenuEntry } from '../../more/components/MenuSection';

/** Returns the set-up steps that a new organisation has not taken yet. */
export function useFirstStepEntries(): MenuEntry[] {
  const { tax_id, address } = useOrganisation();
  const employeeCount = useTable('employees').size;
  const serviceCount = useTable('services').size;
  const itemCount = useTable('items').size;
  const clientCount = useTable('clients').size;

  return compact<MenuEntry | false>([
    !(tax_id && address) && {
      screen: 'OrganisationDetails',
      title: 'Заполните реквизиты',
      subtitle: 'Они нужны для документов и чеков',
      icon: BuildingsIcon,
      permission: 'settings.manage',
    },
    employeeCount === 1 && {
      screen: 'Team',
      title: 'Добавьте сотрудников',
      subtitle: 'Они войдут по телефону или почте',
      icon: UsersThreeIcon,
      permission: 'team.manage',
    },
    serviceCount === 0 && {
      screen: 'Catalogue',
      title: 'Составьте прайс',
      subtitle: 'С ним заказ собирается в пару касаний',
      icon: ListChecksIcon,
      permission: 'stock.edit',
    },
    itemCount + clientCount === 0 && {
      screen: 'Import',
      title: 'Перенесите данные',
      subtitle: 'Склад, прайс и клиенты из Excel или 1С',
      icon: FileXlsIcon,
      permission: ['stock.edit', 'clients.edit'],
    },
  ]);
}

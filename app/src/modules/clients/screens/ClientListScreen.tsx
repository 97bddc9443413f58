import { formatCount } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState, type ReactNode } from 'react';
import { useImportAction } from '../../../navigation/useImportAction';
import { useHasPermission } from '../../../sync/useCache';
import {
  ChipGroup,
  FloatingButton,
  NoMatchMessage,
  SearchField,
  StateMessage,
  TabScreen,
  VirtualList,
} from '../../../ui';
import { ClientRow } from '../components/ClientRow';
import { useClientList, type ClientFilter } from '../hooks/useClientList';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Все' },
  { value: 'archived', label: 'Архив' },
] as const;

export function ClientListScreen(): ReactNode {
  const navigation = useNavigation();
  const canCreate = useHasPermission(['clients.edit', 'orders.edit']);
  const canViewContacts = useHasPermission('clients.view_contacts');
  const importAction = useImportAction('clients');
  const [filter, setFilter] = useState<ClientFilter>('active');
  const [query, setQuery] = useState('');
  const { entries, activeCount, archivedCount } = useClientList(filter, query);
  const hasClients = activeCount + archivedCount > 0;

  function openClientForm(): void {
    navigation.navigate('ClientForm');
  }

  const filteredEmptyState =
    filter === 'archived' && archivedCount === 0 ? (
      <StateMessage
        icon={ArchiveIcon}
        title="Архив пуст"
        hint="Сюда убирают клиентов, которые больше не приезжают."
      />
    ) : (
      <NoMatchMessage />
    );

  return (
    <TabScreen
      title="Клиенты"
      subtitle={formatCount(activeCount, ['клиент', 'клиента', 'клиентов'])}
      searchField={
        <SearchField
          placeholder={
            canViewContacts ? 'Имя, телефон или госномер' : 'Имя, госномер, 4 цифры телефона'
          }
          value={query}
          onChange={setQuery}
        />
      }
    >
      {hasClients && <ChipGroup options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
      <VirtualList
        rows={entries}
        renderRow={(entry) => (
          <ClientRow
            entry={entry}
            onPress={() => navigation.navigate('ClientCard', { clientId: entry.id })}
          />
        )}
        emptyState={
          hasClients ? (
            filteredEmptyState
          ) : (
            <StateMessage
              icon={UsersIcon}
              title="Клиентов пока нет"
              hint="Клиент появится здесь с первым заказом."
              action={canCreate && { label: 'Добавить клиента', onPress: openClientForm }}
              secondaryAction={importAction}
            />
          )
        }
      />
      {canCreate && hasClients && (
        <FloatingButton
          label="Клиент"
          accessibilityLabel="Добавить клиента"
          onPress={openClientForm}
        />
      )}
    </TabScreen>
  );
}

import { formatCount } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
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
import { useClientDirectory } from '../hooks/useClientDirectory';
import { searchClients } from '../model/clientDirectory';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Все' },
  { value: 'archived', label: 'Архив' },
] as const;

export function ClientListScreen(): ReactNode {
  const navigation = useNavigation();
  const canCreate = useHasPermission(['clients.edit', 'orders.edit']);
  const importAction = useImportAction('clients');
  const directory = useClientDirectory();
  const [filter, setFilter] = useState<'active' | 'archived'>('active');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const [archivedEntries, activeEntries] = useMemo(
    () => partition(directory, ({ client }) => client.archived),
    [directory],
  );
  const filteredEntries = filter === 'archived' ? archivedEntries : activeEntries;
  const entries = useMemo(
    () => searchClients(filteredEntries, deferredQuery),
    [filteredEntries, deferredQuery],
  );

  function openClientForm(): void {
    navigation.navigate('ClientForm');
  }

  const filteredEmptyState =
    filter === 'archived' && archivedEntries.length === 0 ? (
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
      subtitle={formatCount(activeEntries.length, ['клиент', 'клиента', 'клиентов'])}
      searchField={
        <SearchField placeholder="Имя, телефон или госномер" value={query} onChange={setQuery} />
      }
    >
      {directory.length > 0 && (
        <ChipGroup options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      )}
      <VirtualList
        rows={entries}
        renderRow={(entry) => (
          <ClientRow
            entry={entry}
            onPress={() => navigation.navigate('ClientCard', { clientId: entry.id })}
          />
        )}
        emptyState={
          directory.length > 0 ? (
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
      {canCreate && directory.length > 0 && (
        <FloatingButton
          label="Клиент"
          accessibilityLabel="Добавить клиента"
          onPress={openClientForm}
        />
      )}
    </TabScreen>
  );
}

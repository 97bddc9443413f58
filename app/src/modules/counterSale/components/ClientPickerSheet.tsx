import { useState, type ReactNode } from 'react';
import { Column, NoMatchMessage, SearchField, Sheet } from '../../../ui';
import { ClientRow } from '../../clients/components/ClientRow';
import { useClientList } from '../../clients/hooks/useClientList';

const MAX_VISIBLE_COUNT = 8;

interface Props {
  onSelect: (clientId: string) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ onSelect, onClose }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const { entries } = useClientList('active', query);

  function selectClient(clientId: string): void {
    onSelect(clientId);
    onClose();
  }

  return (
    <Sheet title="Покупатель" onClose={onClose}>
      <SearchField placeholder="Имя, телефон или госномер" value={query} onChange={setQuery} />
      <Column gap={8}>
        {entries.slice(0, MAX_VISIBLE_COUNT).map((entry) => (
          <ClientRow
            key={entry.client.id}
            entry={entry}
            onPress={() => selectClient(entry.client.id)}
          />
        ))}
        {entries.length === 0 && <NoMatchMessage />}
      </Column>
    </Sheet>
  );
}

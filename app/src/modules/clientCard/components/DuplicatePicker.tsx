import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { NoMatchMessage, SearchField, StackScreen, VirtualList } from '../../../ui';

interface Props<Row> {
  /** The record whose duplicate is being chosen. */
  subtitle: string | undefined;
  placeholder: string;
  searchRows: (query: string) => Row[];
  renderRow: (row: Row) => ReactElement;
}

export function DuplicatePicker<Row extends { id: string }>({
  subtitle,
  placeholder,
  searchRows,
  renderRow,
}: Props<Row>): ReactNode {
  const [query, setQuery] = useState('');
  const rows = searchRows(useDeferredValue(query));

  return (
    <StackScreen title="Выберите дубль" subtitle={subtitle}>
      <VirtualList
        header={<SearchField placeholder={placeholder} value={query} onChange={setQuery} />}
        rows={rows}
        renderRow={renderRow}
        emptyState={<NoMatchMessage />}
      />
    </StackScreen>
  );
}

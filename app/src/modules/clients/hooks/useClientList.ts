import { useDeferredValue, useMemo } from 'react';
import { searchClients, type ClientEntry } from '../model/clientDirectory';
import { useClientDirectory } from './useClientDirectory';

export type ClientFilter = 'active' | 'archived';

interface ClientList {
  entries: ClientEntry[];
  /** Both counts ignore the search query. */
  activeCount: number;
  archivedCount: number;
}

export function useClientList(filter: ClientFilter, query: string): ClientList {
  const directory = useClientDirectory();
  const deferredQuery = useDeferredValue(query);

  const activeEntries = useMemo(() => directory.filter((entry) => !entry.archived), [directory]);
  const filteredEntries = useMemo(
    () => (filter === 'archived' ? directory.filter((entry) => entry.archived) : activeEntries),
    [filter, directory, activeEntries],
  );
  const entries = useMemo(
    () => searchClients(filteredEntries, deferredQuery),
    [filteredEntries, deferredQuery],
  );

  return {
    entries,
    activeCount: activeEntries.length,
    archivedCount: directory.length - activeEntries.length,
  };
}

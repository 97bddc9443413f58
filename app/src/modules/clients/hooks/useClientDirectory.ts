import { useSearchIndexStore } from '../../../stores/searchIndexStore';
import { useTable } from '../../../sync/useCache';
import { getClientDirectory, type ClientEntry } from '../model/clientDirectory';

export function useClientDirectory(): ClientEntry[] {
  return getClientDirectory(useTable('clients'), useTable('vehicles'));
}

/** Returns undefined until the directory is prepared, since building it here would block typing. */
export function usePreparedClientDirectory(): ClientEntry[] | undefined {
  const isPrepared = useSearchIndexStore((state) => state.isDirectoryPrepared);
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');

  return isPrepared ? getClientDirectory(clients, vehicles) : undefined;
}

import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTable } from '../../../sync/useCache';
import { Badge, ListCard, ListRow, Text } from '../../../ui';
import { usePreparedClientDirectory } from '../hooks/useClientDirectory';
import { formatClientPhone, formatVehicleName } from '../model/clientLabels';
import {
  filterMatches,
  listArchivedMatches,
  searchVehicles,
  type VehicleMatch,
} from '../model/vehicleSearch';
import { PlateBadge } from './PlateBadge';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 8;

interface Props {
  query: string;
  includesArchived?: boolean;
  onSelect: (match: VehicleMatch) => void;
}

/** Lists the known vehicles and clients that match `query`; renders nothing when there are none. */
export function VehicleSuggestions({ query, includesArchived, onSelect }: Props): ReactNode {
  const directory = usePreparedClientDirectory();
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery.length >= MIN_QUERY_LENGTH;
  const searchesArchive = includesArchived && isSearching && directory !== undefined;

  const archivedMatches = useMemo(
    () => (searchesArchive ? listArchivedMatches(clients, vehicles) : []),
    [searchesArchive, clients, vehicles],
  );
  const matches = useMemo(() => {
    const activeMatches =
      isSearching && directory
        ? searchVehicles(directory, deferredQuery, MAX_SUGGESTION_COUNT)
        : [];
    return [...activeMatches, ...filterMatches(archivedMatches, deferredQuery)].slice(
      0,
      MAX_SUGGESTION_COUNT,
    );
  }, [directory, archivedMatches, isSearching, deferredQuery]);

  if (isSearching && !directory) {
    return <Text color="secondary">Ищем среди клиентов…</Text>;
  }
  if (matches.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {matches.map(({ client, vehicle }) => (
        <ListRow
          key={vehicle?.id ?? client.id}
          title={vehicle ? formatVehicleName(vehicle) : client.name}
          subtitle={
            vehicle ? `${client.name}\n${formatClientPhone(client)}` : formatClientPhone(client)
          }
          trailing={
            <>
              {vehicle && <PlateBadge vehicle={vehicle} />}
              {(client.archived || vehicle?.archived) && <Badge label="В архиве" tone="neutral" />}
            </>
          }
          onPress={() => onSelect({ client, vehicle })}
        />
      ))}
    </ListCard>
  );
}

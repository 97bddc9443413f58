import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';
import { useClientDirectory } from '../hooks/useClientDirectory';
import { formatClientPhone, formatVehicleName } from '../model/clientLabels';
import { searchVehicles, type VehicleMatch } from '../model/vehicleSearch';
import { PlateBadge } from './PlateBadge';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 8;

interface Props {
  query: string;
  onSelect: (match: VehicleMatch) => void;
}

/** Lists the known vehicles and clients that match `query`; renders nothing when there are none. */
export function VehicleSuggestions({ query, onSelect }: Props): ReactNode {
  const directory = useClientDirectory();
  const deferredQuery = useDeferredValue(query.trim());
  const matches = useMemo(
    () =>
      deferredQuery.length < MIN_QUERY_LENGTH
        ? []
        : searchVehicles(directory, deferredQuery, MAX_SUGGESTION_COUNT),
    [directory, deferredQuery],
  );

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
          trailing={vehicle && <PlateBadge vehicle={vehicle} />}
          onPress={() => onSelect({ client, vehicle })}
        />
      ))}
    </ListCard>
  );
}

import type { Vehicle } from '@domkrat/core/clients/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { createQueryMatcher } from '@domkrat/core/common/search';
import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Chip, Row, SearchField } from '../../../ui';
import { getVehicleSearchKey } from '../../clients/model/clientDirectory';
import { formatVehicleName } from '../../clients/model/clientLabels';

const MAX_CHIP_COUNT = 6;

interface Props {
  clientId: string;
  onSelect: (vehicle: Vehicle) => void;
}

export function ClientVehicleChips({ clientId, onSelect }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const vehicles = useRows('vehicles').filter(
    (vehicle) => vehicle.client_id === clientId && !vehicle.archived,
  );
  if (vehicles.length === 0) {
    return null;
  }

  const matchesQuery = createQueryMatcher(query);
  const matches = sortBy(vehicles, ['plate']).filter((vehicle) =>
    matchesQuery(getVehicleSearchKey(vehicle)),
  );

  return (
    <>
      {vehicles.length > MAX_CHIP_COUNT && (
        <SearchField placeholder="Госномер или модель" value={query} onChange={setQuery} />
      )}
      <Row wrap>
        {matches.slice(0, MAX_CHIP_COUNT).map((vehicle) => (
          <Chip
            key={vehicle.id}
            label={joinDetails([formatVehicleName(vehicle), vehicle.plate])}
            onPress={() => onSelect(vehicle)}
          />
        ))}
      </Row>
    </>
  );
}

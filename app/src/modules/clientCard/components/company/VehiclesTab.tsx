import type { Vehicle } from '@domkrat/core/clients/schemas';
import { useState, type ReactNode } from 'react';
import { ListCard, ListRow, NoMatchMessage, SearchField, VirtualList } from '../../../../ui';
import { filterVehicles } from '../../model/filterVehicles';
import { ClientVehiclesSection } from '../ClientVehiclesSection';
import { VehicleRow } from '../VehicleRow';

interface Props {
  clientId: string;
  vehicles: Vehicle[];
  header: ReactNode;
}

export function VehiclesTab({ clientId, vehicles, header }: Props): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <VirtualList
      header={
        <>
          {/* During a search the matches need the space above the keyboard. */}
          {query === '' && header}
          <ClientVehiclesSection clientId={clientId}>
            {vehicles.length > 0 ? (
              <SearchField
                placeholder="Госномер, модель или VIN"
                value={query}
                onChange={setQuery}
              />
            ) : (
              <ListCard>
                <ListRow title="Автомобилей пока нет" titleColor="secondary" />
              </ListCard>
            )}
          </ClientVehiclesSection>
        </>
      }
      rows={filterVehicles(vehicles, query)}
      renderRow={(vehicle) => (
        <ListCard>
          <VehicleRow vehicle={vehicle} />
        </ListCard>
      )}
      emptyState={vehicles.length > 0 && <NoMatchMessage />}
    />
  );
}

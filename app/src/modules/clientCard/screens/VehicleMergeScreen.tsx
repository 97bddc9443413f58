import type { Vehicle } from '@domkrat/core/clients/schemas';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import type { Table } from '../../../sync/tables';
import { useRow, useRows, useSyncState, useTable } from '../../../sync/useCache';
import { ListCard, ListRow, MissingRecordScreen } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatVehicleLabel, formatVehicleWithYear } from '../../clients/model/clientLabels';
import { DuplicatePicker } from '../components/DuplicatePicker';
import { MergeReview, type RecordDescription } from '../components/MergeReview';
import { useVehicleMerge } from '../hooks/useMerge';
import { filterVehicles } from '../model/filterVehicles';
import { summarizeVehicleMerge } from '../model/mergeSummary';

interface ReviewProps {
  target: Vehicle;
  source: Vehicle;
  onSwap: () => void;
}

function describeVehicle(vehicle: Vehicle, clients: Table<'clients'>): RecordDescription {
  return {
    title: formatVehicleWithYear(vehicle),
    subtitle: compact([clients.get(vehicle.client_id)?.name, vehicle.vin]).join('\n'),
    trailing: <PlateBadge vehicle={vehicle} />,
  };
}

function VehicleMergeReview({ target, source, onSwap }: ReviewProps): ReactNode {
  const tables = useSyncState((state) => state.tables);
  const merge = useVehicleMerge(target.id, source.id);

  return (
    <MergeReview
      target={describeVehicle(target, tables.clients)}
      source={describeVehicle(source, tables.clients)}
      summary={summarizeVehicleMerge(target, source, tables)}
      note="Каждый заказ останется у своего клиента вместе с долгом и баллами. Документы выданных заказов не изменятся."
      merge={merge}
      onSwap={onSwap}
    />
  );
}

export function VehicleMergeScreen(): ReactNode {
  const { vehicleId, duplicateId } = useRouteParams('VehicleMerge');
  const [ids, setIds] = useState({ targetId: vehicleId, sourceId: duplicateId });
  const target = useRow('vehicles', ids.targetId);
  const source = useRow('vehicles', ids.sourceId);
  const vehicles = useRows('vehicles');
  const clients = useTable('clients');

  if (!target) {
    return <MissingRecordScreen title="Объединение" />;
  }
  if (source && source.id !== target.id) {
    return (
      <VehicleMergeReview
        target={target}
        source={source}
        onSwap={() => setIds({ targetId: source.id, sourceId: target.id })}
      />
    );
  }

  return (
    <DuplicatePicker
      subtitle={formatVehicleLabel(target)}
      placeholder="Госномер, модель или VIN"
      searchRows={(query) => filterVehicles(vehicles, query).filter(({ id }) => id !== target.id)}
      renderRow={(vehicle) => (
        <ListCard>
          <ListRow
            {...describeVehicle(vehicle, clients)}
            onPress={() => setIds({ ...ids, sourceId: vehicle.id })}
          />
        </ListCard>
      )}
    />
  );
}

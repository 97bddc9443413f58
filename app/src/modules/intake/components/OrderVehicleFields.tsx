import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { ListCard, ListRow } from '../../../ui';
import { ClientVehicleFields } from '../../clients/components/ClientVehicleFields';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { VehicleSuggestions } from '../../clients/components/VehicleSuggestions';
import type { ClientVehicleForm } from '../../clients/hooks/useClientVehicleForm';
import { formatVehicleWithYear } from '../../clients/model/clientLabels';
import type { VehicleMatch } from '../../clients/model/vehicleSearch';

function PlateSuggestions({ form, query }: { form: ClientVehicleForm; query: string }): ReactNode {
  const vehicles = useRows('vehicles');
  const { client } = form;

  function selectMatch(match: VehicleMatch): void {
    // The plate field held a search query, not the plate of a new vehicle.
    form.fillValues({});
    form.selectRecords({ client_id: match.client.id, vehicle_id: match.vehicle?.id });
  }

  if (!client || query !== '') {
    return <VehicleSuggestions query={query} onSelect={selectMatch} />;
  }

  const ownedVehicles = vehicles.filter(
    ({ client_id, archived }) => client_id === client.id && !archived,
  );
  return (
    ownedVehicles.length > 0 && (
      <ListCard>
        {ownedVehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            title={formatVehicleWithYear(vehicle)}
            trailing={<PlateBadge vehicle={vehicle} />}
            onPress={() => selectMatch({ client, vehicle })}
          />
        ))}
      </ListCard>
    )
  );
}

/** The plate field both finds a known vehicle and starts a new one, so nothing is typed twice. */
export function OrderVehicleFields({ form }: { form: ClientVehicleForm }): ReactNode {
  return (
    <ClientVehicleFields
      form={form}
      renderSuggestions={(plateText) => <PlateSuggestions form={form} query={plateText} />}
    />
  );
}

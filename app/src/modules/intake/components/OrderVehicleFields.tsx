import type { ReactNode } from 'react';
import { Button, ListCard, ListRow, Section } from '../../../ui';
import { ClientFields, ClientVehicleFields } from '../../clients/components/ClientVehicleFields';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { VehicleSuggestions } from '../../clients/components/VehicleSuggestions';
import { usePreparedRows } from '../../clients/hooks/useClientDirectory';
import type { ClientVehicleForm } from '../../clients/hooks/useClientVehicleForm';
import { formatVehicleWithYear } from '../../clients/model/clientLabels';
import type { VehicleMatch } from '../../clients/model/vehicleSearch';
import type { OrderOwnerForm } from '../hooks/useOrderOwnerForm';

const MAX_OWNED_VEHICLE_COUNT = 10;

function PlateSuggestions({ form, query }: { form: ClientVehicleForm; query: string }): ReactNode {
  const vehicles = usePreparedRows('vehicles');
  const { client } = form;

  function selectMatch(match: VehicleMatch): void {
    // The plate field held a search query, not the plate of a new vehicle.
    form.fillValues({});
    form.selectRecords({ client_id: match.client.id, vehicle_id: match.vehicle?.id });
  }

  if (!client || query !== '') {
    return <VehicleSuggestions query={query} includesArchived onSelect={selectMatch} />;
  }

  const ownedVehicles = vehicles.filter(
    ({ client_id, archived }) => client_id === client.id && !archived,
  );
  const hiddenCount = ownedVehicles.length - MAX_OWNED_VEHICLE_COUNT;

  return (
    ownedVehicles.length > 0 && (
      <ListCard>
        {ownedVehicles.slice(0, MAX_OWNED_VEHICLE_COUNT).map((vehicle) => (
          <ListRow
            key={vehicle.id}
            title={formatVehicleWithYear(vehicle)}
            trailing={<PlateBadge vehicle={vehicle} />}
            onPress={() => selectMatch({ client, vehicle })}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={`Ещё ${hiddenCount} авто`}
            titleColor="secondary"
            subtitle="Введите цифры госномера"
          />
        )}
      </ListCard>
    )
  );
}

function ClientOnlyFields({ form }: { form: OrderOwnerForm }): ReactNode {
  const { client, values, selectRecords } = form;

  return (
    <>
      <ClientFields form={form} />
      {!client && (
        <VehicleSuggestions
          query={values.name || values.phone}
          includesArchived
          onSelect={(match) => selectRecords({ client_id: match.client.id })}
        />
      )}
    </>
  );
}

/** The plate field both finds a known vehicle and starts a new one, so nothing is typed twice. */
export function OrderVehicleFields({ form }: { form: OrderOwnerForm }): ReactNode {
  const { hasVehicle, setHasVehicle } = form;

  return (
    <Section
      title={hasVehicle ? 'Автомобиль и клиент' : 'Клиент'}
      action={
        <Button
          label={hasVehicle ? 'Без автомобиля' : '+ Автомобиль'}
          variant="text"
          size="small"
          onPress={() => setHasVehicle(!hasVehicle)}
        />
      }
    >
      {hasVehicle ? (
        <ClientVehicleFields
          form={form}
          renderSuggestions={(plateText) => <PlateSuggestions form={form} query={plateText} />}
        />
      ) : (
        <ClientOnlyFields form={form} />
      )}
    </Section>
  );
}

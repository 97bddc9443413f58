import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { Button, ListCard, ListRow, Section } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatMileage, formatVehicleWithYear } from '../../clients/model/clientLabels';

export function ClientVehiclesSection({ clientId }: { clientId: string }): ReactNode {
  const navigation = useNavigation();
  const canCreate = useHasPermission(['clients.edit', 'orders.edit']);
  const allVehicles = useRows('vehicles');
  const vehicles = useMemo(
    () =>
      sortBy(
        allVehicles.filter((vehicle) => vehicle.client_id === clientId),
        ['archived', 'plate'],
      ),
    [allVehicles, clientId],
  );

  return (
    <Section
      title="Автомобили"
      action={
        canCreate && (
          <Button
            label="+ Добавить"
            accessibilityLabel="Добавить автомобиль"
            variant="text"
            size="small"
            onPress={() => navigation.navigate('VehicleForm', { clientId })}
          />
        )
      }
    >
      <ListCard>
        {vehicles.map((vehicle) => {
          const mileage = vehicle.mileage === null ? undefined : formatMileage(vehicle.mileage);

          return (
            <ListRow
              key={vehicle.id}
              title={formatVehicleWithYear(vehicle)}
              subtitle={vehicle.archived ? 'В архиве' : mileage}
              trailing={<PlateBadge vehicle={vehicle} />}
              onPress={() => navigation.navigate('VehicleCard', { vehicleId: vehicle.id })}
            />
          );
        })}
        {vehicles.length === 0 && <ListRow title="Автомобилей пока нет" titleColor="secondary" />}
      </ListCard>
    </Section>
  );
}

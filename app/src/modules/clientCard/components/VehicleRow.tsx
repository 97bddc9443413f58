import type { Vehicle } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatMileage, formatVehicleWithYear } from '../../clients/model/clientLabels';

export function VehicleRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useNavigation();
  const mileage = vehicle.mileage === null ? undefined : formatMileage(vehicle.mileage);

  return (
    <ListRow
      title={formatVehicleWithYear(vehicle)}
      subtitle={vehicle.archived ? 'В архиве' : mileage}
      trailing={<PlateBadge vehicle={vehicle} />}
      onPress={() => navigation.navigate('VehicleCard', { vehicleId: vehicle.id })}
    />
  );
}

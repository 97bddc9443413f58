import type { Vehicle } from '@domkrat/core/clients/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Chip, Row } from '../../../ui';
import { formatVehicleName } from '../../clients/model/clientLabels';

interface Props {
  clientId: string;
  onSelect: (vehicle: Vehicle) => void;
}

export function ClientVehicleChips({ clientId, onSelect }: Props): ReactNode {
  const vehicles = useRows('vehicles').filter(
    (vehicle) => vehicle.client_id === clientId && !vehicle.archived,
  );
  if (vehicles.length === 0) {
    return null;
  }

  return (
    <Row wrap>
      {vehicles.map((vehicle) => (
        <Chip
          key={vehicle.id}
          label={joinDetails([formatVehicleName(vehicle), vehicle.plate])}
          onPress={() => onSelect(vehicle)}
        />
      ))}
    </Row>
  );
}

import { joinDetails } from '@domkrat/core/common/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { findRow } from '../../../sync/findRow';
import { useRows, useTable } from '../../../sync/useCache';
import { ListCard, ListRow } from '../../../ui';
import { formatVehicleLabel } from '../../clients/model/clientLabels';
import { getSeasonIcon } from '../model/seasonIcons';
import {
  formatLocation,
  formatSetName,
  formatSetNumber,
  isSetOverdue,
} from '../model/tyreSetLabels';

const MAX_ROW_COUNT = 2;

interface Props {
  clientId: string | null | undefined;
  /** The sets of this vehicle come first. */
  vehicleId?: string | null;
  /** Called before another screen opens. */
  onLeave?: () => void;
}

/** Renders nothing for a client without a stored set. */
export function StoredTyreSets({ clientId, vehicleId, onLeave }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const vehicles = useTable('vehicles');
  const tyreSets = sortBy(
    useRows('tyre_sets').filter((row) => row.client_id === clientId && row.status === 'stored'),
    [(row) => row.vehicle_id !== vehicleId, 'accepted_at'],
  );
  if (!clientId || tyreSets.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {tyreSets.slice(0, MAX_ROW_COUNT).map((tyreSet) => (
        <ListRow
          key={tyreSet.id}
          icon={getSeasonIcon(tyreSet.season)}
          iconTone={isSetOverdue(tyreSet, today) ? 'error' : 'brand'}
          title={`Шины на хранении, ${formatSetNumber(tyreSet)}`}
          subtitle={joinDetails([
            tyreSet.vehicle_id !== vehicleId &&
              formatVehicleLabel(findRow(vehicles, tyreSet.vehicle_id)),
            formatSetName(tyreSet),
            formatLocation(tyreSet),
            isSetOverdue(tyreSet, today) && 'Срок вышел',
          ])}
          onPress={() => {
            onLeave?.();
            navigation.navigate('TyreSet', { tyreSetId: tyreSet.id });
          }}
        />
      ))}
      {tyreSets.length > MAX_ROW_COUNT && (
        <ListRow
          title={`Все комплекты клиента: ${tyreSets.length}`}
          onPress={() => {
            onLeave?.();
            navigation.navigate('TyreStorage', { clientId });
          }}
        />
      )}
    </ListCard>
  );
}

import type { ReactNode } from 'react';
import { ListCard, ListRow, Text, type PressHandler } from '../../../ui';
import type { ClientEntry } from '../model/clientDirectory';
import { formatClientPhone, formatVehicleName } from '../model/clientLabels';
import { PlateBadge } from './PlateBadge';

export function ClientRow({
  entry: { client, vehicles },
  onPress,
}: {
  entry: ClientEntry;
  onPress: PressHandler;
}): ReactNode {
  const [firstVehicle, ...otherVehicles] = vehicles;

  return (
    <ListCard>
      <ListRow
        title={client.name}
        subtitle={formatClientPhone(client)}
        trailing={
          firstVehicle && (
            <>
              <PlateBadge vehicle={firstVehicle} />
              <Text variant="caption" color="secondary">
                {formatVehicleName(firstVehicle).slice(0, 20)}
                {otherVehicles.length > 0 && ` +${otherVehicles.length}`}
              </Text>
            </>
          )
        }
        onPress={onPress}
      />
    </ListCard>
  );
}

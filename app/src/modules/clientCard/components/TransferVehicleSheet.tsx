import type { Vehicle } from '@domkrat/core/clients/schemas';
import { useState, type ReactNode } from 'react';
import { Button, Column, ListRow, SearchField, Sheet, Text } from '../../../ui';
import { useClientDirectory } from '../../clients/hooks/useClientDirectory';
import { searchClients } from '../../clients/model/clientDirectory';
import { formatClientPhone } from '../../clients/model/clientLabels';
import { useVehicleTransfer } from '../hooks/useVehicleTransfer';
import { NewOwnerSheet } from './NewOwnerSheet';

const MAX_CANDIDATE_COUNT = 5;

export function TransferVehicleSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}): ReactNode {
  const [query, setQuery] = useState('');
  const [isAddingOwner, setIsAddingOwner] = useState(false);
  const transferVehicle = useVehicleTransfer(vehicle, onClose);
  const candidates = searchClients(useClientDirectory(), query)
    .filter(({ client }) => client.id !== vehicle.client_id && !client.archived)
    .slice(0, MAX_CANDIDATE_COUNT);

  if (isAddingOwner) {
    return (
      <NewOwnerSheet
        query={query}
        onSubmit={transferVehicle}
        onClose={() => setIsAddingOwner(false)}
      />
    );
  }

  return (
    <Sheet title="Новый владелец" onClose={onClose}>
      <SearchField placeholder="Имя или телефон" value={query} onChange={setQuery} />
      <Column>
        {candidates.map(({ client }) => (
          <ListRow
            key={client.id}
            title={client.name}
            subtitle={formatClientPhone(client)}
            onPress={() => transferVehicle(client)}
          />
        ))}
        {candidates.length === 0 && (
          <Text color="secondary">Такого клиента нет. Добавьте его.</Text>
        )}
      </Column>
      <Button label="Добавить клиента" variant="outlined" onPress={() => setIsAddingOwner(true)} />
    </Sheet>
  );
}

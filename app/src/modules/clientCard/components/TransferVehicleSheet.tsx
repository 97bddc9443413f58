import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { Button, Column, ListRow, SearchField, Sheet, Text } from '../../../ui';
import { useClientDirectory } from '../../clients/hooks/useClientDirectory';
import { searchClients } from '../../clients/model/clientDirectory';
import { formatClientPhone } from '../../clients/model/clientLabels';
import { updateVehicleOperation } from '../../clients/services/clientOperations';

const MAX_CANDIDATE_COUNT = 5;

export function TransferVehicleSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const directory = useClientDirectory();
  const enqueueOperation = useEnqueueOperation();
  const [query, setQuery] = useState('');
  const candidates = searchClients(directory, query)
    .filter(({ client }) => client.id !== vehicle.client_id && !client.archived)
    .slice(0, MAX_CANDIDATE_COUNT);

  async function transferVehicle(owner: Client): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Сменить владельца?',
      message: `Новый владелец ${vehicle.plate}: ${owner.name}. История обслуживания перейдёт с автомобилем, а долги и баллы останутся у прежнего владельца.`,
      confirmLabel: 'Сменить',
    });
    const patch = {
      id: vehicle.id,
      changed_fields: { client_id: owner.id },
      base_revision: vehicle.revision,
    };

    if (isConfirmed && (await enqueueOperation(updateVehicleOperation, patch))) {
      onClose();
    }
  }

  function openClientForm(): void {
    onClose();
    navigation.navigate('ClientForm');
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
          <Text color="secondary">Такого клиента нет. Добавьте его и вернитесь сюда.</Text>
        )}
      </Column>
      <Button label="Добавить клиента" variant="outlined" onPress={openClientForm} />
    </Sheet>
  );
}

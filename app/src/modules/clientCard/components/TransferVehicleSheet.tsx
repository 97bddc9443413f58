import type { Vehicle } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, Column, ListRow, SearchField, Sheet, Text } from '../../../ui';
import { formatClientPhone } from '../../clients/model/clientLabels';
import { useVehicleTransfer } from '../hooks/useVehicleTransfer';

export function TransferVehicleSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { candidates, transferVehicle } = useVehicleTransfer(vehicle, query, onClose);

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

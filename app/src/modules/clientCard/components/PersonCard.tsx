import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import type { ReactNode } from 'react';
import { ListCard, ListRow, Text } from '../../../ui';
import { AdvanceCard } from '../../invoices/components/AdvanceCard';
import { ClientMessagesSection } from '../../messages/components/ClientMessagesSection';
import { ClientBalanceSection } from '../../payments/components/ClientBalanceSection';
import { ClientBookingsSection } from '../../schedule/components/ClientBookingsSection';
import { ClientNotices } from './ClientNotices';
import { ClientVehiclesSection } from './ClientVehiclesSection';
import { ContactCard } from './ContactCard';
import { OrderHistoryList } from './OrderHistoryList';
import { VehicleRow } from './VehicleRow';

export function PersonCard({
  client,
  vehicles,
}: {
  client: Client;
  vehicles: Vehicle[];
}): ReactNode {
  return (
    <OrderHistoryList
      field="client_id"
      id={client.id}
      header={
        <>
          <ClientNotices client={client} />
          <ContactCard client={client} />
          <ClientBalanceSection client={client} />
          <AdvanceCard client={client} />
          <ClientVehiclesSection clientId={client.id}>
            <ListCard>
              {vehicles.map((vehicle) => (
                <VehicleRow key={vehicle.id} vehicle={vehicle} />
              ))}
              {vehicles.length === 0 && (
                <ListRow title="Автомобилей пока нет" titleColor="secondary" />
              )}
            </ListCard>
          </ClientVehiclesSection>
          <ClientBookingsSection clientId={client.id} />
          <ClientMessagesSection client={client} />
          <Text variant="label" color="secondary" role="heading">
            Визиты
          </Text>
        </>
      }
    />
  );
}

import type { Client } from '@domkrat/core/clients/schemas';
import { formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { buildArchiveAction } from '../../../common/buildArchiveAction';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import {
  ActionMenu,
  Avatar,
  Button,
  CallButton,
  Card,
  Column,
  Divider,
  MissingRecordScreen,
  Notice,
  Row,
  StackScreen,
  Text,
} from '../../../ui';
import { useUpdateClientWrite } from '../../clients/hooks/useClientWrites';
import { formatClientPhone } from '../../clients/model/clientLabels';
import { ClientMessagesSection } from '../../messages/components/ClientMessagesSection';
import { ClientBalanceSection } from '../../payments/components/ClientBalanceSection';
import { ClientBookingsSection } from '../../schedule/components/ClientBookingsSection';
import { ClientVehiclesSection } from '../components/ClientVehiclesSection';
import { OrderHistoryList } from '../components/OrderHistoryList';

function ContactCard({ client }: { client: Client }): ReactNode {
  return (
    <Card gap={10}>
      <Row gap={12}>
        <Avatar name={client.name} size={48} />
        <Column fill>
          <Text variant="heading">{client.name}</Text>
          <Text color="secondary" selectable>
            {formatClientPhone(client)}
          </Text>
        </Column>
        {client.phone !== null && <CallButton phone={client.phone} />}
      </Row>
      {!!(client.address || client.notes) && <Divider />}
      {!!client.address && (
        <Text variant="detail" color="secondary">
          {client.address}
        </Text>
      )}
      {!!client.notes && <Text>{client.notes}</Text>}
    </Card>
  );
}

export function ClientCardScreen(): ReactNode {
  const { clientId } = useRouteParams('ClientCard');
  const navigation = useNavigation();
  const client = useRow('clients', clientId);
  const today = useToday();
  const canEdit = useHasPermission('clients.edit');
  const canCreateOrder = useHasPermission('orders.edit');
  const updateClient = useUpdateClientWrite();

  if (!client) {
    return <MissingRecordScreen title="Клиент" />;
  }

  const actions = [
    {
      label: 'Изменить данные',
      icon: PencilSimpleIcon,
      onPress: () => navigation.navigate('ClientForm', { clientId }),
    },
    buildArchiveAction(client, updateClient),
  ];

  return (
    <StackScreen
      title="Клиент"
      subtitle={
        client.last_visit_at
          ? `Последний визит ${formatRelativeDate(client.last_visit_at, today)}`
          : undefined
      }
      actions={canEdit && <ActionMenu actions={actions} />}
      footer={
        canCreateOrder &&
        !client.archived && (
          <Button
            label="Новый заказ"
            size="large"
            onPress={() => navigation.navigate('NewOrder', { clientId })}
          />
        )
      }
    >
      <OrderHistoryList
        field="client_id"
        id={clientId}
        header={
          <>
            {client.archived && (
              <Notice tone="neutral" message="Клиент в архиве и не появляется в поиске." />
            )}
            <ContactCard client={client} />
            <ClientBalanceSection client={client} />
            <ClientVehiclesSection clientId={clientId} />
            <ClientBookingsSection clientId={clientId} />
            <ClientMessagesSection client={client} />
            <Text variant="label" color="secondary" role="heading">
              Визиты
            </Text>
          </>
        }
      />
    </StackScreen>
  );
}

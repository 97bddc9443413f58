import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { ActionMenu, Button, MissingRecordScreen, StackScreen } from '../../../ui';
import { formatPaymentTerm } from '../../clients/model/clientLabels';
import { CompanyCard } from '../components/company/CompanyCard';
import { PersonCard } from '../components/PersonCard';
import { useClientActions } from '../hooks/useClientActions';
import { useClientVehicles } from '../hooks/useClientVehicles';

function formatSubtitle(
  { kind, payment_term_days, last_visit_at }: Client,
  vehicles: Vehicle[],
  today: LocalDate,
): string {
  return joinDetails([
    payment_term_days !== null && formatPaymentTerm(payment_term_days),
    kind === 'company'
      ? `${vehicles.filter((vehicle) => !vehicle.archived).length} авто`
      : last_visit_at && `Последний визит ${formatRelativeDate(last_visit_at, today)}`,
  ]);
}

function ClientCard({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const canEdit = useHasPermission('clients.edit');
  const canCreateOrder = useHasPermission('orders.edit');
  const vehicles = useClientVehicles(client.id);
  const actions = useClientActions(client);
  const isCompany = client.kind === 'company';

  return (
    <StackScreen
      title={isCompany ? client.name : 'Клиент'}
      subtitle={formatSubtitle(client, vehicles, today)}
      actions={canEdit && <ActionMenu actions={actions} />}
      footer={
        canCreateOrder &&
        !client.archived && (
          <Button
            label="Новый заказ"
            size="large"
            onPress={() => navigation.navigate('NewOrder', { clientId: client.id })}
          />
        )
      }
    >
      {isCompany ? (
        <CompanyCard client={client} vehicles={vehicles} />
      ) : (
        <PersonCard client={client} vehicles={vehicles} />
      )}
    </StackScreen>
  );
}

export function ClientCardScreen(): ReactNode {
  const client = useRow('clients', useRouteParams('ClientCard').clientId);

  return client ? <ClientCard client={client} /> : <MissingRecordScreen title="Клиент" />;
}

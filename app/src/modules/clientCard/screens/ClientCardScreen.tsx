import { ACCOUNT_VIEW_PERMISSIONS } from '@domkrat/core/balances/schemas';
import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { ActionMenu, Button, MissingRecordScreen, StackScreen } from '../../../ui';
import { formatPaymentTerm } from '../../clients/model/clientLabels';
import { AccountFooter } from '../../invoices/components/AccountFooter';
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
  const canViewAccount = useHasPermission(ACCOUNT_VIEW_PERMISSIONS);
  const canManageInvoices = useHasPermission('invoices.manage');
  const editActions = useClientActions(client);

  const isCompany = client.kind === 'company';
  const hasAccountFooter = isCompany && canManageInvoices;
  const newOrderAction = canCreateOrder &&
    !client.archived && {
      label: 'Новый заказ',
      onPress: () => navigation.navigate('NewOrder', { clientId: client.id }),
    };
  const actions = compact([
    hasAccountFooter && newOrderAction && { ...newOrderAction, icon: PlusIcon },
    canViewAccount && {
      label: 'Расчёты и остатки',
      icon: ScalesIcon,
      onPress: () => navigation.navigate('ClientAccount', { clientId: client.id }),
    },
    ...(canEdit ? editActions : []),
  ]);

  return (
    <StackScreen
      title={isCompany ? client.name : 'Клиент'}
      subtitle={formatSubtitle(client, vehicles, today)}
      actions={actions.length > 0 && <ActionMenu actions={actions} />}
      footer={
        hasAccountFooter ? (
          <AccountFooter client={client} />
        ) : (
          newOrderAction && <Button {...newOrderAction} size="large" />
        )
      }
    >
      {isCompany ? (
        <CompanyCard
          client={client}
          vehicles={vehicles}
          newOrderAction={hasAccountFooter && newOrderAction}
        />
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

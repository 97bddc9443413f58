import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { MissingRecordScreen } from '../../../ui';
import { ClientConversation } from '../components/ClientConversation';

export function ClientConversationScreen(): ReactNode {
  const { clientId, orderId } = useRouteParams('ClientMessages');
  const client = useRow('clients', clientId);

  return client ? (
    <ClientConversation key={clientId} client={client} orderId={orderId} />
  ) : (
    <MissingRecordScreen title="Переписка" />
  );
}

import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { MissingRecordScreen, StackScreen } from '../../../ui';
import { DebtList } from '../components/DebtList';

export function ClientDebtsScreen(): ReactNode {
  const client = useRow('clients', useRouteParams('ClientDebts').clientId);

  return client ? (
    <StackScreen title="Долги" subtitle={client.name}>
      <DebtList clientId={client.id} />
    </StackScreen>
  ) : (
    <MissingRecordScreen title="Долги" />
  );
}

import type { Client } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { Notice } from '../../../ui';
import { findDuplicateClient, isSameTaxpayer } from '../../clients/model/duplicates';
import { StoredTyreSets } from '../../tyreSets/components/StoredTyreSets';
import { DuplicateRow } from './DuplicateRow';

export function ClientNotices({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const canMerge = useHasPermission('clients.edit');
  const clients = useRows('clients');
  const duplicate = useMemo(() => findDuplicateClient(clients, client), [clients, client]);

  return (
    <>
      {client.archived && (
        <Notice tone="neutral" message="Клиент в архиве и не появляется в общем списке." />
      )}
      {canMerge && duplicate && (
        <DuplicateRow
          description={`Тот же ${isSameTaxpayer(client, duplicate) ? 'ИНН' : 'телефон'}: ${duplicate.name}`}
          onPress={() =>
            navigation.navigate('ClientMerge', { clientId: client.id, duplicateId: duplicate.id })
          }
        />
      )}
      <StoredTyreSets clientId={client.id} />
    </>
  );
}

import type { Client } from '@domkrat/core/clients/schemas';
import { formatDate } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow, useSyncState } from '../../../sync/useCache';
import { MissingRecordScreen } from '../../../ui';
import { ClientRow } from '../../clients/components/ClientRow';
import { useClientDirectory } from '../../clients/hooks/useClientDirectory';
import { searchClients } from '../../clients/model/clientDirectory';
import { formatClientPhone } from '../../clients/model/clientLabels';
import { useClientDebt } from '../../orders/hooks/useClientDebt';
import { DuplicatePicker } from '../components/DuplicatePicker';
import { MergeReview, type RecordDescription } from '../components/MergeReview';
import { useClientMerge } from '../hooks/useMerge';
import { summarizeClientMerge } from '../model/mergeSummary';

interface ReviewProps {
  target: Client;
  source: Client;
  onSwap: () => void;
}

function describeClient(client: Client, today: LocalDate): RecordDescription {
  const visitText = client.last_visit_at
    ? `Визит ${formatDate(client.last_visit_at, today)}`
    : 'Визитов не было';
  return { title: client.name, subtitle: `${formatClientPhone(client)}\n${visitText}` };
}

function ClientMergeReview({ target, source, onSwap }: ReviewProps): ReactNode {
  const today = useToday();
  const tables = useSyncState((state) => state.tables);
  const debt = useClientDebt(source.id);
  const merge = useClientMerge(target.id, source.id);

  return (
    <MergeReview
      target={describeClient(target, today)}
      source={describeClient(source, today)}
      summary={summarizeClientMerge(target, source, debt.amount, tables)}
      note="Отказ от рассылки в любой из карточек сохранится. Имя в документах выданных заказов не изменится."
      merge={merge}
      onSwap={onSwap}
    />
  );
}

export function ClientMergeScreen(): ReactNode {
  const { clientId, duplicateId } = useRouteParams('ClientMerge');
  const [ids, setIds] = useState({ targetId: clientId, sourceId: duplicateId });
  const target = useRow('clients', ids.targetId);
  const source = useRow('clients', ids.sourceId);
  const directory = useClientDirectory();

  if (!target) {
    return <MissingRecordScreen title="Объединение" />;
  }
  if (source && source.id !== target.id) {
    return (
      <ClientMergeReview
        target={target}
        source={source}
        onSwap={() => setIds({ targetId: source.id, sourceId: target.id })}
      />
    );
  }

  return (
    <DuplicatePicker
      subtitle={target.name}
      placeholder="Имя, телефон, ИНН или госномер"
      searchRows={(query) => searchClients(directory, query).filter(({ id }) => id !== target.id)}
      renderRow={(entry) => (
        <ClientRow entry={entry} onPress={() => setIds({ ...ids, sourceId: entry.id })} />
      )}
    />
  );
}

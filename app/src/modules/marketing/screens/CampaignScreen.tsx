import type { UnreachedClient } from '@domkrat/core/marketing/winbackSchemas';
import { useNavigation } from '@react-navigation/native';
import { trimEnd } from 'es-toolkit';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Avatar,
  ListCard,
  ListRow,
  QueryContent,
  StackScreen,
  StateMessage,
  Text,
  VirtualList,
} from '../../../ui';
import { FAILURE_TEXTS } from '../../messages/model/messageLabels';
import { CampaignCard } from '../components/CampaignCard';
import { useCampaignQuery } from '../hooks/useMarketingQueries';
import { SKIP_REASON_LABELS } from '../model/winbackLabels';

const REASON_TEXTS = { ...SKIP_REASON_LABELS, ...FAILURE_TEXTS };

/** A failed message opens the client's messages, where it can be sent from the employee's phone. */
function UnreachedClientRow({ client: { id, reason } }: { client: UnreachedClient }): ReactNode {
  const navigation = useNavigation();
  const name = useRow('clients', id)?.name ?? 'Клиент';
  const screen = reason in FAILURE_TEXTS ? 'ClientMessages' : 'ClientCard';

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={trimEnd(getEnumEntry(REASON_TEXTS, reason, 'Другая причина'), '.')}
        onPress={() => navigation.navigate(screen, { clientId: id })}
      />
    </ListCard>
  );
}

export function CampaignScreen(): ReactNode {
  const { campaignId } = useRouteParams('Campaign');
  const query = useCampaignQuery(campaignId);
  const unreachedClients = query.data?.unreached_clients ?? [];

  return (
    <StackScreen title="Рассылка">
      <VirtualList
        rows={unreachedClients}
        header={
          <>
            {query.data && <CampaignCard campaign={query.data} />}
            {!!query.data?.queued_count && (
              <Text variant="detail" color="secondary">
                WhatsApp ограничивает число получателей в сутки, поэтому большая рассылка может идти
                несколько дней.
              </Text>
            )}
            {unreachedClients.length > 0 && (
              <Text variant="label" color="secondary" role="heading">
                Кто не получил и почему
              </Text>
            )}
          </>
        }
        renderRow={(client) => <UnreachedClientRow client={client} />}
        emptyState={
          <QueryContent query={query}>
            {() => (
              <StateMessage
                icon={CheckCircleIcon}
                tone="success"
                title="Никто не пропущен"
                hint="Если сообщение не дойдёт, клиент появится здесь."
              />
            )}
          </QueryContent>
        }
      />
    </StackScreen>
  );
}

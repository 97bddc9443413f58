import type { MessageLog } from '@domkrat/core/messages/schemas';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactNode } from 'react';
import { useServerList } from '../../../api/legacy/useServerQuery';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { PagedList, StackScreen, StateMessage } from '../../../ui';
import { MessageCard } from '../components/MessageCard';

export function ClientMessagesScreen(): ReactNode {
  const { clientId } = useRouteParams('ClientMessages');
  const client = useRow('clients', clientId);
  const list = useServerList<MessageLog>(`/clients/${clientId}/messages`);

  return (
    <StackScreen title="Сообщения" subtitle={client?.name}>
      <PagedList
        list={list}
        renderRow={(message) => <MessageCard message={message} showsClient={false} />}
        emptyState={
          <StateMessage
            icon={ChatCircleTextIcon}
            title="Клиенту ещё не писали"
            hint="Здесь появятся сообщения о заказах и напоминания."
          />
        }
      />
    </StackScreen>
  );
}

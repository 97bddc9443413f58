import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { PagedList, StackScreen, StateMessage } from '../../../ui';
import { MessageCard } from '../components/MessageCard';
import { useClientMessageList } from '../hooks/useMessageQueries';

export function ClientMessagesScreen(): ReactNode {
  const { clientId } = useRouteParams('ClientMessages');
  const client = useRow('clients', clientId);
  const list = useClientMessageList(clientId);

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

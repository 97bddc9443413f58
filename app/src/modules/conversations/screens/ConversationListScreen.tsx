import { orderBy, uniqBy } from 'es-toolkit';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { PagedList, StackScreen, StateMessage } from '../../../ui';
import { formatUnreadCount, listUnreadMessages } from '../../messages/model/unreadMessages';
import { ConversationRow } from '../components/ConversationRow';
import { useConversationList } from '../hooks/useConversationQueries';

export function ConversationListScreen(): ReactNode {
  const list = useConversationList();
  const unreadMessages = orderBy(listUnreadMessages(useRows('inbound_messages')), ['at'], ['desc']);
  const hasUnread = unreadMessages.length > 0;

  // Unread conversations come first. They are cached, so they are listed offline too.
  const senderMessages = uniqBy(
    [...unreadMessages, ...(list.rows ?? [])],
    (message) => message.sender_address,
  );
  const rows = uniqBy(senderMessages, (message) => message.client_id ?? message.id);

  return (
    <StackScreen
      title="Переписка"
      subtitle={hasUnread ? formatUnreadCount(unreadMessages.length) : 'WhatsApp и Telegram'}
    >
      <PagedList
        list={hasUnread ? { ...list, rows } : list}
        renderRow={(message) => <ConversationRow message={message} />}
        emptyState={
          <StateMessage
            icon={ChatCircleTextIcon}
            title="Клиенты ещё не писали"
            hint="Здесь появятся их ответы из WhatsApp и Telegram."
          />
        }
      />
    </StackScreen>
  );
}

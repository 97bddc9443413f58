import type { MessageStatus } from '@domkrat/core/messages/schemas';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { useState, type ReactNode } from 'react';
import { ChipGroup, PagedList, StackScreen, StateMessage, type Option } from '../../../ui';
import { MessageCard } from '../components/MessageCard';
import { useMessageList } from '../hooks/useMessageQueries';

const STATUS_OPTIONS: Option<MessageStatus | null>[] = [
  { value: null, label: 'Все' },
  { value: 'failed', label: 'Не отправлены' },
  { value: 'queued', label: 'В очереди' },
];

export function MessageLogScreen(): ReactNode {
  const [status, setStatus] = useState<MessageStatus | null>(null);
  const list = useMessageList(status);

  return (
    <StackScreen title="Сообщения" subtitle="Всё, что автосервис писал клиентам">
      <ChipGroup layout="strip" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <PagedList
        list={list}
        renderRow={(message) => <MessageCard message={message} />}
        emptyState={
          <StateMessage
            icon={ChatCircleTextIcon}
            title={status ? 'Таких сообщений нет' : 'Сообщений ещё не было'}
            hint={
              status
                ? 'Остальные — в списке «Все».'
                : 'Переведите заказ на этап «Готов», чтобы написать клиенту.'
            }
          />
        }
      />
    </StackScreen>
  );
}

import type { Client } from '@domkrat/core/clients/schemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useHasPermission, useOrganisation, useRows } from '../../../sync/useCache';
import { CallButton, StackScreen } from '../../../ui';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { useCachedInboundMessages } from '../../messages/hooks/useCachedInboundMessages';
import { useConversationMessages, useReplyChannel } from '../hooks/useConversationQueries';
import { useReadMarks } from '../hooks/useReadMarks';
import { useReplyForm } from '../hooks/useReplyForm';
import { buildTimeline, convertInboundMessage } from '../model/timeline';
import { ActiveOrderCard } from './ActiveOrderCard';
import { ReplyFooter } from './ReplyFooter';
import { Timeline } from './Timeline';

interface Props {
  client: Client;
  /** The order to show above the messages. The default is the newest unfinished one. */
  orderId?: string;
}

export function ClientConversation({ client, orderId }: Props): ReactNode {
  const { time_zone } = useOrganisation();
  const canReply = useHasPermission('clients.edit');
  const list = useConversationMessages(client.id);
  const cachedMessages = useCachedInboundMessages(client);
  const replyChannel = useReplyChannel(client.id);
  const form = useReplyForm(client.id);
  const answers = useRows('recommendations').filter(
    ({ answered_by_client_id }) => answered_by_client_id === client.id,
  );
  const orders = useRows('work_orders').filter((order) =>
    orderId ? order.id === orderId : order.client_id === client.id && !isOrderFinished(order),
  );

  const order = maxBy(orders, ({ created_at }) => Date.parse(created_at));
  const messages = [...(list.rows ?? []), ...cachedMessages.map(convertInboundMessage)];
  useReadMarks(messages);

  const appendText = (text: string): void => form.setText(`${form.text} ${text}`.trimStart());

  return (
    <StackScreen
      title={client.name}
      subtitle={getEnumEntry(
        MESSENGER_LABELS,
        replyChannel?.channel ?? client.messenger,
        undefined,
      )}
      actions={client.phone !== null && <CallButton phone={client.phone} />}
      footer={canReply && <ReplyFooter client={client} replyChannel={replyChannel} form={form} />}
    >
      {order && <ActiveOrderCard order={order} />}
      <Timeline
        entries={buildTimeline(messages, answers, time_zone)}
        list={list}
        onReuseText={replyChannel?.channel ? appendText : undefined}
      />
    </StackScreen>
  );
}

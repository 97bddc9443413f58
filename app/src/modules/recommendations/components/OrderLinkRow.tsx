import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { OrderLink } from '@domkrat/core/recommendations/schemas';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { useState, type ReactNode } from 'react';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { ListCard, ListRow } from '../../../ui';
import { OrderMessageSheet } from '../../messages/components/OrderMessageSheet';
import { buildIssueLinkRequest, buildSendLinkRequest } from '../services/orderLinkRequests';

export function OrderLinkRow({ order }: { order: WorkOrder }): ReactNode {
  const { sendWrite, isSending } = useOnlineWrite<OrderLink>();
  const [link, setLink] = useState<OrderLink>();

  const description =
    order.status === 'closed' ? 'Состав заказа и отзыв' : 'Статус, сумма, согласование';

  async function issueLink(): Promise<void> {
    setLink((await sendWrite(buildIssueLinkRequest(order.id)))?.data);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={LinkSimpleIcon}
          title="Отправить ссылку клиенту"
          subtitle={isSending ? 'Готовим ссылку…' : description}
          onPress={issueLink}
        />
      </ListCard>
      {link && (
        <OrderMessageSheet
          title="Ссылка на заказ"
          order={order}
          template="order_link"
          values={{ link: link.url }}
          request={buildSendLinkRequest(order.id)}
          offersManualSend
          onClose={() => setLink(undefined)}
        />
      )}
    </>
  );
}

import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';
import { OrderMessageSheet } from '../../messages/components/OrderMessageSheet';
import { useOrderLink } from '../hooks/useOrderLink';

export function OrderLinkRow({ order }: { order: WorkOrder }): ReactNode {
  const { link, isIssuing, issueLink, clearLink } = useOrderLink(order.id);

  const description =
    order.status === 'closed' ? 'Состав заказа и отзыв' : 'Статус, сумма, согласование';

  return (
    <>
      <ListCard>
        <ListRow
          icon={LinkSimpleIcon}
          title="Отправить ссылку клиенту"
          subtitle={isIssuing ? 'Готовим ссылку…' : description}
          onPress={issueLink}
        />
      </ListCard>
      {link && (
        <OrderMessageSheet
          title="Ссылка на заказ"
          order={order}
          template="order_link"
          values={{ link: link.url }}
          offersManualSend
          onClose={clearLink}
        />
      )}
    </>
  );
}

import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useHasPermission } from '../../../sync/useCache';
import { ListCard, ListRow } from '../../../ui';
import { useLastOrderMessage } from '../hooks/useLastOrderMessage';
import { getStatusAppearance } from '../model/messageLabels';
import { CarReadySheet } from './CarReadySheet';

/** Shows whether the client of a ready order was notified, and sends the message. */
export function CarReadySection({ order }: { order: WorkOrder }): ReactNode {
  const canNotify = useHasPermission('orders.edit');
  const formatDateTime = useDateTimeFormatter();
  const message = useLastOrderMessage(order, 'car_ready');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (order.status !== 'ready' || !canNotify) {
    return null;
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={ChatCircleTextIcon}
          iconTone={message && getStatusAppearance(message).tone}
          title={message ? 'Сообщение о готовности' : 'Сообщить о готовности'}
          subtitle={
            message
              ? `${getStatusAppearance(message).label} · ${formatDateTime(message.at)}`
              : 'Клиенту ещё не писали'
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <CarReadySheet orderId={order.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { OrderMessageSheet } from './OrderMessageSheet';

interface Props {
  orderId: string;
  onClose: () => void;
}

export function CarReadySheet({ orderId, onClose }: Props): ReactNode {
  const order = useRow('work_orders', orderId);

  return (
    order && (
      <OrderMessageSheet
        title="Сообщить о готовности?"
        order={order}
        template="car_ready"
        onClose={onClose}
      />
    )
  );
}

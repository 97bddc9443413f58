import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { ReasonSheet } from '../../../fiscal/components/ReasonSheet';
import { formatOrderNumber } from '../../../orders/model/orderLabels';
import { useWriteOffWrite } from '../../hooks/useDebtWrites';

export function WriteOffSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const { sendWrite } = useWriteOffWrite(order.id);

  return (
    <ReasonSheet
      title="Списание долга"
      message={`Долг ${formatMoney(order.amount_due)} по заказу ${formatOrderNumber(order)} закроется и уменьшит сегодняшнюю прибыль. Выручка и зарплата не изменятся. Отменить списание можно в заказе.`}
      commonReasons={['Клиент не выходит на связь', 'Организация закрылась', 'Простили остаток']}
      submitLabel="Списать"
      saveReason={async (reason) => (await sendWrite(reason)) !== null}
      onClose={onClose}
    />
  );
}

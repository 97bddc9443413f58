import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui';
import { usePaymentWrite } from '../hooks/usePaymentWrites';
import { PaymentSheet } from './PaymentSheet';

function getButtonLabel({ status, amount_due, lines, vehicle_id }: WorkOrder): string | null {
  if (status === 'draft' || status === 'cancelled') return null;
  if (amount_due > 0) return `К оплате ${formatMoney(amount_due)}`;
  if (amount_due < 0) return `Переплата ${formatMoney(-amount_due)}`;

  const isFinishable = status === 'ready' || (status === 'open' && lines.length > 0);
  const handoverLabel = vehicle_id ? 'Выдать автомобиль' : 'Выдать заказ';
  return isFinishable ? handoverLabel : null;
}

interface Props {
  order: WorkOrder;
  /** Makes it a short outlined button beside the main one. */
  isSecondary: boolean;
}

/** Keep it mounted for an order of any status: its sheet shows the receipt after the handover. */
export function OrderPaymentButton({ order, isSecondary }: Props): ReactNode {
  const { unconfirmedWrite } = usePaymentWrite(order.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = unconfirmedWrite ? 'Проверить оплату' : getButtonLabel(order);
  const isShortened = isSecondary && !unconfirmedWrite && order.amount_due >= 0;
  const shortLabel = order.amount_due > 0 ? 'К оплате' : 'Выдать';

  return (
    <>
      {label !== null && (
        <Button
          fill
          label={isShortened ? shortLabel : label}
          accessibilityLabel={label}
          variant={isSecondary ? 'outlined' : 'filled'}
          size="large"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <PaymentSheet orderId={order.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { getReturnableQty } from '@domkrat/core/payments/refunds/lineRefund';
import { useCanCorrectPay } from '../../orders/hooks/useCanCorrectPay';
import { useCanSetLineCost } from '../../orders/hooks/useLineCosts';
import { isLineCostEditable } from '../../orders/model/lineCosts';

export type LineCorrection = 'cost' | 'mechanic';

/** Returns a function that lists what the employee may correct in a line after the handover. */
export function useLineCorrections(order: WorkOrder): (line: OrderLine) => LineCorrection[] {
  const canSetCost = useCanSetLineCost() && order.status === 'closed';
  const canCorrectPay = useCanCorrectPay(order);

  return (line) => {
    const canEarnPay = (line.kind === 'service' || !!line.item_id) && getReturnableQty(line) > 0;
    const corrections: LineCorrection[] = [];

    if (canSetCost && isLineCostEditable(line)) corrections.push('cost');
    if (canCorrectPay && canEarnPay) corrections.push('mechanic');
    return corrections;
  };
}

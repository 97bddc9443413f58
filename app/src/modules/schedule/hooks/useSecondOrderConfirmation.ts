import { joinDetails } from '@domkrat/core/common/joinDetails';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useRows } from '../../../sync/useCache';
import { formatOrderTitle, summarizeOrder } from '../../orders/model/orderLabels';

/** The function resolves to true at once for a vehicle without an active order, and asks otherwise. */
export function useSecondOrderConfirmation(): (vehicleId: string | null) => Promise<boolean> {
  const orders = useRows('work_orders');

  return async (vehicleId) => {
    const order = orders.find((row) => row.vehicle_id === vehicleId && isOrderActive(row));
    if (!vehicleId || !order) {
      return true;
    }

    return requestConfirmation({
      title: 'Автомобиль уже в работе',
      message: joinDetails([formatOrderTitle(order), summarizeOrder(order)]),
      confirmLabel: 'Создать ещё один заказ',
    });
  };
}

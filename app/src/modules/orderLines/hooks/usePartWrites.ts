import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { PartFields } from '@domkrat/core/parts/schemas';
import { randomUUID } from 'expo-crypto';
import { showToast } from '../../../stores/toastStore';
import { useCurrentEmployee } from '../../../sync/useCache';
import { useOfflineWrite, type OfflineWrite } from '../../../sync/useEnqueueOperation';
import { getDefaultMechanicId } from '../model/linePicks';
import { addPartOperation, pricePartOperation } from '../services/partOperations';

export function useAddPartWrite(order: WorkOrder): OfflineWrite<PartFields> {
  const addPart = useOfflineWrite(addPartOperation);
  const mechanic_id = getDefaultMechanicId(useCurrentEmployee(), order);

  return async (part) => {
    const isSaved = await addPart({ ...part, orderId: order.id, id: randomUUID(), mechanic_id });
    if (isSaved) {
      showToast('success', part.price ? 'Добавлено в заказ' : 'Запчасть запрошена', part.name);
    }
    return isSaved;
  };
}

export function usePricePartWrite(line: OrderLine): OfflineWrite<PartFields> {
  const pricePart = useOfflineWrite(pricePartOperation);

  return (part) =>
    pricePart({ ...part, price: part.price ?? 0, orderId: line.order_id, lineId: line.id });
}

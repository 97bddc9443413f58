import { useState } from 'react';
import { readPayload } from '../../../sync/operation';
import { useSyncState } from '../../../sync/useCache';
import { createOrderOperation, type NewOrder } from '../../orders/services/orderOperations';

interface OrderRepair {
  rejectedOrder?: NewOrder;
  /** The corrected order keeps this time. */
  intakeTime?: string;
}

/** Returns the new order `orderId` if it was under repair when the form opened. */
export function useRejectedOrder(orderId: string | undefined): OrderRepair {
  // A save ends the repair before the form closes.
  const [operation] = useState(useSyncState((state) => state.repairedOperation));
  const order = readPayload(createOrderOperation, operation);

  return order && order.id === orderId
    ? { rejectedOrder: order, intakeTime: operation?.editedAt }
    : {};
}

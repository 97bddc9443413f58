import type { UpdateOrderInput } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { updateOrderOperation } from '../../orders/services/orderOperations';

/** Returns the save function of a control that has no form, such as a switch. */
export function useOrderUpdate(
  order: WorkOrder,
): (fields: UpdateOrderInput['changed_fields']) => Promise<boolean> {
  const enqueueOperation = useEnqueueOperation();

  return (changed_fields) =>
    enqueueOperation(updateOrderOperation, {
      id: order.id,
      changed_fields,
      base_revision: order.revision,
    });
}

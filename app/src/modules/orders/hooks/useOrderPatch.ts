import type { UpdateOrderInput } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useState } from 'react';
import { pickChangedFields } from '../../../common/formValues';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { updateOrderOperation } from '../services/orderOperations';

type SaveFields = (fields: UpdateOrderInput['changed_fields']) => Promise<boolean>;

/**
 * Returns a form's save function. It compares with the order that the form opened with, so a field
 * that the user left alone never overwrites a colleague's edit.
 */
export function useOrderPatch(order: WorkOrder): SaveFields {
  const [initialOrder] = useState(order);
  const enqueueOperation = useEnqueueOperation();

  return async (fields) => {
    const changed_fields = pickChangedFields(fields, initialOrder);
    if (Object.keys(changed_fields).length === 0) {
      return true;
    }
    return enqueueOperation(updateOrderOperation, {
      id: initialOrder.id,
      changed_fields,
      base_revision: initialOrder.revision,
    });
  };
}

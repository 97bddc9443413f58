import type { UpdateAllLinesInput } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useCurrentEmployee, useHasPermission } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { updateAllLinesOperation } from '../../orders/services/lineOperations';

interface AllLinesEditor {
  canAssignMechanic: boolean;
  canSetDiscount: boolean;
  updateAllLines: (changedFields: UpdateAllLinesInput['changed_fields']) => Promise<boolean>;
}

export function useAllLinesEditor(order: WorkOrder): AllLinesEditor {
  const employee = useCurrentEmployee();
  const canEdit = useCanEditLines(order);
  const canManage = useHasPermission('orders.manage');
  const enqueueOperation = useEnqueueOperation();

  const { id: orderId, lines } = order;
  const canEditAllLines = canEdit && lines.length > 0;
  const canAssignAll =
    canManage || lines.every(({ mechanic_id }) => !mechanic_id || mechanic_id === employee.id);

  function updateAllLines(changed_fields: UpdateAllLinesInput['changed_fields']): Promise<boolean> {
    return enqueueOperation(updateAllLinesOperation, {
      orderId,
      changed_fields,
      base_revision: order.revision,
    });
  }

  return {
    canAssignMechanic: canEditAllLines && canAssignAll,
    canSetDiscount: canEditAllLines && canManage,
    updateAllLines,
  };
}

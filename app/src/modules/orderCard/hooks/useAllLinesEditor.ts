import type { UpdateAllLinesInput } from '@domkrat/core/orders/inputSchemas';
import { hasOtherMechanic } from '@domkrat/core/orders/mechanicShares';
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

  const canAssignAll =
    canManage || !order.lines.some((line) => hasOtherMechanic(line, employee.id));

  function updateAllLines(changed_fields: UpdateAllLinesInput['changed_fields']): Promise<boolean> {
    return enqueueOperation(updateAllLinesOperation, {
      orderId: order.id,
      changed_fields,
      base_revision: order.revision,
    });
  }

  return {
    canAssignMechanic: canEdit && canAssignAll,
    canSetDiscount: canEdit && canManage && order.kind !== 'warranty',
    updateAllLines,
  };
}

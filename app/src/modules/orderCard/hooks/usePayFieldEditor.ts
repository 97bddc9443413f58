import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { CorrectOrderPayInput } from '@domkrat/core/payroll/corrections';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useHasPermission } from '../../../sync/useCache';
import { useCanCorrectPay } from '../../orders/hooks/useCanCorrectPay';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { buildCorrectOrderPayRequest } from '../../orders/services/payRequests';
import { useOrderUpdate } from './useOrderUpdate';

interface PayFieldEditor {
  canEdit: boolean;
  saveFields: (fields: CorrectOrderPayInput) => Promise<unknown>;
}

/** Edits the advisor and the fault: offline before the handover, and as a pay correction after it. */
export function usePayFieldEditor(order: WorkOrder): PayFieldEditor {
  const canEditLines = useCanEditLines(order);
  const canManage = useHasPermission('orders.manage');
  const canCorrectPay = useCanCorrectPay(order);
  const updateOrder = useOrderUpdate(order);
  const { sendWrite } = useOnlineWrite((fields: CorrectOrderPayInput) =>
    buildCorrectOrderPayRequest(order.id, fields),
  );

  async function correctPay(fields: CorrectOrderPayInput): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Исправить выданный заказ?',
      message: 'Зарплата по нему пересчитается сегодняшним днём. Чек и сумма заказа не изменятся.',
      confirmLabel: 'Исправить',
    });

    if (isConfirmed) {
      await sendWrite(fields);
    }
  }

  return canCorrectPay
    ? { canEdit: true, saveFields: correctPay }
    : { canEdit: canEditLines && canManage, saveFields: updateOrder };
}

import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useFormExit } from '../../../common/useFormExit';
import {
  useClientVehicleForm,
  type ClientVehicleForm,
} from '../../clients/hooks/useClientVehicleForm';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';

interface OrderVehicleForm {
  form: ClientVehicleForm;
  /** True when another client is selected for an order with payments or spent points. */
  isRefused: boolean;
  submitForm: () => Promise<unknown>;
}

export function useOrderVehicleForm(order: WorkOrder): OrderVehicleForm {
  const isClientLocked = order.payments.length > 0 || order.points_spent > 0;
  const form = useClientVehicleForm({ clientId: isClientLocked ? order.client_id : null });
  const saveFields = useOrderPatch(order);
  const exitForm = useFormExit(form.isDirty);
  const { runAction } = useAsyncAction();

  const isRefused = isClientLocked && form.client?.id !== order.client_id;

  async function saveVehicle(): Promise<void> {
    const ownerIds = await form.saveClientAndVehicle();
    if (ownerIds && (await saveFields(ownerIds))) {
      exitForm();
    }
  }

  return { form, isRefused, submitForm: () => runAction(saveVehicle) };
}

import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useFormExit } from '../../../common/useFormExit';
import { useRow, useSyncState } from '../../../sync/useCache';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';
import { useOrderOwnerForm, type OrderOwnerForm } from './useOrderOwnerForm';

interface OrderVehicleForm {
  form: OrderOwnerForm;
  /** True when another client is selected for an order with payments or spent points. */
  isRefused: boolean;
  submitForm: () => Promise<unknown>;
}

export function useOrderVehicleForm(order: WorkOrder): OrderVehicleForm {
  const isClientLocked = order.payments.length > 0 || order.points_spent > 0;
  const isRepairing = useSyncState((state) => state.repairedOperation !== null);
  const enteredVehicle = useRow('vehicles', isRepairing ? order.vehicle_id : null);
  const form = useOrderOwnerForm({
    clientId: isClientLocked ? order.client_id : null,
    initialIds: enteredVehicle && {
      client_id: enteredVehicle.client_id,
      vehicle_id: enteredVehicle.id,
    },
  });
  const saveFields = useOrderPatch(order);
  const exitForm = useFormExit(form.isDirty);
  const { runAction } = useAsyncAction();

  const isRefused = isClientLocked && form.client?.id !== order.client_id;

  async function saveVehicle(): Promise<void> {
    const ownerIds = await form.saveOwner();
    if (ownerIds && (await saveFields(ownerIds))) {
      exitForm();
    }
  }

  return { form, isRefused, submitForm: () => runAction(saveVehicle) };
}

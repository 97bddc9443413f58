import type { Vehicle } from '@domkrat/core/clients/schemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useRows, useTable } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { formatVehicleLabel } from '../../clients/model/clientLabels';
import {
  createClientOperation,
  updateVehicleOperation,
} from '../../clients/services/clientOperations';
import { formatOrderNumber } from '../../orders/model/orderLabels';

export interface NewOwner {
  id: string;
  name: string;
  phone: string | null;
}

function describeUnfinishedOrder(order: WorkOrder): string {
  const title = order.status === 'draft' ? 'Расчёт' : 'Открытый заказ';
  return `${title} ${formatOrderNumber(order)} останется оформлен на прежнего владельца.`;
}

/** The returned function asks for confirmation, creates an unknown `owner` and transfers `vehicle`. */
export function useVehicleTransfer(
  vehicle: Vehicle,
  onTransferred: () => void,
): (owner: NewOwner) => Promise<void> {
  const clients = useTable('clients');
  const orders = useRows('work_orders');
  const enqueueOperation = useEnqueueOperation();

  function confirmTransfer(owner: NewOwner): Promise<boolean> {
    const unfinishedOrders = orders.filter(
      (order) => order.vehicle_id === vehicle.id && !isOrderFinished(order),
    );

    return requestConfirmation({
      title: 'Сменить владельца?',
      message: [
        `Новый владелец ${formatVehicleLabel(vehicle)}: ${owner.name}. История обслуживания перейдёт с автомобилем, а долги и баллы останутся у прежнего владельца.`,
        ...unfinishedOrders.map(describeUnfinishedOrder),
      ].join('\n\n'),
      confirmLabel: 'Сменить',
    });
  }

  return async (owner) => {
    if (!(await confirmTransfer(owner))) {
      return;
    }

    const patch = {
      id: vehicle.id,
      changed_fields: { client_id: owner.id },
      base_revision: vehicle.revision,
    };
    const isOwnerSaved =
      clients.has(owner.id) || (await enqueueOperation(createClientOperation, owner));
    if (isOwnerSaved && (await enqueueOperation(updateVehicleOperation, patch))) {
      onTransferred();
    }
  };
}

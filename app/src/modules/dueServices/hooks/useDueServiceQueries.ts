import { isPeriodicService } from '@domkrat/core/dueServices/calculateDueServices';
import type { DueService, DueVehicle } from '@domkrat/core/dueServices/schemas';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useServerList, useServerQuery, type ServerList } from '../../../api/useServerQuery';
import { useRows } from '../../../sync/useCache';
import type { DueReason } from '../model/dueLabels';
import {
  buildDueVehiclesRequest,
  buildOrderDueServicesRequest,
  buildVehicleDueServicesRequest,
} from '../services/dueServiceRequests';

export function useHasPeriodicServices(): boolean {
  return useRows('services').some(isPeriodicService);
}

/** Empty until the server has answered once. */
export function useVehicleDueServices(vehicleId: string): DueService[] {
  const enabled = useHasPeriodicServices();
  const { data = [] } = useServerQuery(buildVehicleDueServicesRequest(vehicleId), { enabled });

  return enabled ? data : [];
}

/** What is due if the active `order` is handed over today. Empty until the server has answered once. */
export function useOrderDueServices(order: WorkOrder): DueService[] {
  const enabled = useHasPeriodicServices() && isOrderActive(order) && order.number !== null;
  const { data = [] } = useServerQuery(buildOrderDueServicesRequest(order.id), { enabled });

  return enabled ? data : [];
}

export function useDueVehicleList(reason: DueReason): ServerList<DueVehicle> {
  return useServerList(buildDueVehiclesRequest(reason));
}

import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNow } from '../../../common/useNow';
import { useCurrentEmployee, useOrganisation, useRow, useTable } from '../../../sync/useCache';
import { useOrderDueServices } from '../../dueServices/hooks/useDueServiceQueries';
import { useUnpricedParts } from '../../orders/hooks/useUnpricedParts';
import type { OrderDocumentData } from '../model/orderDocumentData';

/** Returns null while the order's client or vehicle is not in the cache. */
export function useOrderDocumentData(order: WorkOrder): OrderDocumentData | null {
  const client = useRow('clients', order.client_id);
  const vehicle = useRow('vehicles', order.vehicle_id);
  const organisation = useOrganisation();
  const employees = useTable('employees');
  const printedBy = useCurrentEmployee();
  const printedAt = useNow();
  const dueServices = useOrderDueServices(order);
  const unpricedLines = useUnpricedParts(order);

  const isComplete = (!order.client_id || client) && (!order.vehicle_id || vehicle);
  return isComplete
    ? {
        order,
        client,
        vehicle,
        organisation,
        employees,
        printedBy,
        printedAt,
        dueServices,
        unpricedLines,
      }
    : null;
}

import { DAY_MS } from '@domkrat/core/common/localTime';
import type { Inspection, InspectionSummary } from '@domkrat/core/inspections/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { CACHE_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useServerQuery } from '../../../api/useServerQuery';
import { sortByNewest } from '../../../common/sortByNewest';
import { useNow } from '../../../common/useNow';
import { useRow, useRows, useTable } from '../../../sync/useCache';
import { useRowWithEdits } from '../../../sync/useRowWithEdits';
import {
  buildGetInspectionRequest,
  buildListOrderInspectionsRequest,
  buildListVehicleInspectionsRequest,
} from '../services/inspectionRequests';

interface InspectionLookup {
  inspection: Inspection | undefined;
  /** The state of the request while `inspection` is undefined. */
  query: UseQueryResult<Inspection>;
}

/** An inspection outside the cached set is read from the server. */
export function useInspection(id: string): InspectionLookup {
  const cachedInspection = useRow('inspections', id);
  const query = useServerQuery(buildGetInspectionRequest(id), { enabled: !cachedInspection });
  const fetchedInspection = useRowWithEdits(
    'inspections',
    cachedInspection ? undefined : query.data,
  );

  return { inspection: cachedInspection ?? fetchedInspection, query };
}

function mergeSummaries(
  cachedRows: InspectionSummary[],
  fetchedRows: InspectionSummary[] = [],
): InspectionSummary[] {
  const rows = unionBy(cachedRows, fetchedRows, (row) => row.id);
  return sortByNewest(rows.filter((row) => !row.is_removed));
}

/** Only an order older than the retention period can have an inspection outside the cache. */
export function useOrderInspections(order: WorkOrder): InspectionSummary[] {
  const isOld = useNow() - Date.parse(order.created_at) > CACHE_RETENTION_DAYS * DAY_MS;
  const { data } = useServerQuery(buildListOrderInspectionsRequest(order.id), { enabled: isOld });
  const cachedRows = useRows('inspections').filter((row) => row.order_id === order.id);

  return mergeSummaries(cachedRows, data);
}

export function useVehicleInspections(vehicleId: string): InspectionSummary[] {
  const orders = useTable('work_orders');
  const { data } = useServerQuery(buildListVehicleInspectionsRequest(vehicleId));
  const cachedRows = useRows('inspections').filter(
    (row) => orders.get(row.order_id)?.vehicle_id === vehicleId,
  );

  return mergeSummaries(cachedRows, data);
}

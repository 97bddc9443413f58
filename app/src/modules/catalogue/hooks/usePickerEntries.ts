import type { LineKind } from '@domkrat/core/orders/schemas';
import { unionBy } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useServerList } from '../../../api/useServerQuery';
import { useRows, useTable } from '../../../sync/useCache';
import type { PickerEntry } from '../model/pickerEntry';
import {
  countLineUsage,
  PICKER_PAGE_SIZE,
  searchPickerEntries,
  type LineUsage,
} from '../model/pickerSearch';
import { buildPreviousOrdersRequest } from '../services/pickerRequests';

interface Options {
  kind: LineKind;
  query: string;
  vehicleId: string | undefined;
  orderId?: string;
}

export function usePickerEntries({ kind, query, vehicleId, orderId }: Options): {
  entries: PickerEntry[];
  usage: LineUsage;
  showMoreEntries: () => void;
} {
  const services = useTable('services');
  const service_packages = useTable('service_packages');
  const items = useTable('items');
  const deferredQuery = useDeferredValue(query);
  const [limit, setLimit] = useState(PICKER_PAGE_SIZE);

  // The ranking ignores this order and later syncs, so that rows do not move between taps.
  const [cachedOrders] = useState(useRows('work_orders'));
  const { rows: vehicleOrders } = useServerList(buildPreviousOrdersRequest(vehicleId), {
    enabled: vehicleId !== undefined,
  });

  const usage = useMemo(() => {
    const orders = unionBy(cachedOrders, vehicleOrders ?? [], (order) => order.id);
    return countLineUsage(
      orders.filter((order) => order.id !== orderId),
      vehicleId,
      orders.find((order) => order.id === orderId)?.lines,
    );
  }, [cachedOrders, vehicleOrders, orderId, vehicleId]);

  const entries = useMemo(
    () =>
      searchPickerEntries({ services, service_packages, items }, usage, kind, deferredQuery, limit),
    [services, service_packages, items, usage, kind, deferredQuery, limit],
  );

  function showMoreEntries(): void {
    if (entries.length === limit) setLimit(limit + PICKER_PAGE_SIZE);
  }

  return { entries, usage, showMoreEntries };
}

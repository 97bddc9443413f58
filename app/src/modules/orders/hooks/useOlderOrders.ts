import { addDays, getDayStart } from '@domkrat/core/common/localTime';
import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { CACHE_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import { useMemo, useState } from 'react';
import { useServerList } from '../../../api/useServerQuery';
import { useDebouncedText } from '../../../common/useDebouncedText';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useTable } from '../../../sync/useCache';
import { buildSearchParameters, type StatusFilter } from '../model/orderList';
import { buildListOrdersRequest } from '../services/orderRequests';

export interface OlderOrders {
  rows: OrderSummary[] | undefined;
  state: 'complete' | 'loading' | 'failed' | 'too_broad';
  /** Requests the first page, the next page or the page that failed. */
  loadMore: () => void;
}

/**
 * Reads the finished orders that have left the cached set. Nothing is requested until `isNeeded`
 * is true or `loadMore` is called.
 */
export function useOlderOrders(
  filter: StatusFilter | 'own',
  query: string,
  isNeeded: boolean,
): OlderOrders {
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const firstCachedDate = addDays(useToday(), 1 - CACHE_RETENTION_DAYS);
  const closed_before = getDayStart(firstCachedDate, useOrganisation().time_zone).toISOString();
  const [isRequested, setIsRequested] = useState(false);

  const debouncedQuery = useDebouncedText(query);
  const search = useMemo(
    () => buildSearchParameters(debouncedQuery, { clients, vehicles }),
    [debouncedQuery, clients, vehicles],
  );

  const status = filter === 'closed' || filter === 'cancelled' ? filter : undefined;
  const hasOlderOrders = filter === 'all' || status !== undefined;
  const searchParameters = typeof search === 'object' ? search : undefined;
  const isEnabled = hasOlderOrders && searchParameters !== undefined && (isNeeded || isRequested);
  const list = useServerList(
    buildListOrdersRequest({ ...searchParameters, status, closed_before }),
    { enabled: isEnabled },
  );

  function getState(): OlderOrders['state'] {
    if (!isEnabled) return hasOlderOrders && search === 'too_broad' ? 'too_broad' : 'complete';
    if (list.error) return 'failed';
    return !list.rows || list.hasNextPage ? 'loading' : 'complete';
  }

  function loadMore(): void {
    setIsRequested(true);
    if (isEnabled && list.error) {
      void list.refetch();
    } else if (isEnabled) {
      list.loadNextPage();
    }
  }

  return { rows: isEnabled ? list.rows : undefined, state: getState(), loadMore };
}

import type { Item } from '@domkrat/core/stock/schemas';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRows } from '../../../sync/useCache';
import {
  countArchivedItems,
  countLowStockItems,
  filterItems,
  type StockFilter,
} from '../model/stockSelectors';

interface StockSearch {
  visibleItems: Item[];
  /** This flag and the counts ignore the filter and the query. */
  hasItems: boolean;
  activeCount: number;
  lowStockCount: number;
  query: string;
  setQuery: (query: string) => void;
}

export function useStockSearch(filter: StockFilter): StockSearch {
  const items = useRows('items');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const visibleItems = useMemo(
    () => filterItems(items, filter, deferredQuery),
    [items, filter, deferredQuery],
  );
  const lowStockCount = countLowStockItems(items);
  const activeCount = items.length - countArchivedItems(items);

  return { visibleItems, hasItems: items.length > 0, activeCount, lowStockCount, query, setQuery };
}

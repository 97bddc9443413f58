import type { Item } from '@domkrat/core/stock/schemas';
import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRows } from '../../../sync/useCache';
import { searchItems } from '../model/itemSearch';
import { useStocktakeDraft } from './useStocktakeDraft';

type CountFilter = 'all' | 'counted';

interface CountSearch {
  visibleItems: Item[];
  isSearching: boolean;
  filter: CountFilter;
  setFilter: (filter: CountFilter) => void;
  query: string;
  setQuery: (query: string) => void;
}

/** Selects the items that the stocktake draft lists. */
export function useCountSearch(): CountSearch {
  const items = useRows('items');
  const countsByItemId = useStore(useStocktakeDraft().store, (state) => state.countsByItemId);
  const [filter, setFilter] = useState<CountFilter>('all');
  const [query, setQuery] = useState('');

  const deferredQuery = useDeferredValue(query);
  const matchingItems = useMemo(() => searchItems(items, deferredQuery), [items, deferredQuery]);
  const visibleItems =
    filter === 'all' ? matchingItems : matchingItems.filter(({ id }) => id in countsByItemId);

  return { visibleItems, isSearching: deferredQuery !== '', filter, setFilter, query, setQuery };
}

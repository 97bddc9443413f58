import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import type { Item } from '@domkrat/core/stock/schemas';
import {
  diffRows,
  memoizeIncrementally,
  type PreviousCall,
} from '../../common/memoizeIncrementally';
import { findSortedIndex, sortByName } from '../../common/sortByName';

interface SearchIndex {
  sortedItems: Item[];
  searchKeys: string[];
}

export const getItemSearchKey = memoizeWeakly(({ name, sku, barcode, manufacturer }: Item) =>
  buildSearchKey([name, sku, barcode, manufacturer]),
);

function isActive(item: Item): boolean {
  return !item.archived;
}

function buildIndex(items: readonly Item[]): SearchIndex {
  const sortedItems = sortByName(items);
  return { sortedItems, searchKeys: sortedItems.map(getItemSearchKey) };
}

function updateActiveIndex(
  items: readonly Item[],
  previous?: PreviousCall<readonly Item[], SearchIndex>,
): SearchIndex {
  const changes = previous && diffRows(previous.source, items);
  if (!changes) {
    return buildIndex(items.filter(isActive));
  }

  const sortedItems = previous.result.sortedItems.slice();
  const searchKeys = previous.result.searchKeys.slice();
  for (const item of changes.removedRows.filter(isActive)) {
    const index = sortedItems.indexOf(item);
    sortedItems.splice(index, 1);
    searchKeys.splice(index, 1);
  }
  for (const item of changes.addedRows.filter(isActive)) {
    const index = findSortedIndex(sortedItems, item);
    sortedItems.splice(index, 0, item);
    searchKeys.splice(index, 0, getItemSearchKey(item));
  }
  return { sortedItems, searchKeys };
}

const getActiveIndex = memoizeIncrementally(updateActiveIndex);

const getArchivedIndex = memoizeWeakly((items: readonly Item[]) =>
  buildIndex(items.filter((item) => item.archived)),
);

function searchIndex({ sortedItems, searchKeys }: SearchIndex, query: string): Item[] {
  if (query === '') {
    return sortedItems.slice();
  }

  const matchesQuery = createQueryMatcher(query);
  return sortedItems.filter((_item, index) => matchesQuery(searchKeys[index] ?? ''));
}

/**
 * Returns the items outside the archive, sorted by name, that have `query` in their name, SKU,
 * barcode or manufacturer. The index of the previous call is updated with the changed items.
 */
export function searchItems(items: readonly Item[], query: string): Item[] {
  return searchIndex(getActiveIndex(items), query);
}

export function searchArchivedItems(items: readonly Item[], query: string): Item[] {
  return searchIndex(getArchivedIndex(items), query);
}

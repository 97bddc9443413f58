import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import type { Item } from '@domkrat/core/stock/schemas';
import { sortByName } from '../../common/sortByName';

interface SearchIndex {
  sortedItems: Item[];
  searchKeys: string[];
}

const getItemSearchKey = memoizeWeakly(({ name, sku, barcode, manufacturer }: Item) =>
  buildSearchKey([name, sku, barcode, manufacturer]),
);

function buildIndex(items: readonly Item[]): SearchIndex {
  const sortedItems = sortByName(items);
  return { sortedItems, searchKeys: sortedItems.map(getItemSearchKey) };
}

const getActiveIndex = memoizeWeakly((items: readonly Item[]) =>
  buildIndex(items.filter((item) => !item.archived)),
);

const getArchivedIndex = memoizeWeakly((items: readonly Item[]) =>
  buildIndex(items.filter((item) => item.archived)),
);

function searchIndex({ sortedItems, searchKeys }: SearchIndex, query: string): Item[] {
  const matchesQuery = createQueryMatcher(query);
  return sortedItems.filter((_item, index) => matchesQuery(searchKeys[index] ?? ''));
}

/**
 * Returns the items outside the archive, sorted by name, that have `query` in their name, SKU,
 * barcode or manufacturer. The index is reused for as long as `items` is the same array.
 */
export function searchItems(items: readonly Item[], query: string): Item[] {
  return searchIndex(getActiveIndex(items), query);
}

export function searchArchivedItems(items: readonly Item[], query: string): Item[] {
  return searchIndex(getArchivedIndex(items), query);
}

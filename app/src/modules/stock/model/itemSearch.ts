import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import type { Item } from '@domkrat/core/stock/schemas';
import {
  diffRows,
  createIncrementalSelector,
  type PreviousCall,
} from '../../../common/createIncrementalSelector';
import { findSortedIndex, sortByNameInSteps } from '../../../common/sortByName';
import { mapInSteps, runSteps, type Steps } from '../../../common/steps';

/** A shorter text matches most of the catalogue while it is being typed. */
const MIN_SKU_LENGTH = 4;

interface SearchIndex {
  sortedItems: Item[];
  searchKeys: string[];
}

export const getItemSearchKey = memoizeByReference((item: Item) =>
  buildSearchKey([item.name, item.sku, item.barcode, item.manufacturer, ...item.alternative_skus]),
);

function isActive(item: Item): boolean {
  return !item.archived;
}

function* buildIndex(items: readonly Item[]): Steps<SearchIndex> {
  const sortedItems = yield* sortByNameInSteps(items);
  return { sortedItems, searchKeys: yield* mapInSteps(sortedItems, getItemSearchKey) };
}

function buildActiveIndex(items: readonly Item[]): Steps<SearchIndex> {
  return buildIndex(items.filter(isActive));
}

function updateActiveIndex(
  items: readonly Item[],
  previous: PreviousCall<readonly Item[], SearchIndex>,
): SearchIndex | null {
  const changes = diffRows(previous.source, items);
  if (!changes) {
    return null;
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

/** Incremental: a full build of 60,000 items takes about 300 ms; an edit's target is 40 ms. */
export const getActiveItemIndexInSteps = createIncrementalSelector(
  buildActiveIndex,
  updateActiveIndex,
);

const getArchivedIndex = memoizeByReference((items: readonly Item[]) =>
  runSteps(buildIndex(items.filter((item) => item.archived))),
);

function searchIndex({ sortedItems, searchKeys }: SearchIndex, query: string): Item[] {
  if (query === '') {
    return sortedItems.slice();
  }

  const matchesQuery = createQueryMatcher(query);
  return sortedItems.filter((_item, index) => matchesQuery(searchKeys[index] ?? ''));
}

/**
 * Returns the items outside the archive, sorted by name, that have `query` in their name, SKUs,
 * barcode or manufacturer. The index of the previous call is updated with the changed items.
 */
export function searchItems(items: readonly Item[], query: string): Item[] {
  return searchIndex(runSteps(getActiveItemIndexInSteps(items)), query);
}

export function searchArchivedItems(items: readonly Item[], query: string): Item[] {
  return searchIndex(getArchivedIndex(items), query);
}

/** Returns the items outside the archive that have exactly this article, in any spelling. */
export function listItemsWithSku(items: readonly Item[], sku: string): Item[] {
  const key = buildSearchKey([sku]);
  if (key.length < MIN_SKU_LENGTH) {
    return [];
  }

  return searchItems(items, sku).filter((item) =>
    [item.sku, ...item.alternative_skus].some((itemSku) => buildSearchKey([itemSku]) === key),
  );
}

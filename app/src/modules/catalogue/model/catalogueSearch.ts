import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { sortByName } from '../../../common/sortByName';

const getSearchKey = memoizeByReference(({ name }: { name: string }) => buildSearchKey([name]));

/** Returns the services or packages whose name matches `query`, in alphabetical order. */
export function searchCatalogue<Entry extends { name: string }>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const matchesQuery = createQueryMatcher(query);
  return sortByName(entries).filter((entry) => matchesQuery(getSearchKey(entry)));
}

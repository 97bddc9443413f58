import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import type { Doc } from '@domkrat/core/knowledge/schemas';
import { sortBy, uniq } from 'es-toolkit';
import { DEFAULT_SECTION_TITLE } from './docLabels';

const getSearchKey = memoizeByReference((doc: Doc) =>
  buildSearchKey([doc.title, doc.section, doc.body]),
);

export function getSectionTitle({ section }: Pick<Doc, 'section'>): string {
  return section || DEFAULT_SECTION_TITLE;
}

/** Searches titles, sections and text. The result is ordered by section, then by title. */
export function searchDocs(docs: readonly Doc[], query: string): Doc[] {
  const matchesQuery = createQueryMatcher(query);
  const matchingDocs = query === '' ? docs : docs.filter((doc) => matchesQuery(getSearchKey(doc)));

  return sortBy(matchingDocs, [getSectionTitle, (doc) => doc.title.toLowerCase()]);
}

export function listSections(docs: readonly Doc[]): string[] {
  return uniq(docs.map((doc) => doc.section))
    .filter((section) => section !== '')
    .sort();
}

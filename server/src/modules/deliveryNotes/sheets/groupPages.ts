import { getCell } from './findHeaders';
import { readTitle } from './readTitle';
import type { NotePage } from './splitPages';

export type NotePages = [NotePage, ...NotePage[]];

function isContinuation(pages: NotePages, page: NotePage): boolean {
  const previousPage = pages.at(-1) ?? pages[0];
  const [firstRow] = page.lineRows;
  const firstLineNumber =
    firstRow && parseInt(String(getCell(firstRow, page.columns, 'lineNumber')), 10);
  // The footer of a page can repeat the document's number.
  const { number } = readTitle(page.headingRows);

  if (previousPage.isClosed || (number && number !== readTitle(pages[0].headingRows).number)) {
    return false;
  }
  if (firstLineNumber) {
    return firstLineNumber > 1;
  }
  return !page.isFirstOnSheet && !(number && previousPage.totalRows.length > 0);
}

/** Returns the pages of each document. */
export function groupPages(pages: readonly NotePage[]): NotePages[] {
  const documents: NotePages[] = [];

  for (const page of pages) {
    const currentPages = documents.at(-1);
    if (currentPages && isContinuation(currentPages, page)) {
      currentPages.push(page);
    } else {
      documents.push([page]);
    }
  }
  return documents.filter((document) => document.some(({ lineRows }) => lineRows.length > 0));
}

import type { SyncPage } from '@domkrat/core/sync/schemas';
import { getCacheKey, type CacheLocation } from './cacheStorage';
import { readJsonValues, removeKeys, removeKeysByPrefix, writeEntries } from './keyValueStorage';
import { unpackPage } from './unpackPage';

// Each page is stored under the cursor that requested it until the cache holds the whole pull. The
// pages let an interrupted pull resume and an interrupted write of the cache be repeated.

/** A null `cursor` names the first page of a full sync. */
function getPageKey({ employeeId }: CacheLocation, cursor: string | null): string {
  return getCacheKey(employeeId, `page:${cursor ?? 'first'}`);
}

async function readPage(
  location: CacheLocation,
  cursor: string | null,
): Promise<SyncPage | undefined> {
  const [page] = await readJsonValues<SyncPage>(location.storage, [getPageKey(location, cursor)]);
  return page && unpackPage(page);
}

export function writePage(
  location: CacheLocation,
  requestedCursor: string | null,
  page: SyncPage,
): Promise<void> {
  const key = getPageKey(location, page.reset_required ? null : requestedCursor);
  return writeEntries(location.storage, [[key, JSON.stringify(page)]]);
}

async function readPull(location: CacheLocation, cursor: string | null): Promise<SyncPage[]> {
  const pages: SyncPage[] = [];
  let page = await readPage(location, cursor);

  while (page) {
    pages.push(page);
    page = page.has_more ? await readPage(location, page.cursor) : undefined;
  }
  return pages;
}

export function isPullComplete(pages: readonly SyncPage[]): boolean {
  return pages.at(-1)?.has_more === false;
}

/**
 * Returns the stored pages of a full sync, or else those that follow `cursor`. A complete pull of
 * changes precedes an incomplete full sync, because the cache holds only a part of those changes.
 */
export async function readPages(
  location: CacheLocation,
  cursor: string | null,
): Promise<SyncPage[]> {
  const fullSyncPages = await readPull(location, null);
  if (cursor === null || isPullComplete(fullSyncPages)) {
    return fullSyncPages;
  }

  const changePages = await readPull(location, cursor);
  return fullSyncPages.length === 0 || isPullComplete(changePages) ? changePages : fullSyncPages;
}

/** Deletes `pages`, the pull that started at `cursor`. */
export async function removePages(
  location: CacheLocation,
  cursor: string | null,
  pages: readonly SyncPage[],
): Promise<void> {
  const isFullSync = pages[0]?.reset_required;
  await removeKeys(location.storage, [getPageKey(location, isFullSync ? null : cursor)]);

  // Most pulls are one page of changes, and need no listing of all keys.
  if (isFullSync || pages.length > 1) {
    await removeKeysByPrefix(location.storage, getPageKey(location, ''));
  }
}

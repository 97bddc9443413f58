import { sumBy } from 'es-toolkit';
import type { SyncState } from './syncState';

/** Returns the received part of a full sync, from 0 to 1, or null when none is in progress. */
export function calculateSyncProgress({ receivedPages }: SyncState): number | null {
  const totalRowCount = receivedPages[0]?.total_row_count;
  if (!totalRowCount) {
    return null;
  }

  const rowLists = receivedPages.flatMap((page) => Object.values<unknown[]>(page.changes));
  return Math.min(sumBy(rowLists, (rows) => rows.length) / totalRowCount, 1);
}

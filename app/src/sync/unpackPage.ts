import { unpackRows } from '@domkrat/core/sync/packedRows';
import type { SyncPage } from '@domkrat/core/sync/schemas';
import { mapValues } from 'es-toolkit';

/** Returns the page with its rows in `changes`, in whichever format they were sent. */
export function unpackPage({ packed_changes, ...page }: SyncPage): SyncPage {
  if (!packed_changes) {
    return page;
  }

  const changes = mapValues(packed_changes, (batches) => batches.flatMap(unpackRows));
  return { ...page, changes };
}

import type { ImportEntityType } from '@domkrat/core/imports/fields';
import { useRows } from '../../../sync/useCache';

/** Counts the records that are not archived. Past orders are not cached, so their count is 0. */
export function useRecordCount(entityType: ImportEntityType): number {
  const rowsByType: Record<ImportEntityType, readonly { archived: boolean }[]> = {
    items: useRows('items'),
    services: useRows('services'),
    clients: useRows('clients'),
    suppliers: useRows('suppliers'),
    orders: [],
  };

  return rowsByType[entityType].filter(({ archived }) => !archived).length;
}

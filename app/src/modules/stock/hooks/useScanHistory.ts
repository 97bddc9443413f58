import type { Item } from '@domkrat/core/stock/schemas';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTable } from '../../../sync/useCache';

const MAX_HISTORY_LENGTH = 20;

interface ScanHistory {
  /** Newest first, without repeats. */
  scannedItems: Item[];
  recordScan: (item: Item) => void;
}

export function useScanHistory(): ScanHistory {
  const items = useTable('items');
  const [scannedIds, setScannedIds] = useState<string[]>([]);
  const scannedItems = compact(scannedIds.map((id) => items.get(id)));

  function recordScan({ id }: Item): void {
    setScannedIds((ids) => uniq([id, ...ids]).slice(0, MAX_HISTORY_LENGTH));
  }

  return { scannedItems, recordScan };
}

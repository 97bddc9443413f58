import { useEffect } from 'react';
import { useRepairedPayload } from '../../../sync/useRepairedPayload';
import { convertToDraftCount } from '../model/draftCounts';
import {
  adjustmentOperation,
  postStocktakeOperation,
  writeOffOperation,
} from '../services/stockOperations';
import { useStocktakeDraft } from './useStocktakeDraft';

interface RepairedAdjustment {
  kind: 'write_off' | 'adjustment';
  values: { sign: 1 | -1; qty: number; comment: string };
}

/** Returns the rejected write-off or adjustment under repair. */
export function useRepairedAdjustment(): RepairedAdjustment | undefined {
  const writeOff = useRepairedPayload(writeOffOperation);
  const adjustment = useRepairedPayload(adjustmentOperation);
  const payload = writeOff ?? adjustment;
  if (!payload) {
    return undefined;
  }

  const { qty, comment } = payload;
  return {
    kind: writeOff ? 'write_off' : 'adjustment',
    values: { sign: writeOff || qty < 0 ? -1 : 1, qty: Math.abs(qty), comment },
  };
}

/** Returns the counts of the rejected stocktake under repair to the draft. */
export function useRepairedStocktake(): void {
  const { restoreCounts } = useStocktakeDraft();
  const stocktake = useRepairedPayload(postStocktakeOperation);

  useEffect(() => {
    if (stocktake) void restoreCounts(stocktake.lines.map(convertToDraftCount));
  }, [restoreCounts, stocktake]);
}

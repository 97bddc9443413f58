import type { Offer } from '@domkrat/core/recommendations/schemas';
import { useRepairedPayload } from '../../../sync/useRepairedPayload';
import { recommendFindingOperation, updateCheckOperation } from '../services/checkOperations';

interface CheckRepair {
  hasFields: boolean;
  offer: Offer | undefined;
}

/** Tells a check's row which sheet to open for the rejected edit under repair. */
export function useCheckRepair(checkId: string): CheckRepair {
  const patch = useRepairedPayload(updateCheckOperation);
  const recommendation = useRepairedPayload(recommendFindingOperation);

  return {
    hasFields: patch?.id === checkId,
    offer: recommendation?.id === checkId ? recommendation.offer : undefined,
  };
}

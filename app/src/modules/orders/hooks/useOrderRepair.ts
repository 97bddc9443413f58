import { DISCOUNT_FIELDS } from '@domkrat/core/orders/discounts';
import { useRepairedPayload } from '../../../sync/useRepairedPayload';
import {
  addLinesOperation,
  incrementLineOperation,
  roundTotalOperation,
  updateAllLinesOperation,
  updateLineOperation,
} from '../services/lineOperations';
import { attachCodeOperation, setExemptionOperation } from '../services/markingOperations';
import { updateOrderOperation } from '../services/orderOperations';

type DiscountValues =
  | { mode: 'percent'; discount_pct: number }
  | { mode: 'round'; target_total: number }
  | { mode: 'split' };

interface OrderRepair {
  lineId: string | undefined;
  markedLineId: string | undefined;
  hasNotes: boolean;
  discountValues: DiscountValues | undefined;
}

function useRepairedDiscount(): DiscountValues | undefined {
  const discount_pct = useRepairedPayload(updateAllLinesOperation)?.changed_fields.discount_pct;
  const target_total = useRepairedPayload(roundTotalOperation)?.target_total;
  const orderFields = useRepairedPayload(updateOrderOperation)?.changed_fields ?? {};

  if (discount_pct !== undefined) return { mode: 'percent', discount_pct };
  if (target_total !== undefined) return { mode: 'round', target_total };
  return DISCOUNT_FIELDS.some((field) => field in orderFields) ? { mode: 'split' } : undefined;
}

/** Tells the order card which sheet to open for the rejected edit under repair. */
export function useOrderRepair(): OrderRepair {
  const orderPatch = useRepairedPayload(updateOrderOperation);
  const linePatch = useRepairedPayload(updateLineOperation);
  const addedLines = useRepairedPayload(addLinesOperation)?.lines;
  const increment = useRepairedPayload(incrementLineOperation);
  const markingCode = useRepairedPayload(attachCodeOperation);
  const exemption = useRepairedPayload(setExemptionOperation);

  return {
    lineId: addedLines?.length === 1 ? addedLines[0]?.id : (linePatch ?? increment)?.lineId,
    markedLineId: (markingCode ?? exemption)?.lineId,
    hasNotes: orderPatch?.changed_fields.notes !== undefined,
    discountValues: useRepairedDiscount(),
  };
}

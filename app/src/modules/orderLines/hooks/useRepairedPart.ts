import { partFieldsSchema, type PartFields } from '@domkrat/core/parts/schemas';
import { omit, pick } from 'es-toolkit';
import { useHasPermission } from '../../../sync/useCache';
import { useRepairedPayload } from '../../../sync/useRepairedPayload';
import { addPartOperation, pricePartOperation } from '../services/partOperations';

/** Returns the line and the entered fields of the rejected part under repair. */
export function useRepairedPart(): { lineId: string; fields: PartFields } | undefined {
  const addedPart = useRepairedPayload(addPartOperation);
  const pricedPart = useRepairedPayload(pricePartOperation);
  const canPrice = useHasPermission('cost.view');

  const part = addedPart ? { ...addedPart, lineId: addedPart.id } : pricedPart;
  if (!part) {
    return undefined;
  }

  // Without `cost.view` the form hides the prices, and the server would reject them again.
  const fields = pick(part, partFieldsSchema.keyof().options);
  return {
    lineId: part.lineId,
    fields: canPrice ? fields : omit(fields, ['price', 'expected_cost']),
  };
}

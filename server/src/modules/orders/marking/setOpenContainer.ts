import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import type { OpenContainerInput } from '@domkrat/core/marking/schemas';
import type { WriteContext } from '../../../context';
import { ValidationError } from '../../../errors';
import { saveOpenContainer, setItemMarked } from '../../stock/itemMarking';
import { getItemRow } from '../../stock/queries';
import { assertCodeAcceptable } from './codeChecks';

/** Records the container from which an item is sold by measure. */
export async function setOpenContainer(
  context: WriteContext,
  itemId: string,
  input: OpenContainerInput,
): Promise<string> {
  const item = await getItemRow(context, itemId);

  if (input.marking_code !== null) {
    if (!isMeasuredUnit(item.unit)) {
      throw new ValidationError('item_not_measured', `Item ${item.id} has unit ${item.unit}`);
    }
    await assertCodeAcceptable(context, item, item, input.marking_code);
    await setItemMarked(context, item.id);
  }

  await saveOpenContainer(context, item, input);
  return item.id;
}

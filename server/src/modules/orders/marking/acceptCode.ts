import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import type { LineCodeInput } from '@domkrat/core/marking/schemas';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { WriteContext } from '../../../context';
import { saveOpenContainer, setItemMarked } from '../../stock/itemMarking';
import { getItemRow } from '../../stock/queries';
import { assertCodeAcceptable, assertMarkingApplicable } from './codeChecks';

/**
 * Checks a code that was scanned for `line` and updates the line's item: it becomes marked, and the
 * code of measured goods becomes its open container. The caller stores the code in the line.
 */
export async function acceptCode(
  context: WriteContext,
  line: OrderLine,
  scan: LineCodeInput,
): Promise<void> {
  const item = line.item_id ? await getItemRow(context, line.item_id) : undefined;
  assertMarkingApplicable(line);
  await assertCodeAcceptable(context, line, item, scan.marking_code);

  if (item) {
    await setItemMarked(context, item.id);
  }
  if (item && isMeasuredUnit(line.unit) && isMeasuredUnit(item.unit)) {
    await saveOpenContainer(context, item, scan);
  }
}

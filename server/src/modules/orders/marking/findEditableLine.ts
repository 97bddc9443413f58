import type { WriteContext } from '../../../context';
import { findRowById } from '../../../database/rowsById';
import { orderLines, type OrderLineRow } from '../../../database/schema/orders';
import { assertLineDeleted } from '../deleteLine';
import { assertOrderUnfinished } from '../orderChecks';
import { getOrderRow } from '../queries';

export interface LineParams {
  /** The id of the order. */
  id: string;
  line_id: string;
}

/** Returns undefined and adds a warning when another device has deleted the line. */
export async function findEditableLine(
  context: WriteContext,
  { id, line_id }: LineParams,
): Promise<OrderLineRow | undefined> {
  assertOrderUnfinished(await getOrderRow(context, id));

  const line = await findRowById(context, orderLines, line_id);
  if (line?.order_id === id) {
    return line;
  }

  await assertLineDeleted(context, id, line_id);
  context.warnings.push({ code: 'line_deleted', details: { line_id } });
  return undefined;
}

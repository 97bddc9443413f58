import { hasOtherMechanic } from '@domkrat/core/orders/mechanicShares';
import { isEqual } from 'es-toolkit';
import { assertPermission, type WriteContext } from '../../context';
import type { CostedLine, OrderLineRow } from '../../database/schema/orders';
import { isCataloguePrice } from '../catalogue/cataloguePrices';

/** A free-text line has no catalogue entry, so any price is its regular price. */
async function hasRegularPrice(
  context: WriteContext,
  { item_id, service_id, price }: CostedLine,
): Promise<boolean> {
  if (item_id) return isCataloguePrice(context, { item_id }, price);
  if (service_id) return isCataloguePrice(context, { service_id }, price);
  return true;
}

/** The author of the line's last assignment may correct it. */
function isTakenFromColleague(
  { employee }: WriteContext,
  line: CostedLine,
  previousLine: OrderLineRow,
): boolean {
  return (
    hasOtherMechanic(previousLine, employee.id) &&
    !isEqual(line.mechanic_shares, previousLine.mechanic_shares) &&
    previousLine.field_edits.mechanic_id?.employee_id !== employee.id
  );
}

/**
 * A discount, a price outside the catalogue and the reassignment of another employee's line need
 * `orders.manage`. `previousLine` is omitted for a new line.
 */
export async function assertLinePermitted(
  context: WriteContext,
  line: CostedLine,
  previousLine?: OrderLineRow,
): Promise<void> {
  if (line.expected_cost !== (previousLine?.expected_cost ?? null)) {
    assertPermission(context, 'cost.view');
  }
  if (context.permissions.has('orders.manage')) {
    return;
  }

  const isReassigned = !!previousLine && isTakenFromColleague(context, line, previousLine);
  const isDiscountChanged = line.discount_pct !== (previousLine?.discount_pct ?? 0);
  const isRepriced = line.price !== previousLine?.price && !(await hasRegularPrice(context, line));

  if (isReassigned || isDiscountChanged || isRepriced) {
    assertPermission(context, 'orders.manage');
  }
}

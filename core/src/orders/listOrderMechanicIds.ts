import { compact, uniq } from 'es-toolkit';
import { listMechanicShares, type Assignment } from './mechanicShares';

export interface AssignedOrder {
  mechanic_id?: string | null;
  lines: readonly Assignment[];
}

/** Returns the mechanics of the lines or, while no line has one, the order's own. */
export function listOrderMechanicIds(order: AssignedOrder): string[] {
  const shares = order.lines.flatMap(listMechanicShares);

  return shares.length > 0
    ? uniq(shares.map((share) => share.employee_id))
    : compact([order.mechanic_id]);
}

/** Returns null for an order with no mechanic or with several. */
export function findOnlyMechanicId(order: AssignedOrder): string | null {
  const [mechanicId = null, ...otherIds] = listOrderMechanicIds(order);

  return otherIds.length === 0 ? mechanicId : null;
}

import { compact, uniq } from 'es-toolkit';

interface Assignment {
  mechanic_id?: string | null;
}

export type AssignedOrder = Assignment & { lines: readonly Assignment[] };

/** Returns the mechanics of the lines or, while no line has one, the order's own. */
export function listOrderMechanicIds(order: AssignedOrder): string[] {
  const lineMechanicIds = uniq(compact(order.lines.map((line) => line.mechanic_id)));

  return lineMechanicIds.length > 0 ? lineMechanicIds : compact([order.mechanic_id]);
}

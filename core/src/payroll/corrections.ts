import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import { idSchema } from '../common/fieldSchemas';
import { dateRangeSchema } from '../finance/dateRanges';
import { mechanicSharesSchema } from '../orders/mechanicShares';
import { orderLineSchema, type OrderLine, type WorkOrder } from '../orders/schemas';

export const reassignLineSchema = z.object({
  mechanic_shares: mechanicSharesSchema,
  /** Also reassigns the order's other lines that have the same mechanics as this one. */
  includes_matching_lines: z.boolean().optional(),
});
export type ReassignLineInput = z.output<typeof reassignLineSchema>;

export const correctOrderPaySchema = z
  .object({ advisor_id: idSchema, is_mechanic_fault: z.boolean() })
  .partial();
export type CorrectOrderPayInput = z.output<typeof correctOrderPaySchema>;

export const unassignedLineQuerySchema = dateRangeSchema.safeExtend(pageQuerySchema.shape);
export type UnassignedLineQuery = z.output<typeof unassignedLineQuerySchema>;

export const unassignedLineSchema = orderLineSchema
  .pick({ id: true, order_id: true, kind: true, name: true, total: true })
  .extend({ order_number: z.number(), closed_at: z.string().nullable() })
  .meta({ id: 'UnassignedLine' });
export type UnassignedLine = z.output<typeof unassignedLineSchema>;

export const unassignedLineCountSchema = z.object({ line_count: z.number() });
export type UnassignedLineCount = z.output<typeof unassignedLineCountSchema>;

export function hasAccruedPay({ status, kind }: Pick<WorkOrder, 'status' | 'kind'>): boolean {
  return status === 'closed' && kind !== 'imported';
}

/**
 * Returns the other unreturned lines that have the mechanics of `line` and can take `shareCount`
 * shares. A goods line without a mechanic is omitted, because it follows the order's only mechanic.
 */
export function listMatchingLines<Line extends OrderLine>(
  lines: readonly Line[],
  line: Line,
  shareCount: number,
): Line[] {
  const includesGoods = shareCount <= 1 && line.mechanic_shares.length > 0;

  return lines.filter(
    ({ id, kind, qty, returned_qty, mechanic_shares }) =>
      id !== line.id &&
      returned_qty < qty &&
      (kind === 'service' || includesGoods) &&
      isEqual(mechanic_shares, line.mechanic_shares),
  );
}

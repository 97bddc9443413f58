import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { and, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../context';
import { matchAny, matchTenant } from './conditions';
import { workOrders } from './schema/orders';

const { total, points_spent, returned_amount, written_off_amount, paid } = workOrders;

/** The SQL form of `calculateAmountDue`. */
export const ORDER_AMOUNT_DUE =
  sql`(${total} - ${points_spent}::bigint * ${KOPECKS_PER_ROUBLE} - ${returned_amount} - ${written_off_amount} - ${paid})`.mapWith(
    Number,
  );

/** An opening debt is older than any handover, and an unfinished order comes last. */
export const OLDEST_DEBT_FIRST = [
  ne(workOrders.kind, 'imported'),
  workOrders.closed_at,
  workOrders.number,
];

/** The null check lets the partial index on `import_key` be used. */
export function matchImportKeys(
  context: TenantContext,
  importKeys: readonly string[],
): SQL | undefined {
  return and(
    matchTenant(context, workOrders),
    isNotNull(workOrders.import_key),
    matchAny(workOrders.import_key, importKeys),
  );
}

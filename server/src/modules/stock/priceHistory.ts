import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { PriceChange } from '@domkrat/core/stock/schemas';
import { and, eq } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { createPagination } from '../../database/pagination';
import { priceChanges } from '../../database/schema/stock';
import { getItemRow } from './queries';

export type NewPriceChange = Pick<PriceChange, 'item_id' | 'price' | 'at'>;

export function recordPriceChanges(
  context: TenantWriteContext,
  changes: readonly NewPriceChange[],
): Promise<void> {
  const rows = changes.map((change) => ({ ...change, created_by: context.employee?.id }));

  return insertRows(context, priceChanges, rows);
}

export async function listPriceChanges(
  context: TenantContext,
  itemId: string,
  query: PageQuery,
): Promise<ListResponse<PriceChange>> {
  const item = await getItemRow(context, itemId);
  const pagination = createPagination(query, priceChanges.at, priceChanges.sequence);

  const rows = await context.database
    .select()
    .from(priceChanges)
    .where(
      and(
        matchTenant(context, priceChanges),
        eq(priceChanges.item_id, item.id),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(rows);
}

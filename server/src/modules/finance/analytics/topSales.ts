import type { TopSale, TopSalesQuery } from '@domkrat/core/finance/analyticsSchemas';
import { and, desc, eq, gt, isNotNull, notInArray, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { EmployeeContext } from '../../../context';
import { matchTenant, sumValues } from '../../../database/conditions';
import { catalogueServices } from '../../../database/schema/catalogue';
import { workOrders } from '../../../database/schema/orders';
import { saleEntries } from '../../../database/schema/payments';
import { items } from '../../../database/schema/stock';
import { matchDateRange } from '../rangeConditions';

const TOP_SALE_COUNT = 5;

/** Ranks by margin. Without `cost.view` it ranks by amount, since a margin reveals a cost. */
export async function listTopSales(
  context: EmployeeContext,
  query: TopSalesQuery,
): Promise<TopSale[]> {
  const canViewCost = context.permissions.has('cost.view');
  const rankField = canViewCost ? 'margin' : 'amount';
  const { item_id, service_id, name, qty, amount, cost } = saleEntries;
  const catalogueId = sql<string | null>`coalesce(${item_id}, ${service_id})`;
  const freeTextName = sql`case when ${catalogueId} is null then ${name} end`;

  // Warranty rework is not sold, but the cost of its parts lowers the margin.
  const warrantyOrderIds = context.database
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(and(matchTenant(context, workOrders), isNotNull(workOrders.original_order_id)));
  const soldQty = sumValues(qty, notInArray(saleEntries.order_id, warrantyOrderIds));

  const top = context.database
    .select({
      catalogue_id: catalogueId.as('catalogue_id'),
      free_text_name: freeTextName.as('free_text_name'),
      qty: soldQty.as('sold_qty'),
      amount: sumValues(amount).as('sold_amount'),
      margin: sumValues(sql`${amount} - ${cost}`).as('margin'),
    })
    .from(saleEntries)
    .where(and(matchDateRange(context, saleEntries, query), eq(saleEntries.kind, query.kind)))
    .groupBy(catalogueId, freeTextName)
    .having(gt(soldQty, 0))
    .orderBy((fields) => [desc(fields[rankField]), catalogueId, freeTextName])
    .limit(TOP_SALE_COUNT)
    .as('top_sales');

  const rows = await context.database
    .select({
      catalogue_id: top.catalogue_id,
      name: sql<string>`coalesce(${items.name}, ${catalogueServices.name}, ${top.free_text_name})`,
      qty: top.qty,
      unit: items.unit,
      amount: top.amount,
      margin: top.margin,
    })
    .from(top)
    .leftJoin(items, and(matchTenant(context, items), eq(items.id, top.catalogue_id)))
    .leftJoin(
      catalogueServices,
      and(matchTenant(context, catalogueServices), eq(catalogueServices.id, top.catalogue_id)),
    )
    .orderBy((fields) => [desc(top[rankField]), fields.name]);

  return canViewCost ? rows : rows.map((row) => omit(row, ['margin']));
}

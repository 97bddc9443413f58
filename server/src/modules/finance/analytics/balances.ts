import type { Balances } from '@domkrat/core/finance/analyticsSchemas';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { sum } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchReference, matchTenant, sumValues } from '../../../database/conditions';
import { ORDER_AMOUNT_DUE } from '../../../database/orderConditions';
import { workOrders } from '../../../database/schema/orders';
import { instalmentPlans } from '../../../database/schema/payments';
import { stockLots } from '../../../database/schema/stockLots';
import { suppliers } from '../../../database/schema/suppliers';
import { getAggregateRow } from './aggregates';

/** A closed order with an amount due always has an open plan, so only those orders are read. */
export async function sumDebtsByClient(
  context: TenantContext,
): Promise<Map<string | null, number>> {
  const rows = await context.database
    .select({ clientId: workOrders.client_id, debt: sumValues(ORDER_AMOUNT_DUE) })
    .from(instalmentPlans)
    .innerJoin(workOrders, matchReference(instalmentPlans, instalmentPlans.order_id, workOrders))
    .where(
      and(
        matchTenant(context, instalmentPlans),
        ne(instalmentPlans.status, 'closed'),
        eq(workOrders.status, 'closed'),
      ),
    )
    .groupBy(workOrders.client_id);
  return new Map(rows.map(({ clientId, debt }) => [clientId, debt]));
}

/** An overpayment to one supplier does not reduce the debt to another. */
async function sumSupplierDebt(context: TenantContext): Promise<number> {
  const { debt } = await getAggregateRow(
    context.database
      .select({ debt: sumValues(suppliers.debt) })
      .from(suppliers)
      .where(and(matchTenant(context, suppliers), gt(suppliers.debt, 0))),
  );
  return debt;
}

async function sumStockValue(context: TenantContext): Promise<number> {
  const { value } = await getAggregateRow(
    context.database
      .select({ value: sumValues(stockLots.remaining_value) })
      .from(stockLots)
      .where(and(matchTenant(context, stockLots), sql`${stockLots.remaining_qty} > 0`)),
  );
  return value;
}

export async function getBalances(context: TenantContext): Promise<Balances> {
  return {
    client_debt: sum([...(await sumDebtsByClient(context)).values()]),
    supplier_debt: await sumSupplierDebt(context),
    stock_value: await sumStockValue(context),
  };
}

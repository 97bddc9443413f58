import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { Stocktake, StocktakeSummary } from '@domkrat/core/stock/stocktakeSchemas';
import {
  calculateStocktakeTotals,
  type CountDifference,
} from '@domkrat/core/stock/stocktakeTotals';
import { and, eq } from 'drizzle-orm';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchAny, matchTenant, sumValues } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { getRowById } from '../../database/rowsById';
import {
  stockMovements,
  stocktakeLines,
  stocktakes,
  type StocktakeRow,
} from '../../database/schema/stock';
import { redactCost } from './redactCost';

interface LineDifference extends CountDifference {
  stocktake_id: string | null;
  item_id: string;
}

function listDifferences(context: TenantContext, ids: string[]): Promise<LineDifference[]> {
  const { ref_id, item_id, value, qty, source } = stockMovements;

  return context.database
    .select({
      stocktake_id: ref_id,
      item_id,
      difference_qty: sumValues(qty),
      difference_amount: sumValues(value),
    })
    .from(stockMovements)
    .where(
      and(matchTenant(context, stockMovements), eq(source, 'stocktake'), matchAny(ref_id, ids)),
    )
    .groupBy(ref_id, item_id);
}

function buildSummary(
  context: EmployeeContext,
  stocktake: StocktakeRow,
  differences: readonly LineDifference[],
): StocktakeSummary {
  const totals = calculateStocktakeTotals(
    differences.filter(({ stocktake_id }) => stocktake_id === stocktake.id),
    { canViewCost: context.permissions.has('cost.view') },
  );
  return { ...stocktake, ...totals };
}

export async function listStocktakes(
  context: EmployeeContext,
  query: PageQuery,
): Promise<ListResponse<StocktakeSummary>> {
  const pagination = createPagination(query, stocktakes.number, stocktakes.id);
  const rows = await context.database
    .select()
    .from(stocktakes)
    .where(and(matchTenant(context, stocktakes), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  const stocktakeIds = rows.map(({ id }) => id);
  const differences = await listDifferences(context, stocktakeIds);
  return pagination.buildPage(rows.map((row) => buildSummary(context, row, differences)));
}

export async function getStocktake(context: EmployeeContext, id: string): Promise<Stocktake> {
  const stocktake = await getRowById(context, stocktakes, id);
  const lines = await context.database
    .select()
    .from(stocktakeLines)
    .where(and(matchTenant(context, stocktakeLines), eq(stocktakeLines.stocktake_id, id)))
    .orderBy(stocktakeLines.sequence);
  const differences = await listDifferences(context, [id]);
  const differencesByItemId = new Map(differences.map((row) => [row.item_id, row]));

  return {
    ...buildSummary(context, stocktake, differences),
    lines: lines.map((line) => {
      const { difference_qty = 0, difference_amount = 0 } =
        differencesByItemId.get(line.item_id) ?? {};
      return redactCost(context, { ...line, difference_qty, difference_amount });
    }),
  };
}

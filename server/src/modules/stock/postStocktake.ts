import { randomUUID } from 'node:crypto';
import { subtractQuantity } from '@domkrat/core/common/quantity';
import type { CountInput, PostStocktakeInput } from '@domkrat/core/stock/stocktakeSchemas';
import { calculateExpectedQty } from '@domkrat/core/stock/stocktakeTotals';
import { max, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { TenantContext, WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { selectInstant } from '../../database/opaqueValues';
import { stockMovements, stocktakeLines, stocktakes } from '../../database/schema/stock';
import { sumAwaitedQuantities } from './awaitedQuantities';
import type { StockMovementInput } from './insertMovements';
import { getItemBalance, loadItemBalances } from './itemBalances';
import { recordStockMovements } from './recordStockMovements';
import { resolveStockTime } from './stockTime';

const BATCH_SIZE = 500;

async function getNextNumber(context: WriteContext): Promise<number> {
  const [row] = await context.database
    .select({ lastNumber: max(stocktakes.number) })
    .from(stocktakes)
    .where(matchTenant(context, stocktakes));

  return (row?.lastNumber ?? 0) + 1;
}

/** Returns, by item id, the sum of the movements that are dated between the item's count and now. */
async function sumLaterMovements(
  context: TenantContext,
  counts: readonly Required<CountInput>[],
): Promise<Map<string, number>> {
  const { rows } = await context.database.execute<{ item_id: string; qty: string }>(sql`
    select counts.item_id, (
      select coalesce(sum(${stockMovements.qty}), 0) from ${stockMovements}
      where ${matchTenant(context, stockMovements)}
        and ${stockMovements.item_id} = counts.item_id
        and ${stockMovements.at} > counts.counted_at
        and ${stockMovements.at} <= ${selectInstant(context.now)}
    ) as qty
    from json_to_recordset(${JSON.stringify(counts)}) as counts(item_id uuid, counted_at timestamptz)
  `);

  return new Map(rows.map(({ item_id, qty }) => [item_id, Number(qty)]));
}

async function postCounts(
  context: WriteContext,
  stocktakeId: string,
  counts: readonly CountInput[],
): Promise<{ skippedCount: number }> {
  const itemIds = counts.map(({ item_id }) => item_id);
  const balances = await loadItemBalances(context, itemIds);

  const lines = counts.map((count) => {
    const { cost, created_at, last_counted_at } = getItemBalance(balances, count.item_id);
    const counted_at = resolveStockTime(context, count.counted_at, created_at);
    const is_skipped = last_counted_at !== null && counted_at < last_counted_at;
    return { ...count, counted_at, cost, is_skipped };
  });
  const postedLines = lines.filter((line) => !line.is_skipped);

  const laterQuantities = await sumLaterMovements(context, postedLines);
  const comparedLines = postedLines.map((line) => {
    const currentQty = getItemBalance(balances, line.item_id).qty;
    const recordedQty = subtractQuantity(currentQty, laterQuantities.get(line.item_id) ?? 0);
    return { ...line, recordedQty };
  });
  const shortLines = comparedLines.filter(({ recordedQty }) => recordedQty < 0);
  const awaitedQuantities = await sumAwaitedQuantities(context, shortLines);

  const adjustments = comparedLines.map((line): StockMovementInput => {
    const awaitedQty = awaitedQuantities.get(line.item_id) ?? 0;
    const expectedQty = calculateExpectedQty(line.recordedQty, awaitedQty);
    return {
      item_id: line.item_id,
      type: 'adjust',
      source: 'stocktake',
      origin_id: stocktakeId,
      ref_id: stocktakeId,
      qty: subtractQuantity(line.counted_qty, expectedQty),
      at: line.counted_at,
    };
  });

  await recordStockMovements(context, adjustments);
  await insertRows(
    context,
    stocktakeLines,
    lines.map((line) => ({ ...line, stocktake_id: stocktakeId })),
  );

  return { skippedCount: lines.length - postedLines.length };
}

/** Adjusts each counted item by its count minus its quantity at `counted_at`. */
export async function postStocktake(
  context: WriteContext,
  { id = randomUUID(), lines, edited_at }: PostStocktakeInput,
): Promise<string> {
  const details = { number: await getNextNumber(context), line_count: lines.length };
  await context.database.insert(stocktakes).values({
    ...details,
    org_id: context.organisation.id,
    id,
    created_by: context.employee.id,
    created_at: resolveStockTime(context, edited_at),
  });

  let skippedCount = 0;
  for (const counts of chunk(lines, BATCH_SIZE)) {
    skippedCount += (await postCounts(context, id, counts)).skippedCount;
  }

  if (skippedCount > 0) {
    context.warnings.push({ code: 'counts_skipped', details: { skipped_count: skippedCount } });
  }
  context.auditEvents.push({ action: 'stocktake.posted', entity_id: id, details });
  return id;
}

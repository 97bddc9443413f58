import { sumQuantities } from '@domkrat/core/common/quantity';
import type { Allocation, ItemStock } from '@domkrat/core/stock/lots/itemStock';
import { and, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import { differenceBy, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchAny, matchReference, matchTenant } from '../../../database/conditions';
import { orderLines } from '../../../database/schema/orders';
import { stockAllocations, stockLots, type StockLotRow } from '../../../database/schema/stockLots';
import type { ItemBalance } from '../itemBalances';

type StoredAllocation = Allocation & typeof stockAllocations.$inferSelect;

export interface StoredItemStock extends ItemStock {
  item: ItemBalance;
  lots: StockLotRow[];
  allocations: StoredAllocation[];
}

/** What a change needs besides the lots on hand and the shortfalls, which are always loaded. */
export interface StockScope {
  /** Outflows, which are loaded with their lots. */
  originIds?: readonly string[];
  /** Lots that are repriced or removed, which are loaded with their allocations. */
  changedLots?: SQL;
  /** Lots that are only read. */
  readLots?: SQL;
}

interface LotKey {
  item_id: string;
  number: number | null;
}

function selectLotKeys(keys: readonly LotKey[]): SQL {
  const itemIds = sql.param(keys.map((key) => key.item_id));
  const numbers = sql.param(keys.map((key) => key.number));

  return sql`(select * from unnest(${itemIds}::uuid[], ${numbers}::integer[]))`;
}

function listLots(context: TenantContext, condition: SQL | undefined): Promise<StockLotRow[]> {
  return context.database
    .select()
    .from(stockLots)
    .where(and(matchTenant(context, stockLots), condition));
}

function listAllocations(
  context: TenantContext,
  condition: SQL | undefined,
): Promise<StoredAllocation[]> {
  return context.database
    .select({ ...getTableColumns(stockAllocations), expected_cost: orderLines.expected_cost })
    .from(stockAllocations)
    .leftJoin(orderLines, matchReference(stockAllocations, stockAllocations.origin_id, orderLines))
    .where(and(matchTenant(context, stockAllocations), condition));
}

/** An item's `qty` is the remainder of its lots less its shortfalls. */
function listShortItemIds(items: readonly ItemBalance[], lots: readonly StockLotRow[]): string[] {
  const lotsByItemId = groupBy(lots, (lot) => lot.item_id);

  function hasShortfall({ id, qty }: ItemBalance): boolean {
    return qty < sumQuantities((lotsByItemId[id] ?? []).map((lot) => lot.remaining_qty));
  }
  return items.filter(hasShortfall).map((item) => item.id);
}

/** Returns the shortfalls of `items`, and their allocations to `originIds`. */
async function listScopeAllocations(
  context: TenantContext,
  items: readonly ItemBalance[],
  lotsOnHand: readonly StockLotRow[],
  originIds: readonly string[],
): Promise<StoredAllocation[]> {
  const itemIds = items.map((item) => item.id);
  const shortItemIds = listShortItemIds(items, lotsOnHand);
  if (shortItemIds.length === 0 && originIds.length === 0) {
    return [];
  }

  const { item_id, lot_number, origin_id } = stockAllocations;
  return listAllocations(
    context,
    or(
      and(matchAny(item_id, shortItemIds), isNull(lot_number)),
      and(matchAny(origin_id, originIds), matchAny(item_id, itemIds)),
    ),
  );
}

/** Returns the lots of `allocations` that are not among `loadedLots`. */
async function listMissingLots(
  context: TenantContext,
  allocations: readonly StoredAllocation[],
  loadedLots: readonly StockLotRow[],
): Promise<StockLotRow[]> {
  const allocatedKeys = allocations
    .map(({ item_id, lot_number }) => ({ item_id, number: lot_number }))
    .filter((key) => key.number !== null);
  const keys = differenceBy(allocatedKeys, loadedLots, (key) => `${key.item_id}:${key.number}`);
  const { item_id, number } = stockLots;

  return keys.length > 0
    ? listLots(context, sql`(${item_id}, ${number}) in ${selectLotKeys(keys)}`)
    : [];
}

async function listAllocationsOfLots(
  context: TenantContext,
  lots: readonly StockLotRow[],
): Promise<StoredAllocation[]> {
  const { item_id, lot_number } = stockAllocations;

  return lots.length > 0
    ? listAllocations(context, sql`(${item_id}, ${lot_number}) in ${selectLotKeys(lots)}`)
    : [];
}

/** An outflow that is covered or allocated again can already have an allocation to its new lot. */
async function listSiblingAllocations(
  context: TenantContext,
  allocations: readonly StoredAllocation[],
): Promise<StoredAllocation[]> {
  const originIds = allocations.map((allocation) => allocation.origin_id);
  const itemIds = uniq(allocations.map((allocation) => allocation.item_id));
  const { origin_id, item_id } = stockAllocations;

  return allocations.length > 0
    ? listAllocations(context, and(matchAny(origin_id, originIds), matchAny(item_id, itemIds)))
    : [];
}

/** Returns the stock of each of `items`. A new order line usually needs one statement. */
export async function loadItemStocks(
  context: TenantContext,
  items: readonly ItemBalance[],
  { originIds = [], changedLots, readLots }: StockScope = {},
): Promise<StoredItemStock[]> {
  const itemIds = items.map((item) => item.id);
  const isItemLot = matchAny(stockLots.item_id, itemIds);

  const lots = await listLots(
    context,
    and(isItemLot, or(sql`${stockLots.remaining_qty} > 0`, readLots)),
  );
  const allocations = await listScopeAllocations(context, items, lots, originIds);
  const allocatedLots = await listMissingLots(context, allocations, lots);
  const repricedLots = changedLots ? await listLots(context, and(isItemLot, changedLots)) : [];
  const repricedAllocations = await listAllocationsOfLots(context, repricedLots);
  const siblingAllocations = await listSiblingAllocations(
    context,
    [...allocations, ...repricedAllocations].filter((row) => !originIds.includes(row.origin_id)),
  );

  const allLots = uniqBy([...lots, ...allocatedLots, ...repricedLots], ({ id }) => id);
  const allAllocations = uniqBy([...allocations, ...siblingAllocations], ({ id }) => id);
  const lotsByItemId = groupBy(sortBy(allLots, ['number']), (row) => row.item_id);
  const allocationsByItemId = groupBy(sortBy(allAllocations, ['sequence']), (row) => row.item_id);

  return items.map((item) => ({
    ...item.lotState,
    item,
    lots: lotsByItemId[item.id] ?? [],
    allocations: allocationsByItemId[item.id] ?? [],
  }));
}

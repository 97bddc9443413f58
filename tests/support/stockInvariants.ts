import { expect } from 'vitest';
import type { TestServer } from './testServer';

type Server = Pick<TestServer, 'services'>;

/** Each query selects the ids of the rows that break its rule. */
const VIOLATION_QUERIES = {
  'an item has both a lot and a shortfall': `
    select item_id as id from stock_lots where org_id = $1 and remaining_qty > 0
    intersect select item_id from stock_allocations where org_id = $1 and lot_number is null`,
  "an item's qty differs from its movements": `
    select id from items where org_id = $1
      and qty <> (select coalesce(sum(qty), 0) from stock_movements where item_id = items.id)`,
  "an item's qty differs from its lots minus its allocations": `
    select id from items where org_id = $1
      and qty <> (select coalesce(sum(qty), 0) from stock_lots where item_id = items.id)
        - (select coalesce(sum(qty), 0) from stock_allocations where item_id = items.id)`,
  'a lot differs from its remainder plus its allocations': `
    select id from stock_lots lot where org_id = $1
      and (qty - remaining_qty, value - remaining_value) <> (
        select coalesce(sum(qty), 0), coalesce(sum(value), 0) from stock_allocations
        where item_id = lot.item_id and lot_number = lot.number)`,
  'an unfinished line differs from its allocations': `
    select line.id from order_lines line join work_orders on work_orders.id = order_id
    where line.org_id = $1 and item_id is not null and status in ('open', 'ready')
      and (qty, total_cost) <> (
        select coalesce(sum(qty), 0), coalesce(sum(value), 0) from stock_allocations
        where origin_id = line.id)`,
  'the cost of a sold line differs from its sale entries': `
    select id from order_lines where org_id = $1
      and total_cost <> (select sum(cost) from sale_entries where line_id = order_lines.id)`,
};

/**
 * Opening stock + purchases − supplier returns − stock value − cost in open orders − cost of goods
 * − stock losses, in kopecks. Lines without an item are left out. A migrated shop keeps a constant.
 */
export async function getStockValueImbalance(server: Server, orgId: string) {
  const { rows } = await server.services.pool.query(
    `select coalesce(sum(amount), 0)::float as imbalance from (
       select value as amount from stock_lots where org_id = $1 and source = 'opening_stock'
       union all select case type when 'return' then -amount else amount end
         from supplier_entries where org_id = $1 and lines <> '[]'
       union all select -remaining_value from stock_lots where org_id = $1
       union all select value from stock_allocations where org_id = $1 and lot_number is null
       union all select -total_cost from order_lines line join work_orders on work_orders.id = order_id
         where line.org_id = $1 and item_id is not null and status in ('open', 'ready')
       union all select -cost_of_goods - stock_losses from finance_daily_totals where org_id = $1
       union all select cost from sale_entries where org_id = $1 and item_id is null
     ) terms`,
    [orgId],
  );
  return rows[0].imbalance;
}

/** Asserts the value invariant of docs/rules/stock.md and the consistency of lots. */
export async function assertStockInvariants(server: Server, orgId: string, expectedImbalance = 0) {
  for (const [rule, query] of Object.entries(VIOLATION_QUERIES)) {
    expect((await server.services.pool.query(query, [orgId])).rows, rule).toEqual([]);
  }
  expect(await getStockValueImbalance(server, orgId), 'stock value imbalance').toBe(
    expectedImbalance,
  );
}

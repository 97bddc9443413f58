import { mapValues } from 'es-toolkit';
import { expect } from 'vitest';
import { assertStockInvariants } from '../../support/stockInvariants';
import type { Checks, Shop } from '../shop';

/** Each query selects the rows that break its rule. */
const VIOLATION_QUERIES = {
  "a line's total follows from its quantity, price and discounts": `
    select name, total from order_lines where org_id = $1
      and total <> round(qty * price * (100 - discount_pct) / 100) - discount_amount`,

  "an order's total equals its lines": `
    select number, total from work_orders where org_id = $1
      and total <> (select coalesce(sum(total), 0) from order_lines where order_id = work_orders.id)`,

  "an order's paid equals its payments": `
    select number, paid from work_orders where org_id = $1 and import_key is null
      and paid <> (select coalesce(sum(amount), 0) from payments
        where order_id = work_orders.id and method <> 'instalment')`,

  'no order has refunded more by a method than it received': `
    select order_id, method from payments where org_id = $1 and method <> 'instalment'
    group by order_id, method, bank_transfer_id having sum(amount) < 0`,

  "an order's written_off_amount equals its write-offs": `
    select number, written_off_amount from work_orders where org_id = $1
      and written_off_amount <> (
        select coalesce(sum(amount), 0) from debt_write_offs where order_id = work_orders.id)`,

  "a sold order's sale entries equal its total less points and returns": `
    select number from work_orders where org_id = $1 and status = 'closed' and kind <> 'imported'
      and total - points_spent * 100 - returned_amount <> (
        select coalesce(sum(amount), 0) from sale_entries where order_id = work_orders.id)`,

  "an order's stock movements equal its lines, unless it is a draft or cancelled": `
    select order_id, item_id from (
      select ref_id as order_id, item_id, qty from stock_movements
        where org_id = $1 and source = 'order'
      union all select order_id, item_id, qty
        from order_lines line join work_orders on work_orders.id = order_id
        where line.org_id = $1 and item_id is not null and work_orders.kind <> 'imported'
          and status not in ('draft', 'cancelled')
    ) terms group by order_id, item_id having sum(qty) <> 0`,

  'no order moves stock before it is opened': `
    select number from stock_movements movement join work_orders on work_orders.id = ref_id
    where movement.org_id = $1 and at < accepted_at`,

  'a count of litres equals the movements dated up to it, however late they arrived': `
    select counted_at, counted_qty from stocktake_lines line join items on items.id = item_id
    where line.org_id = $1 and unit = 'liter' and not is_skipped
      and counted_qty <> (select coalesce(sum(qty), 0) from stock_movements
        where item_id = line.item_id and at <= counted_at)`,

  "a line's shortfall_qty and total_cost equal its allocations once its order is opened": `
    select number, status, name, shortfall_qty, total_cost
    from order_lines line join work_orders on work_orders.id = order_id
    where line.org_id = $1 and item_id is not null and accepted_at is not null
      and (shortfall_qty, total_cost) <> (
        select coalesce(sum(qty) filter (where lot_number is null), 0), coalesce(sum(value), 0)
        from stock_allocations where origin_id = line.id)`,

  "an item's cost equals the value of its lots per unit": `
    select name, cost from items where org_id = $1 and cost <> (
      select round(sum(remaining_value) / sum(remaining_qty)) from stock_lots
      where item_id = items.id and remaining_qty > 0)`,

  'a wholly returned order leaves no money, debt, points or pay': `
    select number from work_orders where org_id = $1 and status = 'closed'
      and not exists (select from order_lines
        where order_id = work_orders.id and returned_qty < qty and not is_client_part)
      and (paid, written_off_amount,
        (select coalesce(sum(points), 0) from loyalty_entries where order_id = work_orders.id),
        (select coalesce(sum(amount), 0) from pay_entries where order_id = work_orders.id)
      ) <> (0, 0, 0, 0)`,

  "an order's points_earned equals its loyalty entries": `
    select number, points_earned from work_orders where org_id = $1
      and points_earned <> (select coalesce(sum(points), 0) from loyalty_entries
        where order_id = work_orders.id and kind in ('earned', 'revoked'))`,

  "an order's points_spent equals its loyalty entries until a return": `
    select number, points_spent from work_orders where org_id = $1
      and not exists (select from order_lines where order_id = work_orders.id and returned_qty > 0)
      and -points_spent <> (select coalesce(sum(points), 0) from loyalty_entries
        where order_id = work_orders.id and kind in ('spent', 'restored'))`,

  "a client's loyalty_points equals their loyalty entries": `
    select name, loyalty_points from clients where org_id = $1 and loyalty_points <> (
      select coalesce(sum(points), 0) from loyalty_entries where client_id = clients.id)`,

  "a client's advance_balance equals their transfers less allocations": `
    select name, advance_balance from clients where org_id = $1 and advance_balance <>
      (select coalesce(sum(amount), 0) from bank_transfers where client_id = clients.id)
      - (select coalesce(sum(amount), 0) from payments join work_orders on work_orders.id = order_id
        where client_id = clients.id and bank_transfer_id is not null)`,

  "a client's advance_balance equals the unallocated parts of their transfers": `
    select name, advance_balance from clients where org_id = $1 and advance_balance <> (
      select coalesce(sum(unallocated_amount), 0) from bank_transfers where client_id = clients.id)`,

  "a supplier entry's debt_after equals the entries up to it": `
    select * from (
      select id, debt_after, sum(case when type in ('return', 'payment') then -amount else amount end)
        over (partition by supplier_id order by sequence) as debt
      from supplier_entries where org_id = $1
    ) entries where debt_after <> debt`,

  "a pay period's totals equal its entries": `
    select employee_id, period, type from (
      select employee_id, period, type, amount from pay_entries where org_id = $1
      union all select employee_id, period, type, -amount from pay_period_totals where org_id = $1
    ) terms group by employee_id, period, type having sum(amount) <> 0`,

  "a day's cost_of_goods equals its sale entries and cost corrections": `
    select date from (
      select date, cost as amount from sale_entries where org_id = $1
      union all select date, cost_of_goods from cost_corrections where org_id = $1
      union all select date, -cost_of_goods from finance_daily_totals where org_id = $1
    ) terms group by date having sum(amount) <> 0`,

  "a day's pay equals its accruals and bonuses less fines": `
    select date from (
      select date, case type when 'fine' then -amount else amount end as amount from pay_entries
        where org_id = $1 and type in ('accrual', 'bonus', 'fine')
      union all select date, -pay from finance_daily_totals where org_id = $1
    ) terms group by date having sum(amount) <> 0`,
};

export const ledgerChecks: Checks = {
  ...mapValues(VIOLATION_QUERIES, (query) => async ({ queryRows }: Shop) => {
    expect(await queryRows(query)).toEqual([]);
  }),

  'stock keeps its quantity and value invariants': ({ server, orgId }) =>
    assertStockInvariants(server, orgId),
};

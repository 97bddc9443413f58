import { TENDER_METHODS } from '@domkrat/core/payments/schemas';
import { sum, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { CASH_FLOW, CLIENT_BALANCE, REPORTED_ACCOUNTS, SUPPLIER_DEBT } from '../model';
import type { Checks, Shop } from '../shop';
import { listPayrollSummaries } from './pay';

export function getFinanceReport({ readData, getPeriod }: Shop) {
  return readData('/reports/finance', getPeriod());
}

async function assertDailyTotals(shop: Shop, field: string, signs: object) {
  const { daily_totals } = await getFinanceReport(shop);

  expect(daily_totals.map((day) => [day.date, day[field]])).toEqual(
    daily_totals.map(({ date }) => [date, shop.model.sumEntries(signs, { date })]),
  );
}

/** The cost of a line without an item was never in stock, so it counts as a decrease. */
async function getStockValueGrowth({ queryRows }: Shop) {
  const [{ growth }] = await queryRows(`select sum(amount)::float as growth from (
    select remaining_value as amount from stock_lots where org_id = $1
    union all select -value from stock_allocations where org_id = $1 and lot_number is null
    union all select total_cost from order_lines line join work_orders on work_orders.id = order_id
      where line.org_id = $1 and item_id is not null and status in ('open', 'ready')
    union all select -value from stock_lots where org_id = $1 and source = 'opening_stock'
    union all select -cost from sale_entries where org_id = $1 and item_id is null
  ) terms`);
  return growth;
}

export const financeChecks: Checks = {
  ...Object.fromEntries(
    REPORTED_ACCOUNTS.map((account) => [
      `each day's ${account} equals the model`,
      (shop) => assertDailyTotals(shop, account, { [account]: 1 }),
    ]),
  ),

  "each day's cash_flow equals the model": (shop) =>
    assertDailyTotals(shop, 'cash_flow', CASH_FLOW),

  "each day's cash flow entries sum to the model": async ({ model, readData }) => {
    for (const date of new Set(model.entries.map((entry) => entry.date))) {
      const entries = await readData('/reports/cash-flow-entries', { date });

      expect(
        sumBy(entries, ({ amount }) => amount),
        date,
      ).toBe(model.sumEntries(CASH_FLOW, { date }));
    }
  },

  'profit equals the growth of money, stock and client debts, less debts to suppliers and staff':
    async (shop) => {
      const { sumEntries } = shop.model;
      const staffDebt = sumBy(await listPayrollSummaries(shop), (row) => row.total_balance);

      expect((await getFinanceReport(shop)).profit).toBe(
        sumEntries(CASH_FLOW) +
          (await getStockValueGrowth(shop)) +
          sumEntries({ ...CLIENT_BALANCE, opening_client_debt: undefined }) -
          sumEntries({ ...SUPPLIER_DEBT, opening_supplier_debt: undefined }) -
          staffDebt,
      );
    },

  'revenue by method equals the model': async ({ model, readData, getPeriod }) => {
    const sumRevenue = (method?: string) => model.sumEntries({ revenue: 1 }, { method });
    const tillRevenue = Object.fromEntries(
      TENDER_METHODS.map((method) => [method, sumRevenue(method)]),
    );

    expect((await readData('/reports/sales', getPeriod())).revenue_by_method).toEqual({
      ...tillRevenue,
      bank_transfer: tillRevenue.bank_transfer + sumRevenue(undefined),
    });
  },

  'sales by kind sum to sales less returns': async ({ model, readData, getPeriod }) => {
    const { sales_by_kind } = await readData('/reports/sales', getPeriod());

    expect(sum(Object.values(sales_by_kind))).toBe(model.sumEntries({ sales: 1, returns: -1 }));
  },

  "Home shows today's revenue": async ({ model, readData, getToday }) => {
    expect((await readData('/dashboard')).revenue_today).toBe(
      model.sumEntries({ revenue: 1 }, { date: getToday() }),
    );
  },
};

import { sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { CLIENT_BALANCE, SUPPLIER_DEBT } from '../model';
import { listOrders } from '../records';
import type { Checks, Shop } from '../shop';

function listClosedOrders({ getTables }: Shop) {
  return listOrders(getTables()).filter(({ status }) => status === 'closed');
}

export const debtChecks: Checks = {
  "a client's debt less advance and prepayments equals the model": async ({
    model,
    getTables,
    readData,
  }) => {
    for (const { id, name } of getTables().clients.values()) {
      const { debt, advance_balance, prepaid_amount } = await readData(`/clients/${id}/balance`);

      expect(debt - advance_balance - prepaid_amount, name).toBe(
        model.sumEntries(CLIENT_BALANCE, { ownerId: id }),
      );
    }
  },

  "a client's reconciliation statement ends with the balance of the model": async (shop) => {
    for (const { id, name } of shop.getTables().clients.values()) {
      const statement = await shop.readData(`/clients/${id}/reconciliation`, shop.getPeriod());

      expect(statement.closing_balance, name).toBe(
        shop.model.sumEntries(CLIENT_BALANCE, { ownerId: id }),
      );
    }
  },

  "a closed order's debt equals the remainder of its plan": (shop) => {
    for (const { number, amount_due, instalment_plan: plan } of listClosedOrders(shop)) {
      expect(plan ? plan.total - plan.paid : 0, `order ${number}`).toBe(amount_due);
    }
  },

  "a plan's instalments sum to its total": ({ getTables }) => {
    for (const { instalment_plan: plan } of listOrders(getTables())) {
      expect(sumBy(plan?.instalments ?? [], ({ amount }) => amount)).toBe(plan?.total ?? 0);
    }
  },

  'unpaid invoices ask no more for an order than is due': async ({
    history,
    getTables,
    readData,
  }) => {
    const invoices = await Promise.all(
      history.invoices.map(({ id }) => readData(`/invoices/${id}`)),
    );
    const lines = invoices.flatMap((invoice) => invoice.lines);

    for (const { id, number, amount_due } of listOrders(getTables())) {
      const invoicedAmount = sumBy(lines, (line) => (line.order_id === id ? line.amount_due : 0));

      expect(invoicedAmount, `order ${number}`).toBeLessThanOrEqual(Math.max(0, amount_due));
    }
  },

  "a supplier's debt equals the model": ({ model, getTables }) => {
    for (const { id, name, debt } of getTables().suppliers.values()) {
      expect(debt, name).toBe(model.sumEntries(SUPPLIER_DEBT, { ownerId: id }));
    }
  },

  'the balances report sums the debts of clients and to suppliers': async (shop) => {
    const suppliers = [...shop.getTables().suppliers.values()];

    expect(await shop.readData('/reports/balances')).toMatchObject({
      client_debt: sumBy(listClosedOrders(shop), ({ amount_due }) => amount_due),
      supplier_debt: sumBy(suppliers, ({ debt }) => Math.max(0, debt)),
    });
  },
};

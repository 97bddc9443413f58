import { suggestRefundTenders } from '@domkrat/core/payments/refunds/refundRules';
import { sumMethodAmounts } from '@domkrat/core/payments/tenders';
import { clamp, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createHandedOverOrder,
  createTestCompany,
  createTestTransfer,
  getBalance,
  TRANSFER_DATE,
  writeOffTestDebt,
} from '../support/companyFixtures';
import { getReport, JANUARY } from '../support/financeFixtures';
import { getOrder } from '../support/orderFixtures';
import { buildTenders, payTestOrder, sendRefund } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const SEED = Number(process.env.SEED ?? 19);

/** `money`, `sales` and `badDebts` are the test's own totals of what it has sent. */
async function createScenario() {
  server.clock.setTime('2027-01-15T12:00:00+03:00');
  const { director } = await createTestOrganisation(server);
  await openTestShift(director);

  return {
    director,
    company: await createTestCompany(director),
    orders: [],
    transfers: [],
    money: 0,
    sales: 0,
    badDebts: 0,
  };
}

async function findOrder({ director, orders }, index, isSuitable) {
  const currentOrders = await Promise.all(orders.map((order) => getOrder(director, order)));
  const suitableOrders = currentOrders.filter(isSuitable);

  return suitableOrders[index % suitableOrders.length];
}

const STEPS = {
  async handOver(scenario, { amount }) {
    scenario.orders.push(
      await createHandedOverOrder(scenario.director, scenario.company, amount * 2),
    );
    scenario.sales += amount * 2;
  },

  async receiveTransfer(scenario, { amount, index }) {
    scenario.transfers.push(
      await createTestTransfer(scenario.director, scenario.company, amount * 3, {
        date: `2027-01-1${index % 6}`,
      }),
    );
    scenario.money += amount * 3;
  },

  async payByCard(scenario, { amount, index }) {
    const order = await findOrder(scenario, index, ({ amount_due }) => amount_due > 0);
    if (!order) return;

    const card = Math.min(amount, order.amount_due);
    await payTestOrder(scenario.director, order, { tenders: buildTenders({ card }) });
    scenario.money += card;
  },

  async returnUnit(scenario, { index }) {
    const order = await findOrder(scenario, index, ({ lines }) => lines[0].returned_qty < 2);
    if (!order) return;

    const { id: line_id, price } = order.lines[0];
    const restoredAmount = clamp(price - order.amount_due, 0, order.written_off_amount);
    const tenders = suggestRefundTenders(order.payments, price - order.amount_due - restoredAmount);
    await requireData(
      sendRefund(scenario.director, order, { lines: [{ line_id, qty: 1 }], tenders }),
    );
    scenario.sales -= price;
    scenario.badDebts -= restoredAmount;
    scenario.money -= sumMethodAmounts(tenders, 'card');
  },

  async writeOff(scenario, { index }) {
    const order = await findOrder(scenario, index, ({ amount_due }) => amount_due > 0);
    if (!order) return;

    await writeOffTestDebt(scenario.director, order);
    scenario.badDebts += order.amount_due;
  },

  async reverseWriteOff(scenario, { index }) {
    const order = await findOrder(
      scenario,
      index,
      ({ written_off_amount }) => written_off_amount > 0,
    );
    if (!order) return;

    await requireData(scenario.director.post(`/orders/${order.id}/debt-write-offs/reverse`));
    scenario.badDebts -= order.written_off_amount;
  },

  async repayAdvance(scenario, step) {
    const { director, company } = scenario;
    const amount = Math.min(step.amount, (await getBalance(director, company)).advance_balance);
    if (amount === 0) return;

    scenario.transfers.push(
      await requireData(
        director.post(`/clients/${company.id}/advance-repayments`, { amount, date: TRANSFER_DATE }),
      ),
    );
    scenario.money -= amount;
  },

  async reverseTransfer(scenario, { index }) {
    const transfer = scenario.transfers[index % scenario.transfers.length];
    if (!transfer) return;

    const { status, error } = await scenario.director.post(
      `/bank-transfers/${transfer.id}/reverse`,
    );
    if (status === 200) {
      scenario.money -= transfer.amount;
    } else {
      expect(['transfer_not_reversible', 'transfer_partly_repaid']).toContain(error.code);
    }
  },
};

async function assertTotalsAgree({ director, company, money, sales, badDebts }) {
  const { debt, advance_balance } = await getBalance(director, company);
  const statement = await requireData(
    director.get(`/clients/${company.id}/reconciliation`, { ...JANUARY, start_date: '2027-01-13' }),
  );
  const cashFlowDays = await Promise.all(
    range(6).map((index) =>
      requireData(director.get('/reports/cash-flow-entries', { date: `2027-01-1${index}` })),
    ),
  );
  const { revenue_by_method } = await getReport(director, 'sales');
  const netDebt = sales - badDebts - money;

  expect(await getReport(director, 'finance')).toMatchObject({
    revenue: money,
    cash_flow: money,
    bad_debts: badDebts,
    profit: sales - badDebts,
  });
  expect(sumBy(cashFlowDays.flat(), ({ amount }) => amount)).toBe(money);
  expect(revenue_by_method.card + revenue_by_method.bank_transfer).toBe(money);
  expect(debt - advance_balance).toBe(netDebt);
  expect((await requireData(director.get('/reports/balances'))).client_debt).toBe(debt);
  expect(statement.closing_balance).toBe(netDebt);
  expect(statement.opening_balance + sumBy(statement.entries, ({ amount }) => amount)).toBe(
    netDebt,
  );
}

function hasUncoveredDebt({ amount_due, instalment_plan: plan }) {
  return amount_due !== (plan ? plan.total - plan.paid : 0);
}

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  amount: fc.integer({ min: 1, max: 500_000 }),
  index: fc.nat(59),
});

describe("any sequence of a company's handovers, transfers, refunds, write-offs and reversals", () => {
  it(
    'keeps revenue, cash flow, debt and the statement equal to the kopeck',
    { timeout: 180_000 },
    async () => {
      await fc.assert(
        fc.asyncProperty(
          fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }),
          async (steps) => {
            const scenario = await createScenario();

            for (const step of steps) {
              await STEPS[step.name](scenario, step);
            }

            await assertTotalsAgree(scenario);
            expect(await findOrder(scenario, 0, hasUncoveredDebt)).toBeUndefined();
          },
        ),
        { seed: SEED, numRuns: 8, unbiased: true, endOnFailure: true },
      );
    },
  );
});

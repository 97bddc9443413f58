import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { buildGoodsLine, createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import {
  createPayrollOrganisation,
  listPayBalances,
  refundTestLine,
} from '../support/payrollFixtures';
import { recalculatePay } from '../support/recalculatePay';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const SEED = Number(process.env.SEED ?? 17);
const PROMO_PERCENT = 7.5;
const PAY_TERMS = {
  oleg: { service_rate_pct: 40, turnover_rate_pct: 0 },
  denis: { service_rate_pct: 33.33, turnover_rate_pct: 1.25 },
  admin: { service_rate_pct: 0, turnover_rate_pct: 3 },
};

/** Each kind of edit reads only the values that it needs. Indexes wrap around. */
const stepArbitrary = fc.record({
  orderIndex: fc.nat(59),
  editIndex: fc.nat(419),
  lineIndex: fc.nat(59),
  employeeIndex: fc.nat(2),
  percentages: fc.constantFrom([], [100], [100], [60, 40], [50, 50], [33.33, 33.34, 33.33]),
  qty: fc.constantFrom(1, 2, 3, 7),
  price: fc.integer({ min: 30_000, max: 900_000 }),
  flag: fc.boolean(),
});

function getEmployeeId({ employees }, { employeeIndex }, offset = 0) {
  return employees[(employeeIndex + offset) % employees.length].id;
}

function buildStepShares(shop, step) {
  return step.percentages.map((share_pct, index) => ({
    employee_id: getEmployeeId(shop, step, index),
    share_pct,
  }));
}

function buildService(shop, step) {
  return {
    ...SERVICE_LINE,
    qty: step.qty,
    price: step.price,
    mechanic_shares: buildStepShares(shop, step),
  };
}

async function addOrder(shop, step, fields = {}) {
  const lines = [buildService(shop, step), buildGoodsLine(shop.item, 3)];
  shop.orderKeys.push(await createTestOrder(shop.admin, { lines, ...fields }));
}

function listOpenOrderEdits(shop, step, order, line) {
  const { director } = shop;
  const path = `/orders/${order.id}`;
  const patchLine = (fields: object) =>
    requireData(director.patch(`${path}/lines/${line.id}`, fields));
  const handOverOrder = () => payTestOrder(director, order, { hand_over: true });

  return [
    () =>
      patchLine({
        mechanic_shares: buildStepShares(
          shop,
          line.kind === 'service' ? step : { percentages: [] },
        ),
      }),
    () => patchLine({ mechanic_id: getEmployeeId(shop, step), qty: step.qty }),
    () => requireData(director.post(`${path}/lines`, buildService(shop, step))),
    () => requireData(director.patch(path, { advisor_id: getEmployeeId(shop, step) })),
    order.kind === 'repair' &&
      (() => requireData(director.post(`${path}/discount`, { target_total: order.total - 777 }))),
    handOverOrder,
    handOverOrder,
  ];
}

function listClosedOrderEdits(shop, step, order, line) {
  const { director } = shop;
  const { id, client_id, vehicle_id } = order;
  const correctPay = (fields: object) =>
    requireData(director.post(`/orders/${id}/pay-corrections`, fields));
  const percentages =
    line.kind === 'goods' && step.percentages.length > 1 ? [100] : step.percentages;
  const reassignLine = () =>
    requireData(
      director.post(`/orders/${id}/lines/${line.id}/reassign`, {
        mechanic_shares: buildStepShares(shop, { ...step, percentages }),
        includes_matching_lines: step.flag,
      }),
    );
  const refundUnit =
    order.kind === 'repair' &&
    line.returned_qty < line.qty &&
    (() => refundTestLine(director, order, line, 1));

  return [
    reassignLine,
    reassignLine,
    refundUnit,
    refundUnit,
    () => correctPay({ advisor_id: getEmployeeId(shop, step) }),
    order.kind === 'warranty'
      ? () => correctPay({ is_mechanic_fault: step.flag })
      : () =>
          addOrder(shop, step, {
            client_id,
            vehicle_id,
            original_order_id: id,
            is_mechanic_fault: step.flag,
          }),
  ];
}

async function applyStep(shop, step) {
  const order = await getOrder(
    shop.director,
    shop.orderKeys[step.orderIndex % shop.orderKeys.length],
  );
  const line = order.lines[step.lineIndex % order.lines.length];
  const listEdits = order.status === 'closed' ? listClosedOrderEdits : listOpenOrderEdits;
  // An edit that is listed twice is chosen twice as often.
  const edits = listEdits(shop, step, order, line).filter(Boolean);

  await edits[step.editIndex % edits.length]();
}

async function createShop() {
  const organisation = await createPayrollOrganisation(server);
  const { director, admin } = organisation;
  const employees = [];

  for (const [name, terms] of Object.entries(PAY_TERMS)) {
    await requireData(director.patch(`/employees/${organisation[name].id}`, terms));
    employees.push({ ...organisation[name], ...terms });
  }
  const item = await createTestItem(director, { promo_pct: PROMO_PERCENT });
  return { director, admin, employees, item, orderKeys: [] };
}

describe('a random sequence of edits, handovers, reassignments and refunds', () => {
  const scenarioArbitrary = fc.record({
    steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }),
  });

  it.each(fc.sample(fc.noBias(scenarioArbitrary), { seed: SEED, numRuns: 8 }))(
    "leaves each employee's pay equal to a recalculation from the final orders: %#",
    async ({ steps: [firstStep, ...laterSteps] }) => {
      const shop = await createShop();
      await addOrder(shop, firstStep);

      for (const step of laterSteps) {
        await applyStep(shop, step);
      }

      const orders = await Promise.all(shop.orderKeys.map((key) => getOrder(shop.director, key)));
      expect(await listPayBalances(...shop.employees)).toEqual(
        shop.employees.map((employee) => recalculatePay(orders, employee, PROMO_PERCENT)),
      );
    },
  );
});

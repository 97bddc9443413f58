import { randomUUID } from 'node:crypto';
import { buildCompletionActDocument } from '@domkrat/app/modules/orderDocuments/model/completionActDocument';
import {
  addLinesOperation,
  incrementLineOperation,
  roundTotalOperation,
  updateAllLinesOperation,
} from '@domkrat/app/modules/orders/services/lineOperations';
import {
  createOrderOperation,
  updateOrderOperation,
} from '@domkrat/app/modules/orders/services/orderOperations';
import { createEmptyTables, TablesDraft } from '@domkrat/app/sync/tables';
import { calculatePercentage, multiplyAmount } from '@domkrat/core/common/money';
import { formatFixedAmount, formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateUnroundedTotal } from '@domkrat/core/orders/discounts';
import { calculateLineRefund } from '@domkrat/core/payments/refunds/lineRefund';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { loadDocumentData } from '../support/orderDocumentFixtures';
import {
  buildTenders,
  createClientWithPoints,
  getPointsBalance,
  listStoredReceipts,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { getOwnPayslip } from '../support/payrollFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

server.clock.setTime('2027-01-15T09:00:00Z');
const { orgId, director } = await createTestOrganisation(server);
await openTestShift(director);

const percentArbitrary = fc.nat(3000).map((value) => value / 100);
const discountsArbitrary = fc.record({
  service_discount_pct: percentArbitrary,
  goods_discount_pct: percentArbitrary,
});
const lineArbitrary = fc.record({
  kind: fc.constantFrom('service', 'goods'),
  qty: fc.constantFrom(0.7, 1, 2, 3, 4.3),
  price: fc.integer({ min: 30_000, max: 900_000 }),
});
const editArbitrary = fc.oneof(
  fc.record({ line: lineArbitrary }),
  fc.record({ discounts: discountsArbitrary }),
  fc.record({ discount_pct: percentArbitrary }),
  fc.record({ qty: fc.constant(1) }),
  { weight: 3, arbitrary: fc.record({ roundingAmount: fc.integer({ min: 1, max: 9999 }) }) },
);
const scenarioArbitrary = fc.record({
  discounts: discountsArbitrary,
  lines: fc.array(lineArbitrary, { minLength: 2, maxLength: 4 }),
  edits: fc.array(editArbitrary, { minLength: 3, maxLength: 5 }),
  points_spent: fc.nat(20),
});

function buildOperation(order, edit, buildLine) {
  const orderId = order.id;
  if (edit.line) return [addLinesOperation, { orderId, lines: [buildLine(edit.line)] }];
  if (edit.discounts)
    return [updateOrderOperation, { id: orderId, changed_fields: edit.discounts }];
  if (edit.qty) return [incrementLineOperation, { ...edit, orderId, lineId: order.lines[0].id }];
  if ('discount_pct' in edit) return [updateAllLinesOperation, { orderId, changed_fields: edit }];

  const expected_total = calculateUnroundedTotal(order.lines);
  return [
    roundTotalOperation,
    { orderId, expected_total, target_total: expected_total - edit.roundingAmount },
  ];
}

/** Applies each edit to a phone that never syncs, and sends it to the server. */
async function editOrder({ discounts, lines, edits }, mechanicId: string) {
  const ownerIds = await createClientWithPoints(director);
  const phone = new TablesDraft(createEmptyTables());
  phone.setRow(
    'clients',
    await requireData(director.patch(`/clients/${ownerIds.client_id}`, discounts)),
  );

  function sendOperation(definition, payload) {
    definition.applyEdit(phone, payload, { employeeId: director.id });
    const { method, path, body } = definition.buildRequest(payload);
    return requireData(director.sendRequest(method.toUpperCase(), path, body));
  }

  const id = randomUUID();
  const buildLine = (line) => ({
    ...line,
    id: randomUUID(),
    name: 'Позиция',
    mechanic_id: mechanicId,
  });
  let order = await sendOperation(createOrderOperation, {
    ...ownerIds,
    id,
    lines: lines.map(buildLine),
  });
  for (const edit of edits) {
    const [definition, payload] = buildOperation(phone.tables.work_orders.get(id), edit, buildLine);
    order = await sendOperation(definition, payload);
  }
  return { order, predictedOrder: phone.tables.work_orders.get(id) };
}

describe.each(fc.sample(fc.noBias(scenarioArbitrary), { seed: 17, numRuns: 8 }))(
  'discounted order %#',
  (scenario) => {
    const { points_spent } = scenario;
    let mechanic, order, predictedOrder, moneyAmount: number;

    beforeAll(async () => {
      mechanic = await createTestEmployee(server, orgId, { service_rate_pct: 40 });
      ({ order, predictedOrder } = await editOrder(scenario, mechanic.id));
      moneyAmount = order.total - points_spent * 100;
      order = await payTestOrder(director, order, {
        points_spent,
        tenders: buildTenders({ cash: moneyAmount }),
        hand_over: true,
      });
    });

    it('has the totals that the phone predicted', () => {
      const listTotals = ({ total, lines }) => [total, ...lines.map((line) => line.total)];

      expect(listTotals(predictedOrder)).toEqual(listTotals(order));
    });

    it('has the same line totals and sum in its act', async () => {
      const { markup } = buildCompletionActDocument(await loadDocumentData(director, order.id));

      order.lines.forEach(({ total }) => expect(markup).toContain(`>${formatFixedAmount(total)}<`));
      expect(markup).toContain(`>${formatFixedAmount(moneyAmount)} ₽<`);
    });

    it("has the same totals on the client's page", async () => {
      const { url } = await requireData(director.post(`/orders/${order.id}/links`));
      const markup = await (await fetch(url)).text();

      [order, ...order.lines].forEach(({ total }) =>
        expect(markup).toContain(`>${formatMoney(total)}<`),
      );
    });

    it('has receipt positions whose price times quantity sums to the money paid', async () => {
      const [{ positions }] = await listStoredReceipts(server, order);

      expect(sumBy(positions, ({ price, quantity }) => multiplyAmount(price, quantity))).toBe(
        moneyAmount,
      );
    });

    it('earns 5% of the money paid in points', () => {
      expect(order.points_earned).toBe(Math.floor(moneyAmount / 2000));
    });

    it('accrues 40% of each discounted service', async () => {
      const serviceLines = order.lines.filter(({ kind }) => kind === 'service');

      expect((await getOwnPayslip(mechanic)).balance).toBe(
        sumBy(serviceLines, ({ total }) => calculatePercentage(total, 40)),
      );
    });

    describe('after each line is refunded', () => {
      let refundedOrder;
      beforeAll(async () => {
        refundedOrder = order;
        for (const { id, qty } of order.lines) {
          const lines = [{ line_id: id, qty, restock: false }];
          const refund = calculateLineRefund(refundedOrder, refundedOrder.lines, lines);
          const tenders = buildTenders({ cash: refund.moneyAmount });
          refundedOrder = await requireData(sendRefund(director, order, { lines, tenders }));
        }
      });

      it('leaves no money, points or pay', async () => {
        const { balance } = await getOwnPayslip(mechanic);

        expect([refundedOrder.paid, await getPointsBalance(director, order), balance]).toEqual([
          0, 1000, 0,
        ]);
      });
    });
  },
);

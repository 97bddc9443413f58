import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { calculateLineRefund, getReturnableQty } from '@domkrat/core/payments/refunds/lineRefund';
import { suggestRefundTenders } from '@domkrat/core/payments/refunds/refundRules';
import fc from 'fast-check';
import { afterAll, describe, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder, sendRefund } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { assertStockInvariants } from '../support/stockInvariants';
import {
  createTestSupplier,
  receiveTestGoods,
  reverseTestEntry,
} from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const SEED = Number(process.env.SEED ?? 20_270_108);

const server = await startTestServer();
afterAll(() => server.stop());

/** `openOrders` have a goods line first, and `entries` are the receipts and returns in force. */
async function createShop(itemFields) {
  const { orgId, director } = await createTestOrganisation(server);
  const { client, vehicle } = await createTestClientWithVehicle(director);
  await openTestShift(director);

  return {
    orgId,
    director,
    owner: { client_id: client.id, vehicle_id: vehicle.id },
    supplier: await createTestSupplier(director),
    item: await createTestItem(director, itemFields),
    openOrders: [],
    closedOrders: [],
    entries: [],
  };
}

function pickElement(elements, index) {
  return elements[index % elements.length];
}

function removeElement(elements, index) {
  return elements.splice(index % elements.length, 1)[0];
}

function getLinePath(order) {
  return `/orders/${order.id}/lines/${order.lines[0].id}`;
}

/** An action that has nothing to act on sends no request. Every request must succeed. */
const ACTIONS = {
  async receiveGoods(
    { director, supplier, item, openOrders, entries },
    { qty, cost, index, flag },
  ) {
    const order_line_id = flag ? pickElement(openOrders, index)?.lines[0].id : undefined;
    entries.push(
      await receiveTestGoods(director, supplier, item, { qty, total: cost, order_line_id }),
    );
  },

  async returnGoods({ director, supplier, item, entries }, { qty, cost, index, flag }) {
    const receipts = entries.filter(({ type }) => type === 'goods_receipt');
    const goods_receipt_line_id = flag ? pickElement(receipts, index)?.lines[0].id : undefined;
    const lines = [{ item_id: item.id, qty, price: cost, goods_receipt_line_id }];
    entries.push(
      await requireData(director.post('/supplier-returns', { supplier_id: supplier.id, lines })),
    );
  },

  async correctReceipt({ director, supplier, entries }, { cost, index, flag }) {
    if (pickElement(entries, index)?.type !== 'goods_receipt') return;

    const entry = removeElement(entries, index);
    const { item_id, qty, total, order_line_id } = entry.lines[0];
    const lines = [{ item_id, qty, order_line_id, total: flag ? cost : total }];
    const body = { supplier_id: supplier.id, replaced_entry_id: entry.id, lines };
    await requireData(director.post('/goods-receipts', body));

    // The correction also replaces the returns of a changed line.
    const ledger = await requireData(
      director.get(`/suppliers/${supplier.id}/entries`, { limit: 200 }),
    );
    const effectiveEntries = ledger.filter(
      (row) => row.lines[0].item_id === item_id && !row.reversed_at && !row.reversed_entry_id,
    );
    entries.splice(0, entries.length, ...effectiveEntries);
  },

  async reverseEntry({ director, entries }, { index }) {
    const entry = removeElement(entries, index);
    if (entry) await reverseTestEntry(director, entry);
  },

  async addLine({ director, owner, item, openOrders }, { qty, cost, flag, edited_at }) {
    const lines = [
      { ...buildGoodsLine(item, qty), expected_cost: flag ? cost : null },
      SERVICE_LINE,
    ];
    openOrders.push(await createTestOrder(director, { ...owner, lines, edited_at }));
  },

  async editLine({ director, openOrders }, { qty, cost, index, flag, edited_at }) {
    const order = removeElement(openOrders, index);
    if (!order) return;

    const fields = flag ? { qty, expected_cost: cost } : { qty };
    openOrders.push(await requireData(director.patch(getLinePath(order), fields, { edited_at })));
  },

  async removeLine({ director, openOrders }, { index, edited_at }) {
    const order = removeElement(openOrders, index);
    if (order) await requireData(director.delete(getLinePath(order), { edited_at }));
  },

  async cancelOrder({ director, openOrders }, { index }) {
    const order = removeElement(openOrders, index);
    if (order) await requireData(director.post(`/orders/${order.id}/cancel`, { reason: 'Отказ' }));
  },

  async handOverOrder({ director, openOrders, closedOrders }, { index }) {
    const order = removeElement(openOrders, index);
    if (order) closedOrders.push(await payTestOrder(director, order, { hand_over: true }));
  },

  async refundLine({ director, closedOrders }, { qty, index, flag }) {
    const order = removeElement(closedOrders, index);
    const returnableQty = order && getReturnableQty(order.lines[0]);
    if (!returnableQty) return;

    // A line that was sold in whole pieces is refunded only in whole pieces.
    const requestedQty = Number.isInteger(returnableQty) ? Math.ceil(qty) : qty;
    const returnedQty = Math.min(requestedQty, returnableQty);
    const lines = [{ line_id: order.lines[0].id, qty: returnedQty, restock: flag }];
    const { moneyAmount } = calculateLineRefund(order, order.lines, lines);
    const tenders = suggestRefundTenders(order.payments, moneyAmount);
    closedOrders.push(await requireData(sendRefund(director, order, { lines, tenders })));
  },

  async setSoldCost({ director, closedOrders }, { cost, index }) {
    const order = pickElement(closedOrders, index);
    if (order) await requireData(director.post(`${getLinePath(order)}/cost`, { cost }));
  },

  editCost: ({ director, item }, { cost }) =>
    requireData(director.patch(`/items/${item.id}`, { cost })),

  writeOffStock: ({ director, item }, { qty, edited_at }) =>
    requireData(director.post(`/items/${item.id}/write-offs`, { qty, comment: 'Брак', edited_at })),

  adjustStock: ({ director, item }, { qty, edited_at }) =>
    requireData(
      director.post(`/items/${item.id}/adjustments`, { qty, comment: 'Нашли', edited_at }),
    ),

  countStock({ director, item }, { qty, flag, edited_at }) {
    const lines = [{ item_id: item.id, counted_qty: flag ? qty : 0, counted_at: edited_at }];
    return requireData(director.post('/stocktakes', { lines }));
  },
};

/** These create the records that the other actions need, so they are drawn more often. */
const FREQUENT_ACTIONS = [
  'receiveGoods',
  'receiveGoods',
  'addLine',
  'addLine',
  'addLine',
  'handOverOrder',
];

const qtyArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 4 }),
  fc.integer({ min: 100, max: 5000 }).map((thousandths) => thousandths / 1000),
);

const itemArbitrary = fc.record(
  { opening_qty: qtyArbitrary, cost: fc.nat(500_000) },
  { requiredKeys: [] },
);

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS), ...FREQUENT_ACTIONS),
  qty: qtyArbitrary,
  cost: fc.nat(500_000),
  index: fc.nat(20),
  flag: fc.boolean(),
  offlineMinutes: fc.constantFrom(0, 0, 3, 10),
});

async function applyStep(shop, step) {
  server.clock.setTime(addMilliseconds(server.clock.now(), MINUTE_MS));
  const edited_at = addMilliseconds(server.clock.now(), -step.offlineMinutes * MINUTE_MS);

  await ACTIONS[step.actionName](shop, { ...step, edited_at });
}

describe('random stock operations', () => {
  it(
    'keep the value invariant and never leave both a lot and a shortfall',
    { timeout: 120_000 },
    () => {
      const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 30 });

      const property = fc.asyncProperty(
        itemArbitrary,
        stepsArbitrary,
        async (itemFields, steps) => {
          const shop = await createShop(itemFields);
          for (const step of steps) {
            await applyStep(shop, step);
            await assertStockInvariants(server, shop.orgId);
          }
        },
      );

      return fc.assert(property, { seed: SEED, numRuns: 12, unbiased: true, endOnFailure: true });
    },
  );
});

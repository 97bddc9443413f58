import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import {
  buildTenders,
  createClientWithPoints,
  createReferenceOrder,
  getPointsBalance,
  listSaleEntries,
  listStoredReceipts,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { getItemQty } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, cashier, shift, order;
beforeEach(async () => {
  ({ director, admin, cashier } = await createTestOrganisation(server));
  shift = await openTestShift(cashier);
});

describe('a refund before handover', () => {
  beforeEach(async () => {
    order = await payTestOrder(cashier, await createTestOrder(admin));
  });

  function refundAmounts(amountsByMethod, fields = {}) {
    return sendRefund(cashier, order, { tenders: buildTenders(amountsByMethod), ...fields });
  }

  it('appends a negative payment with a return receipt', async () => {
    expect((await refundAmounts({ cash: 50_000 })).data).toMatchObject({
      paid: 150_000,
      payments: [{ amount: 200_000 }, { kind: 'refund', amount: -50_000 }],
      receipts: [{ kind: 'prepayment' }, { kind: 'return', amount: 50_000 }],
    });
  });

  it('cannot exceed the net amount paid by its method', async () => {
    expect((await refundAmounts({ card: 100 })).error.code).toBe('refund_exceeds_paid');
  });

  it('is rejected with the available amount when the till holds less', async () => {
    await requireData(cashier.post(`/shifts/${shift.id}/collections`, { amount: 150_000 }));

    expect((await refundAmounts({ cash: 200_000 })).error).toMatchObject({
      code: 'insufficient_cash',
      details: { available_amount: 50_000 },
    });
  });

  it('needs a reason', async () => {
    expect((await refundAmounts({ cash: 100 }, { reason: ' ' })).status).toBe(422);
  });

  it('needs payments.refund', async () => {
    expect((await sendRefund(admin, order, { tenders: buildTenders({ cash: 100 }) })).status).toBe(
      403,
    );
  });

  it('accepts no lines', async () => {
    const lines = [{ line_id: order.lines[0].id, qty: 1 }];

    expect((await refundAmounts({ cash: 200_000 }, { lines })).error.code).toBe(
      'refund_lines_before_handover',
    );
  });
});

describe('a refund of the reference order with 500 points', () => {
  let owner, filterLine;
  beforeEach(async () => {
    owner = await createClientWithPoints(director);
    order = await payTestOrder(cashier, await createReferenceOrder(admin, owner), {
      points_spent: 500,
      tenders: buildTenders({ cash: 628_349 }),
      hand_over: true,
    });
    filterLine = order.lines[2];
  });

  function refundLine(line, amount, lineFields = {}) {
    return sendRefund(cashier, order, {
      tenders: buildTenders({ cash: amount }),
      lines: [{ line_id: line.id, qty: line.qty, restock: true, ...lineFields }],
    });
  }

  it('returns the filter at its settlement receipt value', async () => {
    const { data } = await refundLine(filterLine, 55_952);

    expect(data).toMatchObject({ status: 'closed', paid: 572_397, amount_due: 0 });
    expect((await listStoredReceipts(server, order))[1]).toMatchObject({
      kind: 'return',
      positions: [{ name: 'Фильтр масляный', amount: 55_952 }],
      tenders: { cash: 55_952 },
    });
  });

  it('restores 44 points and lowers the earned points from 314 to 286', async () => {
    const { data } = await refundLine(filterLine, 55_952);

    expect([order.points_earned, data.points_earned]).toEqual([314, 286]);
    expect(await getPointsBalance(admin, order)).toBe(830);
  });

  it('recalculates earned points at the rate of the handover', async () => {
    await requireData(director.patch('/organisation', { loyalty_earn_pct: 0 }));

    expect((await refundLine(filterLine, 55_952)).data.points_earned).toBe(286);
  });

  it('restores all 500 points over three refunds', async () => {
    await requireData(refundLine(order.lines[0], 239_053));
    await requireData(refundLine(order.lines[1], 333_344));
    await requireData(refundLine(filterLine, 55_952));

    expect(await getPointsBalance(admin, order)).toBe(1000);
  });

  it.each([
    [true, 5],
    [false, 4],
  ])('with restock %s leaves %i in stock', async (restock, expectedQty) => {
    await requireData(refundLine(filterLine, 55_952, { restock }));

    expect(await getItemQty(admin, { id: filterLine.item_id })).toBe(expectedQty);
  });

  it.each([
    [true, -40_000],
    [false, 0],
  ])('with restock %s appends a sale entry with cost %i', async (restock, expectedCost) => {
    await requireData(refundLine(filterLine, 55_952, { restock }));

    expect(await listSaleEntries(server, order)).toEqual([
      { name: 'Масло моторное 5W-30', qty: 4.3, amount: 333_344, cost: 0 },
      { name: 'Замена масла', qty: 1.5, amount: 239_053, cost: 0 },
      { name: 'Фильтр масляный', qty: 1, amount: 55_952, cost: 40_000 },
      { name: 'Фильтр масляный', qty: -1, amount: -55_952, cost: expectedCost },
    ]);
  });

  it('rejects tenders that differ from the value of the lines', async () => {
    expect((await refundLine(filterLine, 60_404)).error).toMatchObject({
      code: 'refund_amount_mismatch',
      details: { expected_amount: 55_952 },
    });
  });

  it('rejects a second return of the same unit', async () => {
    await requireData(refundLine(filterLine, 55_952));

    expect((await refundLine(filterLine, 55_952)).error.code).toBe('refund_qty_exceeds_sold');
  });

  it('rejects money without lines', async () => {
    const { error } = await sendRefund(cashier, order, { tenders: buildTenders({ cash: 100 }) });

    expect(error.code).toBe('refund_lines_required');
  });
});

it('makes the balance negative when the revoked points are already spent', async () => {
  await requireData(director.patch('/organisation', { loyalty_earn_pct: 5 }));
  order = await payTestOrder(cashier, await createTestOrder(admin), { hand_over: true });
  const nextOrder = await createTestOrder(admin, {
    client_id: order.client_id,
    vehicle_id: order.vehicle_id,
  });
  await payTestOrder(cashier, nextOrder, { tenders: [], points_spent: 100 });

  await requireData(
    sendRefund(cashier, order, {
      tenders: buildTenders({ cash: SERVICE_LINE.price }),
      lines: [{ line_id: order.lines[0].id, qty: 1 }],
    }),
  );

  expect(await getPointsBalance(admin, order)).toBe(-100);
});

// One order in December 2026 and five working days in January 2027, all through the API.
// Comments give amounts in roubles. Every shift opens with a float of 5,000.
import { retry } from 'es-toolkit';
import { createTestExpense } from './financeFixtures';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from './orderFixtures';
import { buildTenders, payTestOrder, sendRefund } from './paymentFixtures';
import { createTestPayEntry } from './payrollFixtures';
import { buildSlot, createTestBooking } from './scheduleFixtures';
import { closeTestShift, openTestShift } from './shiftFixtures';
import { createTestItem } from './stockFixtures';
import { requireData, signIn } from './testClient';
import { createTestEmployee, createTestOrganisation } from './testOrganisation';
import type { TestServer } from './testServer';

async function createShop(server: TestServer) {
  server.clock.setTime('2026-12-01T09:00:00Z');
  const { orgId, director } = await createTestOrganisation(server);
  const mechanic = await createTestEmployee(server, orgId, { service_rate_pct: 40 });
  await requireData(director.patch('/organisation', { loyalty_earn_pct: 5 }));

  const oil = { name: 'Масло', unit: 'liter', price: 80_000, cost: 50_000, promo_pct: 5 };
  const belt = { name: 'Ремень ГРМ', price: 200_000, cost: 0 };
  return {
    orgId,
    director,
    mechanic,
    serviceLine: { ...SERVICE_LINE, mechanic_id: mechanic.id },
    supplier: await requireData(director.post('/suppliers', { name: 'Автодеталь' })),
    filter: await createTestItem(director, { price: 100_000, cost: 40_000, opening_qty: 4 }),
    oil: await createTestItem(director, { ...oil, opening_qty: 20 }),
    belt: await createTestItem(director, { ...belt, opening_qty: 0 }),
  };
}

function receiveGoods(director, shop, line) {
  return requireData(
    director.post('/goods-receipts', { supplier_id: shop.supplier.id, lines: [line] }),
  );
}

/** Sales 2,000 in cash; pay 800; the client earns 100 points. */
async function recordFirstVisit(director, shop) {
  const order = await createTestOrder(director, { lines: [shop.serviceLine] });
  await payTestOrder(director, order, { hand_over: true });
  shop.regularClient = { client_id: order.client_id, vehicle_id: order.vehicle_id };
}

/** 6 filters at 455.50; rent 3,000; a prepayment of 2,000 in cash. */
async function recordPrepayment(director, shop) {
  await receiveGoods(director, shop, { item_id: shop.filter.id, qty: 6, price: 45_550 });
  await createTestExpense(director, { category: 'Аренда', amount: 300_000 });

  const oilLine = { ...buildGoodsLine(shop.oil, 4.3), mechanic_id: shop.mechanic.id };
  const lines = [shop.serviceLine, oilLine, buildGoodsLine(shop.filter)];
  const order = await createTestOrder(director, { ...shop.regularClient, lines });
  shop.prepaidOrder = await payTestOrder(director, order, {
    tenders: buildTenders({ cash: 200_000 }),
  });
}

/**
 * The prepaid order: sales 6,440, cost 2,150 + 400, pay 800 + 172, 4,440 by card.
 * An order on credit: sales 12,000, pay 4,000, 3,000 in cash. A till expense of 850.
 */
async function recordHandovers(director, shop) {
  await payTestOrder(director, shop.prepaidOrder, {
    tenders: buildTenders({ card: 444_000 }),
    hand_over: true,
  });

  const repairLine = { ...shop.serviceLine, name: 'Замена ремня ГРМ', price: 1_000_000 };
  const order = await createTestOrder(director, { lines: [repairLine, buildGoodsLine(shop.belt)] });
  shop.creditOrder = await payTestOrder(director, order, {
    tenders: buildTenders({ cash: 300_000 }),
    instalment_plan: { instalment_count: 3, first_due_date: '2027-01-20' },
    hand_over: true,
  });

  await createTestExpense(director, { amount: 85_000, payment_source: 'till' });
}

/**
 * The belt that was sold at cost 0 arrives at 1,200. The filter is refunded for 1,000 and restocked.
 * Oil for 250 is written off. The till pays 2,000 to the supplier and an advance of 1,500.
 */
async function recordRefundAndPayouts(director, shop) {
  await receiveGoods(director, shop, { item_id: shop.belt.id, qty: 1, price: 120_000 });
  await requireData(
    sendRefund(director, shop.prepaidOrder, {
      tenders: buildTenders({ card: 100_000 }),
      lines: [{ line_id: shop.prepaidOrder.lines[2].id, qty: 1, restock: true }],
    }),
  );
  await requireData(
    director.post(`/items/${shop.oil.id}/write-offs`, { qty: 0.5, comment: 'Пролили' }),
  );

  const payment = { supplier_id: shop.supplier.id, amount: 200_000, payment_source: 'till' };
  await requireData(director.post('/supplier-payments', payment));
  await createTestPayEntry(director, shop.mechanic, {
    type: 'advance',
    amount: 150_000,
    payment_source: 'till',
  });
}

/**
 * An instalment of 4,000 by SBP. Sales 1,800 after 200 points, with pay 800, paid in cash and
 * corrected to card. A bonus of 1,000, a fine of 300, a collection of 2,000 and a 5-hour booking.
 */
async function recordInstalmentAndPoints(director, shop) {
  await payTestOrder(director, shop.creditOrder, { tenders: buildTenders({ fps: 400_000 }) });

  const order = await createTestOrder(director, {
    ...shop.regularClient,
    lines: [shop.serviceLine],
  });
  const { payments } = await payTestOrder(director, order, {
    tenders: buildTenders({ cash: 180_000 }),
    points_spent: 200,
    hand_over: true,
  });
  const [{ id: paymentId, shift_id: shiftId }] = payments;
  await requireData(director.post(`/payments/${paymentId}/correct`, { method: 'card' }));

  await createTestPayEntry(director, shop.mechanic, { type: 'bonus', amount: 100_000 });
  await createTestPayEntry(director, shop.mechanic, {
    type: 'fine',
    amount: 30_000,
    comment: 'Опоздание',
  });
  await requireData(director.post(`/shifts/${shiftId}/collections`, { amount: 200_000 }));
  await createTestBooking(director, buildSlot(shop.mechanic, '13:00', '18:00', '2027-01-20'));
}

/** A prepayment of 1,500 in cash, a salary of 3,000, and a count that is one filter short. */
async function recordMonthEnd(director, shop) {
  const order = await createTestOrder(director);
  await payTestOrder(director, order, { tenders: buildTenders({ cash: 150_000 }) });

  await createTestPayEntry(director, shop.mechanic, { amount: 300_000 });
  await requireData(
    director.post('/stocktakes', { lines: [{ item_id: shop.filter.id, counted_qty: 9 }] }),
  );
}

const WORKING_DAYS = [
  { date: '2026-12-20', recordEvents: recordFirstVisit, countedCash: 700_000 },
  { date: '2027-01-05', recordEvents: recordPrepayment, countedCash: 700_000 },
  // 150 less than expected.
  { date: '2027-01-06', recordEvents: recordHandovers, countedCash: 700_000 },
  { date: '2027-01-12', recordEvents: recordRefundAndPayouts, countedCash: 150_000 },
  { date: '2027-01-20', recordEvents: recordInstalmentAndPoints, countedCash: 300_000 },
  { date: '2027-01-31', recordEvents: recordMonthEnd, countedCash: 650_000 },
];

/** Leaves the clock on 31 January. `days` holds what Home and the shift showed on each day. */
export async function simulateMonth(server: TestServer) {
  const shop = await createShop(server);
  const days = [];

  for (const { date, recordEvents, countedCash } of WORKING_DAYS) {
    server.clock.setTime(`${date}T09:00:00Z`);
    const director = await signIn(server, shop.director.login);
    const openShift = await openTestShift(director, 500_000);

    await recordEvents(director, shop);

    const dashboard = await requireData(director.get('/dashboard'));
    // The close is rejected until the register has processed the day's receipts.
    const shift = await retry(() => closeTestShift(director, openShift, countedCash), {
      retries: 300,
      delay: 100,
    });
    days.push({ date, dashboard, shift });
  }

  return { ...shop, days, director: await signIn(server, shop.director.login) };
}

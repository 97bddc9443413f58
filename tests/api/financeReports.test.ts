import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getDayTotals, getReport, JANUARY } from '../support/financeFixtures';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { createTestPayEntry } from '../support/payrollFixtures';
import { buildSlot, createTestBooking } from '../support/scheduleFixtures';
import { closeTestShift, openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, mechanic, cashier;
beforeEach(async () => {
  // 00:30 on 15 January in Moscow, which is still 14 January in UTC.
  server.clock.setTime('2027-01-14T21:30:00Z');
  ({ director, admin, mechanic, cashier } = await createTestOrganisation(server));
});

describe('GET /reports/finance', () => {
  it('counts a write-off on its local date', async () => {
    const item = await createTestItem(director);

    await requireData(
      director.post(`/items/${item.id}/write-offs`, { qty: 1, comment: 'Помят корпус' }),
    );

    expect((await getDayTotals(director, '2027-01-15')).stock_losses).toBe(40_000);
  });

  it('counts a cash surplus in profit and cash flow on the local date of the close', async () => {
    await closeTestShift(director, await openTestShift(director), 10_000);

    expect(await getDayTotals(director, '2027-01-15')).toMatchObject({
      profit: 10_000,
      cash_flow: 10_000,
    });
  });

  it('excludes opening stock from profit', async () => {
    await createTestItem(director);

    expect((await getReport(director, 'finance')).profit).toBe(0);
  });

  it('excludes a reversed payout from cash flow', async () => {
    const payout = await createTestPayEntry(director, mechanic);

    await requireData(director.post(`/pay-entries/${payout.id}/reverse`));

    expect((await getReport(director, 'finance')).cash_flow).toBe(0);
  });

  it('selects the previous period by comparison_unit', async () => {
    const report = await getReport(director, 'finance', { comparison_unit: 'year' });

    expect(report.previous_period).toMatchObject({
      start_date: '2026-01-01',
      end_date: '2026-01-31',
    });
  });

  it.each([
    ['2027-01-16', '2027-01-15'],
    ['2020-01-01', '2027-01-15'],
    ['2027-02-30', '2027-03-01'],
  ])('rejects the range from %s to %s', async (start_date, end_date) => {
    const { error } = await director.get('/reports/finance', { start_date, end_date });

    expect(error.code).toBe('invalid_value');
  });

  it('rejects every role but the director by default', async () => {
    const responses = await Promise.all(
      [admin, mechanic, cashier].map((employee) => employee.get('/reports/finance', JANUARY)),
    );

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });
});

describe('analytics', () => {
  it('returns an average order of 0 without orders', async () => {
    expect((await getReport(director, 'sales')).average_order).toBe(0);
  });

  it('groups the lines of a catalogue service under its current name', async () => {
    await openTestShift(director);
    const service = await requireData(director.post('/services', { name: 'ТО-1', price: 200_000 }));
    const line = { ...SERVICE_LINE, service_id: service.id };
    const order = await createTestOrder(director, { lines: [line, { ...line, name: 'ТО' }] });

    await payTestOrder(director, order, { hand_over: true });

    expect(await getReport(director, 'top-sales', { kind: 'service' })).toMatchObject([
      { name: 'ТО-1', qty: 2, amount: 400_000 },
    ]);
  });

  it('omits warranty rework from the sold qty', async () => {
    await openTestShift(director);
    const order = await createTestOrder(director);
    const { id, client_id, vehicle_id } = await payTestOrder(director, order, { hand_over: true });
    const rework = await createTestOrder(director, {
      original_order_id: id,
      client_id,
      vehicle_id,
    });

    await requireData(director.post(`/orders/${rework.id}/hand-over`, {}));

    expect(await getReport(director, 'top-sales', { kind: 'service' })).toMatchObject([{ qty: 1 }]);
  });

  it('counts working time from the day that the mechanic was added', async () => {
    const [output] = await getReport(director, 'mechanics');

    expect(output.working_minutes).toBe(17 * 600);
  });

  it('excludes a cancelled booking from workload', async () => {
    const booking = await createTestBooking(director, buildSlot(mechanic, '10:00', '12:00'));

    await requireData(director.patch(`/bookings/${booking.id}`, { status: 'cancelled' }));

    expect(await getReport(director, 'mechanics')).toMatchObject([{ booked_minutes: 0 }]);
  });

  it('excludes the plan of an order that is not handed over from client debt', async () => {
    await openTestShift(director);

    await payTestOrder(director, await createTestOrder(director), {
      tenders: [],
      instalment_plan: { instalment_count: 2, first_due_date: '2027-02-01' },
    });

    expect((await getReport(director, 'balances')).client_debt).toBe(0);
  });
});

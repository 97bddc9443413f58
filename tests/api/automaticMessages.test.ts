import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { waitForFiscalWorker } from '../support/fiscalFixtures';
import {
  createMessagingOrganisation,
  createOrderWithPlan,
  listClientMessages,
  suspendOrganisation,
} from '../support/messageFixtures';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { buildSlot, createTestBooking } from '../support/scheduleFixtures';
import { closeTestShift, openTestShift } from '../support/shiftFixtures';
import { requireData, signIn } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, mechanic, whatsapp;
beforeEach(async () => {
  ({ orgId, director, mechanic, whatsapp } = await createMessagingOrganisation(server));
});
afterEach(() => suspendOrganisation(server, orgId));

/** Runs the periodic tasks twice at once, as two server processes do. */
async function setMoscowTime(localTime) {
  const instant = `${localTime}:00+03:00`;
  await Promise.all([server.setTime(instant), server.setTime(instant)]);
  director = await signIn(server, director.login);
}

function waitForMessage(subject, expectedFields) {
  return expect.poll(() => listClientMessages(director, subject)).toMatchObject([expectedFields]);
}

/** Leaves the reminder that is due at `localTime` queued for a retry. */
async function failFirstAttempt(subject, localTime) {
  whatsapp.account.mode = 'unreachable';
  await setMoscowTime(localTime);
  await waitForMessage(subject, { status: 'queued', failure_reason: 'unreachable' });
  whatsapp.account.mode = 'working';
}

describe('instalment reminders', () => {
  let shift, order;
  beforeEach(async () => {
    shift = await openTestShift(director);
    order = await createOrderWithPlan(director);
  });

  const sendReminder = () => director.post(`/orders/${order.id}/instalment-plan/remind`);
  const removeMessenger = () =>
    requireData(director.patch(`/clients/${order.client_id}`, { messenger: 'none' }));

  it('start on the first overdue day and repeat every 3 days', async () => {
    for (const day of [20, 21, 22, 23, 24]) {
      await setMoscowTime(`2027-01-${day}T10:00`);
    }

    const messages = await listClientMessages(director, order);
    expect(messages.map((message) => message.at.slice(0, 10))).toEqual([
      '2027-01-24',
      '2027-01-21',
    ]);
  });

  it('state the whole overdue amount', async () => {
    await setMoscowTime('2027-02-21T10:00');

    await expect
      .poll(() => listClientMessages(director, order))
      .toMatchObject([
        { status: 'sent', text: expect.stringContaining('4\u00A0000\u00A0₽, срок — 20 января') },
      ]);
  });

  it.each(['08:55', '20:00'])('are not sent automatically at %s', async (time) => {
    await setMoscowTime(`2027-01-21T${time}`);

    expect(await listClientMessages(director, order)).toEqual([]);
  });

  it('are not sent automatically while their switch is off', async () => {
    await requireData(
      director.put('/message-templates', {
        template: 'instalment_reminder',
        is_enabled: false,
      }),
    );

    await setMoscowTime('2027-01-21T10:00');

    expect(await listClientMessages(director, order)).toEqual([]);
  });

  it('are not sent automatically within 3 days of a manual one', async () => {
    await setMoscowTime('2027-01-20T10:00');
    await requireData(sendReminder());

    await setMoscowTime('2027-01-22T10:00');

    expect(await listClientMessages(director, order)).toMatchObject([{ origin: 'manual' }]);
  });

  it('reject a manual one within 3 days of an automatic one', async () => {
    await setMoscowTime('2027-01-21T10:00');
    await setMoscowTime('2027-01-23T19:00');

    expect((await sendReminder()).error).toMatchObject({
      code: 'reminder_too_soon',
      details: { next_date: '2027-01-24' },
    });
  });

  it('allow a manual one after a failed one', async () => {
    await removeMessenger();
    await requireData(sendReminder());

    expect((await sendReminder()).status).toBe(200);
  });

  it('log a client without a messenger once in 3 days', async () => {
    await removeMessenger();

    await setMoscowTime('2027-01-21T10:00');
    await setMoscowTime('2027-01-22T10:00');

    expect(await listClientMessages(director, order)).toMatchObject([{ status: 'failed' }]);
  });

  it('are not retried after the debt is paid', async () => {
    await waitForFiscalWorker({ server, orgId });
    await failFirstAttempt(order, '2027-01-21T10:00');
    await closeTestShift(director, shift, 100_000);
    await openTestShift(director);
    await payTestOrder(director, order);

    await setMoscowTime('2027-01-21T10:10');

    await waitForMessage(order, { status: 'failed', failure_reason: 'outdated' });
  });

  it('reject a manual one for a paid plan', async () => {
    await payTestOrder(director, order);

    expect((await sendReminder()).error.code).toBe('reminder_without_plan');
  });
});

describe('booking reminders', () => {
  const buildMondaySlot = (start, end) => buildSlot(mechanic, start, end, '2027-01-18');

  let booking;
  beforeEach(async () => {
    const { client } = await createTestClientWithVehicle(director);
    booking = await createTestBooking(director, buildMondaySlot('14:30', '15:30'), {
      client_id: client.id,
    });
  });

  async function listTexts() {
    return (await listClientMessages(director, booking)).map((message) => message.text);
  }

  it('are not sent two days before', async () => {
    await setMoscowTime('2027-01-16T19:00');

    expect(await listTexts()).toEqual([]);
  });

  it("announce the client's first booking of tomorrow once", async () => {
    await createTestBooking(director, buildMondaySlot('16:00', '17:00'), {
      client_id: booking.client_id,
    });

    await setMoscowTime('2027-01-17T09:00');

    expect(await listTexts()).toEqual([expect.stringContaining('ждём вас 18 января в 14:30')]);
  });

  it('announce a changed start again', async () => {
    await setMoscowTime('2027-01-17T09:00');
    await requireData(director.patch(`/bookings/${booking.id}`, buildMondaySlot('11:00', '12:00')));

    await setMoscowTime('2027-01-17T09:10');

    expect((await listTexts())[0]).toContain('18 января в 11:00');
  });

  it('skip a cancelled booking', async () => {
    await requireData(director.patch(`/bookings/${booking.id}`, { status: 'cancelled' }));

    await setMoscowTime('2027-01-17T09:00');

    expect(await listTexts()).toEqual([]);
  });

  it('are retried after a failure', async () => {
    await failFirstAttempt(booking, '2027-01-17T09:00');

    await setMoscowTime('2027-01-17T09:10');

    await waitForMessage(booking, { status: 'sent' });
  });

  it('are not retried after the booking is cancelled', async () => {
    await failFirstAttempt(booking, '2027-01-17T09:00');
    await requireData(director.patch(`/bookings/${booking.id}`, { status: 'cancelled' }));

    await setMoscowTime('2027-01-17T09:10');

    await waitForMessage(booking, { status: 'failed', failure_reason: 'outdated' });
  });

  it('skip a vehicle that has already arrived', async () => {
    const order = await createTestOrder(director);
    await createTestBooking(director, buildMondaySlot('10:00', '11:00'), { order_id: order.id });

    await setMoscowTime('2027-01-17T09:00');

    expect(await listClientMessages(director, order)).toEqual([]);
  });
});

describe('review requests', () => {
  let shift, order;
  beforeEach(async () => {
    await setMoscowTime('2027-01-15T20:30');
    shift = await openTestShift(director);
    order = await payTestOrder(director, await createTestOrder(director), { hand_over: true });
  });

  it('follow an evening handover at 09:00, once', async () => {
    await setMoscowTime('2027-01-15T21:00');
    await setMoscowTime('2027-01-16T09:00');
    await setMoscowTime('2027-01-16T12:00');

    expect(await listClientMessages(director, order)).toMatchObject([
      { template: 'review_request', at: expect.stringContaining('2027-01-16T06:00') },
    ]);
  });

  it("hold the link to the order's page", async () => {
    await setMoscowTime('2027-01-16T09:00');

    expect((await listClientMessages(director, order))[0].text).toContain(`${server.apiUrl}/o/`);
  });

  it.each([
    ['2027-02-14', 1],
    ['2027-02-15', 2],
  ])("after the client's next handover on %s number %i", async (date, expectedCount) => {
    const { client_id, vehicle_id } = order;
    await setMoscowTime('2027-01-16T09:00');
    await closeTestShift(director, shift);
    await setMoscowTime(`${date}T12:00`);
    await openTestShift(director);

    const nextOrder = await createTestOrder(director, { client_id, vehicle_id });
    await payTestOrder(director, nextOrder, { hand_over: true });
    await setMoscowTime(`${date}T12:05`);

    expect(await listClientMessages(director, order)).toHaveLength(expectedCount);
  });

  it('number one for two orders of a client handed over together', async () => {
    const { client_id, vehicle_id } = order;
    const otherOrder = await createTestOrder(director, { client_id, vehicle_id });
    await payTestOrder(director, otherOrder, { hand_over: true });

    await setMoscowTime('2027-01-16T09:00');

    expect(await listClientMessages(director, order)).toHaveLength(1);
  });

  it('skip warranty work', async () => {
    const { id, client_id, vehicle_id } = order;
    await requireData(director.post('/reviews', { order_id: id, rating: 5, source: 'other' }));
    const warrantyOrder = await createTestOrder(director, {
      client_id,
      vehicle_id,
      original_order_id: id,
      lines: [{ ...SERVICE_LINE, discount_pct: 0 }],
    });
    await payTestOrder(director, warrantyOrder, { hand_over: true });

    await setMoscowTime('2027-01-16T09:00');

    expect(await listClientMessages(director, order)).toEqual([]);
  });

  it('skip an order handed over more than 24 hours ago', async () => {
    await setMoscowTime('2027-01-17T09:00');

    expect(await listClientMessages(director, order)).toEqual([]);
  });
});

import { buildCompletionActDocument } from '@domkrat/app/modules/orderDocuments/model/completionActDocument';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createOilChangeService, importPastService } from '../support/dueServiceFixtures';
import {
  createTestTemplate,
  startTestInspection,
  updateTestCheck,
} from '../support/inspectionFixtures';
import {
  createMessagingOrganisation,
  listClientMessages,
  MESSAGE_TEST_TIME,
  suspendOrganisation,
} from '../support/messageFixtures';
import { enableOnlineBooking } from '../support/onlineBookingFixtures';
import { loadDocumentData } from '../support/orderDocumentFixtures';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { buildTenders, payTestOrder, sendRefund } from '../support/paymentFixtures';
import { buildSlot, createTestBooking } from '../support/scheduleFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, mechanic, whatsapp, client, vehicle, service;
beforeEach(async () => {
  ({ orgId, director, mechanic, whatsapp } = await createMessagingOrganisation(server));
  ({ client, vehicle } = await createTestClientWithVehicle(director, {
    marketing_consent_at: MESSAGE_TEST_TIME,
  }));
  service = await createOilChangeService(director);
});
afterEach(() => suspendOrganisation(server, orgId));

/** Runs the periodic tasks twice at once, as two server processes do. */
async function setDate(date, time = '12:00') {
  const instant = `${date}T${time}:00+03:00`;
  await Promise.all([server.setTime(instant), server.setTime(instant)]);
  director = await createTestSession(server, director.login);
}

const importService = (date, name?) => importPastService(server, orgId, vehicle, date, name);
const listDueServices = () => requireData(director.get(`/vehicles/${vehicle.id}/due-services`));
const listDueVehicles = () => requireData(director.get('/due-vehicles'));
const updateService = (fields) => requireData(director.patch(`/services/${service.id}`, fields));

function createOrder(fields = {}) {
  return createTestOrder(director, { client_id: client.id, vehicle_id: vehicle.id, ...fields });
}

/** The line is free of charge, so the handover needs no shift. */
async function handOverService({ id, name }, fields = {}) {
  const order = await createOrder({
    lines: [{ ...SERVICE_LINE, service_id: id, name, price: 0 }],
    ...fields,
  });
  return requireData(director.post(`/orders/${order.id}/hand-over`));
}

function bookVisit(fields = { vehicle_id: vehicle.id }) {
  return createTestBooking(director, buildSlot(mechanic, '17:00', '18:00'), {
    client_id: client.id,
    ...fields,
  });
}

describe('GET /vehicles/:id/due-services', () => {
  it('dates an oil change at 55,000 km on 11 April, after 50,000 km on 1 January, 28 October', async () => {
    await setDate('2027-01-01');
    await handOverService({ id: null, name: 'Диагностика' }, { mileage: 50_000 });
    await setDate('2027-04-11');
    await handOverService(service, { mileage: 55_000 });

    expect(await listDueServices()).toMatchObject([
      { service_id: service.id, due_date: '2027-10-28', due_mileage: 65_000 },
    ]);
  });

  it('counts an imported line by its name', async () => {
    await importService('2026-03-10');

    expect(await listDueServices()).toMatchObject([{ due_date: '2027-03-10' }]);
  });

  it('does not count an open order', async () => {
    await createOrder();

    expect(await listDueServices()).toEqual([]);
  });

  it('omits an archived service', async () => {
    await importService('2026-03-10');
    await updateService({ archived: true });

    expect(await listDueServices()).toEqual([]);
  });
});

describe('the completion act', () => {
  it('has a forecast before the handover', async () => {
    const order = await createOrder();

    expect(await requireData(director.get(`/orders/${order.id}/due-services`))).toMatchObject([
      { due_date: '2028-01-15' },
    ]);
  });

  it('keeps the due date of the handover after the interval changes', async () => {
    const order = await handOverService(service, { mileage: 55_000 });
    await updateService({ interval_months: 6 });

    const { markup } = buildCompletionActDocument(await loadDocumentData(director, order.id));
    expect(markup).toMatch(/до 15\.01\.2028 или при пробеге 65\s000\sкм/);
  });
});

describe('GET /due-vehicles', () => {
  it.each([
    ['2026-01-30', 0],
    ['2026-01-29', 1],
    ['2025-01-15', 1],
    ['2025-01-14', 0],
  ])('on 15 January 2027, after a yearly service on %s, has %i rows', async (date, rowCount) => {
    await importService(date);

    expect(await listDueVehicles()).toHaveLength(rowCount);
  });

  it('pages vehicles and not their services', async () => {
    await requireData(
      director.post('/services', { name: 'Антифриз', price: 100, interval_months: 12 }),
    );
    const other = await createTestClientWithVehicle(director);
    await importService('2026-01-10');
    await importPastService(server, orgId, other.vehicle, '2026-01-05');
    await importService('2026-01-01', 'Антифриз');

    const firstPage = await director.get('/due-vehicles', { limit: 1 });
    const secondPage = await director.get('/due-vehicles', {
      limit: 1,
      cursor: firstPage.next_cursor,
    });

    expect(firstPage.data).toMatchObject([
      { id: vehicle.id, jobs: [{ name: 'Антифриз' }, { name: 'Замена масла' }] },
    ]);
    expect(secondPage).toMatchObject({ data: [{ id: other.vehicle.id }], next_cursor: null });
  });

  it('follows a changed interval', async () => {
    await importService('2026-07-10');
    await updateService({ interval_months: 6 });

    await expect.poll(listDueVehicles).toMatchObject([{ jobs: [{ date: '2027-01-10' }] }]);
  });

  it('drops a vehicle at the handover of its service', async () => {
    await importService('2026-01-10');
    await handOverService(service);

    expect(await listDueVehicles()).toEqual([]);
  });

  it('lists a vehicle again after the refund of its service', async () => {
    await importService('2026-01-10');
    await openTestShift(director);
    const order = await createOrder();
    await payTestOrder(director, order, { hand_over: true });
    await requireData(
      sendRefund(director, order, {
        tenders: buildTenders({ cash: 200_000 }),
        lines: [{ line_id: order.lines[0].id, qty: 1 }],
      }),
    );

    expect(await listDueVehicles()).toMatchObject([{ jobs: [{ date: '2027-01-10' }] }]);
  });

  it('keeps the later service of two merged vehicles', async () => {
    const duplicate = await createTestClientWithVehicle(director);
    await importService('2025-06-01');
    await importPastService(server, orgId, duplicate.vehicle, '2026-01-10');
    await requireData(
      director.post(`/vehicles/${vehicle.id}/merge`, { source_vehicle_id: duplicate.vehicle.id }),
    );

    expect(await listDueVehicles()).toMatchObject([
      { id: vehicle.id, jobs: [{ date: '2027-01-10' }] },
    ]);
  });
});

describe('GET /due-vehicles/declined', () => {
  const listDeclinedWork = () => requireData(director.get('/due-vehicles/declined'));

  async function declineFinding(status, offer?) {
    const order = await createOrder({ lines: [{ ...SERVICE_LINE, price: 0 }] });
    const { checks } = await startTestInspection(
      director,
      order,
      await createTestTemplate(director),
    );
    await updateTestCheck(director, checks[0], { status });
    const { id } = await requireData(
      director.post(`/inspection-checks/${checks[0].id}/recommendation`, { offer }),
    );
    await requireData(director.post(`/recommendations/${id}/answer`, { answer: 'declined' }));
    await requireData(director.post(`/orders/${order.id}/hand-over`));
    return checks[0];
  }

  it('lists a declined critical finding', async () => {
    await declineFinding('critical');

    expect(await listDeclinedWork()).toMatchObject([
      { id: vehicle.id, jobs: [{ name: 'Замена колодок', date: '2027-01-15' }] },
    ]);
  });

  it('omits a finding that was corrected to a warning', async () => {
    await updateTestCheck(director, await declineFinding('critical'), { status: 'warning' });

    expect(await listDeclinedWork()).toEqual([]);
  });

  it('omits work that a later order sold', async () => {
    const check = await declineFinding('critical');
    await handOverService({ id: check.service_id, name: 'Замена колодок' });

    expect(await listDeclinedWork()).toEqual([]);
  });

  it('omits a free-text offer that a later order sold under its name', async () => {
    const name = 'Ремонт суппорта';
    const offer = { ...SERVICE_LINE, name, unit: 'set', item_id: null, service_id: null };
    await declineFinding('critical', offer);
    await handOverService({ id: null, name });

    expect(await listDeclinedWork()).toEqual([]);
  });
});

describe('service reminders', () => {
  async function listReminders() {
    const messages = await listClientMessages(director, vehicle);
    return messages.filter((message) => message.template === 'service_reminder');
  }

  it('go once, 14 days before the due date', async () => {
    await importService('2026-02-01');
    for (const date of ['2027-01-17', '2027-01-18', '2027-01-19', '2027-02-01']) {
      await setDate(date);
    }

    expect((await listReminders()).map(({ at }) => at.slice(0, 10))).toEqual(['2027-01-18']);
  });

  it('do not repeat when the due date moves', async () => {
    await importService('2026-01-29');
    await setDate('2027-01-15');
    await updateService({ interval_months: 13 });
    await expect.poll(listDueVehicles).toEqual([]);
    await setDate('2027-02-20');

    expect(await listReminders()).toHaveLength(1);
  });

  it('name the vehicle, the service and the date', async () => {
    await importService('2026-01-29');
    await setDate('2027-01-15');

    const text =
      'А123ВС77 скоро на обслуживание: «Замена масла», срок — 29 января. Записаться можно по телефону';
    await expect
      .poll(listReminders)
      .toMatchObject([{ status: 'sent', text: expect.stringContaining(text) }]);
  });

  it('link to online booking when it is enabled', async () => {
    const { url } = await enableOnlineBooking(director);
    await importService('2026-01-29');
    await setDate('2027-01-15');

    await expect
      .poll(() => whatsapp.account.messages)
      .toMatchObject([{ text: expect.stringContaining(url) }]);
  });

  it.each([
    [
      'without consent',
      () => requireData(director.patch(`/clients/${client.id}`, { marketing_consent_at: null })),
    ],
    ['with an open order', () => createOrder()],
    ['with a booking', () => bookVisit()],
    ["with the owner's booking that names no vehicle", () => bookVisit({ vehicle_id: null })],
    [
      'for an archived vehicle',
      () => requireData(director.patch(`/vehicles/${vehicle.id}`, { archived: true })),
    ],
  ])('do not go %s', async (_title, prepareCase) => {
    await prepareCase();
    await importService('2026-01-29');
    await setDate('2027-01-15');

    expect(await listReminders()).toEqual([]);
  });

  it('are dropped when the vehicle is booked before a retry', async () => {
    whatsapp.account.mode = 'unreachable';
    await importService('2026-01-29');
    await setDate('2027-01-15');
    await expect.poll(listReminders).toMatchObject([{ failure_reason: 'unreachable' }]);
    await bookVisit();
    whatsapp.account.mode = 'working';
    await setDate('2027-01-15', '13:00');

    await expect
      .poll(listReminders)
      .toMatchObject([{ status: 'failed', failure_reason: 'outdated' }]);
  });
});

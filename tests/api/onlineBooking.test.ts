import { randomUUID } from 'node:crypto';
import { insertRows } from '@domkrat/server/database/insertRows';
import { messageLogs } from '@domkrat/server/database/schema/messages';
import { bookings } from '@domkrat/server/database/schema/schedule';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { eq } from 'drizzle-orm';
import { countBy, range } from 'es-toolkit';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createMessagingOrganisation,
  listClientMessages,
  suspendOrganisation,
} from '../support/messageFixtures';
import {
  enableOnlineBooking,
  fetchPage,
  listOfferedStarts,
  submitBookingForm,
} from '../support/onlineBookingFixtures';
import {
  buildSlot,
  createTestBooking,
  getMoscowInstant,
  listJanuaryBookings,
} from '../support/scheduleFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

// The clock is at 12:00 on 15 January, and the only mechanic works from 09:00 to 19:00.
let orgId, director, admin, mechanic, page;
beforeEach(async () => {
  ({ orgId, director, admin, mechanic } = await createMessagingOrganisation(server));
  page = await enableOnlineBooking(director);
});
afterEach(() => suspendOrganisation(server, orgId));

async function createTestRequest(fields = {}) {
  const { status, url } = await submitBookingForm(page, fields);
  expect(status).toBe(200);

  const [booking] = await listJanuaryBookings(admin);
  return { ...booking, url };
}

function listWhatsAppTexts() {
  const { whatsapp } = server.emulators.messengers.getMessengers(orgId);
  return whatsapp.account.messages.map(({ text }) => text);
}

function saveSettings(is_enabled: boolean, service_ids = [page.serviceId]) {
  return director.put('/online-booking', { is_enabled, service_ids });
}

describe('settings', () => {
  it('refuses to enable the page without a service', async () => {
    expect((await saveSettings(true, [])).status).toBe(422);
  });

  it('refuses a submission while the page is disabled', async () => {
    await requireData(saveSettings(false));

    expect((await submitBookingForm(page)).status).toBe(404);
  });

  it('keeps the URL when the page is enabled again', async () => {
    await requireData(saveSettings(false));

    expect((await requireData(saveSettings(true))).url).toBe(page.url);
  });
});

describe('the form', () => {
  it("shows the mechanics' earliest start and latest end as the opening hours", async () => {
    const pattern = { kind: 'weekly', days: Array(7).fill({ start: 11 * 60, end: 21 * 60 }) };
    await requireData(director.put(`/working-hours/${director.id}`, { pattern }));

    expect((await fetchPage(page.url)).markup).toContain('с 09:00 до 21:00');
  });

  it('offers only the starts that fit the duration of the chosen work', async () => {
    await createTestBooking(admin, buildSlot(mechanic, '14:00', '15:30'));

    const { markup } = await fetchPage(`${page.url}?work=${page.serviceId}`);

    expect(listOfferedStarts(markup).slice(0, 4)).toEqual([
      getMoscowInstant('15:30'),
      getMoscowInstant('16:00'),
      getMoscowInstant('17:00'),
      getMoscowInstant('09:00', '2027-01-16'),
    ]);
  });

  it('leaves the consent unchecked even when the URL sets it', async () => {
    const { markup } = await fetchPage(`${page.url}?work=unknown&consent=given`);

    expect(markup).toContain('name="consent" value="given" required />');
  });

  it("escapes the visitor's text in a refused form", async () => {
    const { markup } = await submitBookingForm(page, { name: '"><b>Ира', phone: '12' });

    expect(markup).toContain('value="&quot;&gt;&lt;b&gt;Ира"');
  });

  it.each([
    ['no consent', { consent: '' }, 422],
    ['an invalid phone', { phone: '12' }, 422],
    ['a null character', { name: 'a\0b' }, 422],
    ['a service that is not offered', { work: randomUUID() }, 422],
    ['a past start', { start: getMoscowInstant('09:00') }, 409],
    ['an end after working hours', { start: getMoscowInstant('18:00') }, 409],
    ['a start after the offered period', { start: getMoscowInstant('10:00', '2027-01-29') }, 409],
    ['the refresh intent', { intent: 'refresh' }, 200],
  ])('stores nothing for %s', async (_title, fields, expectedStatus) => {
    expect((await submitBookingForm(page, fields)).status).toBe(expectedStatus);
    expect(await listJanuaryBookings(admin)).toEqual([]);
  });
});

describe('a submission', () => {
  it('creates a request without a client', async () => {
    expect(await createTestRequest()).toMatchObject({
      status: 'requested',
      end: getMoscowInstant('17:00'),
      client_id: null,
      contact_phone: '+79001234567',
    });
  });

  it('notifies the administrator and not the mechanic', async () => {
    const { id } = await createTestRequest();

    expect(await listSyncedRows(admin, 'notifications')).toMatchObject([
      { kind: 'booking_requested', screen_path: `booking/${id}` },
    ]);
    expect(await listSyncedRows(mechanic, 'notifications')).toEqual([]);
  });

  it('creates one request when it is sent twice', async () => {
    const fields = { submission_key: randomUUID() };

    const [first, second] = await Promise.all(range(2).map(() => submitBookingForm(page, fields)));

    expect(second.url).toBe(first.url);
    expect(await listJanuaryBookings(admin)).toHaveLength(1);
  });

  it('gives the last slot to one of 20 concurrent visitors', async () => {
    const responses = await Promise.all(
      range(10, 30).map((index) => submitBookingForm(page, { phone: `+790012345${index}` })),
    );

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 409: 19 });
    expect(await listJanuaryBookings(admin)).toHaveLength(1);
  });

  it("keeps the second visitor's input and offers the nearest times", async () => {
    await createTestRequest();

    const { markup } = await submitBookingForm(page, { name: 'Олег', phone: '+79007654321' });

    expect(markup).toContain('name="name" value="Олег"');
    expect(markup).not.toContain('Вероника');
    expect(listOfferedStarts(markup.split('name="day"')[0])).toEqual([
      getMoscowInstant('17:00'),
      getMoscowInstant('09:00', '2027-01-16'),
      getMoscowInstant('10:00', '2027-01-16'),
    ]);
  });
});

describe('limits', () => {
  async function countStatuses(requestCount: number, fields = {}) {
    const statuses = [];
    for (const index of range(requestCount)) {
      const start = getMoscowInstant(
        `${10 + (index % 4) * 2}:00`,
        `2027-01-${16 + Math.floor(index / 4)}`,
      );
      statuses.push(
        (await submitBookingForm(page, { start, phone: `+790012345${10 + index}`, ...fields }))
          .status,
      );
    }
    return countBy(statuses, (status) => status);
  }

  it('accepts 2 open requests of a phone', async () => {
    expect(await countStatuses(3, { phone: '+79001234567' })).toEqual({ 200: 2, 429: 1 });
  });

  it('accepts 10 requests of an address in a day', async () => {
    expect(await countStatuses(11)).toEqual({ 200: 10, 429: 1 });
  });

  it('accepts 30 open requests of an organisation', async () => {
    const request = { ...buildSlot(mechanic, '10:00', '11:00', '2027-01-25'), status: 'requested' };
    await runTenantWrite(server.services, orgId, (context) =>
      insertRows(context, bookings, Array(29).fill(request)),
    );

    expect(await countStatuses(2)).toEqual({ 200: 1, 429: 1 });
  });
});

describe('POST /bookings/:id/confirm', () => {
  it('creates a client without a marketing consent', async () => {
    const { id } = await createTestRequest();

    const { client_id } = await requireData(admin.post(`/bookings/${id}/confirm`));

    expect(await listSyncedRows(admin, 'clients')).toMatchObject([
      { id: client_id, name: 'Вероника', phone: '+79001234567', marketing_consent_at: null },
    ]);
  });

  it('links the client by phone and the vehicle by plate', async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin);
    const { id } = await createTestRequest({ vehicle: 'камри a123bc 77' });

    expect(await requireData(admin.post(`/bookings/${id}/confirm`))).toMatchObject({
      status: 'booked',
      client_id: client.id,
      vehicle_id: vehicle.id,
    });
  });

  it('sends one message when two employees confirm at once', async () => {
    const { id } = await createTestRequest();

    const [booking] = await Promise.all(
      [admin, director].map((employee) => requireData(employee.post(`/bookings/${id}/confirm`))),
    );

    await expect
      .poll(() => listClientMessages(admin, booking))
      .toMatchObject([{ status: 'sent', text: expect.stringMatching(/15\sянваря в 15:00/) }]);
  });

  it('reports a client without a messenger as not notified', async () => {
    await createTestClientWithVehicle(admin, { messenger: 'none' });
    const { id } = await createTestRequest();

    expect((await requireData(admin.post(`/bookings/${id}/confirm`))).is_client_notified).toBe(
      false,
    );
  });

  it('refuses a request that the visitor has cancelled', async () => {
    const { id, url } = await createTestRequest();
    await fetchPage(`${url}/cancel`, { method: 'POST' });

    expect((await admin.post(`/bookings/${id}/confirm`)).error.code).toBe('booking_request_closed');
  });
});

describe('POST /bookings/:id/decline', () => {
  it('sends a known client one message with the URL of the page', async () => {
    const { client } = await createTestClientWithVehicle(admin);
    const { id } = await createTestRequest();

    await requireData(admin.post(`/bookings/${id}/decline`));
    await requireData(director.post(`/bookings/${id}/decline`));

    await expect
      .poll(() => listClientMessages(admin, { client_id: client.id }))
      .toMatchObject([{ status: 'sent', text: expect.stringContaining(page.url) }]);
  });

  it('sends a new visitor a message without the name that they typed', async () => {
    const { id } = await createTestRequest();

    await requireData(admin.post(`/bookings/${id}/decline`));

    await expect
      .poll(listWhatsAppTexts)
      .toEqual([expect.stringContaining('Здравствуйте, уважаемый клиент!')]);
  });

  it("archives a new visitor's client record", async () => {
    const { id } = await createTestRequest();

    await requireData(admin.post(`/bookings/${id}/decline`));

    expect(await listSyncedRows(admin, 'clients')).toMatchObject([{ archived: true }]);
  });

  it('reports a new visitor as not notified when the shop has no WhatsApp', async () => {
    const { id } = await createTestRequest();
    await runTenantWrite(server.services, orgId, ({ database }) =>
      database.$client.query('delete from integrations where org_id = $1', [orgId]),
    );

    expect(await requireData(admin.post(`/bookings/${id}/decline`))).toMatchObject({
      status: 'cancelled',
      client_id: null,
      is_client_notified: false,
    });
  });

  it('refuses a request that a colleague has confirmed', async () => {
    const { id } = await createTestRequest();
    await requireData(director.post(`/bookings/${id}/confirm`));

    const { error } = await admin.post(`/bookings/${id}/decline`);

    expect(error.code).toBe('booking_request_confirmed');
  });

  it('adds an audit entry', async () => {
    const { id } = await createTestRequest();

    await requireData(admin.post(`/bookings/${id}/decline`));

    const [entry] = await requireData(director.get('/audit-log'));
    expect(entry.action).toBe('booking_request.cancelled');
  });
});

describe("the visitor's link", () => {
  it('shows the confirmation and no data of the linked client', async () => {
    await createTestClientWithVehicle(admin);
    const { id, url } = await createTestRequest({ vehicle: 'А123ВС77' });
    await requireData(admin.post(`/bookings/${id}/confirm`));

    const { markup } = await fetchPage(url);

    expect(markup).toContain('Вы записаны');
    expect(markup).not.toMatch(/Фёдоров|Camry/);
  });

  it('cancels a confirmed booking', async () => {
    const { id, url } = await createTestRequest();
    await requireData(admin.post(`/bookings/${id}/confirm`));

    await fetchPage(`${url}/cancel`, { method: 'POST' });

    expect(await listJanuaryBookings(admin)).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('an expired request', () => {
  function countMessages() {
    return server.services.database.$count(messageLogs, eq(messageLogs.org_id, orgId));
  }

  it('sends an existing client a message', async () => {
    await createTestClientWithVehicle(admin);
    await createTestRequest();

    await server.setTime(getMoscowInstant('15:00'));

    await expect
      .poll(listWhatsAppTexts)
      .toEqual([expect.stringContaining('принять вас не получится')]);
  });

  it('sends a new visitor no message', async () => {
    await createTestRequest();

    await server.setTime(getMoscowInstant('15:00'));

    expect(await countMessages()).toBe(0);
  });

  it('sends an archived client no message', async () => {
    const { client } = await createTestClientWithVehicle(admin);
    await requireData(admin.patch(`/clients/${client.id}`, { archived: true }));
    await createTestRequest();

    await server.setTime(getMoscowInstant('15:00'));

    expect(await countMessages()).toBe(0);
  });

  it('creates no client', async () => {
    await createTestRequest();

    await server.setTime(getMoscowInstant('15:00'));

    const session = await createTestSession(server, admin.login);
    expect(await listSyncedRows(session, 'clients')).toEqual([]);
  });
});

it('cancels a request that is unconfirmed at its start', async () => {
  await createTestRequest();

  await server.setTime(getMoscowInstant('15:00'));

  const session = await createTestSession(server, admin.login);
  expect(await listJanuaryBookings(session)).toMatchObject([{ status: 'cancelled' }]);
});

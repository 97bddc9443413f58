import { messageLogs } from '@domkrat/server/database/schema/messages';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createMessagingOrganisation,
  listClientMessages,
  suspendOrganisation,
} from '../support/messageFixtures';
import {
  createTestBookingRequest,
  enableOnlineBooking,
  fetchPage,
} from '../support/onlineBookingFixtures';
import { getMoscowInstant, listJanuaryBookings } from '../support/scheduleFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

// The clock is at 12:00 on 15 January, and the only mechanic works from 09:00 to 19:00.
let orgId, director, admin, page;
beforeEach(async () => {
  ({ orgId, director, admin } = await createMessagingOrganisation(server));
  page = await enableOnlineBooking(director);
});
afterEach(() => suspendOrganisation(server, orgId));

const createTestRequest = (fields = {}) => createTestBookingRequest(admin, page, fields);

function listWhatsAppTexts() {
  const { whatsapp } = server.emulators.messengers.getMessengers(orgId);
  return whatsapp.account.messages.map(({ text }) => text);
}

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

  it('is cancelled at its start', async () => {
    await createTestRequest();

    await server.setTime(getMoscowInstant('15:00'));

    const session = await createTestSession(server, admin.login);
    expect(await listJanuaryBookings(session)).toMatchObject([{ status: 'cancelled' }]);
  });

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

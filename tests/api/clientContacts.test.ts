import { unpackPage } from '@domkrat/app/sync/unpackPage';
import { DAY_MS } from '@domkrat/core/common/localTime';
import { PERMISSIONS } from '@domkrat/core/employees/permissions';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createClosedOrder,
  issueTestLink,
  readPage,
  submitPageForm,
} from '../support/marketingFixtures';
import { listClientMessages } from '../support/messageFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { buildSlot, createTestBooking, getMoscowInstant } from '../support/scheduleFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { listSyncedRows, requireData, requireSuccess } from '../support/testClient';
import {
  createTestEmployee,
  createConnectedOrganisation,
  createTestSession,
} from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, admin, mechanic, order;
beforeEach(async () => {
  server.clock.setTime(getMoscowInstant('12:00'));
  ({ orgId, director, admin, mechanic } = await createConnectedOrganisation(server));
  order = await createTestOrder(admin);
  await requireData(
    admin.patch(`/clients/${order.client_id}`, {
      address: 'ул. Репина, 5',
      extra_phones: ['+79005550011'],
    }),
  );
});

function requestContacts({ id }, employee = mechanic) {
  return employee.post(`/orders/${id}/client-contacts`, { purpose: 'call' });
}

/** Posts a review to the link that `employee` sees in the text of a message. */
async function submitReviewFromMessage(employee, messageId: string) {
  const messages = await listClientMessages(employee, order);
  const [url] = /http\S+\/o\/\w+/.exec(messages.find(({ id }) => id === messageId).text);

  return submitPageForm(url, 'review', { rating: '5' });
}

describe('GET /sync of a mechanic without any permission', () => {
  let employee;
  beforeEach(async () => {
    const permissions = Object.fromEntries(PERMISSIONS.map((name) => [name, false]));
    employee = await createTestEmployee(server, orgId, { permissions });
  });

  it("returns only the suffix of a client's phone", async () => {
    expect(await listSyncedRows(employee, 'clients')).toMatchObject([
      { phone: null, phone_suffix: '4567', extra_phones: [], address: '' },
    ]);
  });

  it('returns only their own login', async () => {
    const employees = await listSyncedRows(employee, 'employees');

    expect(employees.filter(({ phone, email }) => phone ?? email)).toMatchObject([
      { id: employee.id },
    ]);
  });
});

describe('POST /orders/:id/client-contacts', () => {
  it("returns the contacts of an unfinished order's client", async () => {
    expect((await requestContacts(order)).data).toEqual({
      phone: '+79001234567',
      extra_phones: ['+79005550011'],
      address: 'ул. Репина, 5',
    });
  });

  it('is listed in the audit log', async () => {
    await requireData(requestContacts(order));

    expect((await director.get('/audit-log', { kind: 'client' })).data).toMatchObject([
      { action: 'client.contacts_viewed', employee_id: mechanic.id, order_id: order.id },
    ]);
  });

  it('rejects a closed order', async () => {
    await openTestShift(admin);

    expect((await requestContacts(await createClosedOrder(admin))).status).toBe(403);
  });

  describe('after 20 clients in a day', () => {
    let nextOrder;
    beforeEach(async () => {
      nextOrder = order;
      for (let count = 0; count < 20; count++) {
        await requireData(requestContacts(nextOrder));
        nextOrder = await createTestOrder(admin, { lines: [] });
      }
    });

    it('rejects another client', async () => {
      expect((await requestContacts(nextOrder)).error).toMatchObject({
        code: 'contact_limit_reached',
        details: { limit: 20 },
      });
    });

    it('returns one of those clients again', async () => {
      expect((await requestContacts(order)).status).toBe(200);
    });

    it('returns another client on the next day', async () => {
      server.clock.setTime(new Date(server.clock.now().getTime() + DAY_MS));
      const session = await createTestSession(server, mechanic.login);

      expect((await requestContacts(nextOrder, session)).status).toBe(200);
    });
  });
});

describe("a booking's hidden contact_phone", () => {
  let booking;
  beforeEach(async () => {
    booking = await createTestBooking(admin, buildSlot(mechanic, '13:00', '14:00'), {
      contact_name: 'Мария',
      contact_phone: '+79007770022',
    });
  });

  it('survives an edit that sends null for it', async () => {
    const employee = await createTestEmployee(server, orgId, {
      permissions: { 'schedule.edit': true },
    });

    await requireData(
      employee.patch(`/bookings/${booking.id}`, { contact_phone: null, notes: 'Стук' }),
    );

    expect((await admin.get(`/bookings/${booking.id}`)).data.contact_phone).toBe('+79007770022');
  });

  it('is copied to the client whom a mechanic creates at the arrival', async () => {
    const { client, vehicle } = await createTestClientWithVehicle(mechanic, { phone: null });

    await requireData(mechanic.post(`/bookings/${booking.id}/arrive`, { vehicle_id: vehicle.id }));

    expect((await admin.get(`/clients/${client.id}`)).data.phone).toBe('+79007770022');
  });
});

describe('a phone in free text', () => {
  const notes = 'Звонить жене: 8 900 777-00-22';
  const maskedNotes = 'Звонить жене: •••••••0022';
  beforeEach(async () => {
    await requireData(admin.patch(`/orders/${order.id}`, { notes, complaint: notes }));
  });

  it("is masked in a mechanic's response", async () => {
    expect((await mechanic.get(`/orders/${order.id}`)).data).toMatchObject({
      notes: maskedNotes,
      complaint: maskedNotes,
    });
  });

  it("is masked in a mechanic's cache", async () => {
    await requireData(admin.patch(`/clients/${order.client_id}`, { notes }));

    expect(await listSyncedRows(mechanic, 'clients')).toMatchObject([{ notes: maskedNotes }]);
  });

  it("is masked in a mechanic's packed sync page", async () => {
    const page = await requireData(mechanic.get('/sync', { format: 'packed' }));

    expect(unpackPage(page).changes.work_orders).toMatchObject([{ notes: maskedNotes }]);
  });

  it("survives a mechanic's edit of the masked text", async () => {
    await requireData(mechanic.patch(`/orders/${order.id}`, { notes: `${maskedNotes}. Готов` }));

    expect((await admin.get(`/orders/${order.id}`)).data.notes).toBe(`${notes}. Готов`);
  });

  it('survives the restoration of a masked text that lost a conflict', async () => {
    const path = `/orders/${order.id}`;
    const { conflicts } = await mechanic.patch(
      path,
      { notes: 'Сын: 8 900 555-00-11' },
      { edited_at: '2020-01-01T00:00:00Z' },
    );

    await requireData(mechanic.patch(path, { notes: conflicts[0].losing_value }));

    expect((await admin.get(path)).data.notes).toBe('Сын: 8 900 555-00-11');
  });

  it("survives an edit of a booking's masked notes", async () => {
    const { id } = await createTestBooking(admin, buildSlot(mechanic, '13:00', '14:00'), { notes });
    const employee = await createTestEmployee(server, orgId, {
      permissions: { 'schedule.edit': true },
    });

    await requireData(employee.patch(`/bookings/${id}`, { notes: `Стук. ${maskedNotes}` }));

    expect((await admin.get(`/bookings/${id}`)).data.notes).toBe(`Стук. ${notes}`);
  });
});

describe('a link of a closed order', () => {
  beforeEach(async () => {
    await openTestShift(admin);
    order = await createClosedOrder(admin);
  });

  it("is hidden in the mechanic's copy of a review request", async () => {
    await server.setTime(getMoscowInstant('12:30'));

    const [{ text }] = await listClientMessages(mechanic, order);

    expect(text).toContain('[ссылка скрыта]');
    expect(text).not.toContain('/o/');
  });

  it('rejects a review after a mechanic sent it through Telegram', async () => {
    await requireData(admin.patch(`/clients/${order.client_id}`, { messenger: 'telegram' }));
    const { id } = await requireData(mechanic.post(`/orders/${order.id}/send-link`));

    expect((await submitReviewFromMessage(admin, id)).status).toBe(403);
  });

  describe('that a mechanic issued', () => {
    let url;
    beforeEach(async () => {
      url = await issueTestLink(mechanic, order);
    });

    it('does not change a rating', async () => {
      await requireSuccess(
        submitPageForm(await issueTestLink(admin, order), 'review', { rating: '1' }),
      );

      expect((await submitPageForm(url, 'review', { rating: '5' })).status).toBe(403);
      expect((await admin.get('/reviews')).data).toMatchObject([{ rating: 1 }]);
    });

    it('rejects a consent', async () => {
      expect((await submitPageForm(url, 'consent', { consent: 'given' })).status).toBe(403);
    });

    it('shows no form', async () => {
      expect(await readPage(url)).not.toContain('<form');
    });
  });

  describe('that the system sent for a mechanic', () => {
    let message;
    beforeEach(async () => {
      message = await requireData(mechanic.post(`/orders/${order.id}/send-link`));
    });

    it('accepts a review', async () => {
      expect((await submitReviewFromMessage(admin, message.id)).status).toBe(200);
    });

    it("rejects a review from the mechanic's copy of the message", async () => {
      expect((await submitReviewFromMessage(mechanic, message.id)).status).toBe(403);
    });
  });
});

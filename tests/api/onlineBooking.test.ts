import { randomUUID } from 'node:crypto';
import { insertRows } from '@domkrat/server/database/insertRows';
import { bookings } from '@domkrat/server/database/schema/schedule';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { countBy, range } from 'es-toolkit';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createMessagingOrganisation, suspendOrganisation } from '../support/messageFixtures';
import {
  createTestBookingRequest,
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

const createTestRequest = (fields = {}) => createTestBookingRequest(admin, page, fields);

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

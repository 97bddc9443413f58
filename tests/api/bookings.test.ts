import { randomUUID } from 'node:crypto';
import { matchRow } from '@domkrat/server/database/conditions';
import { employees } from '@domkrat/server/database/schema/employees';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { buildSlot, createTestBooking, getMoscowInstant } from '../support/scheduleFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
server.clock.setTime(getMoscowInstant('08:00'));
afterAll(() => server.stop());

let orgId, admin, mechanic;
beforeEach(async () => {
  ({ orgId, admin, mechanic } = await createTestOrganisation(server));
});

describe('POST /bookings', () => {
  it('accepts exactly one of 20 concurrent requests for one slot', async () => {
    const slot = buildSlot(mechanic, '10:00', '11:00');

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => admin.post('/bookings', slot)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  });

  it.each([
    ['09:00', '10:00'],
    ['11:00', '12:00'],
  ])('accepts %s to %s beside a booking from 10:00 to 11:00', async (startTime, endTime) => {
    await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'));

    const response = await admin.post('/bookings', buildSlot(mechanic, startTime, endTime));

    expect(response).toMatchObject({ status: 200, data: { status: 'booked' }, warnings: [] });
  });

  it('names the conflicting booking and the nearest free slots', async () => {
    const { id } = await createTestBooking(admin, buildSlot(mechanic, '10:00', '12:00'), {
      contact_name: 'Орлова',
    });

    const { error } = await admin.post('/bookings', buildSlot(mechanic, '11:00', '12:30'));

    expect(error.code).toBe('booking_overlap');
    expect(error.details).toMatchObject({
      conflicting_booking: { id, client_name: 'Орлова' },
      resource_name: 'Сергей Козлов',
      free_slots: [
        buildSlot(mechanic, '12:00', '13:30'),
        buildSlot(mechanic, '09:00', '10:30', '2027-01-16'),
        buildSlot(mechanic, '09:00', '10:30', '2027-01-17'),
      ],
    });
  });

  it('rejects a bay that another mechanic occupies', async () => {
    const bay = await requireData(admin.post('/bays', { name: 'Пост 1' }));
    const colleague = await createTestEmployee(server, orgId);
    await createTestBooking(admin, buildSlot(colleague, '10:00', '12:00'), { bay_id: bay.id });

    const { error } = await admin.post('/bookings', {
      ...buildSlot(mechanic, '11:00', '13:00'),
      bay_id: bay.id,
    });

    expect(error).toMatchObject({ code: 'booking_overlap', details: { resource_name: 'Пост 1' } });
  });

  it.each([
    ['before the start', getMoscowInstant('09:00'), 'booking_interval_invalid'],
    ['equal to the start', getMoscowInstant('10:00'), 'booking_interval_invalid'],
    ['over 24 hours after the start', getMoscowInstant('10:15', '2027-01-16'), 'booking_too_long'],
  ])('rejects an end %s', async (_title, end, code) => {
    const response = await admin.post('/bookings', {
      ...buildSlot(mechanic, '10:00', '11:00'),
      end,
    });

    expect(response).toMatchObject({ status: 422, error: { code } });
  });

  it('rejects an inactive mechanic', async () => {
    await runTenantWrite(server.services, orgId, (context) =>
      context.database
        .update(employees)
        .set({ active: false })
        .where(matchRow(context, employees, mechanic.id)),
    );

    const { error } = await admin.post('/bookings', buildSlot(mechanic, '10:00', '11:00'));

    expect(error.code).toBe('booking_mechanic_inactive');
  });

  it("rejects another organisation's mechanic", async () => {
    const otherOrganisation = await createTestOrganisation(server);

    const { status } = await admin.post(
      '/bookings',
      buildSlot(otherOrganisation.mechanic, '10:00', '11:00'),
    );

    expect(status).toBe(404);
  });

  it('rejects an unknown service', async () => {
    const body = { ...buildSlot(mechanic, '10:00', '11:00'), service_ids: [randomUUID()] };

    expect((await admin.post('/bookings', body)).status).toBe(404);
  });

  it("rejects another client's vehicle", async () => {
    const { vehicle } = await createTestClientWithVehicle(admin);
    const client = await requireData(admin.post('/clients', { name: 'Орлова' }));

    const { error } = await admin.post('/bookings', {
      ...buildSlot(mechanic, '10:00', '11:00'),
      client_id: client.id,
      vehicle_id: vehicle.id,
    });

    expect(error.code).toBe('booking_vehicle_mismatch');
  });

  it('requires schedule.edit', async () => {
    expect((await mechanic.post('/bookings', buildSlot(mechanic, '10:00', '11:00'))).status).toBe(
      403,
    );
  });

  it("notifies the mechanic with the time in the organisation's zone", async () => {
    const shop = await createTestOrganisation(server, { time_zone: 'Asia/Vladivostok' });
    const slot = {
      mechanic_id: shop.mechanic.id,
      start: '2027-01-15T23:00:00Z',
      end: '2027-01-16T00:00:00Z',
    };

    const { id } = await createTestBooking(shop.admin, slot, { vehicle_name: 'Haval Jolion' });

    expect(await listSyncedRows(shop.mechanic, 'notifications')).toMatchObject([
      {
        kind: 'booking_assigned',
        body: '16 января, 09:00 · Haval Jolion',
        screen_path: `booking/${id}`,
      },
    ]);
  });
});

describe('PATCH /bookings/:id', () => {
  let path;
  beforeEach(async () => {
    const booking = await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'));
    path = `/bookings/${booking.id}`;
  });

  it('moves a booking to an interval that overlaps its previous one', async () => {
    const slot = buildSlot(mechanic, '10:30', '11:30');

    expect((await admin.patch(path, slot)).data).toMatchObject(slot);
  });

  it('rejects an extension into the next booking', async () => {
    await createTestBooking(admin, buildSlot(mechanic, '11:00', '12:00'));

    expect((await admin.patch(path, { end: getMoscowInstant('11:15') })).error.code).toBe(
      'booking_overlap',
    );
  });

  it('notifies the new mechanic', async () => {
    const colleague = await createTestEmployee(server, orgId);

    await requireData(admin.patch(path, { mechanic_id: colleague.id }));

    expect(await listSyncedRows(colleague, 'notifications')).toMatchObject([
      { kind: 'booking_assigned' },
    ]);
  });

  it.each(['no_show', 'cancelled'])('frees the slot with status %s', async (status) => {
    await requireData(admin.patch(path, { status }));

    expect((await admin.post('/bookings', buildSlot(mechanic, '10:00', '11:00'))).status).toBe(200);
  });

  it('rejects a restore after the slot was booked again', async () => {
    await requireData(admin.patch(path, { status: 'cancelled' }));
    await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'));

    expect((await admin.patch(path, { status: 'booked' })).error.code).toBe('booking_overlap');
  });

  it('rejects a move of a cancelled booking', async () => {
    await requireData(admin.patch(path, { status: 'cancelled' }));

    expect((await admin.patch(path, buildSlot(mechanic, '12:00', '13:00'))).error.code).toBe(
      'booking_not_active',
    );
  });
});

describe('booking reads', () => {
  it('omits bookings older than 30 days from the first sync', async () => {
    await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00', '2026-11-02'));
    const { id } = await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'));

    expect(await listSyncedRows(mechanic, 'bookings')).toMatchObject([{ id }]);
  });

  it("selects a date range in the organisation's zone", async () => {
    const { id } = await createTestBooking(
      admin,
      buildSlot(mechanic, '00:30', '01:30', '2026-11-02'),
    );
    await createTestBooking(admin, buildSlot(mechanic, '00:30', '01:30', '2026-11-03'));

    const { data } = await mechanic.get('/bookings', {
      start_date: '2026-11-02',
      end_date: '2026-11-02',
    });

    expect(data).toMatchObject([{ id }]);
  });

  it("lists a no-show among the client's bookings", async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin);
    const { id } = await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'), {
      vehicle_id: vehicle.id,
    });
    await requireData(admin.patch(`/bookings/${id}`, { status: 'no_show' }));

    expect((await admin.get(`/clients/${client.id}/bookings`)).data).toMatchObject([
      { id, status: 'no_show' },
    ]);
  });
});

describe('PATCH /bays/:id', () => {
  it('clears bay_id of future bookings when the bay is archived', async () => {
    const bay = await requireData(admin.post('/bays', { name: 'Пост 1' }));
    const { id } = await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'), {
      bay_id: bay.id,
    });

    await requireData(admin.patch(`/bays/${bay.id}`, { archived: true }));

    expect((await admin.get(`/bookings/${id}`)).data).toMatchObject({
      bay_id: null,
      status: 'booked',
    });
  });
});

describe('bay names', () => {
  it('rejects a second bay with the same name in another case', async () => {
    await requireData(admin.post('/bays', { name: 'Пост 1' }));

    expect((await admin.post('/bays', { name: 'пост 1' })).error.code).toBe('bay_name_taken');
  });

  it('rejects restoring a bay whose name was reused', async () => {
    const { id } = await requireData(admin.post('/bays', { name: 'Пост 1' }));
    await requireData(admin.patch(`/bays/${id}`, { archived: true }));
    await requireData(admin.post('/bays', { name: 'Пост 1' }));

    expect((await admin.patch(`/bays/${id}`, { archived: false })).error.code).toBe(
      'bay_name_taken',
    );
  });
});

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  buildPlanSlot,
  createTestBooking,
  getMoscowInstant,
  listJanuaryBookings,
  SCHEDULE_DATE,
} from '../support/scheduleFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
server.clock.setTime(getMoscowInstant('08:00'));
afterAll(() => server.stop());

let orgId, admin, mechanic;

async function listChangeTitles() {
  const notifications = await listSyncedRows(mechanic, 'notifications');
  return notifications.filter(({ kind }) => kind === 'booking_changed').map(({ title }) => title);
}

describe('POST /bookings/reschedule', () => {
  let changes;
  beforeEach(async () => {
    ({ orgId, admin, mechanic } = await createTestOrganisation(server));
    const firstSlot = buildPlanSlot(mechanic, '10:00', '11:00');
    const secondSlot = buildPlanSlot(mechanic, '11:00', '12:00');

    changes = [
      {
        booking_id: (await createTestBooking(admin, firstSlot)).id,
        expected_slots: [firstSlot],
        slots: [buildPlanSlot(mechanic, '10:00', '11:30')],
      },
      {
        booking_id: (await createTestBooking(admin, secondSlot)).id,
        expected_slots: [secondSlot],
        slots: [buildPlanSlot(mechanic, '11:30', '12:30')],
      },
    ];
  });

  function sendChanges(fields = {}) {
    return admin.post('/bookings/reschedule', { changes, ...fields });
  }

  it('extends a booking into the time that a later change frees', async () => {
    await requireData(sendChanges());

    expect(await listJanuaryBookings(admin)).toMatchObject(changes.flatMap(({ slots }) => slots));
  });

  it('changes nothing when one of the new slots was taken after the preview', async () => {
    await createTestBooking(admin, buildPlanSlot(mechanic, '12:00', '13:00'));

    expect((await sendChanges()).error.code).toBe('booking_overlap');
    expect((await listJanuaryBookings(admin))[0].end).toBe(getMoscowInstant('11:00'));
  });

  it('rejects the plan when a colleague moved a booking after the preview', async () => {
    await requireData(
      admin.patch(`/bookings/${changes[1].booking_id}`, buildPlanSlot(mechanic, '15:00', '16:00')),
    );

    expect((await sendChanges()).error.code).toBe('booking_plan_outdated');
  });

  it('rejects the plan when a booking was cancelled after the preview', async () => {
    await requireData(admin.patch(`/bookings/${changes[1].booking_id}`, { status: 'cancelled' }));

    expect((await sendChanges()).error.code).toBe('booking_not_active');
  });

  it('rejects an absent mechanic with requires_working_hours', async () => {
    await requireData(
      admin.put(`/absences/${randomUUID()}`, {
        employee_id: mechanic.id,
        start_date: SCHEDULE_DATE,
        end_date: SCHEDULE_DATE,
        reason: 'sick_leave',
      }),
    );

    expect((await sendChanges({ requires_working_hours: true })).error.code).toBe(
      'booking_plan_outdated',
    );
  });

  it('notifies once when the same plan is sent twice', async () => {
    await Promise.all([requireData(sendChanges()), requireData(sendChanges())]);

    expect((await listChangeTitles()).sort()).toEqual(['Запись изменена', 'Запись перенесена']);
  });
});

describe('the notification of a changed booking', () => {
  let path;
  beforeEach(async () => {
    ({ orgId, admin, mechanic } = await createTestOrganisation(server));
    path = `/bookings/${(await createTestBooking(admin, buildPlanSlot(mechanic, '17:00', '18:00'))).id}`;
  });

  it.each([
    [{ start: getMoscowInstant('16:00') }, 'Запись перенесена'],
    [{ notes: 'Свои запчасти' }, 'Запись изменена'],
    [{ status: 'cancelled' }, 'Запись отменена'],
    [{ status: 'no_show' }, 'Клиент не приехал'],
  ])('for %j has the title %s', async (changedFields, expectedTitle) => {
    await requireData(admin.patch(path, changedFields));

    expect(await listChangeTitles()).toEqual([expectedTitle]);
  });

  it('reaches the previous mechanic after a reassignment', async () => {
    const colleague = await createTestEmployee(server, orgId);

    await requireData(admin.patch(path, { mechanic_id: colleague.id }));

    expect(await listChangeTitles()).toEqual(['Запись передана другому механику']);
  });
});

describe('GET /booking-search', () => {
  let callerBooking, clientBooking;
  beforeAll(async () => {
    ({ admin, mechanic } = await createTestOrganisation(server));
    const { vehicle } = await createTestClientWithVehicle(admin);

    clientBooking = await createTestBooking(
      admin,
      buildPlanSlot(mechanic, '12:00', '13:00', '2026-06-01'),
      { vehicle_id: vehicle.id },
    );
    callerBooking = await createTestBooking(
      admin,
      buildPlanSlot(mechanic, '10:00', '11:00', '2026-06-01'),
      {
        contact_name: 'Алёна Орлова',
        contact_phone: '+79165550102',
        vehicle_name: 'Haval к 902 мт',
      },
    );
    await requireData(admin.patch(`/bookings/${callerBooking.id}`, { status: 'cancelled' }));
  });

  it.each(['орлова АЛЕНА', '8 916 555-01-02', '0102', 'K902MT', 'haval'])(
    "finds a caller's old cancelled booking by %s",
    async (search_text) => {
      expect((await admin.get('/booking-search', { search_text })).data).toMatchObject([
        { id: callerBooking.id, status: 'cancelled' },
      ]);
    },
  );

  it.each(['Петров', '.*', ''])('finds nothing by "%s"', async (search_text) => {
    expect((await admin.get('/booking-search', { search_text })).data).toEqual([]);
  });

  it('finds a booking by search_vehicle_ids', async () => {
    const { data } = await admin.get('/booking-search', {
      search_text: 'А123',
      search_vehicle_ids: clientBooking.vehicle_id,
    });

    expect(data).toMatchObject([{ id: clientBooking.id }]);
  });

  it('does not match a phone without clients.view_contacts', async () => {
    expect((await mechanic.get('/booking-search', { search_text: '9165550102' })).data).toEqual([]);
  });
});

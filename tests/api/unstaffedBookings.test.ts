import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@domkrat/core/common/localTime';
import { retainUnstaffedBookings } from '@domkrat/server/modules/schedule/retainUnstaffedBookings';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildSlot, createTestBooking, getMoscowInstant } from '../support/scheduleFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation, createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, mechanic, booking;
beforeEach(async () => {
  server.clock.setTime(getMoscowInstant('12:00'));
  ({ admin, mechanic } = await createTestOrganisation(server));
  booking = await createTestBooking(admin, buildSlot(mechanic, '13:00', '14:00'));
});

function recordAbsence() {
  return requireData(
    admin.put(`/absences/${randomUUID()}`, {
      employee_id: mechanic.id,
      start_date: '2027-01-15',
      end_date: '2027-01-15',
      reason: 'sick_leave',
    }),
  );
}

/** Runs the daily task on day 29, and ends on day 60. */
async function advanceTwoMonths() {
  server.clock.advanceTime(29 * DAY_MS);
  await retainUnstaffedBookings(server.services);
  server.clock.advanceTime(31 * DAY_MS);
  admin = await createTestSession(server, admin.login);
}

describe('a booking with status booked, 60 days later', () => {
  it('stays cached when its mechanic was absent', async () => {
    await recordAbsence();

    await advanceTwoMonths();

    expect(await listSyncedRows(admin, 'bookings')).toMatchObject([{ id: booking.id }]);
  });

  it('leaves the cache when its mechanic was at work', async () => {
    await advanceTwoMonths();

    expect(await listSyncedRows(admin, 'bookings')).toEqual([]);
  });

  it('leaves the cache once it is cancelled', async () => {
    await recordAbsence();
    await advanceTwoMonths();

    await requireData(admin.patch(`/bookings/${booking.id}`, { status: 'cancelled' }));

    expect(await listSyncedRows(admin, 'bookings')).toEqual([]);
  });
});

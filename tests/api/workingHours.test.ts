import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildSlot, getMoscowInstant, SCHEDULE_DATE } from '../support/scheduleFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
server.clock.setTime(getMoscowInstant('08:00'));
afterAll(() => server.stop());

let director, admin, mechanic;
beforeEach(async () => {
  ({ director, admin, mechanic } = await createTestOrganisation(server));
});

describe('working hours', () => {
  const rotation = {
    kind: 'rotation',
    start_date: '2027-01-13',
    work_day_count: 2,
    rest_day_count: 2,
    hours: { start: 540, end: 1260 },
  };

  async function bookAndListWarningCodes(startTime = '10:00', endTime = '11:00') {
    const { warnings } = await admin.post('/bookings', buildSlot(mechanic, startTime, endTime));
    return warnings.map(({ code }) => code);
  }

  function setAbsence(id: string, fields = {}) {
    return admin.put(`/absences/${id}`, {
      employee_id: mechanic.id,
      start_date: SCHEDULE_DATE,
      end_date: SCHEDULE_DATE,
      reason: 'sick_leave',
      ...fields,
    });
  }

  it('warns about a booking that ends after the default hours', async () => {
    expect(await bookAndListWarningCodes('18:30', '19:30')).toEqual(['outside_working_hours']);
  });

  it('warns about a booking on a day off of a rotation', async () => {
    await requireData(admin.put(`/working-hours/${mechanic.id}`, { pattern: rotation }));

    expect(await bookAndListWarningCodes()).toEqual(['outside_working_hours']);
  });

  it('warns about a booking during an absence', async () => {
    await requireData(setAbsence(randomUUID()));

    expect(await bookAndListWarningCodes()).toEqual(['outside_working_hours']);
  });

  it('stops warning after the absence is deleted', async () => {
    const { id } = await requireData(setAbsence(randomUUID()));
    await requireData(admin.delete(`/absences/${id}`));

    expect(await bookAndListWarningCodes()).toEqual([]);
  });

  it('rejects an absence that ends before it starts', async () => {
    expect((await setAbsence(randomUUID(), { end_date: '2027-01-14' })).status).toBe(422);
  });

  it('merges overlapping absences into one', async () => {
    await requireData(setAbsence(randomUUID(), { end_date: '2027-01-18' }));

    await requireData(
      setAbsence(randomUUID(), { start_date: '2027-01-17', end_date: '2027-01-20' }),
    );

    expect(await listSyncedRows(admin, 'absences')).toMatchObject([
      { start_date: '2027-01-15', end_date: '2027-01-20' },
    ]);
  });

  it('stores a shift that ends at 00:00 as ending at the next midnight', async () => {
    const pattern = { ...rotation, hours: { start: 720, end: 0 } };

    await requireData(admin.put(`/working-hours/${mechanic.id}`, { pattern }));

    expect(await listSyncedRows(admin, 'working_hours')).toMatchObject([
      { pattern: { hours: { start: 720, end: 1440 } } },
    ]);
  });

  it('starts new hours today by default', async () => {
    await requireData(admin.put(`/working-hours/${mechanic.id}`, { pattern: rotation }));

    expect(await listSyncedRows(admin, 'working_hours')).toMatchObject([
      { start_date: '2027-01-15' },
    ]);
  });

  it('keeps the reported working time of the dates before start_date', async () => {
    await requireData(
      admin.put(`/working-hours/${mechanic.id}`, { pattern: rotation, start_date: '2027-01-17' }),
    );

    const { data } = await director.get('/reports/mechanics', {
      start_date: '2027-01-15',
      end_date: '2027-01-17',
    });

    expect(data).toMatchObject([{ working_minutes: 600 + 600 + 720 }]);
  });

  it('makes a director bookable', async () => {
    await requireData(admin.put(`/working-hours/${director.id}`, { pattern: rotation }));

    expect((await admin.post('/bookings', buildSlot(director, '10:00', '11:00'))).status).toBe(200);
  });
});

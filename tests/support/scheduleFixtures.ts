import { requireData, type TestEmployee } from './testClient';

/** A Friday. Schedule tests set the server's clock to this date. */
export const SCHEDULE_DATE = '2027-01-15';

/** Converts a wall-clock time of the default organisation, such as `14:30`, to UTC. */
export function getMoscowInstant(time: string, date = SCHEDULE_DATE) {
  return new Date(`${date}T${time}:00+03:00`).toISOString();
}

export function buildSlot(
  mechanic: { id: string },
  startTime: string,
  endTime: string,
  date = SCHEDULE_DATE,
) {
  return {
    mechanic_id: mechanic.id,
    start: getMoscowInstant(startTime, date),
    end: getMoscowInstant(endTime, date),
  };
}

export function createTestBooking(employee: TestEmployee, slot: object, fields = {}) {
  return requireData(employee.post('/bookings', { ...slot, ...fields }));
}

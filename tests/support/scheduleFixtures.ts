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

/** A slot as a plan takes it, with its `bay_id`. */
export function buildPlanSlot(...parameters: Parameters<typeof buildSlot>) {
  return { ...buildSlot(...parameters), bay_id: null };
}

export function listJanuaryBookings(employee: TestEmployee) {
  return requireData(
    employee.get('/bookings', { start_date: '2027-01-01', end_date: '2027-01-31' }),
  );
}

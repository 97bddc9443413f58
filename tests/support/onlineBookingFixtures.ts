import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getMoscowInstant, listJanuaryBookings } from './scheduleFixtures';
import { requireData, type TestEmployee } from './testClient';

/** Offers one service of 2 hours. */
export async function enableOnlineBooking(director: TestEmployee) {
  const service = await requireData(
    director.post('/services', { name: 'Замена ремня', price: 750_000, labour_hours: 2 }),
  );
  const { url } = await requireData(
    director.put('/online-booking', { is_enabled: true, service_ids: [service.id] }),
  );

  return { url, serviceId: service.id };
}

/** Follows a redirect, so `url` is the address of the resulting page. */
export async function fetchPage(url: string, options?: RequestInit) {
  const response = await fetch(url, options);
  const markup = (await response.text()).replace(/\s+/g, ' ');

  return { status: response.status, url: response.url, markup };
}

/** Requests 15:00 on `SCHEDULE_DATE` unless `fields` override it. */
export function submitBookingForm(
  { url, serviceId }: { url: string; serviceId: string },
  fields = {},
) {
  const body = new URLSearchParams({
    submission_key: randomUUID(),
    work: serviceId,
    start: getMoscowInstant('15:00'),
    name: 'Вероника',
    phone: '8 900 123-45-67',
    vehicle: 'Haval Jolion',
    consent: 'given',
    ...fields,
  });

  return fetchPage(url, { method: 'POST', body });
}

/** Returns the organisation's first booking, with the `url` of the visitor's page. */
export async function createTestBookingRequest(
  employee: TestEmployee,
  page: { url: string; serviceId: string },
  fields = {},
) {
  const { status, url } = await submitBookingForm(page, fields);
  assert.equal(status, 200);

  const [booking] = await listJanuaryBookings(employee);
  return { ...booking, url };
}

export function listOfferedStarts(markup: string) {
  return [...markup.matchAll(/name="start" value="([^"]+)"/g)].map((match) => match[1]);
}

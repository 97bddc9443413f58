import type { Locator, Page } from '@playwright/test';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { buildSlot, createTestBooking, getMoscowInstant } from '../support/scheduleFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee } from '../support/testOrganisation';
import { fillField, getButton, getSheet, getVisibleText, tapButton } from './support/actions';
import { startTouch } from './support/dragByTouch';
import { expect, test } from './support/fixtures';

const HOUR_HEIGHT = 88;

// The phone is in Vladivostok, the shop in Moscow and the server, which runs in this process, in Lima.
const machineTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
test.beforeAll(() => {
  process.env.TZ = 'America/Lima';
});
test.afterAll(() => {
  process.env.TZ = machineTimeZone;
});

test.beforeEach(({ server }) => server.clock.setTime(getMoscowInstant('09:05')));

function createBrakeService(admin) {
  return requireData(
    admin.post('/services', { name: 'Замена колодок', price: 180_000, labour_hours: 1.5 }),
  );
}

/** Long-presses the middle or the handle of `block`, and drops it at the given offset. */
async function dragBlock(
  page: Page,
  block: Locator,
  part: 'middle' | 'handle',
  { columns = 0, hours = 0 },
) {
  // The grid mounts at 00:00 and then scrolls to the working hours.
  await expect(block).toBeInViewport();
  const { x, y, width, height } = await block.boundingBox();
  const point = { x: x + width / 2, y: y + (part === 'handle' ? height - 6 : height / 2) };

  const touch = await startTouch(page, point);
  await page.getByRole('status').filter({ hasText: '–' }).waitFor();
  await touch.moveTo({ x: point.x + columns * width, y: point.y + hours * HOUR_HEIGHT });
  await touch.endTouch();
}

test("books a slot in four taps and shows it on the mechanic's phone", async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const { client } = await createTestClientWithVehicle(admin);
  await createBrakeService(admin);
  const mechanicPage = await openApp(mechanic, '/schedule');
  const page = await openApp(admin, '/schedule');

  await tapButton(page, 'Записать: Сергей, 17:00');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('123');
  await tapButton(page, /Toyota Camry/);
  await page.getByRole('radio', { name: 'Замена колодок' }).tap();
  await tapButton(page, 'Записать');

  await expect(getButton(mechanicPage, /^Сергей, 17:00–18:30, А123ВС77/)).toBeVisible();
  expect((await admin.get(`/clients/${client.id}/bookings`)).data).toMatchObject([
    { start: '2027-01-15T14:00:00.000Z', end: '2027-01-15T15:30:00.000Z' },
  ]);
});

test("drags a booking to another mechanic and reassigns the order's lines", async ({
  server,
  organisation: { orgId, admin, mechanic },
  openApp,
}) => {
  const colleague = await createTestEmployee(server, orgId);
  const order = await createTestOrder(admin, {
    lines: [{ ...SERVICE_LINE, mechanic_id: mechanic.id }],
  });
  await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'), { order_id: order.id });
  const page = await openApp(admin, '/schedule');

  await dragBlock(page, getButton(page, /^Сергей, 10:00–11:00/), 'middle', {
    columns: -1,
    hours: 1.25,
  });
  await tapButton(page, 'Передать');

  await expect(getButton(page, /^Артём, 11:15–12:15/)).toBeVisible();
  await expect
    .poll(async () => (await getOrder(admin, order)).lines[0].mechanic_id)
    .toBe(colleague.id);
});

test('resizes a booking by its handle and undoes it', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const { id } = await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'));
  const getStoredEnd = async () => (await admin.get(`/bookings/${id}`)).data.end;
  const page = await openApp(admin, '/schedule');

  await dragBlock(page, getButton(page, /^Сергей, 10:00–11:00/), 'handle', { hours: 0.75 });
  await expect(getButton(page, /^Сергей, 10:00–11:45/)).toBeVisible();
  await expect.poll(getStoredEnd).toBe(getMoscowInstant('11:45'));

  await tapButton(page, 'Вернуть');
  await expect.poll(getStoredEnd).toBe(getMoscowInstant('11:00'));
});

test('returns a rejected drag to its position', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'));
  await createTestBooking(admin, buildSlot(mechanic, '12:00', '13:00'), { contact_name: 'Орлова' });
  const page = await openApp(admin, '/schedule');
  const block = getButton(page, /^Сергей, 10:00–11:00/);

  await dragBlock(page, block, 'middle', { hours: 1.5 });

  await expect(
    getVisibleText(page, 'уже есть запись 12:00–13:00, Орлова. Свободно 15 января в 13:00.'),
  ).toBeVisible();
  await expect(block).toBeVisible();
});

test('finds a time and books a new caller', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  await createTestBooking(admin, buildSlot(mechanic, '11:00', '13:30'));
  const page = await openApp(admin, '/schedule');

  await tapButton(page, 'Найти время');
  await page.getByRole('radio', { name: '2 ч', exact: true }).tap();
  await getButton(getSheet(page, 'Свободное время'), /Сергей Козлов/)
    .first()
    .tap();
  await page.getByRole('searchbox').fill('Марина');
  await tapButton(page, 'Новый клиент');
  await fillField(page, 'Телефон', '8 916 555-01-02');
  await tapButton(page, 'Записать');

  await expect(getButton(page, /^Сергей, 13:30–15:30, Марина/)).toBeVisible();
});

test('turns the booking of a known vehicle into an order with one tap', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const { vehicle } = await createTestClientWithVehicle(admin);
  const service = await createBrakeService(admin);
  await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:30'), {
    vehicle_id: vehicle.id,
    service_ids: [service.id],
  });
  const page = await openApp(admin);

  await tapButton(page, 'Приехал');

  await expect(page.getByRole('heading', { name: /№\s1$/ })).toBeVisible();
  await expect(getVisibleText(page, 'Замена колодок')).toBeVisible();
});

test('asks only for the plate when a new caller arrives', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  await createTestBooking(admin, buildSlot(mechanic, '10:00', '11:00'), {
    contact_name: 'Марина',
    contact_phone: '+79165550102',
    vehicle_name: 'Haval Jolion',
  });
  const page = await openApp(mechanic, '/schedule');

  await tapButton(page, /^Сергей, 10:00–11:00/);
  await tapButton(page, 'Приехал');
  await fillField(page, 'Госномер', 'К902МТ96');
  await tapButton(page, 'Открыть заказ');

  await expect(page.getByRole('heading', { name: /№\s1$/ })).toBeVisible();
  await expect(getVisibleText(page, 'Haval Jolion')).toBeVisible();
});

test('moves a booking affected by a new absence to a free mechanic', async ({
  server,
  organisation: { orgId, admin, mechanic },
  openApp,
}) => {
  const colleague = await createTestEmployee(server, orgId);
  const { id } = await createTestBooking(admin, buildSlot(mechanic, '12:00', '13:00'));
  const page = await openApp(admin, '/working-hours');

  await tapButton(page, 'Отметить отсутствие');
  await tapButton(page, 'Механик: Выбрать');
  await tapButton(getSheet(page, 'Механик'), 'Сергей Козлов');
  await tapButton(page, 'Сохранить');
  await tapButton(page, 'Перенести');

  await expect(getVisibleText(page, 'Переносить нечего')).toBeVisible();
  expect((await admin.get(`/bookings/${id}`)).data).toMatchObject(
    buildSlot(colleague, '12:00', '13:00'),
  );
});

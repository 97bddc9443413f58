import { randomUUID } from 'node:crypto';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createTestOrder } from '../support/orderFixtures';
import {
  buildSlot,
  createTestBooking,
  getMoscowInstant,
  listJanuaryBookings,
  SCHEDULE_DATE,
} from '../support/scheduleFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee } from '../support/testOrganisation';
import { getButton, getSheet, getVisibleText, selectOption, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';

test.beforeEach(({ server }) => server.clock.setTime(getMoscowInstant('10:05')));

test('books a two-day job with a bay from the overview of eight mechanics in four taps', async ({
  server,
  organisation: { orgId, admin, mechanic },
  openApp,
}) => {
  for (const name of ['Артём', 'Денис', 'Иван', 'Никита', 'Олег', 'Павел', 'Руслан']) {
    await createTestEmployee(server, orgId, { name });
  }
  await createTestClientWithVehicle(admin);
  const bay = await requireData(admin.post('/bays', { name: 'Пост 1' }));
  await requireData(
    admin.post('/services', { name: 'Капремонт', price: 4_000_000, labour_hours: 14 }),
  );
  const page = await openApp(admin, '/schedule');
  await expect(getButton(page, 'Записать: Сергей, 18:00')).toBeInViewport({ ratio: 0.99 });
  const getTapCount = await startTapCounter(page);

  await tapButton(page, 'Записать: Сергей, 12:00');
  await page.getByRole('searchbox').fill('123');
  await tapButton(page, /Toyota Camry/);
  await selectOption(page, 'Капремонт');
  await tapButton(page, 'Записать');

  await expect(getButton(page, /^Сергей, 12:00–19:00, .* 1 из 2/)).toBeVisible();
  expect(await getTapCount()).toBe(4);
  expect(await listJanuaryBookings(admin)).toMatchObject([
    { ...buildSlot(mechanic, '12:00', '19:00'), bay_id: bay.id },
    { ...buildSlot(mechanic, '09:00', '16:00', '2027-01-16'), bay_id: bay.id },
  ]);
});

test('extends an overrun booking and delays the next client', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  await createTestBooking(admin, buildSlot(mechanic, '09:00', '10:00'), { order_id: order.id });
  await createTestBooking(admin, buildSlot(mechanic, '10:30', '11:30'), { contact_name: 'Марина' });
  const page = await openApp(admin, '/schedule');

  await tapButton(page, /время вышло\. Продлить$/);
  await expect(getSheet(page, /^Продлить/).getByText('Марина')).toBeVisible();
  await tapButton(page, 'Продлить и сдвинуть');

  await expect(getVisibleText(page, 'Предупредите клиентов')).toBeVisible();
  expect(await listJanuaryBookings(admin)).toMatchObject([
    buildSlot(mechanic, '09:00', '10:45'),
    buildSlot(mechanic, '10:45', '11:45'),
  ]);
});

test.describe('a sick mechanic with two bookings', () => {
  let colleague;
  test.beforeEach(async ({ server, organisation: { orgId, admin, mechanic } }) => {
    colleague = await createTestEmployee(server, orgId);
    await createTestBooking(admin, buildSlot(mechanic, '09:00', '10:00'), {
      contact_name: 'Марина',
    });
    await createTestBooking(admin, buildSlot(mechanic, '12:00', '13:00'), {
      contact_name: 'Игорь',
    });
    await requireData(
      admin.put(`/absences/${randomUUID()}`, {
        employee_id: mechanic.id,
        start_date: SCHEDULE_DATE,
        end_date: SCHEDULE_DATE,
        reason: 'sick_leave',
      }),
    );
  });

  test('moves both from Home and lists the client to call', async ({
    organisation: { admin },
    openApp,
  }) => {
    const page = await openApp(admin);

    await tapButton(page, /^2\sзаписи без механика/);
    await tapButton(page, 'Перенести все: 2');

    await expect(getVisibleText(page, 'Позвоните клиентам')).toBeVisible();
    expect(await listJanuaryBookings(admin)).toMatchObject([
      buildSlot(colleague, '10:15', '11:15'),
      buildSlot(colleague, '12:00', '13:00'),
    ]);
  });

  test('moves one client on a double tap, and undoes it', async ({
    organisation: { admin, mechanic },
    openApp,
  }) => {
    const listMechanicIds = async () =>
      (await listJanuaryBookings(admin)).map((row) => row.mechanic_id);
    const page = await openApp(admin, '/unstaffed-bookings');
    const button = getButton(page, 'Перенести').first();
    await button.tap({ trial: true });
    const { x, y } = await button.boundingBox();

    await button.tap();
    await expect(getVisibleText(page, 'Марина: запись перенесена')).toBeVisible();
    await page.touchscreen.tap(x + 40, y + 20);
    await tapButton(page, 'Вернуть');

    await expect.poll(listMechanicIds).toEqual([mechanic.id, mechanic.id]);
  });
});

test('moves a booking to now when the client arrives three days early', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const { vehicle } = await createTestClientWithVehicle(admin);
  const { id } = await createTestBooking(
    admin,
    buildSlot(mechanic, '17:00', '18:00', '2027-01-18'),
    { vehicle_id: vehicle.id },
  );
  const page = await openApp(admin, `/booking/${id}`);

  await tapButton(page, 'Приехал');
  await tapButton(page, /^Сегодня, 10:00–11:00/);

  await expect(page.getByRole('heading', { name: /№\s1$/ })).toBeVisible();
  expect(await listJanuaryBookings(admin)).toMatchObject([buildSlot(mechanic, '10:00', '11:00')]);
});

test("finds a caller's cancelled booking by phone and restores it", async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const { id } = await createTestBooking(admin, buildSlot(mechanic, '17:00', '18:00'), {
    contact_name: 'Марина',
    contact_phone: '+79165550102',
  });
  await requireData(admin.patch(`/bookings/${id}`, { status: 'cancelled' }));
  const page = await openApp(admin, '/schedule');

  await tapButton(page, 'Найти запись');
  await page.getByRole('searchbox').fill('8 916 555');
  await tapButton(page, /Марина/);
  await tapButton(page, 'Восстановить запись');

  await expect(getButton(page, 'Приехал')).toBeVisible();
});

test('opens the form from Home on the nearest slot, and keeps its mechanic in the search', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin);

  await tapButton(page, 'Запись');
  await expect(getVisibleText(page, 'Сегодня, 10:15–11:15 — свободно')).toBeVisible();
  await tapButton(page, 'Найти время');

  await expect(
    getButton(getSheet(page, 'Свободное время'), 'Механик: Сергей Козлов'),
  ).toBeVisible();
});

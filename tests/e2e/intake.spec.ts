import { addDays, addMilliseconds, DAY_MS, getLocalDate } from '@domkrat/core/common/localTime';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestSession } from '../support/testOrganisation';
import {
  fillField,
  getSheet,
  getVisibleText,
  openTab,
  selectOption,
  tapButton,
} from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';

async function selectCamry(page) {
  await fillField(page, 'Госномер', '123');
  await tapButton(page, /^Toyota Camry/);
}

function pollOrders(employee) {
  return expect.poll(() => listSyncedRows(employee, 'work_orders'));
}

test('takes in a returning vehicle with a mechanic and a deadline in 6 taps', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  await createTestClientWithVehicle(admin, { service_discount_pct: 10 });
  await requireData(admin.post('/services', { name: 'Замена масла', price: 200_000 }));
  const { name } = (await listSyncedRows(admin, 'employees')).find(({ id }) => id === mechanic.id);
  const page = await openApp(admin);
  await openTab(page, 'Заказы');
  const countTaps = await startTapCounter(page);

  await tapButton(page, 'Новый заказ');
  await selectCamry(page);
  await tapButton(page, /^Замена масла/);
  await selectOption(page, name);
  await selectOption(page, 'Завтра 12:00');
  await tapButton(page, 'Принять');

  await pollOrders(admin).toMatchObject([
    {
      total: 180_000,
      promised_at: expect.stringContaining('T09:00'),
      lines: [{ mechanic_id: mechanic.id }],
    },
  ]);
  expect(await countTaps()).toBe(6);
});

test('offers and restores the vehicle of an archived client', async ({
  organisation: { admin },
  openApp,
}) => {
  const { client, vehicle } = await createTestClientWithVehicle(admin);
  await requireData(admin.patch(`/clients/${client.id}`, { archived: true }));
  const page = await openApp(admin, '/new-order');

  await selectCamry(page);
  await tapButton(page, 'Принять');

  await pollOrders(admin).toMatchObject([{ vehicle_id: vehicle.id }]);
  expect(await listSyncedRows(admin, 'clients')).toMatchObject([{ archived: false }]);
});

test("a retyped plate of the client's vehicle shows its open order and makes no duplicate", async ({
  organisation: { admin },
  openApp,
}) => {
  const { vehicle_id } = await createTestOrder(admin);
  const page = await openApp(admin, '/new-order');
  await fillField(page, 'Телефон', '8 900 123-45-67');
  await tapButton(page, 'Выбрать этого клиента');

  await fillField(page, 'Госномер', 'а123вс 77');
  await getVisibleText(page, 'Автомобиль уже в работе').waitFor();
  await tapButton(page, 'Принять');

  await pollOrders(admin).toMatchObject([{ vehicle_id }, { vehicle_id }]);
});

test('takes in a job without a vehicle', async ({ organisation: { admin }, openApp }) => {
  const page = await openApp(admin, '/new-order');

  await tapButton(page, 'Без автомобиля');
  await fillField(page, 'Фамилия и имя', 'Фёдоров Игорь');
  await tapButton(page, 'Принять');

  await pollOrders(admin).toMatchObject([{ vehicle_id: null }]);
});

test('restores the vehicle and its marked damage after the app has ended', async ({
  organisation: { admin },
  openApp,
}) => {
  const { vehicle } = await createTestClientWithVehicle(admin);
  const page = await openApp(admin, '/new-order');
  await selectCamry(page);
  await tapButton(page, /^Повреждения/);
  await selectOption(page, 'Скол');
  await tapButton(page, 'Капот');
  await tapButton(page, 'Готово');
  await getSheet(page, 'Повреждения').waitFor({ state: 'detached' });

  await restartApp(page);
  await tapButton(page, 'Восстановить');
  await tapButton(page, 'Принять');

  await pollOrders(admin).toMatchObject([
    { vehicle_id: vehicle.id, damage_marks: [{ body_part: 'hood', kind: 'chip' }] },
  ]);
});

test.describe('an overdue debt', () => {
  let director, ownerIds;
  test.beforeEach(async ({ server, organisation }) => {
    await openTestShift(organisation.director);
    const { client_id, vehicle_id } = await payTestOrder(
      organisation.director,
      await createTestOrder(organisation.director),
      {
        tenders: [],
        instalment_plan: {
          instalment_count: 2,
          first_due_date: addDays(getLocalDate(server.clock.now(), 'Europe/Moscow'), 1),
        },
        hand_over: true,
      },
    );
    ownerIds = { client_id, vehicle_id };
    await server.setTime(addMilliseconds(server.clock.now(), 3 * DAY_MS));
    director = await createTestSession(server, organisation.director.login);
  });

  test('asks for confirmation at the intake', async ({ openApp }) => {
    const page = await openApp(director, '/new-order');

    await selectCamry(page);
    await tapButton(page, 'Принять');

    await expect(getSheet(page, 'У клиента просрочен долг')).toContainText(/просрочено 1\s000\s₽/);
  });

  test('asks for confirmation at the handover', async ({ openApp }) => {
    const order = await createTestOrder(director, {
      ...ownerIds,
      lines: [{ ...SERVICE_LINE, price: 0 }],
    });
    const page = await openApp(director, `/order/${order.id}`);

    await tapButton(page, 'Выдать автомобиль');
    await tapButton(page.getByRole('dialog'), /^Выдать/);
    await tapButton(page, 'Всё равно выдать');

    await expect.poll(() => getOrder(director, order)).toMatchObject({ status: 'closed' });
  });
});

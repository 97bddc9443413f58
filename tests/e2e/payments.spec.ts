import {
  createTestOrder,
  getOrder,
  moveOrderToReady,
  SERVICE_LINE,
} from '../support/orderFixtures';
import {
  buildTenders,
  createClientWithPoints,
  createReferenceOrder,
  payTestOrder,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import {
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  selectOption,
  tapButton,
} from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

async function createReadyOrder(employee, fields = {}) {
  return moveOrderToReady(employee, await createTestOrder(employee, fields));
}

test('acceptance check 4: paying without a shift asks to open one, then continues', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, /^К оплате/);
  await expect(page.getByRole('alert')).toHaveText('Смена не открыта');
  await tapButton(page, 'Открыть смену');
  await tapButton(getSheet(page, 'Открытие смены'), 'Открыть смену');

  await expect(page.getByRole('radio', { name: 'Наличные' })).not.toBeChecked();
});

test('acceptance check 5: 2,000 in cash takes 3 taps, is fiscalised and shows on Home', async ({
  organisation: { admin },
  openApp,
}) => {
  await openTestShift(admin);
  const order = await createReadyOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, /^К оплате/);
  await selectOption(page, 'Наличные');
  await tapButton(page, 'Оплатить и выдать');

  await expect(getSheet(page, 'Автомобиль выдан').getByText('Чек пробит')).toBeVisible();
  await tapButton(page, 'Готово');
  await tapButton(page, 'Назад');
  await expect(page.getByLabel(/Выручка сегодня: 2\s000\s₽/)).toBeVisible();
});

test('acceptance check 7: a plan of 4 with 2,500 paid is active, then overdue', async ({
  server,
  openApp,
}) => {
  server.clock.setTime('2027-01-10T09:00:00Z');
  const { admin } = await createTestOrganisation(server);
  await openTestShift(admin);
  const order = await createReadyOrder(admin, { lines: [{ ...SERVICE_LINE, price: 1_000_000 }] });
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, /^К оплате/);
  await selectOption(page, 'Рассрочка');
  await selectOption(page, '4');
  await tapButton(page, '+ Первый взнос');
  await selectOption(page, 'Наличные');
  await tapButton(page, 'Оформить и выдать');
  await tapButton(page, 'Готово');

  await expect(getVisibleText(page, 'Активна')).toBeVisible();
  await expect(getVisibleText(page, 'Оплачено 2 500 ₽ из 10 000 ₽')).toBeVisible();

  await server.setTime('2027-03-11T09:00:00Z');
  const laterPage = await openApp(admin, '/instalments');

  await expect(getVisibleText(laterPage, 'Просрочена на 1 день')).toBeVisible();
});

test('points, cash and a card are stored without the change', async ({
  organisation: { director },
  openApp,
}) => {
  await openTestShift(director);
  const order = await createReadyOrder(director, await createClientWithPoints(director));
  const page = await openApp(director, `/order/${order.id}`);

  await tapButton(page, /^К оплате/);
  await selectOption(page, 'Наличные');
  await tapButton(page, 'Списать');
  await fillField(page, 'Сумма', '749');
  await fillField(page, 'Получено', '1000');
  await tapButton(page, '+ Ещё способ оплаты');
  await selectOption(page, 'Карта');
  await tapButton(page, 'Оплатить и выдать');

  await expect(getSheet(page, 'Автомобиль выдан').getByLabel(/Сдача: 251\s₽/)).toBeVisible();
  expect(await getOrder(director, order)).toMatchObject({
    points_spent: 600,
    payments: buildTenders({ cash: 74_900, card: 65_100 }),
  });
});

test("another device's edit does not change the amount of an open sheet", async ({
  organisation: { admin, cashier },
  openApp,
}) => {
  await openTestShift(cashier);
  const order = await createReadyOrder(admin);
  const page = await openApp(cashier, `/order/${order.id}`);
  await tapButton(page, /^К оплате/);
  await selectOption(page, 'Карта');

  await requireData(admin.post(`/orders/${order.id}/lines`, SERVICE_LINE));

  await expect(getVisibleText(page, 'Теперь к оплате 4 000 ₽')).toBeVisible();
  await expect(page.getByLabel(/К оплате: 2\s000\s₽/)).toBeVisible();
  await tapButton(page, 'Обновить сумму');
  await expect(page.getByLabel(/К оплате: 4\s000\s₽/)).toBeVisible();
});

test('a cashier refunds one line after handover', async ({
  organisation: { admin, cashier },
  openApp,
}) => {
  await openTestShift(cashier);
  const order = await payTestOrder(cashier, await createReferenceOrder(admin), { hand_over: true });
  const page = await openApp(cashier, `/order/${order.id}`);

  await tapButton(page, 'Возврат');
  await fillField(page, 'Причина возврата', 'Не подошёл');
  await page.getByRole('switch', { name: 'Фильтр масляный' }).tap();
  await tapButton(page, 'Оформить возврат');
  await tapButton(getSheet(page, /Вернуть 604,04\s₽/), 'Вернуть');

  await expect(page.getByLabel(/Оплачено: 6\s179,45\s₽/)).toBeVisible();
});

test('a payment is refused offline with the reason', async ({
  organisation: { admin },
  openApp,
}) => {
  await openTestShift(admin);
  const order = await createReadyOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);
  await tapButton(page, /^К оплате/);

  await page.context().setOffline(true);

  const alerts = getSheet(page, /Оплата заказа/).getByRole('alert');
  await expect(alerts.first()).toHaveText('Нет связи');
  await expect(getButton(page, 'Оплатить и выдать')).toBeDisabled();
});

test('a payment with a lost response is checked after a restart and stored once', async ({
  server,
  organisation: { admin },
  openApp,
}) => {
  await openTestShift(admin);
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);
  await page.route(
    `${server.apiUrl}/payments`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await tapButton(page, /^К оплате/);
  await selectOption(page, 'Наличные');
  await fillField(page, 'Сумма', '500');
  await fillField(page, 'Получено', '800');
  await tapButton(page, 'Принять предоплату');
  await getButton(page, 'Проверить').waitFor();
  await restartApp(page);
  await tapButton(page, 'Проверить оплату');
  await tapButton(getSheet(page, 'Оплата не подтверждена'), 'Проверить');

  await expect(getSheet(page, 'Операция проведена').getByLabel(/^Сдача: 300\s₽/)).toBeVisible();
  expect((await getOrder(admin, order)).payments).toMatchObject([{ amount: 50_000 }]);
});

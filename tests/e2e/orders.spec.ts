import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createMediaClient } from '../support/mediaFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { createTestItem, getItemQty, listItemMovements } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import {
  fillField,
  getButton,
  getField,
  getSheet,
  getVisibleText,
  openTab,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';

test('acceptance check 1: a new client, vehicle and order give a card in intake', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin);
  await openTab(page, 'Заказы');
  await tapButton(page, 'Новый заказ');

  await fillField(page, 'Госномер', 'А123ВС77');
  await fillField(page, 'Телефон', '8 900 123-45-67');
  await fillField(page, 'Фамилия и имя', 'Фёдоров Игорь');
  await tapButton(page, 'Своя работа');
  const sheet = getSheet(page, 'Работа');
  await fillField(sheet, 'Наименование', 'Замена масла');
  await fillField(sheet, 'Цена', '2000');
  await tapButton(sheet, 'Добавить');
  await tapButton(page, 'Принять');
  await getVisibleText(page, 'Заказ-наряд № 1').waitFor();
  await tapButton(page, 'Назад');
  await openTab(page, 'Доска');

  await expect(getVisibleText(page, /Приёмка\s1/)).toBeVisible();
  await expect(getButton(page, /А123ВС77.*2\s000\s₽/)).toBeVisible();
});

test('creates an order for a returning vehicle in 4 taps', async ({
  organisation: { admin },
  openApp,
}) => {
  const { vehicle } = await createTestClientWithVehicle(admin);
  const service = await requireData(
    admin.post('/services', { name: 'Замена масла', price: 185_000 }),
  );
  const item = await createTestItem(admin);
  const lines = [
    { kind: 'service', service_id: service.id, item_id: null, qty: 1 },
    { kind: 'goods', service_id: null, item_id: item.id, qty: 1 },
  ];
  await requireData(admin.post('/service-packages', { name: 'ТО-1', lines }));
  const page = await openApp(admin);
  await openTab(page, 'Заказы');
  const countTaps = await startTapCounter(page);

  await tapButton(page, 'Новый заказ');
  await page.locator('input:focus').fill('123');
  await tapButton(page, /^Toyota Camry/);
  await tapButton(page, /^ТО-1/);
  await tapButton(page, 'Принять');

  await expect
    .poll(() => requireData(admin.get('/orders')))
    .toMatchObject([{ vehicle_id: vehicle.id, total: 249_950 }]);
  expect(await countTaps()).toBe(4);
});

test('creates an order for a new client in 6 taps', async ({
  organisation: { admin },
  openApp,
}) => {
  await requireData(admin.post('/services', { name: 'Замена масла', price: 185_000 }));
  const page = await openApp(admin);
  await openTab(page, 'Заказы');
  const fillFocusedField = (label: string, text: string) =>
    getField(page, label).and(page.locator(':focus')).fill(text);
  const countTaps = await startTapCounter(page);

  await tapButton(page, 'Новый заказ');
  await fillFocusedField('Госномер', 'А123ВС77');
  await getField(page, 'Марка и модель').tap();
  await fillFocusedField('Марка и модель', 'рио');
  await tapButton(page, 'Kia Rio');
  await fillFocusedField('Телефон', '8 900 123-45-67');
  await getField(page, 'Фамилия и имя').tap();
  await fillFocusedField('Фамилия и имя', 'Фёдоров Игорь');
  await tapButton(page, /^Замена масла/);
  await tapButton(page, 'Принять');

  await expect
    .poll(async () => (await requireData(admin.get('/sync'))).changes)
    .toMatchObject({
      clients: [{ name: 'Фёдоров Игорь', phone: '+79001234567' }],
      vehicles: [{ plate: 'А123ВС77', make: 'Kia', model: 'Rio' }],
      work_orders: [{ total: 185_000 }],
    });
  expect(await countTaps()).toBe(6);
});

test('acceptance check 3: adding 2 of 5 to an order leaves 3 and posts an out movement', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const item = await createTestItem(admin, { opening_qty: 5 });
  const order = await createTestOrder(admin);
  const page = await openApp(mechanic, `/order/${order.id}`);

  await tapButton(page, 'Добавить запчасть');
  await tapButton(page, /^Фильтр масляный/);
  await tapButton(page, 'Прибавить: Фильтр масляный');

  await expect(getButton(page, /^Фильтр масляный.*3\sшт/)).toBeVisible();
  await expect.poll(() => getItemQty(admin, item)).toBe(3);
  expect((await listItemMovements(admin, item))[0]).toMatchObject({
    type: 'out',
    ref_id: order.id,
  });
});

test('4 presses in one frame give one line with quantity 4', async ({
  organisation: { admin },
  openApp,
}) => {
  await createTestItem(admin);
  const order = await createTestOrder(admin, { lines: [] });
  const page = await openApp(admin, `/order/${order.id}/add?kind=goods`);

  await getButton(page, /^Фильтр масляный/).evaluate((button: HTMLElement) => {
    for (let pressIndex = 0; pressIndex < 4; pressIndex++) button.click();
  });

  await expect.poll(() => getOrder(admin, order)).toMatchObject({ lines: [{ qty: 4 }] });
});

test("a client's own part is added without a price", async ({
  organisation: { mechanic },
  openApp,
}) => {
  const order = await createTestOrder(mechanic, { lines: [] });
  const page = await openApp(mechanic, `/order/${order.id}/add?kind=goods`);

  await tapButton(page, 'Запчасть от клиента');
  await fillField(page, 'Наименование', 'Колодки Brembo');
  await tapButton(page, 'Добавить');

  await expect
    .poll(() => getOrder(mechanic, order))
    .toMatchObject({ total: 0, lines: [{ name: 'Колодки Brembo', is_client_part: true }] });
});

test('an intake photo taken offline is uploaded after reconnecting', async ({
  server,
  organisation: { mechanic },
  openApp,
}) => {
  const order = await createTestOrder(mechanic);
  const page = await openApp(mechanic, `/order/${order.id}`);
  await tapButton(page, 'Камера');
  await page.context().setOffline(true);

  await tapButton(page, 'Снять');
  await getVisibleText(page, 'Снято: 1').waitFor();
  await page.context().setOffline(false);

  await expect(async () => {
    const { photos } = await getOrder(mechanic, order);
    const response = await createMediaClient(server, mechanic).downloadFile(`/media/${photos[0]}`);
    expect(response.status).toBe(200);
  }).toPass({ timeout: 20_000 });
});

test('a cashier is not offered to open a draft', async ({
  organisation: { admin, cashier },
  openApp,
}) => {
  const draft = await createTestOrder(admin, { status: 'draft' });
  const page = await openApp(cashier, `/order/${draft.id}`);

  await getButton(page, 'Отправить расчёт').waitFor();

  await expect(getButton(page, 'Принять в работу')).toBeHidden();
});

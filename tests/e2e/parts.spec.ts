import { createTestOrder, getOrder } from '../support/orderFixtures';
import { addTestPart } from '../support/partFixtures';
import { createTestItem } from '../support/stockFixtures';
import { createTestSupplier, getSupplierDebt, receiveTestGoods } from '../support/supplierFixtures';
import {
  fillField,
  getButton,
  getField,
  getSheet,
  getVisibleText,
  selectOption,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';

test('a part outside the catalogue is added offline in 4 taps, priced by the markup', async ({
  organisation: { admin },
  openApp,
}) => {
  await createTestSupplier(admin);
  const order = await createTestOrder(admin, { lines: [] });
  const page = await openApp(admin, `/order/${order.id}`);
  await getButton(page, 'Добавить запчасть').waitFor();
  await page.context().setOffline(true);
  const getTapCount = await startTapCounter(page);

  await tapButton(page, 'Добавить запчасть');
  await tapButton(page, 'Под заказ');
  await fillField(page, 'Наименование', 'Стойка KYB');
  await fillField(page, 'Закупочная цена', '4700');
  await selectOption(page, 'Автодеталь-Урал');
  await tapButton(getSheet(page, 'Запчасть под заказ'), 'Добавить');

  expect(await getTapCount()).toBe(4);
  await tapButton(page, 'Готово');
  await expect(getButton(page, /^Стойка KYB.*Нужно заказать/)).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await getOrder(admin, order)).total).toBe(635_000);
});

test('Home leads to the parts to order, which become a supplier order', async ({
  organisation: { admin },
  openApp,
}) => {
  const supplier = await createTestSupplier(admin);
  await addTestPart(admin, await createTestOrder(admin), { supplier_id: supplier.id });
  const page = await openApp(admin, '/');

  await tapButton(page, /^Нужно заказать 1/);
  await tapButton(page, 'Заказать');
  await tapButton(page, 'Оформить заказ');
  const sharing = page.waitForEvent('console', (message) =>
    message.text().startsWith('Share sheet'),
  );
  await tapButton(page, 'Отправить текстом');

  expect((await sharing).text()).toMatch(/1\. Стойка передняя, KYB 339196 — 2\sшт/);
});

test('a return takes the received price, not the average cost', async ({
  organisation: { admin },
  openApp,
}) => {
  const supplier = await createTestSupplier(admin);
  const item = await createTestItem(admin, { opening_qty: 4, cost: 40_000 });
  await receiveTestGoods(admin, supplier, item, { qty: 6, price: 45_550 });
  const page = await openApp(admin, `/supplier/${supplier.id}/return`);

  await tapButton(page, 'Добавить товар');
  await tapButton(page, /Фильтр масляный/);
  await expect(getVisibleText(page, /^455,50\s₽/)).toBeVisible();
  await tapButton(page, 'Провести возврат');

  await expect.poll(() => getSupplierDebt(admin, supplier)).toBe(227_750);
});

test('the return form warns about an item that the supplier never delivered', async ({
  organisation: { admin },
  openApp,
}) => {
  await createTestItem(admin);
  const page = await openApp(admin, `/supplier/${(await createTestSupplier(admin)).id}/return`);

  await tapButton(page, 'Добавить товар');
  await tapButton(page, /Фильтр масляный/);

  await expect(getVisibleText(page, /такой товар не привозил/)).toBeVisible();
});

test('an employee offers two brands and records the choice of the client', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin, { lines: [] });
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, /рекомендаци/i);
  await selectOption(page, 'Запчасть');
  await fillField(page, 'Наименование', 'Рычаг');
  await tapButton(page, 'Варианты на выбор');
  await fillField(page, 'Производитель', 'Febest');
  await fillField(page, 'Цена', '5400');
  await tapButton(page, 'Ещё вариант');
  await getField(page, 'Производитель').nth(1).fill('CTR');
  await getField(page, 'Цена').nth(1).fill('7250');
  await tapButton(page, 'Сохранить');
  await tapButton(page, 'Записать ответ');
  await tapButton(page, /^Клиент выбрал CTR/);

  await expect
    .poll(async () => (await getOrder(admin, order)).lines)
    .toMatchObject([{ name: 'Рычаг CTR', price: 725_000, supply_status: 'to_order' }]);
});

import { buildNoteCsv, SELLER_TAX_ID } from '../support/deliveryNoteFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { createTestItem, getItemQty } from '../support/stockFixtures';
import { createTestSupplier, getSupplierDebt, receiveTestGoods } from '../support/supplierFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { fillField, getField, getVisibleText, tapButton } from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { pickFile } from './support/pickFile';
import { startTapCounter } from './support/tapCounter';

test('a 25-line delivery note is received in 4 taps', async ({
  organisation: { admin },
  openApp,
}) => {
  const supplier = await createTestSupplier(admin, { tax_id: SELLER_TAX_ID });
  const item = await createTestItem(admin, { opening_qty: 0 });
  const order = await createTestOrder(admin, { lines: [buildGoodsLine(item)] });
  const newLines = Array.from({ length: 24 }, (_value, index) => [`BKR${index}E`, 'Свеча', 1, 250]);
  const page = await openApp(admin, '/stock');
  const getTapCount = await startTapCounter(page);

  await tapButton(page, 'Приход');
  await pickFile(
    page,
    'Из файла',
    'note.csv',
    buildNoteCsv([['W712/95', 'Фильтр', 2, 911], ...newLines]),
  );
  await expect(getVisibleText(page, 'Всё пришло')).toBeVisible();
  await tapButton(page, 'Принять на склад');

  await expect.poll(() => getSupplierDebt(admin, supplier)).toBe(691_100);
  // The fourth tap selects the file in the system's picker.
  expect(await getTapCount()).toBe(3);
  expect((await getOrder(admin, order)).lines).toMatchObject([
    { supply_status: 'received', cost: 45_550 },
  ]);
  expect(await listSyncedRows(admin, 'items')).toHaveLength(25);
});

test('a pack size applies to the next delivery note', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { name: 'Клипса', sku: 'KL-2040', opening_qty: 0 });
  const page = await openApp(admin, '/goods-receipt');
  await pickFile(page, 'Из файла', 'note.csv', buildNoteCsv([['KL-2040', 'Клипсы', 2, 500]]));
  await tapButton(page, /^Клипса/);
  await fillField(page, 'В одной упаковке', '10');
  await tapButton(page, 'Готово');
  await tapButton(page, 'Принять на склад');
  await expect.poll(() => getItemQty(admin, item)).toBe(20);

  const nextPage = await openApp(admin, '/goods-receipt');
  await pickFile(nextPage, 'Из файла', 'note.csv', buildNoteCsv([['KL-2040', 'Клипсы', 3, 750]]));

  await expect(getVisibleText(nextPage, /30\sшт × 25\s₽ · по 10\sшт в упаковке/)).toBeVisible();
});

test('a confirmed match survives a restart before posting', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { name: 'Колодки передние', sku: '', opening_qty: 0 });
  const page = await openApp(admin, '/goods-receipt');
  await pickFile(
    page,
    'Из файла',
    'note.csv',
    buildNoteCsv([['GDB1550', 'Колодки передние TRW', 1, 2900]]),
  );
  await tapButton(page, /Похоже на «Колодки передние»/);
  await tapButton(page, 'Готово');
  await expect(getVisibleText(page, 'На склад · 1')).toBeVisible();

  await restartApp(page);
  await tapButton(page, 'Восстановить');
  await tapButton(page, 'Принять на склад');

  await expect.poll(() => getItemQty(admin, item)).toBe(1);
});

test('a new article is received at two prices, each of which is required', async ({
  organisation: { admin },
  openApp,
}) => {
  const supplier = await createTestSupplier(admin);
  const page = await openApp(admin, `/supplier/${supplier.id}/goods-receipt`);

  await tapButton(page, 'Добавить товар');
  await tapButton(page, 'Новый товар');
  await fillField(page, 'Название', 'Свеча NGK');
  await tapButton(page, 'Добавить');
  await fillField(page, 'Цена', '250');
  await tapButton(page, 'Действия');
  await tapButton(page, 'Добавить по другой цене');
  await tapButton(page, 'Принять на склад');
  await expect(getVisibleText(page, 'Укажите закупочную цену')).toBeVisible();
  await getField(page, 'Цена').last().fill('270');
  await tapButton(page, 'Принять на склад');

  await expect.poll(() => listSyncedRows(admin, 'items')).toMatchObject([{ qty: 2, cost: 26_000 }]);
});

test('a mistyped price of a posted note is corrected without retyping', async ({
  organisation: { admin },
  openApp,
}) => {
  const supplier = await createTestSupplier(admin);
  const item = await createTestItem(admin);
  const entry = await receiveTestGoods(admin, supplier, item, { qty: 6, price: 455_500 });
  const page = await openApp(admin, `/supplier-entry/${entry.id}`);

  await tapButton(page, 'Исправить');
  await fillField(page, 'Цена', '455,50');
  await tapButton(page, 'Сохранить исправление');

  await expect(getVisibleText(page, 'После этой записи: долг 2 733 ₽')).toBeVisible();
  expect(await getSupplierDebt(admin, supplier)).toBe(273_300);
});

test('a line that was ordered without a price needs one to be received', async ({
  organisation: { admin },
  openApp,
}) => {
  const supplier = await createTestSupplier(admin);
  const lines = [{ item_id: (await createTestItem(admin)).id, qty: 5, price: 0 }];
  const order = await requireData(
    admin.post('/supplier-orders', { supplier_id: supplier.id, status: 'sent', lines }),
  );
  const page = await openApp(admin, `/supplier-order/${order.id}`);

  await tapButton(page, 'Принять товар');
  await fillField(page, 'Количество', '4');
  await tapButton(page, 'Принять на склад');

  await expect(getVisibleText(page, 'Укажите закупочную цену')).toBeVisible();
});

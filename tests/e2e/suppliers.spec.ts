import { createTestItem, getItemQty } from '../support/stockFixtures';
import { createTestSupplier, getSupplierDebt } from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { fillField, getButton, getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';

async function createSupplyDocument(employee) {
  const supplier = await createTestSupplier(employee);
  const item = await createTestItem(employee);
  return { supplier_id: supplier.id, lines: [{ item_id: item.id, qty: 2, price: 45_000 }] };
}

test('a supplier order is filled from low stock, partly received and partly paid', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { opening_qty: 0, min_qty: 10, cost: 45_000 });
  const page = await openApp(admin, '/suppliers');

  await tapButton(page, 'Добавить поставщика');
  await fillField(page, 'Название', 'Автодеталь-Урал');
  await tapButton(page, 'Сохранить');
  await tapButton(page, 'Заказать');
  await tapButton(page, 'Всё, что заканчивается');
  await expect(getVisibleText(page, '4 500 ₽')).toBeVisible();
  await tapButton(page, 'Сохранить заказ');
  await tapButton(page, 'Отметить отправленным');

  await tapButton(page, 'Принять товар');
  await fillField(page, 'Номер накладной', '118');
  await fillField(page, 'Количество', '6');
  await fillField(page, 'Цена', '455,50');
  await tapButton(page, 'Принять на склад');
  await expect(getVisibleText(page, 'Пришло 6 шт')).toBeVisible();

  await tapButton(page, 'Назад');
  await tapButton(page, 'Оплатить');
  await fillField(page, 'Сумма', '2000');
  await tapButton(page, 'Провести оплату');

  await expect(getButton(page, /^Оплата/)).toContainText('долг 733 ₽');
  expect(await getItemQty(admin, item)).toBe(6);
});

test('a repeated delivery note number is not posted without confirmation', async ({
  organisation: { admin },
  openApp,
}) => {
  const document = await createSupplyDocument(admin);
  await requireData(admin.post('/goods-receipts', { ...document, invoice_no: '118' }));
  const page = await openApp(admin, `/supplier/${document.supplier_id}/goods-receipt`);

  await fillField(page, 'Номер накладной', '118');
  await tapButton(page, 'Добавить товар');
  await tapButton(page, /^Фильтр масляный/);
  await tapButton(page, 'Принять на склад');
  await tapButton(getSheet(page, 'Эту накладную уже принимали'), 'Проверить');

  expect(await getSupplierDebt(admin, { id: document.supplier_id })).toBe(90_000);
});

test('a supplier order is shared as a PDF', async ({ organisation: { admin }, openApp }) => {
  const order = await requireData(
    admin.post('/supplier-orders', await createSupplyDocument(admin)),
  );
  const page = await openApp(admin, `/supplier-order/${order.id}`);

  const { text } = await readSharedPdf(page, 'Отправить PDF');

  expect(text).toContain('W712/95, MANN');
});

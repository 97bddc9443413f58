import { createTestSale, createTestTill } from '../support/fiscalFixtures';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { buildTenders, payTestOrder } from '../support/paymentFixtures';
import { requireData } from '../support/testClient';
import { getSheet, getVisibleText, selectOption, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('rescheduling in the payment sheet clears the handover error', async ({ server, openApp }) => {
  const { director } = await createTestTill(server);
  const order = await createTestOrder(director);
  const instalment_plan = { instalment_count: 2, first_due_date: '2099-01-01' };
  await payTestOrder(director, order, { tenders: [], instalment_plan });
  await requireData(director.post(`/orders/${order.id}/lines`, SERVICE_LINE));
  const page = await openApp(director, `/order/${order.id}`);
  const sheet = getSheet(page, /^Оплата заказа/);

  await tapButton(page, /^К оплате/);
  await sheet.getByRole('switch', { name: /Выдать автомобиль/ }).tap();
  await tapButton(sheet, /^Выдать/);
  await tapButton(sheet, 'Изменить график');
  await tapButton(page, 'Сохранить график');

  await expect(getSheet(page, 'Новый график')).toBeHidden();
  await expect(sheet.getByText(/не покрывает остаток/)).toBeHidden();
});

test('the correction sheet asks for a method again after a switch of payment', async ({
  server,
  openApp,
}) => {
  const till = await createTestTill(server);
  const tenders = buildTenders({ cash: 50_000, card: 150_000 });
  const { order_id } = await createTestSale(till, {}, { tenders });
  const page = await openApp(till.cashier, `/order/${order_id}`);

  await tapButton(page, 'Исправить способ');
  await selectOption(page, 'Наличные');
  await page.getByRole('radio', { name: /^Наличные 500/ }).tap();
  await tapButton(page, 'Исправить');

  await expect(getVisibleText(page, 'Выберите способ оплаты')).toBeVisible();
});

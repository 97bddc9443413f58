import { readFile } from 'node:fs/promises';
import { createTestExpense, getReport, readSheetRows } from '../support/financeFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { createTestOrganisation } from '../support/testOrganisation';
import { fillField, getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

let director, shift;
test.beforeEach(async ({ server }) => {
  server.clock.setTime('2027-01-15T09:00:00Z');
  ({ director } = await createTestOrganisation(server));
  shift = await openTestShift(director);
  await payTestOrder(director, await createTestOrder(director), { hand_over: true });
});

async function submitTillExpense(page, amountText: string) {
  await tapButton(page, 'Добавить расход');
  await fillField(page, 'Сумма', amountText);
  await page.getByRole('radio', { name: 'Расходники' }).tap();
  await page.getByRole('radio', { name: 'Из кассы', exact: true }).tap();
  await tapButton(page, 'Записать расход');
}

test('a till expense lowers the profit and the expected cash', async ({ openApp }) => {
  const page = await openApp(director, '/finance');

  await submitTillExpense(page, '850');

  await expect(page.getByLabel(/^Прибыль: 1\s150\s₽/)).toBeVisible();
  expect(await getExpectedCash(director, shift)).toBe(115_000);
});

test('a till expense above expected cash shows an error and is not saved', async ({ openApp }) => {
  const page = await openApp(director, '/finance');

  await submitTillExpense(page, '2500');

  await expect(getSheet(page, 'Новый расход').getByRole('alert')).toContainText(/2\s000\s₽/);
  expect((await getReport(director, 'finance')).expenses).toBe(0);
});

test('reversing a till expense returns its cash', async ({ openApp }) => {
  await createTestExpense(director, { payment_source: 'till' });
  const page = await openApp(director, '/expenses');

  await tapButton(page, /Расходники/);
  await tapButton(page, 'Отменить расход');
  await tapButton(page, 'Да, отменить');

  await expect(getVisibleText(page, /^Отмена$/)).toBeVisible();
  expect(await getExpectedCash(director, shift)).toBe(200_000);
});

test('a cash flow entry opens its order', async ({ openApp }) => {
  const page = await openApp(director, '/finance');

  await tapButton(page, 'Движение денег');
  await tapButton(page, /Пт, 15 января/);
  await tapButton(page, /Заказ №\s1/);

  await expect(getVisibleText(page, 'Замена масла')).toBeVisible();
});

test('the export covers the selected period', async ({ openApp }) => {
  await createTestExpense(director, { date: '2026-12-10' });
  const page = await openApp(director, '/finance');
  await page.getByRole('radio', { name: 'Период' }).tap();
  await tapButton(page, 'Прошлый месяц');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Выгрузить в Excel для бухгалтера'),
  ]);

  expect(readSheetRows(await readFile(await download.path()))).toMatchObject({
    Оплаты: [],
    Расходы: [['10.12.2026', 'Расходники', 850, 'Не из кассы']],
  });
});

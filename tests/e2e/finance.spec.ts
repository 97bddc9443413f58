import { readFile } from 'node:fs/promises';
import { createTestExpense, getReport, readSheetRows } from '../support/financeFixtures';
import { waitForFiscalWorker } from '../support/fiscalFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { createTestPayEntry } from '../support/payrollFixtures';
import { closeTestShift, getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { createTestSupplier } from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { fillField, getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

let orgId, director, mechanic, shift;
test.beforeEach(async ({ server }) => {
  server.clock.setTime('2027-01-15T09:00:00Z');
  ({ orgId, director, mechanic } = await createTestOrganisation(server));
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

test('a cash flow entry opens its supplier payment', async ({ openApp }) => {
  const { id } = await createTestSupplier(director);
  await requireData(
    director.post('/supplier-payments', {
      supplier_id: id,
      amount: 50_000,
      payment_source: 'till',
    }),
  );
  const page = await openApp(director, '/cash-flow/2027-01-15');

  await tapButton(page, /Автодеталь-Урал/);

  await expect(getVisibleText(page, /После этой записи: аванс 500\s₽/)).toBeVisible();
});

test("a cash flow entry opens the payslip of its payout's period", async ({ openApp }) => {
  await createTestPayEntry(director, mechanic, { period: '2026-12' });
  const page = await openApp(director, '/cash-flow/2027-01-15');

  await tapButton(page, /Сергей Козлов/);

  await expect(getVisibleText(page, /^Декабрь 2026$/)).toBeVisible();
});

test('a cash flow entry opens the shift of its cash shortage', async ({ server, openApp }) => {
  await waitForFiscalWorker({ server, orgId });
  await closeTestShift(director, shift, 190_000);
  const page = await openApp(director, '/cash-flow/2027-01-15');

  await tapButton(page, /Недостача в кассе/);

  await expect(page.getByRole('heading', { name: /^Смена №\s1$/ })).toBeVisible();
});

test("the revenue card on Home opens Finance on today's revenue", async ({ openApp }) => {
  const page = await openApp(director);

  await tapButton(page, /^Выручка сегодня/);

  await expect(getVisibleText(page, 'Выручка по дням')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'День' })).toBeChecked();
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
    Расходы: [[new Date('2026-12-10'), 'Расходники', 850, 'Не из кассы']],
  });
});

import { createTestTill, waitForFiscalWorker } from '../support/fiscalFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { closeTestShift, getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import {
  fillField,
  getButton,
  getField,
  getSheet,
  getVisibleText,
  tapButton,
} from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';

test('a shift runs from its opening to the Z report PDF', async ({
  server,
  organisation: { orgId, admin, cashier },
  openApp,
}) => {
  const page = await openApp(cashier, '/shift');

  await tapButton(page, 'Открыть смену');
  await fillField(page, 'Размен', '5000');
  await tapButton(getSheet(page, 'Открытие смены'), 'Открыть смену');
  await getVisibleText(page, 'Смена № 1').waitFor();
  await payTestOrder(cashier, await createTestOrder(admin), { hand_over: true });
  await waitForFiscalWorker({ server, orgId });

  await tapButton(page, 'Инкассация');
  await fillField(page, 'Сумма', '3000');
  await tapButton(page, 'Изъять из кассы');

  await tapButton(page, 'Закрыть смену');
  await fillField(page, 'Наличных по пересчёту', '3 850');
  await tapButton(page, 'Закрыть и снять Z-отчёт');
  const { text } = await readSharedPdf(page, 'Z-отчёт в PDF');

  expect(text).toMatch(/Z-отчёт по смене № 1 .*Фискальный документ № \d+/);
  expect(text).toContain('Должно быть в кассе 4 000,00 По пересчёту 3 850,00 Недостача 150,00');
});

test.describe('with a float of 5,000', () => {
  let till;
  test.beforeEach(async ({ server }) => {
    till = await createTestTill(server, 500_000);
  });

  test('an empty count is a validation error', async ({ openApp }) => {
    const page = await openApp(till.cashier, '/shift');

    await tapButton(page, 'Закрыть смену');
    await tapButton(page, 'Закрыть и снять Z-отчёт');

    await expect(getSheet(page, 'Закрытие смены')).toContainText('Введите сумму');
  });

  test('the next float defaults to the last counted cash', async ({ openApp }) => {
    await closeTestShift(till.cashier, till.shift, 95_050);
    const page = await openApp(till.cashier, '/shift');

    await tapButton(page, 'Открыть смену');

    await expect(getField(page, 'Размен')).toHaveValue('950,5');
  });

  test('a past shift opens from the history with its Z report', async ({ openApp }) => {
    await closeTestShift(till.cashier, till.shift, 485_000);
    await openTestShift(till.cashier);
    const page = await openApp(till.cashier, '/shifts');

    await tapButton(page, /^Смена №\s1\s/);
    const { text } = await readSharedPdf(page, 'Z-отчёт в PDF');

    expect(text).toContain('По пересчёту 4 850,00 Недостача 150,00');
  });

  test('a collection is reversed from the list of cash movements', async ({ openApp }) => {
    await requireData(
      till.cashier.post(`/shifts/${till.shift.id}/collections`, {
        amount: 100_000,
        comment: 'В банк',
      }),
    );
    const page = await openApp(till.cashier, '/shift');

    await tapButton(page, /В банк/);
    await tapButton(page, 'Отменить инкассацию');

    await getVisibleText(page, 'Инкассация: отмена').waitFor();
    expect(await getExpectedCash(till.cashier, till.shift)).toBe(500_000);
  });

  test('closing is refused offline with the reason', async ({ openApp }) => {
    const page = await openApp(till.cashier, '/shift');
    await getButton(page, 'Закрыть смену').waitFor();

    await page.context().setOffline(true);

    await expect(getVisibleText(page, 'Смену нельзя закрыть без связи')).toBeVisible();
    await expect(getButton(page, 'Закрыть смену')).toBeDisabled();
  });

  test('closing asks to resolve an unconfirmed write first', async ({ openApp }) => {
    const page = await openApp(till.cashier, '/shift');
    await page.route('**/collections', (route) => route.abort(), { times: 1 });
    await tapButton(page, 'Инкассация');
    await fillField(page, 'Сумма', '1000');
    await tapButton(page, 'Изъять из кассы');
    await getVisibleText(page, 'Нет ответа от сервера').waitFor();
    await restartApp(page);

    await tapButton(page, 'Закрыть смену');
    const sheet = page.getByRole('dialog', { name: 'Закрытие смены' });
    await tapButton(sheet, 'Проверить');
    await tapButton(sheet, 'Отправить ещё раз');

    await expect(page.getByLabel(/^Должно быть в кассе: 4\s000/)).toBeVisible();
  });

  test("closing asks before it passes over a colleague's unsent write", async ({ openApp }) => {
    const colleaguePage = await openApp(till.mechanic, '/shift');
    await colleaguePage.route('**/collections', (route) => route.abort());
    await tapButton(colleaguePage, 'Инкассация');
    await fillField(colleaguePage, 'Сумма', '1000');
    const report = colleaguePage.waitForResponse('**/unconfirmed-writes');
    await tapButton(colleaguePage, 'Изъять из кассы');
    await report;

    const page = await openApp(till.cashier, '/shift');
    await tapButton(page, 'Закрыть смену');
    await fillField(page, 'Наличных по пересчёту', '4000');
    await tapButton(page, 'Закрыть и снять Z-отчёт');
    await tapButton(page, 'Закрыть без этой операции');

    await expect(getButton(page, 'Z-отчёт в PDF')).toBeVisible();
  });

  test('a collection checked after a lost response is recorded once', async ({ openApp }) => {
    const page = await openApp(till.cashier, '/shift');
    await page.route(
      '**/collections',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );

    await tapButton(page, 'Инкассация');
    await fillField(page, 'Сумма', '1000');
    await tapButton(page, 'Изъять из кассы');
    await tapButton(page.getByRole('dialog'), 'Проверить');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await getExpectedCash(till.cashier, till.shift)).toBe(400_000);
  });
});

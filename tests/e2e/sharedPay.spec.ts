import { createTestOrder, getOrder, moveOrderToReady } from '../support/orderFixtures';
import {
  buildAssignedService,
  buildShares,
  createClosedTestOrder,
  createPayrollOrganisation,
  createTestPayEntry,
  listPayBalances,
} from '../support/payrollFixtures';
import { fillField, getField, getVisibleText, selectOption, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

let director, cashier, oleg, denis;
test.beforeEach(async ({ server }) => {
  ({ director, cashier, oleg, denis } = await createPayrollOrganisation(server));
});

test('a service that is shared offline shows its shares and reaches the server', async ({
  openApp,
}) => {
  const order = await createTestOrder(director, { lines: [buildAssignedService(oleg)] });
  const page = await openApp(director, `/order/${order.id}`);
  await tapButton(page, /Замена масла/);
  await page.context().setOffline(true);

  await tapButton(page, '+ Ещё механик');
  await tapButton(page, /Денис Новиков/);
  await fillField(page, 'Доля: Олег Титов', '60');
  await tapButton(page, 'Сохранить');
  await expect(getVisibleText(page, 'Олег 60% · Денис 40%')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getOrder(director, order)).lines[0].mechanic_shares)
    .toEqual(buildShares([oleg, 60], [denis, 40]));
});

test('the handover asks a cashier who did an unassigned service', async ({ openApp }) => {
  const order = await moveOrderToReady(director, await createTestOrder(director));
  const page = await openApp(cashier, `/order/${order.id}`);

  await tapButton(page, /К оплате/);
  await selectOption(page, 'Олег');
  await page.getByRole('radio', { name: 'Олег', checked: true }).waitFor();
  await selectOption(page, 'Карта');
  await tapButton(page, /Оплатить и выдать/);

  await expect.poll(() => listPayBalances(oleg)).toEqual([80_000]);
});

test('the director corrects the mechanic of a handed-over service', async ({ openApp }) => {
  const order = await createClosedTestOrder(director, [buildAssignedService(oleg)]);
  const page = await openApp(director, `/order/${order.id}`);

  await tapButton(page, /Замена масла/);
  await tapButton(page, 'Исправить механика');
  await tapButton(page, 'Механик: Олег Титов');
  await tapButton(page, /Денис Новиков/);
  await tapButton(page, 'Сохранить');

  await expect.poll(() => listPayBalances(oleg, denis)).toEqual([0, 70_000]);
});

test('the payout is prefilled with the balance of all periods', async ({ openApp }) => {
  await createTestPayEntry(director, oleg, { type: 'bonus', amount: 1_538_000, period: '2026-12' });
  await createTestPayEntry(director, oleg, { type: 'advance', amount: 74_000 });
  const page = await openApp(director, `/payroll/${oleg.id}`);

  await tapButton(page, 'Выплатить зарплату');

  await expect(getField(page, 'Сумма')).toHaveValue(/^14\s640$/);
});

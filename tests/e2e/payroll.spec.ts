import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { createTestPayEntry, getOwnPayslip } from '../support/payrollFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { fillField, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';

let director, mechanic;
test.beforeEach(async ({ server }) => {
  server.clock.setTime('2027-01-15T09:00:00Z');
  const organisation = await createTestOrganisation(server);
  director = organisation.director;
  mechanic = await createTestEmployee(server, organisation.orgId, { service_rate_pct: 40 });
});

test('acceptance check 9: a fine without a comment shows an error and is not saved', async ({
  openApp,
}) => {
  const page = await openApp(director, '/payroll');

  await tapButton(page, /Артём Морозов/);
  await tapButton(page, 'Штраф');
  await fillField(page, 'Сумма', '500');
  await tapButton(page, 'Назначить штраф');

  await expect(getVisibleText(page, 'Укажите причину штрафа')).toBeVisible();
  expect((await getOwnPayslip(mechanic)).entries).toEqual([]);
});

test('acceptance check 10: a salary is pending until the employee confirms it on their device', async ({
  openApp,
}) => {
  const directorPage = await openApp(director, `/payroll/${mechanic.id}`);
  const mechanicPage = await openApp(mechanic, '/my-pay');

  await tapButton(directorPage, 'Выплатить зарплату');
  await fillField(directorPage, 'Сумма', '30000');
  await tapButton(directorPage, 'Выплатить');
  await expect(getVisibleText(directorPage, 'Не подтверждено')).toBeVisible();

  await tapButton(mechanicPage, 'Подтвердить получение');
  await tapButton(mechanicPage, 'Да, деньги у меня');

  await expect(getVisibleText(directorPage, /^Подтверждено$/)).toBeVisible();
  expect((await getOwnPayslip(mechanic)).entries).toMatchObject([
    { type: 'salary', amount: 3_000_000, status: 'confirmed' },
  ]);
});

test('the payslip PDF lists an accrual with its order and rate', async ({ openApp }) => {
  await openTestShift(director);
  const order = await createTestOrder(director, {
    lines: [{ ...SERVICE_LINE, mechanic_id: mechanic.id }],
  });
  await payTestOrder(director, order, { hand_over: true });
  const page = await openApp(mechanic, '/my-pay');

  const { text } = await readSharedPdf(page, 'Расчётный листок в PDF');

  expect(text).toContain('Замена масла Заказ № 1 · 40% от 2 000 ₽ 800,00');
});

test('a payslip loads the entries after the first 100 when its list is scrolled to the end', async ({
  openApp,
}) => {
  for (let index = 0; index < 101; index++) {
    await createTestPayEntry(director, mechanic, { type: 'bonus', comment: `Заказ ${index}.` });
  }
  const page = await openApp(director, `/payroll/${mechanic.id}?period=2027-01`);
  await getVisibleText(page, 'Заказ 100.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getVisibleText(page, 'Заказ 0.').isVisible()).toBe(true);
  }).toPass();
});

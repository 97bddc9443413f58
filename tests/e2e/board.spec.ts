import type { Page } from '@playwright/test';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createTestOrder, getColumnId, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { getSheet, tapButton } from './support/actions';
import { dragCardRight, getCard } from './support/boardActions';
import { expect, test } from './support/fixtures';

function getColumnChip(page: Page, label: string) {
  return page.getByRole('radio', { name: label, exact: true });
}

test('a card dragged by touch appears in its new column on a second device', async ({
  organisation: { admin, director },
  openApp,
}) => {
  await createTestOrder(admin);
  const secondPage = await openApp(director, '/board');
  await getCard(secondPage, 'Приёмка').waitFor();
  const page = await openApp(admin, '/board');

  await dragCardRight(page, 'Приёмка', 'В работе');

  await expect(getCard(secondPage, 'В работе')).toBeVisible();
});

test('edge auto-scroll reaches the last column, where an unpaid card opens the payment sheet', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  await openTestShift(admin);
  const page = await openApp(admin, '/board');

  await dragCardRight(page, 'Приёмка', 'Выдан');

  await expect(page.getByRole('dialog')).toContainText('Оплатить и выдать');
  expect((await getOrder(admin, order)).column_id).toBe(order.column_id);
});

test('a card moved by taps while offline is marked unsent until it syncs', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, '/board');
  await getCard(page, 'Приёмка').waitFor();
  await page.context().setOffline(true);

  await tapButton(page, /Переместить заказ/);
  await tapButton(getSheet(page, 'Переместить заказ'), 'В работе');
  await expect(getCard(page, 'В работе')).toContainText('Не отправлено');
  await page.context().setOffline(false);

  await expect(getCard(page, 'В работе')).not.toContainText('Не отправлено');
  const { data } = await admin.get(`/orders/${order.id}`);
  expect(data.column_id).toBe(await getColumnId(admin, 'in_progress'));
});

test("a mechanic's board omits another employee's order until the filter is cleared", async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  await createTestOrder(admin, { lines: [{ ...SERVICE_LINE, mechanic_id: admin.id }] });
  const page = await openApp(mechanic, '/board');
  await expect(getColumnChip(page, 'Приёмка 0')).toBeVisible();

  await tapButton(page, 'Фильтр по механику');
  await tapButton(page, 'Все заказы');

  await expect(getCard(page, 'Приёмка')).toBeVisible();
});

test('the oldest of 200 open orders mounts when its column is scrolled to the end', async ({
  organisation: { admin },
  openApp,
}) => {
  await createTestOrder(admin);
  const { client, vehicle } = await createTestClientWithVehicle(admin, {}, { plate: 'К902МТ96' });
  for (let orderCount = 1; orderCount < 200; orderCount++) {
    await createTestOrder(admin, { client_id: client.id, vehicle_id: vehicle.id });
  }
  const page = await openApp(admin, '/board');
  await expect(getColumnChip(page, 'Приёмка 200')).toBeVisible();
  await expect(getCard(page, 'Приёмка')).toHaveCount(0);

  await page.getByRole('group', { name: 'Приёмка' }).hover();
  await page.mouse.wheel(0, 100_000);

  await expect(getCard(page, 'Приёмка')).toBeVisible();
});

test('a director adds, reorders and deletes columns', async ({
  organisation: { director },
  openApp,
}) => {
  await requireData(director.post('/board-columns', { title: 'Диагностика' }));
  const page = await openApp(director, '/board-columns');

  await tapButton(page, 'Добавить этап');
  await getSheet(page, 'Новый этап').getByRole('textbox').fill('Мойка');
  await tapButton(page, 'Сохранить');
  await tapButton(page, 'Ниже: Мойка');
  await tapButton(page, /^Диагностика/);
  await tapButton(page, 'Удалить этап');
  await tapButton(page, 'Удалить');

  await expect
    .poll(async () => (await director.get('/board-columns')).data.map(({ title }) => title))
    .toEqual(['Приёмка', 'В работе', 'Готов', 'Мойка', 'Выдан']);
});

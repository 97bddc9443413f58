import type { Page } from '@playwright/test';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { fillField, getButton, getField, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function goOffline(page: Page) {
  await getButton(page, 'Добавить запчасть').waitFor();
  await page.context().setOffline(true);
}

async function saveNotes(page: Page, notes: string) {
  await tapButton(page, /^Заметка/);
  await fillField(page, 'Заметка', notes);
  await tapButton(page, 'Сохранить');
  await getVisibleText(page, 'в очереди 1 правка').waitFor();
}

test('acceptance check 12: a note edited offline reaches the server after reconnecting', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);
  await goOffline(page);

  await saveNotes(page, 'Позвонить после 18:00');
  await page.context().setOffline(false);

  await expect.poll(() => getOrder(admin, order)).toMatchObject({ notes: 'Позвонить после 18:00' });
});

test('shows the conflict toast when a later edit of the same field wins', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(mechanic, `/order/${order.id}`);
  await goOffline(page);

  await saveNotes(page, 'Нужны колодки');
  await requireData(admin.patch(`/orders/${order.id}`, { notes: 'Клиент ждёт в зале' }));
  await page.context().setOffline(false);

  await expect(
    getVisibleText(page, 'Сохранена более поздняя правка коллеги. Заметка: Клиент ждёт в зале'),
  ).toBeVisible();
});

test('lists a line that arrives after the handover as rejected, with its reason', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  await createTestItem(admin);
  await openTestShift(admin);
  const order = await createTestOrder(admin);
  const page = await openApp(mechanic, `/order/${order.id}`);
  await goOffline(page);
  await tapButton(page, 'Добавить запчасть');
  await tapButton(page, /^Фильтр масляный/);
  await tapButton(page, 'Готово');

  await payTestOrder(admin, order, { hand_over: true });
  await page.context().setOffline(false);
  await tapButton(page, 'Не отправлено: 1 правка');

  await expect(getVisibleText(page, 'Фильтр масляный: 1 шт × 649,50 ₽')).toBeVisible();
  await expect(getVisibleText(page, 'Заказ уже выдан и закрыт')).toBeVisible();
});

test('keeps a typed price when a sync changes the line', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);
  await tapButton(page, /^Замена масла/);
  await fillField(page, 'Цена', '1500');

  await requireData(mechanic.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { qty: 2 }));
  await page.getByText('2 шт × 2 000 ₽').waitFor();
  await expect(getField(page, 'Цена')).toHaveValue(/^1\s?500$/);
  await tapButton(page, 'Сохранить');

  await expect
    .poll(() => getOrder(admin, order))
    .toMatchObject({ lines: [{ qty: 2, price: 150_000 }] });
});

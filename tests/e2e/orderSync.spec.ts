import { matchRow } from '@domkrat/server/database/conditions';
import { workOrders } from '@domkrat/server/database/schema/orders';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import type { Page } from '@playwright/test';
import { createTestClientWithVehicle } from '../support/clientFixtures';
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
  await getVisibleText(page, 'в очереди').waitFor();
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

test('restores in one tap a note that a later edit replaced', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(mechanic, `/order/${order.id}`);
  await goOffline(page);

  await saveNotes(page, 'Нужны колодки');
  await requireData(admin.patch(`/orders/${order.id}`, { notes: 'Клиент ждёт в зале' }));
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'У вас было — Заметка: Нужны колодки')).toBeVisible();
  await tapButton(page, 'Вернуть моё');

  await expect.poll(() => getOrder(admin, order)).toMatchObject({ notes: 'Нужны колодки' });
});

test('shows the offline note of an order that is outside the cached set', async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  await requireData(admin.post(`/orders/${order.id}/cancel`, { reason: 'Отказ клиента' }));
  await runTenantWrite(server.services, orgId, (context) =>
    context.database
      .update(workOrders)
      .set({ closed_at: '2020-01-15T09:00:00.000Z' })
      .where(matchRow(context, workOrders, order.id)),
  );
  const page = await openApp(admin, `/order/${order.id}`);
  await getButton(page, /^Заметка/).waitFor();
  await page.context().setOffline(true);

  await saveNotes(page, 'Клиент вернётся весной');

  await expect(getButton(page, /^Заметка/)).toContainText('Клиент вернётся весной');
});

test('corrects and sends an offline order whose car got another owner', async ({
  organisation: { admin },
  openApp,
}) => {
  const { vehicle } = await createTestClientWithVehicle(admin);
  const newOwner = await requireData(admin.post('/clients', { name: 'Орлова Мария' }));
  const page = await openApp(admin, `/new-order?vehicleId=${vehicle.id}`);
  await getButton(page, /^Принять/).waitFor();
  await page.context().setOffline(true);
  await fillField(page, 'Причина обращения', 'Не заводится');
  await tapButton(page, /^Принять/);
  await saveNotes(page, 'Стук справа');
  await requireData(admin.patch(`/vehicles/${vehicle.id}`, { client_id: newOwner.id }));
  await page.context().setOffline(false);

  await tapButton(page, 'Не отправлено: 2 правки');
  await tapButton(page, 'Исправить');
  await expect(getField(page, 'Причина обращения')).toHaveValue('Не заводится');
  await tapButton(page, /^Принять/);

  await expect(getVisibleText(page, 'Всё отправлено')).toBeVisible();
  const [order] = await requireData(admin.get('/orders'));
  expect(await getOrder(admin, order)).toMatchObject({
    client_id: newOwner.id,
    notes: 'Стук справа',
  });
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
  await page.getByText('2 шт', { exact: true }).waitFor();
  await expect(getField(page, 'Цена')).toHaveValue(/^1\s?500$/);
  await tapButton(page, 'Сохранить');

  await expect
    .poll(() => getOrder(admin, order))
    .toMatchObject({ lines: [{ qty: 2, price: 150_000 }] });
});

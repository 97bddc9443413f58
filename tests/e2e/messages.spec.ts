import type { Page } from '@playwright/test';
import {
  createOrderWithPlan,
  createReadyOrder,
  listClientMessages,
  MESSAGE_TEST_TIME,
} from '../support/messageFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createConnectedOrganisation } from '../support/testOrganisation';
import { fillField, getButton, getSheet, getVisibleText, tapButton } from './support/actions';
import { dragCardRight, getCard } from './support/boardActions';
import { expect, test } from './support/fixtures';

function getReadyPrompt(page: Page) {
  return getSheet(page, 'Сообщить о готовности?');
}

test('acceptance check 8: a card dragged to the ready column prompts, and confirming sends the message', async ({
  server,
  organisation: { orgId, mechanic },
  openApp,
}) => {
  const order = await createTestOrder(mechanic);
  const page = await openApp(mechanic, '/board');

  await dragCardRight(page, 'Приёмка', 'Готов');
  await tapButton(getReadyPrompt(page), 'Отправить');

  await expect(getReadyPrompt(page)).toBeHidden();
  expect(await listClientMessages(mechanic, order)).toMatchObject([
    { template: 'car_ready', status: 'sent' },
  ]);
  expect(server.emulators.messengers.getMessengers(orgId).whatsapp.account.messages).toMatchObject([
    { to: '79001234567' },
  ]);
});

test('declining the prompt on the order screen sends nothing', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, 'Этап: Приёмка');
  await getSheet(page, 'Переместить заказ').getByText('Готов').tap();
  await tapButton(getReadyPrompt(page), 'Не сейчас');

  await expect.poll(async () => (await getOrder(admin, order)).status).toBe('ready');
  expect(await listClientMessages(admin, order)).toEqual([]);
});

test('the client is notified from the order after an offline move', async ({
  organisation: { admin },
  openApp,
}) => {
  await createTestOrder(admin);
  const page = await openApp(admin, '/board');
  await getCard(page, 'Приёмка').waitFor();
  await page.context().setOffline(true);
  await tapButton(page, /Переместить заказ/);
  await tapButton(getSheet(page, 'Переместить заказ'), /^Готов/);
  await tapButton(getReadyPrompt(page), 'Понятно');
  await page.context().setOffline(false);

  await getCard(page, 'Готов').tap();
  await tapButton(page, /Сообщить о готовности/);
  await tapButton(getReadyPrompt(page), 'Отправить');

  await expect(getButton(page, /Сообщение о готовности/)).toContainText('Отправлено');
});

test("a failed message opens as an SMS on the employee's phone", async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  server.emulators.messengers.getMessengers(orgId).whatsapp.account.mode = 'recipient_unavailable';
  const order = await createReadyOrder(admin);
  await requireData(admin.post(`/orders/${order.id}/notify-ready`));
  const page = await openApp(admin, `/client/${order.client_id}`);
  await tapButton(page, /Автомобиль готов.*Не отправлено/);
  const openedUrl = page.waitForEvent('console', (entry) => entry.text().startsWith('Opened URL'));

  await tapButton(page, 'Отправить SMS');

  expect(decodeURIComponent((await openedUrl).text())).toContain(
    'sms:+79001234567?body=Здравствуйте, Фёдоров Игорь!',
  );
});

test('a sent instalment reminder shows the date of the next one', async ({ server, openApp }) => {
  server.clock.setTime(MESSAGE_TEST_TIME);
  const { admin, cashier } = await createConnectedOrganisation(server);
  await openTestShift(admin);
  await createOrderWithPlan(admin);
  const page = await openApp(cashier, '/instalments');

  await tapButton(page, 'Напомнить');
  await tapButton(getSheet(page, 'Напомнить о платеже?'), 'Отправить');

  await expect(getVisibleText(page, /Снова можно 18 января/)).toBeVisible();
});

test('an unknown placeholder is shown as an error of the template form', async ({
  organisation: { director },
  openApp,
}) => {
  const page = await openApp(director, '/settings/messages');
  await tapButton(page, /Автомобиль готов/);

  await fillField(page, 'Текст', 'Машина готова, {имя}');
  await tapButton(page, 'Сохранить');

  await expect(getVisibleText(page, 'В этом сообщении нет подстановки {имя}')).toBeVisible();
});

test('a template that uses empty shop details prompts to fill them', async ({
  organisation: { director },
  openApp,
}) => {
  const page = await openApp(director, '/settings/messages/car_ready');

  await fillField(page, 'Текст', 'Звоните {телефон}, адрес {адрес}.');

  await expect(getVisibleText(page, 'Укажите телефон и адрес автосервиса')).toBeVisible();
});

import { createReadyOrder } from '../support/messageFixtures';
import { listSyncedRows } from '../support/testClient';
import { fillField, getButton, getField, getVisibleText, tapButton } from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

test("a client's message is opened from Home and answered", async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  const { whatsapp } = server.emulators.messengers.getMessengers(orgId);
  await createReadyOrder(admin);
  await whatsapp.postReply('79001234567', 'Заберу завтра');
  const page = await openApp(admin, '/');

  await tapButton(page, /1.новое сообщение/);
  await tapButton(page, /Фёдоров Игорь.*Заберу завтра/);
  await fillField(page, 'Сообщение', 'Ждём вас');
  await tapButton(page, 'Отправить сообщение');

  await expect(getVisibleText(page, /Отправлено$/)).toBeVisible();
  await expect(getField(page, 'Сообщение')).toHaveValue('');
  expect(whatsapp.account.messages).toMatchObject([{ text: 'Ждём вас' }]);
  await expect.poll(() => listSyncedRows(admin, 'inbound_messages')).toEqual([]);
});

test('a reply that failed to send is restored after a restart', async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  const order = await createReadyOrder(admin);
  await server.emulators.messengers.getMessengers(orgId).whatsapp.postReply('79001234567', 'Алло');
  const page = await openApp(admin, `/client/${order.client_id}/messages`);
  await page.route('**/clients/*/messages', (route) => route.abort());
  await fillField(page, 'Сообщение', 'Ждём вас');
  await Promise.all([page.waitForEvent('requestfailed'), tapButton(page, 'Отправить сообщение')]);

  await restartApp(page);

  await expect(getField(page, 'Сообщение')).toHaveValue('Ждём вас');
});

test("the conversation offers a call and an SMS after WhatsApp's 24 hours", async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  const { whatsapp } = server.emulators.messengers.getMessengers(orgId);
  const order = await createReadyOrder(admin);
  await whatsapp.postReply('79001234567', 'Алло', new Date('2026-01-01T12:00:00Z'));
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, /^Переписка/);

  await expect(getVisibleText(page, /прошло 24 часа/)).toBeVisible();
  await expect(getButton(page, 'Написать SMS')).toBeVisible();
  await expect(getButton(page, 'Позвонить клиенту')).toBeVisible();
});

import {
  createClosedOrder,
  createTestRecommendation,
  insertLapsedClients,
  issueTestLink,
} from '../support/marketingFixtures';
import { createMessagingOrganisation } from '../support/messageFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { fillField, getButton, getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test("an approval on the client page reaches the mechanic's screen", async ({
  organisation: { mechanic },
  openApp,
  page: clientPage,
}) => {
  const order = await createTestOrder(mechanic);
  const page = await openApp(mechanic, `/order/${order.id}`);
  await tapButton(page, 'Добавить рекомендацию');
  await fillField(page, 'Наименование', 'Замена колодок');
  await fillField(page, 'Цена', '1500');
  await tapButton(page, 'Сохранить');
  await tapButton(page, /Отправить ссылку клиенту/);
  const messageText = await getSheet(page, 'Ссылка на заказ').getByText(/http/).innerText();

  await clientPage.goto(/http\S+/.exec(messageText)[0]);
  await tapButton(clientPage, 'Согласовать');

  await expect(clientPage.getByText(/Вы согласовали/)).toBeVisible();
  await expect(getVisibleText(page, 'Согласовано')).toBeVisible();
  await expect(getButton(page, /Замена колодок.*1\s500/)).toBeVisible();
});

test("a declined recommendation is offered in the vehicle's next order", async ({
  organisation: { admin },
  openApp,
}) => {
  await openTestShift(admin);
  const order = await createTestOrder(admin);
  const recommendation = await createTestRecommendation(admin, order);
  await requireData(
    admin.post(`/recommendations/${recommendation.id}/answer`, { answer: 'declined' }),
  );
  await payTestOrder(admin, order, { hand_over: true });
  const nextOrder = await createTestOrder(admin, {
    client_id: order.client_id,
    vehicle_id: order.vehicle_id,
  });
  const page = await openApp(admin, `/order/${nextOrder.id}`);

  await tapButton(page, 'Предложить снова');
  await tapButton(page, 'Записать ответ');
  await getSheet(page, 'Ответ клиента').getByText('Клиент согласен').tap();

  await expect.poll(async () => (await getOrder(admin, nextOrder)).total).toBe(350_000);
});

test('a low rating from the client page stays on Home until it is handled', async ({
  organisation: { admin },
  openApp,
  page: clientPage,
}) => {
  await openTestShift(admin);
  await clientPage.goto(await issueTestLink(admin, await createClosedOrder(admin)));
  await clientPage.getByTitle('2 из 5').tap();
  await clientPage.getByRole('textbox').fill('<b>Долго</b>');
  await tapButton(clientPage, 'Отправить отзыв');

  const page = await openApp(admin);
  await tapButton(page, /1 низкая оценка/);
  await expect(getVisibleText(page, '<b>Долго</b>')).toBeVisible();
  await tapButton(page, 'Отметить разобранным');
  await fillField(page, 'Что сделали', 'Извинились');
  await tapButton(page, 'Сохранить');

  await expect(getVisibleText(page, /Разобран ·/)).toBeVisible();
  await tapButton(page, 'Назад');
  await expect(page.getByText('1 низкая оценка')).toHaveCount(0);
});

test('a review from another source changes the average', async ({
  organisation: { admin },
  openApp,
}) => {
  await requireData(admin.post('/reviews', { rating: 4, source: 'yandex' }));
  const page = await openApp(admin, '/reviews');

  await tapButton(page, 'Добавить отзыв');
  await page.getByRole('radio', { name: '5 из 5' }).tap();
  await tapButton(page, 'Сохранить');

  await expect(getVisibleText(page, '4,5')).toBeVisible();
});

test('a win-back send shows its progress and who did not get the message', async ({
  server,
  openApp,
}) => {
  const { admin, orgId } = await createMessagingOrganisation(server);
  await insertLapsedClients(server, orgId, [
    {},
    { name: 'Белов Олег', messenger: 'telegram' },
    { name: 'Зуев Иван', marketing_consent_at: null },
  ]);
  const page = await openApp(admin, '/winback');

  await tapButton(page, 'Выбрать всех');
  await tapButton(page, 'Написать 2 клиентам');
  await tapButton(page, 'Отправить');

  await expect(getVisibleText(page, 'Отправлено 1 из 2')).toBeVisible();
  await expect(getButton(page, /Белов Олег.*не подключил Telegram/)).toBeVisible();
});

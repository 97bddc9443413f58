import { createNotifiedMechanic } from '../support/notificationFixtures';
import { getButton, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const NOTIFICATIONS = [
  { title: /^Вам назначен заказ №\s1/, expectedText: /Заказ-наряд №\s1/ },
  { title: /^Новая запись к вам/, expectedText: '1 февраля, 15:00–16:00' },
  { title: /^Подтвердите выплату/, expectedText: 'Подтвердить получение' },
  { title: /^Чек на 2\s000\s₽ не пробит/, expectedText: 'Повторить сейчас' },
  { title: /^Новый регламент/, expectedText: 'Осмотрите кузов' },
  { title: /^Клиент согласовал: заказ №\s1/, expectedText: 'Согласовано' },
  { title: /^Оценка 2 из 5/, expectedText: 'Нужно разобрать' },
];

test('each kind of notification opens its screen and becomes read', async ({ server, openApp }) => {
  const page = await openApp(await createNotifiedMechanic(server));
  await tapButton(page, 'Уведомления: 7');

  for (const { title, expectedText } of NOTIFICATIONS) {
    await tapButton(page, title);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await tapButton(page, 'Назад');
  }

  await tapButton(page, 'Назад');
  await expect(getButton(page, 'Уведомления')).toBeVisible();
});

import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { fillField, getButton, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const lines = [{ kind: 'goods', name: 'Рычаг', qty: 1, price: 640_000 }];

test('a purchase price that is entered offline gives the margin of the order', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, `/order/${(await createTestOrder(admin, { lines })).id}`);
  await expect(getButton(page, /^Рычаг/)).toContainText('закупка не указана');
  await page.context().setOffline(true);

  await tapButton(page, /^Рычаг/);
  await fillField(page, 'Закупочная цена', '4700');
  await tapButton(page, 'Сохранить');

  await expect(getVisibleText(page, /^Заработаем 1\s700\s₽/)).toBeVisible();
});

test('Finance leads to a sold part without a cost, where the cost is entered', async ({
  organisation: { director },
  openApp,
}) => {
  await openTestShift(director);
  await payTestOrder(director, await createTestOrder(director, { lines }), { hand_over: true });
  const page = await openApp(director, '/finance');

  await tapButton(page, /^Прибыль завышена/);
  await tapButton(page, 'Указать цену: Рычаг');
  await fillField(page, 'Закупка за 1 шт', '4700');
  await tapButton(page, 'Сохранить');

  await expect(getVisibleText(page, 'Все цены указаны')).toBeVisible();
});

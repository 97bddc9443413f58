import {
  createTestOrder,
  getOrder,
  moveOrderToReady,
  SERVICE_LINE,
} from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { listSyncedRows } from '../support/testClient';
import { fillField, getButton, getSheet, selectOption, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';

test('adds a part in 2 taps', async ({ organisation: { admin }, openApp }) => {
  const item = await createTestItem(admin);
  const order = await createTestOrder(admin, { lines: [] });
  const page = await openApp(admin, `/order/${order.id}`);
  const countTaps = await startTapCounter(page);

  await tapButton(page, 'Добавить запчасть');
  await tapButton(page, /^Фильтр масляный/);

  await expect.poll(() => getOrder(admin, order)).toMatchObject({ lines: [{ item_id: item.id }] });
  expect(await countTaps()).toBe(2);
});

test('marks an order ready and tells the client in 2 taps', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);
  const countTaps = await startTapCounter(page);

  await tapButton(page, 'Готов, сообщить');
  await tapButton(getSheet(page, 'Сообщить о готовности?'), /^Отправить/);

  await expect
    .poll(() => listSyncedRows(admin, 'message_logs'))
    .toMatchObject([{ order_id: order.id, template: 'car_ready' }]);
  expect(await countTaps()).toBe(2);
});

test('takes the payment of a ready order and hands it over in 3 taps', async ({
  organisation: { director },
  openApp,
}) => {
  await openTestShift(director);
  const order = await moveOrderToReady(director, await createTestOrder(director));
  const page = await openApp(director, `/order/${order.id}`);
  const countTaps = await startTapCounter(page);

  await tapButton(page, /^К оплате/);
  await selectOption(page, 'Карта');
  await tapButton(page, /^Оплатить и выдать/);

  await expect.poll(() => getOrder(director, order)).toMatchObject({ status: 'closed' });
  expect(await countTaps()).toBe(3);
});

test.describe('rounding 15,680', () => {
  let page, order;
  test.beforeEach(async ({ organisation: { admin }, openApp }) => {
    order = await createTestOrder(admin, { lines: [{ ...SERVICE_LINE, price: 1_568_000 }] });
    page = await openApp(admin, `/order/${order.id}`);
    await tapButton(page, 'Скидка на весь заказ');
    await selectOption(page, 'Округлить');
  });

  test('works offline', async ({ organisation: { admin } }) => {
    await page.context().setOffline(true);
    await fillField(page, 'Округлить до', '15000');
    await tapButton(page, 'Применить');
    await getButton(page, /^К оплате 15\s000/).waitFor();

    await page.context().setOffline(false);

    await expect.poll(() => getOrder(admin, order)).toMatchObject({ total: 1_500_000 });
  });

  test('shows an error beside a target above the total', async () => {
    await fillField(page, 'Округлить до', '16000');
    await tapButton(page, 'Применить');

    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(/Не больше 15\s680\s₽/);
  });
});

test('starts a warranty order from the original order', async ({
  organisation: { director },
  openApp,
}) => {
  await openTestShift(director);
  const { id } = await payTestOrder(director, await createTestOrder(director), { hand_over: true });
  const page = await openApp(director, `/order/${id}`);

  await tapButton(page, 'Действия');
  await tapButton(page, 'Гарантийный ремонт');
  await page.getByRole('switch', { name: 'Замена масла' }).tap();
  await tapButton(page, 'Принять по гарантии');

  await expect
    .poll(async () =>
      (await listSyncedRows(director, 'work_orders')).find(({ kind }) => kind === 'warranty'),
    )
    .toMatchObject({ original_order_id: id, lines: [{ name: 'Замена масла', total: 0 }] });
});

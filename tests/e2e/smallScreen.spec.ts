import { createTestExpense } from '../support/financeFixtures';
import { createTestOrder } from '../support/orderFixtures';
import {
  fillField,
  getButton,
  getField,
  getSheet,
  getVisibleText,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

const viewport = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 290;

test('a focused field stays visible when its sheet shrinks', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}/add?kind=goods`, { viewport });
  await tapButton(page, 'Под заказ');
  await getField(page, 'Цена').tap();

  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });

  await expect(getButton(getSheet(page, /./), 'Добавить')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Цена')).toBeInViewport({ ratio: 1 });
});

test('a toast appears above the floating button', async ({
  organisation: { director },
  openApp,
}) => {
  const page = await openApp(director, '/stock', { viewport });
  await getButton(page, 'Добавить товар').last().tap();
  await fillField(page, 'Название', 'Фильтр');
  await fillField(page, 'Цена', '500');

  const [toast] = await Promise.all([
    page.getByRole('alert').filter({ hasText: 'Товар добавлен' }).boundingBox(),
    tapButton(page, 'Сохранить'),
  ]);

  const button = await getButton(page, 'Добавить товар').boundingBox();
  expect(toast.y).toBeGreaterThan(viewport.height / 2);
  expect(toast.y + toast.height).toBeLessThan(button.y);
});

test('Finance shows a seven-digit amount whole', async ({
  organisation: { director },
  openApp,
}) => {
  await createTestExpense(director, { amount: 142_029_395 });
  const page = await openApp(director, '/finance', { viewport });

  const overflowWidth = await getVisibleText(page, /^−1\s420\s293,95\s₽$/).evaluate(
    (element) => element.scrollWidth - element.clientWidth,
  );

  expect(overflowWidth).toBe(0);
});

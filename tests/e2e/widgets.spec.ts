import type { Page } from '@playwright/test';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

function readStoredJson(page: Page, key: 'widgetSnapshot' | 'orderActivity') {
  return page.evaluate((storageKey) => JSON.parse(localStorage.getItem(storageKey)), key);
}

function getActivitySwitch(page: Page) {
  return page.getByRole('switch', { name: 'Показывать открытые заказы' });
}

test('refreshes the revenue widget with notifications denied', async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.director, '/widgets');
  await page.evaluate(() => localStorage.setItem('activityPermission', 'denied'));
  await getActivitySwitch(page).tap();
  await expect(getVisibleText(page, 'Нет разрешения')).toBeVisible();

  await openTestShift(organisation.cashier);
  await payTestOrder(organisation.cashier, await createTestOrder(organisation.director));

  await expect
    .poll(() => readStoredJson(page, 'widgetSnapshot'))
    .toMatchObject({ beforeExpiry: { revenue: { value: '2\u00A0000\u00A0₽' } } });
});

test('shows the activity after the opt-in', async ({ organisation, openApp }) => {
  await createTestOrder(organisation.director);
  const page = await openApp(organisation.director, '/widgets');

  await getActivitySwitch(page).tap();

  await expect.poll(() => readStoredJson(page, 'orderActivity')).toMatchObject({ orderCount: 1 });
});

test('clears the widgets at sign-out', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.cashier, '/more');
  await expect.poll(() => readStoredJson(page, 'widgetSnapshot')).not.toBeNull();

  await tapButton(page, 'Выйти из приложения');
  await tapButton(getSheet(page, 'Выйти из приложения?'), 'Выйти');

  await expect.poll(() => readStoredJson(page, 'widgetSnapshot')).toBeNull();
});

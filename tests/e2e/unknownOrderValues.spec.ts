import type { Page } from '@playwright/test';
import { createTestSale, createTestTill, waitForFiscalWorker } from '../support/fiscalFixtures';
import { getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

/** Simulates a newer server: later responses have `future_value` where `field` had `value`. */
async function replaceEnumValue(page: Page, apiUrl: string, field: string, value: string) {
  const urlPattern = new RegExp(`^${apiUrl}/(sync(\\?|$)|orders/)`);

  await page.route(urlPattern, async (route) => {
    // A packed sync page holds columns, in which the replacement would find no field.
    const url = new URL(route.request().url());
    url.searchParams.delete('format');

    const response = await route.fetch({ url: url.href });
    const body = await response.text();
    await route.fulfill({
      response,
      body: body.replaceAll(`"${field}":"${value}"`, `"${field}":"future_value"`),
    });
  });
}

const CASES = [
  { name: 'order status', field: 'status', value: 'closed', expectedText: /^Оформлен сегодня/ },
  { name: 'payment method', field: 'method', value: 'cash', expectedText: /^Другой способ/ },
  { name: 'receipt kind', field: 'kind', value: 'settlement', expectedText: 'Кассовый документ' },
  { name: 'receipt status', field: 'status', value: 'failed', expectedText: 'Другой статус' },
  {
    name: 'failure reason',
    field: 'failure_reason',
    value: 'no_paper',
    expectedText: /^Касса сообщила об ошибке/,
  },
];

for (const { name, field, value, expectedText } of CASES) {
  test(`the order screen shows a fallback for an unknown ${name}`, async ({ server, openApp }) => {
    const till = await createTestTill(server);
    till.register.setMode('no_paper');
    const payment = await createTestSale(till);
    await waitForFiscalWorker(till);
    const page = await openApp(till.director, '/blank');
    await replaceEnumValue(page, server.apiUrl, field, value);

    await page.goto(`/order/${payment.order_id}`);

    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await expect(page.getByText(/future_value|undefined/)).toHaveCount(0);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

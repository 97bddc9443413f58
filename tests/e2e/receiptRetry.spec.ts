import type { Page } from '@playwright/test';
import { createTestSale, createTestTill, waitForFiscalWorker } from '../support/fiscalFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { requireData } from '../support/testClient';
import { tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** Taps the retry button and returns the URL of the request that it sends. */
async function sendRetry(page: Page) {
  const request = page.waitForRequest(/\/(receipt|retry)$/);
  await tapButton(page, 'Повторить сейчас');
  return (await request).url();
}

test("a payment's receipt is retried through the payment", async ({ server, openApp }) => {
  const till = await createTestTill(server);
  till.register.setMode('no_paper');
  const payment = await createTestSale(till);
  await waitForFiscalWorker(till);
  const page = await openApp(till.cashier, '/unresolved-receipts');

  const url = await sendRetry(page);

  expect(url).toBe(`${server.apiUrl}/payments/${payment.id}/receipt`);
});

test('a receipt without a payment is retried by its own id', async ({ server, openApp }) => {
  const till = await createTestTill(server);
  const order = await payTestOrder(till.cashier, await createTestOrder(till.director));
  await waitForFiscalWorker(till);
  till.register.setMode('no_paper');
  const { receipts } = await requireData(till.cashier.post(`/orders/${order.id}/hand-over`, {}));
  await waitForFiscalWorker(till);
  const page = await openApp(till.cashier, '/unresolved-receipts');

  const url = await sendRetry(page);

  expect(url).toBe(`${server.apiUrl}/fiscal-documents/${receipts[1].id}/retry`);
});

import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { Page } from '@playwright/test';
import {
  advanceTillTime,
  createTestSale,
  createTestTill,
  EXTERNAL_RECEIPT_QR,
  waitForReceipt,
} from '../support/fiscalFixtures';
import { createTestOrder } from '../support/orderFixtures';
import type { TestServer } from '../support/testServer';
import {
  confirmPickerValue,
  fillField,
  getButton,
  getField,
  getVisibleText,
  tapButton,
} from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

async function createFailedReceipt(server: TestServer) {
  const till = await createTestTill(server);
  till.register.setMode('no_paper');
  return { till, receipt: await waitForReceipt(till, await createTestSale(till)) };
}

async function scanQr(page: Page, qr: string) {
  await tapButton(page, 'Сканировать QR-код');
  await fillField(page, 'Штрихкод перед камерой', qr);
  await page.getByLabel('Штрихкод перед камерой').press('Enter');
  await expect(getField(page, 'ФН')).not.toBeEmpty();
}

test('acceptance check 6: an unreachable register keeps the payment and blocks closing the shift', async ({
  server,
  openApp,
}) => {
  const { admin, register } = await createTestTill(server);
  const order = await createTestOrder(admin);
  register.setMode('unreachable');
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, /^К оплате/);
  await page.getByRole('radio', { name: 'Наличные' }).tap();
  await tapButton(page, 'Принять предоплату');
  await expect(page.getByRole('dialog').getByText('Чек не пробит')).toBeVisible();
  await restartApp(page, '/shift');

  await expect(getVisibleText(page, 'Нет связи с кассой')).toBeVisible();
  await expect(getVisibleText(page, 'Смену нельзя закрыть, пока не пробит 1 чек')).toBeVisible();
  await expect(getButton(page, 'Закрыть смену')).toBeDisabled();
  const { data } = await admin.get(`/orders/${order.id}`);
  expect(data.payments).toMatchObject([{ amount: 200_000, receipt_status: 'failed' }]);
});

test('the automatic retry unblocks closing the shift', async ({ server, openApp }) => {
  const { till } = await createFailedReceipt(server);
  const page = await openApp(till.cashier, '/shift');
  await expect(getVisibleText(page, 'В кассе закончилась бумага')).toBeVisible();

  till.register.setMode('fiscalised');
  await advanceTillTime(till, MINUTE_MS);

  await expect(getButton(page, 'Закрыть смену')).toBeEnabled();
});

test('the receipt screen shows the positions, the fiscal details and the QR', async ({
  server,
  openApp,
}) => {
  const till = await createTestTill(server);
  const payment = await createTestSale(till);

  const page = await openApp(till.cashier, `/receipt/${payment.fiscal_document_id}`);

  await expect(getVisibleText(page, 'Замена масла')).toBeVisible();
  await expect(getVisibleText(page, till.register.device.storage.serial)).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR-код чека' })).toBeVisible();
});

test('a manual retry reports that the register still has no paper', async ({ server, openApp }) => {
  const { till } = await createFailedReceipt(server);
  const page = await openApp(till.cashier, '/unresolved-receipts');

  await tapButton(page, 'Повторить сейчас');

  await expect(getVisibleText(page, 'Снова не получилось')).toBeVisible();
});

test('the director resolves a receipt by scanning its QR', async ({ server, openApp }) => {
  const { till } = await createFailedReceipt(server);
  const page = await openApp(till.director, '/unresolved-receipts');

  await tapButton(page, 'Пробит вручную');
  await scanQr(page, EXTERNAL_RECEIPT_QR);
  await tapButton(page, 'Записать чек');

  await expect(getVisibleText(page, 'Все чеки пробиты')).toBeVisible();
});

test('the director resolves a receipt by typing its details', async ({ server, openApp }) => {
  const { till, receipt } = await createFailedReceipt(server);
  const page = await openApp(till.director, `/receipt/${receipt.id}`);

  await tapButton(page, 'Пробит вручную');
  await tapButton(page, /^Время/);
  await confirmPickerValue(page, '14:30');
  await fillField(page, 'ФН', '7281440500123456');
  await fillField(page, 'ФД', '415');
  await fillField(page, 'ФП', '2883326683');
  await tapButton(page, 'Записать чек');

  await expect(getVisibleText(page, 'привязан к оплате вручную')).toBeVisible();
});

test('a QR with another sum is refused beside the amount field', async ({ server, openApp }) => {
  const { till, receipt } = await createFailedReceipt(server);
  const page = await openApp(till.director, `/resolve-receipt/${receipt.id}`);

  await scanQr(page, EXTERNAL_RECEIPT_QR.replace('s=2000', 's=900'));
  await tapButton(page, 'Записать чек');

  await expect(getVisibleText(page, /Это чек на 900\s₽, а нужен на 2\s000\s₽/)).toBeVisible();
});

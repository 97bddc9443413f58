import {
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  registerLostReceipt,
  waitForFiscalWorker,
} from '../support/fiscalFixtures';
import { buildMarkedLine, buildMarkingCode, createTestTyre } from '../support/markingFixtures';
import { getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a cashier replaces a rejected marking code with one scan', async ({ server, openApp }) => {
  const till = await createTestTill(server);
  const tyre = await createTestTyre(till.director);
  till.register.setMode('marking_rejected');
  await createTestSale(till, { lines: [buildMarkedLine(tyre, [1, 2])] });
  await waitForFiscalWorker(till);
  const page = await openApp(till.cashier, '/unresolved-receipts');

  await tapButton(page, 'Исправить коды');
  await tapButton(page, 'Заменить код');
  const camera = page.getByLabel('Штрихкод перед камерой');
  await camera.fill(buildMarkingCode(3));
  await camera.press('Enter');

  await expect(page.getByRole('button', { name: 'Готово' })).toBeVisible();
  expect(listRegisteredReceipts(till)).toHaveLength(1);
});

test('a director attaches an unmatched receipt to a re-entered payment', async ({
  server,
  openApp,
}) => {
  const till = await createTestTill(server);
  registerLostReceipt(till.register, 200_000);
  await createTestSale(till);
  await waitForFiscalWorker(till);
  const page = await openApp(till.director, '/unresolved-receipts');

  await tapButton(page, 'Сравнить чеки');
  await tapButton(page, 'Да, та же');
  await tapButton(page, 'Привязать');

  await expect(getVisibleText(page, 'У всех чеков есть оплаты')).toBeVisible();
  expect(listRegisteredReceipts(till)).toHaveLength(1);
});

import { readFile } from 'node:fs/promises';
import { createTestOrder } from '../support/orderFixtures';
import { readPdf } from '../support/readPdf';
import { requireData } from '../support/testClient';
import { getButton, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('one tap produces the work order PDF while the API is unreachable', async ({
  server,
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}`);
  await getButton(page, 'Наряд').waitFor();
  // Only the API is blocked: the preview's stand-in for the phone's PDF printer is a local server.
  await page.route(`${server.apiUrl}/**`, (route) => route.abort());
  // A write ends the long poll that is already open.
  await requireData(admin.post('/clients', { name: 'Орлова Мария' }));
  await getVisibleText(page, 'Нет связи').waitFor();

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Наряд')]);

  const { text } = await readPdf(await readFile(await download.path()));
  expect(text).toMatch(/Заказ-наряд № 1 .*Итого 2 000,00 ₽/);
});

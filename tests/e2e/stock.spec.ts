import { createMediaClient, createTestImage } from '../support/mediaFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { createTestItem, getItem, getItemQty, listItemMovements } from '../support/stockFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import {
  fillField,
  getButton,
  getField,
  getSheet,
  getVisibleText,
  selectOption,
  tapButton,
} from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

const BARCODE = '4011558727109';
const COUNT_FIELD = 'Факт: Фильтр масляный';

async function enterBarcode(page) {
  await fillField(page, 'Штрихкод вручную', BARCODE);
  await getField(page, 'Штрихкод вручную').press('Enter');
}

async function pickItem(page, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) {
    await getButton(page, /^Фильтр масляный/)
      .last()
      .tap();
  }
}

test('acceptance check 11: a count of 2 against 3, posted from the focused field, adjusts by −1', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { opening_qty: 3 });
  const page = await openApp(admin, '/stocktakes');

  await tapButton(page, 'Начать пересчёт');
  await fillField(page, COUNT_FIELD, '2');
  await tapButton(page, 'Провести');
  await tapButton(page, 'Провести инвентаризацию');

  await expect(getButton(page, /Инвентаризация № 1/)).toContainText('Недостача 400 ₽');
  expect((await listItemMovements(admin, item))[0]).toMatchObject({ type: 'adjust', qty: -1 });
});

test('a scanned count persists across a restart and is posted offline', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { barcode: BARCODE });
  const page = await openApp(admin, '/stocktake-draft');
  await tapButton(page, 'Сканер');
  await fillField(page, 'Штрихкод перед камерой', BARCODE);
  await getField(page, 'Штрихкод перед камерой').press('Enter');
  await getField(getSheet(page, 'Сканер'), COUNT_FIELD).waitFor();
  await tapButton(page, 'Готово');

  await restartApp(page);
  await tapButton(page, 'Провести');
  await page.context().setOffline(true);
  await tapButton(page, 'Провести инвентаризацию');
  await getVisibleText(page, 'Инвентаризация ждёт отправки').waitFor();
  await page.context().setOffline(false);

  await expect.poll(() => getItemQty(admin, item)).toBe(1);
});

test('manual entry of an unknown barcode creates an item when the camera is denied', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, '/stock');
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
  await tapButton(page, 'Сканировать штрихкод');
  await getVisibleText(page, 'Нет доступа к камере').waitFor();

  await enterBarcode(page);
  await tapButton(page, 'Создать товар');
  await fillField(page, 'Название', 'Свеча зажигания');
  await fillField(page, 'Цена', '390');
  await tapButton(page, 'Сохранить');

  await expect
    .poll(() => listSyncedRows(admin, 'items'))
    .toMatchObject([{ name: 'Свеча зажигания', barcode: '4011558727109' }]);
});

test('the item form saves a decimal price and opening stock', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, '/stock');

  await tapButton(page, 'Добавить товар');
  await fillField(page, 'Название', 'Масло моторное 5W-30');
  await fillField(page, 'Цена', '899,90');
  await fillField(page, 'Начальный остаток', '42,7');
  await tapButton(page, 'Сохранить');

  await expect
    .poll(() => listSyncedRows(admin, 'items'))
    .toMatchObject([{ price: 89_990, qty: 42.7 }]);
});

test('the item form keeps an unsaved price through a sync and sends only that field', async ({
  organisation: { admin, director },
  openApp,
}) => {
  const item = await createTestItem(admin);
  const page = await openApp(admin, `/item/${item.id}`);
  await tapButton(page, 'Изменить товар');
  await fillField(page, 'Цена', '700');

  await requireData(director.patch(`/items/${item.id}`, { storage_location: 'Стеллаж 2' }));
  await page.getByText('Стеллаж 2').waitFor({ state: 'attached' });
  await tapButton(page, 'Сохранить');

  await expect
    .poll(() => listSyncedRows(admin, 'items'))
    .toMatchObject([{ price: 70_000, storage_location: 'Стеллаж 2' }]);
});

test('a photo taken offline is uploaded after a restart', async ({
  server,
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin);
  const page = await openApp(admin, `/item/${item.id}`);
  await tapButton(page, 'Камера');
  // Only the API is blocked, because a reload needs the preview's own server.
  await page.route(`${server.apiUrl}/**`, (route) => route.abort());
  await tapButton(page, 'Снять');
  await getVisibleText(page, 'Снято: 1').waitFor();

  await restartApp(page);
  await getButton(page, 'Фото 1, ждёт отправки').locator('img').waitFor();
  await page.unrouteAll();

  await expect(async () => {
    const { photos } = await requireData(admin.get(`/items/${item.id}`));
    const response = await createMediaClient(server, admin).downloadFile(`/media/${photos[0]}`);
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  }).toPass({ timeout: 20_000 });
});

test('an unreadable gallery file does not discard the other picked photos', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin);
  const photo = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createTestImage().jpeg().toBuffer(),
  };
  const page = await openApp(admin, `/item/${item.id}`);

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Галерея'),
  ]);
  await fileChooser.setFiles([photo, { ...photo, buffer: Buffer.from('not an image') }, photo]);

  await expect.poll(async () => (await admin.get(`/items/${item.id}`)).data.photos).toHaveLength(2);
});

test('two devices that each use 1 of 5 offline leave 3', async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const item = await createTestItem(admin);
  const pages = [];
  for (const employee of [admin, mechanic]) {
    const order = await createTestOrder(admin);
    const page = await openApp(employee, `/order/${order.id}/add?kind=goods`);
    await getVisibleText(page, 'Фильтр масляный').waitFor();
    await page.context().setOffline(true);
    await pickItem(page);
    pages.push(page);
  }

  await Promise.all(pages.map((page) => page.context().setOffline(false)));

  await expect.poll(() => getItemQty(admin, item)).toBe(3);
});

test('adding 5 by editor, by scanner and offline leaves 15, 10 and 5 of 20', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { opening_qty: 20, barcode: BARCODE });
  const order = await createTestOrder(admin);
  const page = await openApp(admin, `/order/${order.id}/add?kind=goods`);

  await pickItem(page, 5);
  await expect.poll(() => getItemQty(admin, item)).toBe(15);

  await tapButton(page, 'Сканировать штрихкод');
  for (let index = 0; index < 5; index++) await enterBarcode(page);
  await tapButton(getSheet(page, 'Сканер'), 'Готово');
  await expect.poll(() => getItemQty(admin, item)).toBe(10);

  await page.context().setOffline(true);
  await pickItem(page, 5);
  await page.context().setOffline(false);
  await expect.poll(() => getItemQty(admin, item)).toBe(5);
});

test('the scanner offers to restore an archived item', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { barcode: BARCODE });
  await requireData(admin.patch(`/items/${item.id}`, { archived: true }));
  const page = await openApp(admin, '/scanner');

  await enterBarcode(page);
  await tapButton(page, 'Вернуть из архива');

  await expect.poll(async () => (await getItem(admin, item)).archived).toBe(false);
});

test('a new unit of an item with movements is saved after a confirmation', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { unit: 'liter', opening_qty: 12.5 });
  const page = await openApp(admin, `/item/${item.id}`);

  await tapButton(page, 'Изменить товар');
  await selectOption(page, 'шт');
  await tapButton(page, 'Сохранить');
  await expect(getVisibleText(page, /12,5\sл станет 12,5\sшт/)).toBeVisible();
  await tapButton(page, 'Изменить единицу');

  await expect.poll(async () => (await getItem(admin, item)).unit).toBe('piece');
});

import type { Page } from '@playwright/test';
import { createTestTill, type TestTill } from '../support/fiscalFixtures';
import { buildMarkingCode, createTestTyre } from '../support/markingFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { getSheet, getVisibleText, selectOption, tapButton } from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';

let till: TestTill;
let filter, tyre;
test.beforeEach(async ({ server }) => {
  till = await createTestTill(server);
  filter = await createTestItem(till.director);
  tyre = await createTestTyre(till.director);
});

async function scanCode(page: Page, code: string) {
  const camera = page.getByLabel('Штрихкод перед камерой');
  await camera.fill(code);
  await camera.press('Enter');
}

test('a cashier sells two scanned items in 3 taps from Home', async ({ openApp }) => {
  const page = await openApp(till.cashier, '/');
  const getTapCount = await startTapCounter(page);

  await tapButton(page, 'Продажа');
  await scanCode(page, filter.sku);
  await getVisibleText(page, filter.name).waitFor();
  await scanCode(page, buildMarkingCode(1));
  await getVisibleText(page, 'Код принят').waitFor();
  await tapButton(page, 'Карта');
  await tapButton(page, 'Принять оплату');

  await expect(getSheet(page, /^Продажа/).getByLabel(/^Принято: 5\s649,50/)).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('a basket that never arrived is sold once after a restart and a discard', async ({
  server,
  openApp,
}) => {
  const page = await openApp(till.cashier, '/sale');
  await page.route(`${server.apiUrl}/counter-sales`, (route) => route.abort(), { times: 1 });
  await scanCode(page, filter.sku);
  await tapButton(page, 'Наличные');
  await tapButton(page, 'Принять оплату');
  await getVisibleText(page, 'Нет ответа от сервера').waitFor();
  await restartApp(page);

  await tapButton(page, 'Проверить');
  await tapButton(page, 'Отменить операцию');
  await tapButton(page, 'Да, отменить');
  await tapButton(page, 'Карта');
  await tapButton(page, 'Принять оплату');

  await getSheet(page, /^Продажа/).waitFor();
  expect(await requireData(till.director.get('/orders'))).toMatchObject([{ total: 64_950 }]);
});

test('the payment sheet asks for a missing marking code before the handover', async ({
  openApp,
}) => {
  const order = await createTestOrder(till.director, { lines: [buildGoodsLine(tyre)] });
  const page = await openApp(till.cashier, `/order/${order.id}`);

  await tapButton(page, /^К оплате/);
  await selectOption(page, 'Карта');
  await page.getByRole('switch', { name: /Выдать автомобиль/ }).tap();
  await tapButton(page, 'Отсканировать коды');
  await scanCode(page, buildMarkingCode(1));
  await tapButton(getSheet(page, 'Коды маркировки'), 'К оплате');
  await tapButton(page, 'Оплатить и выдать');

  await getSheet(page, 'Автомобиль выдан').waitFor();
  expect((await getOrder(till.cashier, order)).lines[0].marking_codes).toEqual([
    buildMarkingCode(1),
  ]);
});

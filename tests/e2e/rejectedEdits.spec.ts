import type { Page } from '@playwright/test';
import { createTestTemplate } from '../support/inspectionFixtures';
import { createClosedOrder, createTestRecommendation } from '../support/marketingFixtures';
import { buildMarkingCode, createTestTyre } from '../support/markingFixtures';
import { buildGoodsLine, createTestOrder, getOrder } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { fillField, getField, getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const REJECTION = {
  status: 422,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { error: { code: 'validation_failed', message: 'Rejected by the test', details: {} } },
};

function rejectNextRequest(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, (route) => route.fulfill(REJECTION), { times: 1 });
}

async function startRepair(page: Page) {
  await tapButton(page, 'Не отправлено: 1 правка');
  await tapButton(page, 'Исправить');
}

async function scanCode(page: Page, code: string) {
  await fillField(page, 'Штрихкод перед камерой', code);
  await getField(page, 'Штрихкод перед камерой').press('Enter');
}

test('reopens a rejected warranty order with its selected line', async ({
  organisation: { director },
  openApp,
}) => {
  await openTestShift(director);
  const { id } = await createClosedOrder(director);
  const page = await openApp(director, `/order/${id}/warranty`);
  await rejectNextRequest(page, /\/orders$/);
  await page.getByRole('switch', { name: 'Замена масла' }).tap();
  await tapButton(page, 'Принять по гарантии');

  await startRepair(page);
  await expect(page.getByRole('switch', { name: 'Замена масла' })).toBeChecked();
  await tapButton(page, 'Принять по гарантии');

  await expect(getVisibleText(page, 'Всё отправлено')).toBeVisible();
});

test('replaces a rejected marking code with another scan', async ({
  organisation: { admin },
  openApp,
}) => {
  const lines = [buildGoodsLine(await createTestTyre(admin), 1)];
  const order = await createTestOrder(admin, { lines });
  const page = await openApp(admin, `/order/${order.id}`);
  await rejectNextRequest(page, /\/marking-codes$/);
  await tapButton(page, /^Коды маркировки/);
  await Promise.all([page.waitForRequest(/\/marking-codes$/), scanCode(page, buildMarkingCode(1))]);
  await tapButton(page, 'Готово');

  await startRepair(page);
  await scanCode(page, buildMarkingCode(2));

  await expect
    .poll(() => getOrder(admin, order))
    .toMatchObject({ lines: [{ marking_codes: [buildMarkingCode(2)] }] });
});

test('reopens the line of a rejected increment with the increased quantity', async ({
  organisation: { admin },
  openApp,
}) => {
  const lines = [buildGoodsLine(await createTestItem(admin), 1)];
  const order = await createTestOrder(admin, { lines });
  const page = await openApp(admin, `/order/${order.id}`);
  await rejectNextRequest(page, /\/increment$/);
  await tapButton(page, 'Добавить запчасть');
  await tapButton(page, /^Фильтр масляный/);
  await tapButton(page, 'Готово');

  await startRepair(page);

  await expect(getField(page, 'Количество')).toHaveValue('2');
});

test('repeats a rejected start of an inspection', async ({
  organisation: { director },
  openApp,
}) => {
  await createTestTemplate(director);
  const order = await createTestOrder(director);
  const page = await openApp(director, `/order/${order.id}`);
  await rejectNextRequest(page, /:\d+\/inspections$/);
  await getVisibleText(page, '+ Осмотр тормозов').tap();

  await startRepair(page);
  await tapButton(getSheet(page, 'Повторить осмотр'), /^Осмотр тормозов/);

  await expect(getVisibleText(page, 'Колодки передние')).toBeVisible();
});

test('records a rejected answer to a recommendation again', async ({
  organisation: { admin },
  openApp,
}) => {
  const order = await createTestOrder(admin, { lines: [] });
  await createTestRecommendation(admin, order);
  const page = await openApp(admin, `/order/${order.id}`);
  await rejectNextRequest(page, /\/answer$/);
  await tapButton(page, 'Записать ответ');
  await tapButton(page, /^Клиент согласен/);

  await startRepair(page);
  await tapButton(page, /^Клиент согласен/);

  await expect
    .poll(() => getOrder(admin, order))
    .toMatchObject({ lines: [{ name: 'Замена колодок' }] });
});

test('shows a rejection above the camera', async ({ organisation: { admin }, openApp }) => {
  const page = await openApp(admin, `/item/${(await createTestItem(admin)).id}`);
  await rejectNextRequest(page, /\/photos$/);

  await tapButton(page, 'Камера');
  await tapButton(page, 'Снять');

  await expect(getSheet(page, 'Камера').getByRole('alert')).toContainText('Не отправлено');
});

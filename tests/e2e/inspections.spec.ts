import {
  createTestTemplate,
  startTestInspection,
  updateTestCheck,
} from '../support/inspectionFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { listSyncedRows } from '../support/testClient';
import { fillField, getSheet, getVisibleText, selectOption, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';
import { startTapCounter } from './support/tapCounter';

test('a mechanic inspects a car with two findings offline within 12 taps', async ({
  organisation: { director, mechanic },
  openApp,
}) => {
  const earlierOrder = await createTestOrder(director);
  const { checks } = await startTestInspection(
    mechanic,
    earlierOrder,
    await createTestTemplate(director),
  );
  await updateTestCheck(mechanic, checks[0], { status: 'passed', measurement: 6 });
  const order = await createTestOrder(director, {
    client_id: earlierOrder.client_id,
    vehicle_id: earlierOrder.vehicle_id,
  });
  const page = await openApp(mechanic, `/order/${order.id}`);
  await getVisibleText(page, '+ Осмотр при ТО').waitFor();
  await page.context().setOffline(true);
  const getTapCount = await startTapCounter(page);

  await tapButton(page, '+ Осмотр при ТО');
  await expect(getVisibleText(page, /было 6\sмм/)).toBeVisible();
  await selectOption(page, 'Колодки передние: Срочно');
  await selectOption(page, 'Амортизаторы: Внимание');
  for (const section of ['Тормоза', 'Подвеска и рулевое', 'Под капотом', 'Шины', 'Свет и салон']) {
    await tapButton(page, `Остальное в норме: ${section}`);
  }

  await expect(getVisibleText(page, 'В норме: 22')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(12);
});

test('a finding is recommended in one tap and printed with its price', async ({
  organisation: { director, mechanic },
  openApp,
}) => {
  const inspection = await startTestInspection(
    mechanic,
    await createTestOrder(director),
    await createTestTemplate(director),
  );
  const page = await openApp(mechanic, `/inspection/${inspection.id}`);
  await tapButton(page, /^Колодки передние/);
  await fillField(page, 'Замер', '2,5');
  await selectOption(page, 'Срочно');
  await tapButton(page, 'Сохранить');

  await tapButton(page, /^Предложить за 1\s800/);

  await expect(getVisibleText(page, 'Ждёт ответа')).toBeVisible();
  expect((await readSharedPdf(page, 'PDF')).text).toMatch(
    /Срочно\s+2,5\sмм\s+Рекомендуем:\s+Замена колодок · 1\s800/,
  );
});

test('the director adds a check with a service to a template', async ({
  organisation: { director },
  openApp,
}) => {
  const template = await createTestTemplate(director);
  const page = await openApp(director, '/inspection-templates');
  await tapButton(page, /^Осмотр тормозов/);

  await tapButton(page, 'Добавить пункт в раздел 1');
  const sheet = getSheet(page, 'Новый пункт');
  await fillField(sheet, 'Что проверить', 'Колодки задние');
  await fillField(sheet, 'Единица замера', 'мм');
  await fillField(sheet, 'Что предложить при замечании', 'колод');
  await tapButton(sheet, /^Замена колодок/);
  await tapButton(sheet, 'Готово');
  await tapButton(page, 'Сохранить');

  await expect
    .poll(async () => {
      const templates = await listSyncedRows(director, 'inspection_templates');
      return templates.find(({ id }) => id === template.id).sections[0].checks[3];
    })
    .toEqual({
      name: 'Колодки задние',
      measurement_unit: 'мм',
      service_id: template.sections[0].checks[0].service_id,
    });
});

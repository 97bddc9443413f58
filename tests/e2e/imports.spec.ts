import { readFile } from 'node:fs/promises';
import { listRowsByName, readFirstSheet } from '../support/importFixtures';
import { createTestItem } from '../support/stockFixtures';
import { fillField, getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { pickFile } from './support/pickFile';

async function selectColumn(page, fieldLabel, columnLabel) {
  await tapButton(page, new RegExp(`^${fieldLabel}`));
  await getSheet(page, fieldLabel).getByText(columnLabel).tap();
}

test('an import previews a rejected row and creates the other items', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, '/import');

  await pickFile(
    page,
    'Загрузить: Товары',
    'Склад.csv',
    'Товар;Остаток;Цена\nМасло моторное;4;850\nАнтифриз;2;дорого',
  );
  await expect(getVisibleText(page, 'Цена: «дорого». Нужно одно число')).toBeVisible();
  await tapButton(page, 'Загрузить 1 товар');

  await expect(getVisibleText(page, 'Файл загружен')).toBeVisible();
  expect(await listRowsByName(admin, 'items')).toMatchObject([{ name: 'Масло моторное', qty: 4 }]);
});

test('a file without a header is imported with a manual column mapping', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, '/import');

  await pickFile(page, 'Загрузить: Работы', 'Прайс.csv', 'Замена масла;900');
  await selectColumn(page, 'Наименование', 'Столбец 1');
  await selectColumn(page, 'Цена', 'Столбец 2');
  await tapButton(page, 'Проверить');
  await tapButton(page, 'Загрузить 1 работу');

  await expect(getVisibleText(page, 'Файл загружен')).toBeVisible();
  expect(await listRowsByName(admin, 'services')).toMatchObject([
    { name: 'Замена масла', price: 90_000 },
  ]);
});

test('an export is shared as a workbook', async ({ organisation: { admin }, openApp }) => {
  await createTestItem(admin);
  const page = await openApp(admin, '/import');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Выгрузить: Товары'),
  ]);

  expect(readFirstSheet(await readFile(await download.path())).A2.v).toBe('Фильтр масляный');
});

test('going back from the columns returns to the preview', async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, '/import');
  await pickFile(page, 'Загрузить: Товары', 'Склад.csv', 'Товар;Цена\nСвеча;390');
  await tapButton(page, /^Столбцы/);

  await tapButton(page, 'Назад');

  await expect(getVisibleText(page, 'Загрузить 1 товар')).toBeVisible();
});

test('a group is renamed in the preview', async ({ organisation: { admin }, openApp }) => {
  const page = await openApp(admin, '/import');
  await pickFile(page, 'Загрузить: Товары', 'Склад.csv', 'Товар;Цена\nГСМ\nМасло моторное;850');

  await tapButton(page, /^Группы/);
  await tapButton(page, /^ГСМ/);
  await fillField(page, 'Название категории', 'Масла');
  await tapButton(page, 'Готово');
  await tapButton(page, 'Проверить');
  await tapButton(page, 'Загрузить 1 товар');

  await expect(getVisibleText(page, 'Файл загружен')).toBeVisible();
  expect(await listRowsByName(admin, 'categories')).toMatchObject([{ name: 'Масла' }]);
});

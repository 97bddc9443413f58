import { createTestItem } from '../support/stockFixtures';
import { fillField, getButton, getField, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a package of a new service and an item reaches the server', async ({
  organisation: { admin },
  openApp,
}) => {
  const item = await createTestItem(admin, { name: 'Масло 5W-30', unit: 'liter', price: 89_990 });
  const page = await openApp(admin, '/catalogue');
  await tapButton(page, 'Добавить работу');
  await fillField(page, 'Название', 'Замена масла');
  await fillField(page, 'Цена', '1 500');
  await tapButton(page, 'Сохранить');

  await page.getByRole('radio', { name: 'Комплексы' }).tap();
  await tapButton(page, 'Добавить комплекс');
  await fillField(page, 'Название', 'ТО-1');
  await tapButton(page, 'Добавить запчасть');
  await tapButton(page.getByRole('dialog'), /Масло 5W-30/);
  await getField(page, 'Количество').fill('4,3');
  await tapButton(page, 'Добавить работу');
  await tapButton(page.getByRole('dialog'), /Замена масла/);
  await tapButton(page, 'Сохранить');

  await expect(getButton(page, /ТО-1/)).toContainText('5 369,57 ₽');
  await expect
    .poll(async () => (await admin.get('/sync')).data.changes.service_packages?.[0]?.lines ?? [])
    .toMatchObject([
      { item_id: item.id, qty: 4.3 },
      { kind: 'service', qty: 1 },
    ]);
});

import { createTestItem } from '../support/stockFixtures';
import { signIn } from '../support/testClient';
import { fillField, getVisibleText, tapButton } from './support/actions';
import { readDeviceStorage } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

const ITEM_COST = 4_071_937;

test('an employee added by phone can sign in', async ({
  server,
  organisation: { director },
  openApp,
}) => {
  const page = await openApp(director, '/team');

  await tapButton(page, 'Добавить сотрудника');
  await fillField(page, 'Имя и фамилия', 'Павел Громов');
  await fillField(page, 'Телефон', '8 916 555-01-02');
  await tapButton(page, 'Сохранить');

  await expect(getVisibleText(page, 'Данные для входа')).toBeVisible();
  expect((await signIn(server, '+79165550102')).id).toEqual(expect.any(String));
});

test('removed permissions hide an open screen and delete its cached data', async ({
  organisation: { director, admin },
  openApp,
}) => {
  await createTestItem(admin, { cost: ITEM_COST });
  const adminPage = await openApp(admin, '/stocktakes');
  await getVisibleText(adminPage, 'Начать пересчёт').waitFor();
  await expect.poll(() => readDeviceStorage(adminPage)).toContain(String(ITEM_COST));
  const directorPage = await openApp(director, `/employee/${admin.id}`);

  await tapButton(directorPage, 'Изменить данные и права');
  await directorPage.getByRole('switch', { name: 'Склад и прайс' }).tap();
  await directorPage.getByRole('switch', { name: 'Поставщики' }).tap();
  await directorPage.getByRole('switch', { name: 'Себестоимость' }).tap();
  await tapButton(directorPage, 'Сохранить');

  await expect(getVisibleText(adminPage, 'Раздел закрыт')).toBeVisible();
  await expect.poll(() => readDeviceStorage(adminPage)).not.toContain(String(ITEM_COST));
});

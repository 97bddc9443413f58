import type { Page } from '@playwright/test';
import { createTestOrder } from '../support/orderFixtures';
import { getField, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

function getCallCard(page: Page) {
  return page.getByRole('alert', { name: 'Входящий звонок' });
}

test("an incoming call shows the client and opens the vehicle's active order", async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  await createTestOrder(admin);
  const page = await openApp(admin, '/board');
  await getVisibleText(page, 'Toyota Camry').waitFor();

  await server.emulators.pbx.getPbx(orgId).startCall('79001234567');

  await expect(getCallCard(page)).toContainText('Фёдоров Игорь');
  await tapButton(getCallCard(page), /Toyota Camry/);
  await expect(getVisibleText(page, /Заказ-наряд №\s1/)).toBeVisible();
});

test('an incoming call appears above an open sheet', async ({
  server,
  organisation: { orgId, director },
  openApp,
}) => {
  const page = await openApp(director, '/finance');
  await tapButton(page, 'Добавить расход');
  await getField(page, 'Сумма').fill('850');

  await server.emulators.pbx.getPbx(orgId).startCall('79165550011');
  await tapButton(getCallCard(page), 'Скрыть звонок');

  await expect(getCallCard(page)).toBeHidden();
  await expect(getField(page, 'Сумма')).toHaveValue('850');
});

test('a missed call from an unknown number leads from Home to a new client', async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  const pbx = server.emulators.pbx.getPbx(orgId);
  const page = await openApp(admin);
  const call = await pbx.startCall('79165550011');
  await expect(getCallCard(page)).toContainText('Номера нет в базе');

  await pbx.finishCall(call, 'missed');

  await tapButton(page, '1 пропущенный звонок');
  await tapButton(page, /\+7 916 555-00-11/);
  await tapButton(page, 'Новый клиент');
  await expect(getField(page, 'Телефон')).toHaveValue('+7 916 555-00-11');
});

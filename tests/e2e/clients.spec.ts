import { createTestClientWithVehicle } from '../support/clientFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { fillField, getButton, getField, getSheet, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

let admin, client, vehicle;
test.beforeEach(async ({ organisation }) => {
  admin = organisation.admin;
  ({ client, vehicle } = await createTestClientWithVehicle(admin));
});

test('acceptance check 2: a foreign plate is saved without spaces with format foreign', async ({
  openApp,
}) => {
  const page = await openApp(admin, `/client/${client.id}`);

  await tapButton(page, 'Добавить автомобиль');
  await fillField(page, 'Госномер', 'AB 1234 CD');
  await tapButton(page, 'Сохранить');

  await expect(getButton(page, /AB1234CD/)).toBeVisible();
  await expect
    .poll(() => listSyncedRows(admin, 'vehicles'))
    .toContainEqual(expect.objectContaining({ plate: 'AB1234CD', plate_format: 'foreign' }));
});

test('a form keeps its typed text and sends only that field when another device edits the row', async ({
  openApp,
}) => {
  const page = await openApp(admin, `/client-form?clientId=${client.id}`);
  await fillField(page, 'Заметка', 'Звонить вечером');

  const syncResponse = page.waitForResponse(/\/sync/);
  await requireData(admin.patch(`/clients/${client.id}`, { address: 'ул. Репина, 5' }));
  await syncResponse;
  await tapButton(page, 'Сохранить');

  await expect
    .poll(async () => (await admin.get(`/clients/${client.id}`)).data)
    .toMatchObject({ notes: 'Звонить вечером', address: 'ул. Репина, 5' });
});

test('leaving a form with typed text asks for confirmation', async ({ openApp }) => {
  const page = await openApp(admin, '/client-form');
  await fillField(page, 'Фамилия и имя', 'Орлова Мария');

  await tapButton(page, 'Назад');
  await tapButton(page, 'Продолжить ввод');

  await expect(getField(page, 'Фамилия и имя')).toHaveValue('Орлова Мария');
});

test('a vehicle is transferred to a new owner', async ({ openApp }) => {
  const newOwner = await requireData(admin.post('/clients', { name: 'Орлова Мария' }));
  const page = await openApp(admin, `/vehicle/${vehicle.id}`);

  await tapButton(page, 'Действия');
  await tapButton(page, 'Сменить владельца');
  await tapButton(getSheet(page, 'Новый владелец'), /Орлова Мария/);
  await tapButton(page, 'Сменить');

  await expect
    .poll(async () => (await admin.get(`/vehicles/${vehicle.id}`)).data.client_id)
    .toBe(newOwner.id);
});

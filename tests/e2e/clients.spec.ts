import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createOrderWithPlan } from '../support/messageFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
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
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';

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

test('a transfer warns about an estimate and continues with a newly added owner', async ({
  openApp,
}) => {
  await createTestOrder(admin, { client_id: client.id, vehicle_id: vehicle.id, status: 'draft' });
  const page = await openApp(admin, `/vehicle/${vehicle.id}`);

  await tapButton(page, 'Действия');
  await tapButton(page, 'Сменить владельца');
  await tapButton(page, 'Добавить клиента');
  await fillField(page, 'Фамилия и имя', 'Орлова Мария');
  await tapButton(page, 'Сделать владельцем');
  await expect(getVisibleText(page, /Расчёт №.1 останется/)).toBeVisible();
  await tapButton(page, 'Сменить');

  await expect(getButton(page, /Орлова Мария/)).toBeVisible();
});

test('a mistyped plate becomes ru when its suggestion is accepted', async ({ openApp }) => {
  await requireData(admin.patch(`/vehicles/${vehicle.id}`, { plate: '0123ОО77' }));
  const page = await openApp(admin, `/client/${client.id}/vehicle-form?vehicleId=${vehicle.id}`);

  await tapButton(page, 'Исправить на О123ОО77');
  await tapButton(page, 'Сохранить');

  await expect
    .poll(async () => (await admin.get(`/vehicles/${vehicle.id}`)).data)
    .toMatchObject({ plate: 'О123ОО77', plate_format: 'ru' });
});

test('a company is saved after its invalid INN is corrected', async ({ openApp }) => {
  const page = await openApp(admin, '/client-form');
  await selectOption(page, 'Компания или ИП');
  await fillField(page, 'Название', 'ООО «Такси Плюс»');
  await fillField(page, 'ИНН', '1234567895');
  await tapButton(page, 'Сохранить');
  await expect(getVisibleText(page, /В ИНН ошибка/)).toBeVisible();

  await fillField(page, 'ИНН', '1234567894');
  await tapButton(page, 'Сохранить');

  await expect(getVisibleText(page, 'ИНН 1234567894')).toBeVisible();
});

test("a client's card merges the duplicate that has the same phone", async ({ openApp }) => {
  await createTestClientWithVehicle(admin, { name: 'Игорь' }, { plate: 'В456ОР96' });
  const page = await openApp(admin, `/client/${client.id}`);

  await tapButton(page, /Объединить с дублем/);
  await tapButton(page, 'Объединить');
  await tapButton(page, 'Да, объединить');

  await expect(getButton(page, /В456ОР96/)).toBeVisible();
  expect(await listSyncedRows(admin, 'clients')).toMatchObject([{ id: client.id }]);
});

test('archiving a debtor shows the debt first', async ({ openApp }) => {
  await openTestShift(admin);
  const order = await createOrderWithPlan(admin, { client_id: client.id, vehicle_id: vehicle.id });
  await requireData(admin.post(`/orders/${order.id}/hand-over`));
  const page = await openApp(admin, `/client/${client.id}`);

  await tapButton(page, 'Действия');
  await tapButton(page, 'Убрать в архив');

  await expect(getSheet(page, 'У клиента есть долг')).toContainText('9 000 ₽');
});

test('a mechanic calls the client of an open order', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.mechanic, `/order/${(await createTestOrder(admin)).id}`);
  const openedUrl = page.waitForEvent('console', (message) =>
    message.text().startsWith('Opened URL'),
  );

  await tapButton(page, 'Позвонить');

  expect((await openedUrl).text()).toBe('Opened URL: tel:+79001234567');
});

test("a mechanic's work order PDF prints the hidden phone", async ({ organisation, openApp }) => {
  const page = await openApp(organisation.mechanic, `/order/${(await createTestOrder(admin)).id}`);

  expect((await readSharedPdf(page, 'Наряд')).text).toContain('+7 900 123-45-67');
});

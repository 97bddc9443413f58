import { addMonths, getLocalDate } from '@domkrat/core/common/localTime';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createOilChangeService, importPastService } from '../support/dueServiceFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestTyreSet, enableTyreStorage } from '../support/tyreStorageFixtures';
import { fillField, getButton, getField, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';

test('a due vehicle is booked with its service and leaves the list', async ({
  server,
  organisation: { orgId, admin },
  openApp,
}) => {
  const service = await createOilChangeService(admin);
  const { vehicle } = await createTestClientWithVehicle(admin);
  const today = getLocalDate(server.clock.now(), 'Europe/Moscow');
  await importPastService(server, orgId, vehicle, addMonths(today, -13));
  const page = await openApp(admin, '/due-vehicles');

  await tapButton(page, 'Записать: Фёдоров Игорь');
  await tapButton(page, /^Записать$/);

  await expect
    .poll(() => listSyncedRows(admin, 'bookings'))
    .toMatchObject([{ vehicle_id: vehicle.id, service_ids: [service.id] }]);
  expect(await requireData(admin.get('/due-vehicles'))).toEqual([]);
});

test('a tyre set is taken in from an order with its fee and labels', async ({
  organisation: { director, mechanic },
  openApp,
}) => {
  await enableTyreStorage(director);
  await requireData(director.post('/services', { name: 'Хранение шин', price: 350_000 }));
  const order = await createTestOrder(director);
  const page = await openApp(mechanic, `/order/${order.id}`);

  await tapButton(page, 'Действия');
  await tapButton(page, 'Принять шины на хранение');
  await fillField(page, 'Размер', '205/55 R16');
  await fillField(page, 'Место', 'Ш-7');
  await tapButton(page, 'Принять на хранение');
  await getVisibleText(page, /^Комплект №\s1$/).waitFor();

  expect((await readSharedPdf(page, 'Этикетки')).text).toMatch(/4 из 4.*Место: Ш-7.*А123ВС77/);
  await expect.poll(async () => (await getOrder(director, order)).total).toBe(550_000);
});

test('a scanned tyre set is released, and the release is undone', async ({
  organisation: { director, mechanic },
  openApp,
}) => {
  await enableTyreStorage(director);
  const { id } = await createTestTyreSet(director, await createTestOrder(director));
  const getStatus = async () => (await requireData(director.get(`/tyre-sets/${id}`))).status;
  const page = await openApp(mechanic, '/tyre-storage');

  await tapButton(page, 'Сканировать QR-код');
  await fillField(page, 'Штрихкод перед камерой', `domkrat://tyre-set/${id}`);
  await getField(page, 'Штрихкод перед камерой').press('Enter');
  await tapButton(page, 'Выдать клиенту');
  await tapButton(page, /^Выдать$/);
  await expect.poll(getStatus).toBe('released');

  await tapButton(page, 'Отменить выдачу');
  await tapButton(page, /^Вернуть$/);

  await expect(getButton(page, 'Выдать клиенту')).toBeVisible();
  await expect.poll(getStatus).toBe('stored');
});

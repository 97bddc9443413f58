import { randomUUID } from 'node:crypto';
import { createTestClientWithVehicle } from '../../support/clientFixtures';
import { createTestProcedure } from '../../support/knowledgeFixtures';
import { createMediaClient, createTestImage } from '../../support/mediaFixtures';
import { getMoscowInstant } from '../../support/scheduleFixtures';
import { createTestItem } from '../../support/stockFixtures';
import { createTestSupplier } from '../../support/supplierFixtures';
import { requireData, signIn, type TestEmployee } from '../../support/testClient';
import { createTestEmployee, createConnectedOrganisation } from '../../support/testOrganisation';
import type { TestServer } from '../../support/testServer';
import { enableTyreStorage } from '../../support/tyreStorageFixtures';
import { runDecemberDay, runJanuaryDay, runNovemberDay } from './workingDays';

async function createOwner(director: TestEmployee, client: object, plate: string) {
  const { vehicle } = await createTestClientWithVehicle(director, client, { plate });
  return { client_id: vehicle.client_id, vehicle_id: vehicle.id };
}

async function createItems(director: TestEmployee, photoId: string) {
  const createItem = (fields: object) => createTestItem(director, fields);

  return {
    filter: await createItem({ opening_qty: 10, promo_pct: 5, photos: [photoId] }),
    pads: await createItem({
      name: 'Колодки',
      sku: 'P85',
      price: 300_000,
      cost: 180_000,
      opening_qty: 1,
    }),
    plug: await createItem({
      name: 'Свеча',
      sku: 'BKR6E',
      price: 50_000,
      cost: 30_000,
      opening_qty: 1,
    }),
    clamp: await createItem({ name: 'Хомут', sku: 'H20', price: 5_000, cost: 0, opening_qty: 20 }),
    oil: await createItem({
      name: 'Масло',
      sku: '5W30',
      unit: 'liter',
      price: 89_990,
      opening_qty: 20.5,
    }),
  };
}

async function storeWorkingHours({ director, mechanic, salariedMechanic }) {
  const hours = { start: 540, end: 1080 };
  const weekly = { kind: 'weekly', days: [hours, hours, hours, hours, hours, null, null] };
  const rotation = {
    kind: 'rotation',
    start_date: '2026-11-16',
    work_day_count: 2,
    rest_day_count: 2,
    hours,
  };
  const absence = {
    employee_id: mechanic.id,
    start_date: '2027-01-18',
    end_date: '2027-01-24',
    reason: 'vacation',
  };

  await requireData(director.put(`/working-hours/${mechanic.id}`, { pattern: weekly }));
  await requireData(director.put(`/working-hours/${salariedMechanic.id}`, { pattern: rotation }));
  await requireData(director.put(`/absences/${randomUUID()}`, absence));
}

async function createShop(server: TestServer) {
  const { orgId, director, mechanic } = await createConnectedOrganisation(server);
  const docAuthor = await createTestEmployee(server, orgId, {
    name: 'Нина Белова',
    role: 'admin',
    permissions: { 'knowledge.edit': true },
  });
  await requireData(director.patch('/organisation', { loyalty_earn_pct: 5 }));
  await enableTyreStorage(director);
  await requireData(director.patch(`/employees/${mechanic.id}`, { service_rate_pct: 40 }));

  const photoBytes = await createTestImage(8, 8).jpeg().toBuffer();
  const photo = await requireData(createMediaClient(server, director).uploadPhoto(photoBytes));

  return {
    server,
    orgId,
    director,
    mechanic,
    photo,
    salariedMechanic: await createTestEmployee(server, orgId, { monthly_base_pay: 2_000_000 }),
    owner: await createOwner(director, {}, 'А123ВС77'),
    debtor: await createOwner(director, { name: 'Орлова Вера', phone: '+79007654321' }, 'В456ОР66'),
    items: await createItems(director, photo.id),
    supplier: await createTestSupplier(director),
    bay: await requireData(director.post('/bays', { name: 'Подъёмник' })),
    service: await requireData(director.post('/services', { name: 'Диагностика', price: 90_000 })),
    procedure: await createTestProcedure(docAuthor),
  };
}

/** Creates a shop and runs one working day in each of three months. The last shift stays open. */
export async function populateShop(server: TestServer) {
  server.clock.setTime(getMoscowInstant('09:00', '2026-11-01'));
  const shop = await createShop(server);
  await storeWorkingHours(shop);

  async function startDay(date: string) {
    await server.setTime(getMoscowInstant('10:00', date));
    shop.director = await signIn(server, shop.director.login);
    return { ...shop, date };
  }

  const { closedOrder } = await runNovemberDay(await startDay('2026-11-16'));
  const { planOrder } = await runDecemberDay(await startDay('2026-12-14'), closedOrder);
  const { openOrder, failedPayment, shift, clientPageUrl } = await runJanuaryDay(
    await startDay('2027-01-08'),
  );

  return {
    orgId: shop.orgId,
    director: shop.director,
    clientPagePath: new URL(clientPageUrl).pathname,
    ids: {
      closedOrder: closedOrder.id,
      planOrder: planOrder.id,
      openOrder: openOrder.id,
      openOrderFilterLine: openOrder.lines[1].id,
      failedPayment: failedPayment.id,
      failedReceipt: failedPayment.fiscal_document_id,
      openShift: shift.id,
      filter: shop.items.filter.id,
      clamp: shop.items.clamp.id,
      oil: shop.items.oil.id,
      photo: shop.photo.id,
      procedure: shop.procedure.id,
      salariedMechanic: shop.salariedMechanic.id,
    },
  };
}

export type PopulatedShop = Awaited<ReturnType<typeof populateShop>>;

import { randomUUID } from 'node:crypto';
import { unmatchedReceipts } from '@domkrat/server/database/schema/fiscal';
import { calls } from '@domkrat/server/database/schema/telephony';
import { notifyEmployees } from '@domkrat/server/modules/notifications/notifyEmployees';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { groupBy, mapValues, sortBy } from 'es-toolkit';
import { vi } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createOpeningDebt,
  createTestCompany,
  createTestInvoice,
  createTestTransfer,
  writeOffTestDebt,
} from '../support/companyFixtures';
import { createTestExpense } from '../support/financeFixtures';
import { createImportClient } from '../support/importFixtures';
import { createTestFinding } from '../support/inspectionFixtures';
import { createTestProcedure } from '../support/knowledgeFixtures';
import {
  createTestRecommendation,
  insertLapsedClients,
  issueTestLink,
  submitPageForm,
} from '../support/marketingFixtures';
import { createMediaClient, createTestImage, createTestVideo } from '../support/mediaFixtures';
import { createOrderWithPlan } from '../support/messageFixtures';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { createTestPayEntry } from '../support/payrollFixtures';
import { buildSlot, createTestBooking } from '../support/scheduleFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { createTestSupplier } from '../support/supplierFixtures';
import { requireData, requireSuccess, type TestEmployee } from '../support/testClient';
import {
  createConnectedOrganisation,
  createTestEmployee,
  type TestOrganisation,
} from '../support/testOrganisation';
import { createTestTyreSet, enableTyreStorage } from '../support/tyreStorageFixtures';
import type { GuardServer } from './guardServer';

/** Each value occurs in the organisation with this one meaning. */
export const SENTINELS = {
  itemCost: 43_319,
  /** A service of 2,000, an item of 649.50 and a first instalment of 1,000 roubles. */
  revenueTotal: 364_950,
  colleagueRatePercent: 37.31,
  colleagueTurnoverPercent: 2.93,
  colleagueAccrual: 74_620,
  colleagueBasePay: 5_173_147,
  colleagueBonus: 918_273,
  colleaguePayout: 1_234_571,
};

/** Each phone is stored with the prefix +7. */
export const CONTACT_SENTINELS = {
  clientPhone: '9217350481',
  extraPhone: '9217350592',
  callerPhone: '9217350613',
  receiptPhone: '9217350724',
  address: 'Заповедная',
};

export const IMPORT_KEY = 'import-1';

async function createPaidColleague(server: GuardServer, { orgId, director }: TestOrganisation) {
  const colleague = await createTestEmployee(server, orgId);
  await requireData(
    director.patch(`/employees/${colleague.id}`, {
      service_rate_pct: SENTINELS.colleagueRatePercent,
      turnover_rate_pct: SENTINELS.colleagueTurnoverPercent,
      monthly_base_pay: SENTINELS.colleagueBasePay,
    }),
  );

  await createTestPayEntry(director, colleague, {
    type: 'bonus',
    amount: SENTINELS.colleagueBonus,
  });
  await createTestPayEntry(director, colleague, { amount: SENTINELS.colleaguePayout });
  await createTestPayEntry(director, director);
  return colleague;
}

async function createStockRecords(director: TestEmployee) {
  const item = await createTestItem(director, { cost: 1 });
  await requireData(director.patch(`/items/${item.id}`, { cost: SENTINELS.itemCost }));
  await requireData(
    director.post('/stocktakes', { lines: [{ item_id: item.id, counted_qty: 4 }] }),
  );
  await requireData(director.post('/categories', { name: 'Фильтры' }));

  const service = await requireData(
    director.post('/services', { name: 'Диагностика', price: 90_000 }),
  );
  const packageLine = { kind: 'service', service_id: service.id, item_id: null, qty: 1 };
  await requireData(director.post('/service-packages', { name: 'ТО-1', lines: [packageLine] }));
  return item;
}

async function createSupplierRecords(director: TestEmployee) {
  const supplier = await createTestSupplier(director);
  const item = await createTestItem(director, { name: 'Свеча зажигания', sku: 'BKR6E' });
  const body = { supplier_id: supplier.id, lines: [{ item_id: item.id, qty: 2, price: 30_000 }] };

  await requireData(director.post('/supplier-orders', body));
  await requireData(director.post('/goods-receipts', body));
}

/** The two transfers cancel out, so the expected cash equals the revenue. */
async function openShiftWithTransfers(director: TestEmployee) {
  const shift = await openTestShift(director);
  for (const kind of ['deposit', 'collection']) {
    await requireData(director.post(`/shifts/${shift.id}/collections`, { kind, amount: 100 }));
  }
}

/** Creates a closed order, one with an instalment plan and an open one, which it returns. */
async function createOrders(director: TestEmployee, item, colleague: TestEmployee) {
  const { client, vehicle } = await createTestClientWithVehicle(director, {
    phone: CONTACT_SENTINELS.clientPhone,
    extra_phones: [CONTACT_SENTINELS.extraPhone],
    address: CONTACT_SENTINELS.address,
  });
  await requireData(director.post('/vehicles', { client_id: client.id, make: 'Lada' }));
  const owner = { client_id: client.id, vehicle_id: vehicle.id };
  const fields = {
    ...owner,
    lines: [{ ...SERVICE_LINE, mechanic_id: colleague.id }, buildGoodsLine(item)],
  };

  await payTestOrder(director, await createTestOrder(director, fields), {
    hand_over: true,
    receipt_contact: CONTACT_SENTINELS.receiptPhone,
  });
  await createOrderWithPlan(director, owner);

  const order = await createTestOrder(director, fields);
  await requireData(director.post(`/orders/${order.id}/lines`, buildGoodsLine(item)));
  await requireData(director.delete(`/orders/${order.id}/lines/${order.lines[1].id}`));
  await createTestRecommendation(director, order);
  return order;
}

/** The transfer is dated in December, so it leaves the revenue sentinel as it is. */
async function createCompanyRecords(director: TestEmployee) {
  const company = await createTestCompany(director, { address: CONTACT_SENTINELS.address });
  await createTestTransfer(director, company, 70_000, { date: '2026-12-01' });
  const orders = [
    await createOpeningDebt(director, company, 50_000),
    await createOpeningDebt(director, company, 60_000),
  ];

  await createTestInvoice(director, [orders[0]]);
  await writeOffTestDebt(director, orders[1]);
  return {
    companies: [company.id],
    opening_debts: orders.map(({ id }) => id),
    opening_debt_lines: orders.map(({ lines }) => lines[0].id),
  };
}

async function createScheduleRecords({ director, mechanic }: TestOrganisation, order) {
  const absence = {
    employee_id: mechanic.id,
    start_date: '2027-03-01',
    end_date: '2027-03-07',
    reason: 'vacation',
  };

  await requireData(director.post('/bays', { name: 'Подъёмник' }));
  await requireData(director.put(`/absences/${randomUUID()}`, absence));
  await createTestBooking(director, buildSlot(mechanic, '13:00', '14:00'), {
    client_id: order.client_id,
    contact_phone: CONTACT_SENTINELS.callerPhone,
  });
}

async function createClientContactRecords(
  server: GuardServer,
  { orgId, director }: TestOrganisation,
) {
  const [lapsedClient] = await insertLapsedClients(server, orgId, [
    { phone: `+7${CONTACT_SENTINELS.callerPhone}` },
  ]);
  await requireData(director.post('/winback/campaigns', { client_ids: [lapsedClient.id] }));
  await requireData(director.post('/reviews', { rating: 2, source: 'yandex' }));

  const { whatsapp } = server.emulators.messengers.getMessengers(orgId);
  await whatsapp.postReply(`7${CONTACT_SENTINELS.clientPhone}`, CONTACT_SENTINELS.address);

  await runTenantWrite(server.services, orgId, async (context) => {
    await context.database.insert(calls).values({
      org_id: orgId,
      pbx_call_id: '1',
      direction: 'in',
      phone: lapsedClient.phone,
      status: 'missed',
      started_at: context.now,
    });
    await notifyEmployees(context, [director.id], {
      kind: 'order_assigned',
      title: 'Новый заказ',
      body: '',
      screen_path: 'board',
    });
  });
}

async function uploadFiles(server: GuardServer, director: TestEmployee) {
  const mediaClient = createMediaClient(server, director);
  await requireData(mediaClient.uploadPhoto(await createTestImage(8, 8).jpeg().toBuffer()));
  await requireData(mediaClient.uploadVideo(createTestVideo()));

  const importClient = createImportClient(server, director);
  const headers = { 'Idempotency-Key': IMPORT_KEY };
  await requireData(
    importClient.importFile('services', 'Наименование;Цена\nМойка;500', {}, headers),
  );
}

/** Afterwards only a request changes the organisation's rows. */
async function finishBackgroundWork(server: GuardServer) {
  await vi.waitUntil(
    async () => {
      await server.setTime(server.clock.now());
      return (await server.services.pool.query('select from graphile_worker.jobs')).rowCount === 0;
    },
    { timeout: 60_000, interval: 200 },
  );
}

/** Creates an organisation with a record of every kind that a route refers to. */
export async function createPopulatedOrganisation(server: GuardServer) {
  const organisation = await createConnectedOrganisation(server);
  const { orgId, director } = organisation;

  const colleague = await createPaidColleague(server, organisation);
  await openShiftWithTransfers(director);
  const order = await createOrders(director, await createStockRecords(director), colleague);
  const orderLink = await issueTestLink(director, order);
  await requireSuccess(submitPageForm(orderLink, 'consent', { consent: 'given' }));
  const companyIdsByPool = await createCompanyRecords(director);
  await createSupplierRecords(director);
  await createTestFinding(director, order);
  await createScheduleRecords(organisation, order);
  await createClientContactRecords(server, organisation);
  await uploadFiles(server, director);
  await createTestExpense(director);
  await enableTyreStorage(director);
  await createTestTyreSet(director, order);
  await createTestProcedure(director);
  await finishBackgroundWork(server);
  await runTenantWrite(server.services, orgId, ({ database, now }) =>
    database.insert(unmatchedReceipts).values({
      org_id: orgId,
      fn_number: '7281440500123456',
      document_number: '9',
      created_at: now,
    }),
  );

  // Ids are random, so the seeded samples repeat only if the order does not depend on them.
  const rows = sortBy(await server.listTenantRows(orgId), [
    ({ record }) => record.sequence ?? record.revision ?? record.created_at,
  ]);
  // Only the routes of POOL_NAMES_BY_PATH sample these, so the other samples stay mostly valid.
  const companyIds = Object.values(companyIdsByPool).flat();
  const idsByTable = mapValues(
    groupBy(rows, (row) => row.table_name),
    (tableRows) =>
      tableRows.map(({ record }) => record.id).filter((id) => !companyIds.includes(id)),
  );
  Object.assign(idsByTable, companyIdsByPool);
  // These lines are stored in the JSON of their entry.
  idsByTable.goods_receipt_lines = rows
    .filter(({ record }) => record.type === 'goods_receipt')
    .flatMap(({ record }) => record.lines.map((line) => line.id));

  return { ...organisation, idsByTable, orderLinkToken: orderLink.split('/').at(-1) };
}

export type PopulatedOrganisation = Awaited<ReturnType<typeof createPopulatedOrganisation>>;

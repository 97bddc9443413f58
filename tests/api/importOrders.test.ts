import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createImportClient, listRowsByName } from '../support/importFixtures';
import { getOrder } from '../support/orderFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

const HEADER = '№ заказа;Дата;Клиент;Госномер;Наименование;Артикул;Кол-во;Сумма';
const FIRST_ROW = '418;03.11.2025;Ким Олег;А123ВС77;Замена масла;;1;900';
const EARLIER_ROW = '310;01.02.2025;Ким Олег;Н845ВС77;Мойка;;1;500';

let director, admin;
beforeEach(async () => {
  ({ director, admin } = await createTestOrganisation(server));
});

function importOrders(...rows: string[]) {
  return requireData(
    createImportClient(server, admin).importFile('orders', [HEADER, ...rows].join('\n')),
  );
}

async function listOrdersOfFirstClient() {
  const [client] = await listRowsByName(admin, 'clients');
  const orders = await requireData(admin.get('/orders', { client_id: client.id }));
  return Promise.all(orders.map((order) => getOrder(admin, order)));
}

describe('order import', () => {
  it.each([
    ['repeat its heading', '418;03.11.2025;Ким Олег;А123ВС77'],
    ['leave its heading empty', ';;;'],
  ])('joins the rows of an order that %s', async (_description, heading) => {
    await importOrders(FIRST_ROW, `${heading};Масло;M-1;3;1000`);

    expect(await listOrdersOfFirstClient()).toMatchObject([
      {
        kind: 'imported',
        total: 190_000,
        amount_due: 0,
        lines: [
          { kind: 'service', total: 90_000 },
          { kind: 'goods', qty: 3, total: 100_000 },
        ],
      },
    ]);
  });

  it('sums the rows of an order without line names', async () => {
    const result = await importOrders('418;03.11.2025;Ким Олег;;;;;900', '418;;;;;;;100');

    expect(result.created_records).toMatchObject([{ values: { total: 100_000 } }]);
  });

  it('sets the last visit of one new client from two orders', async () => {
    await importOrders(FIRST_ROW, EARLIER_ROW);

    expect(await listRowsByName(admin, 'clients')).toMatchObject([{ last_visit_at: '2025-11-03' }]);
  });

  it('gives the order to the stored owner of its vehicle', async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin);

    await importOrders(FIRST_ROW);

    expect(await listOrdersOfFirstClient()).toMatchObject([
      { client_id: client.id, vehicle_id: vehicle.id },
    ]);
  });

  it('rejects the whole order when one of its rows is invalid', async () => {
    expect(await importOrders(FIRST_ROW, ';;;;Масло;;3;дорого')).toMatchObject({
      created_count: 0,
      row_errors: [{ row_number: 2, message: expect.stringContaining('Ошибка в строке 3') }],
    });
  });

  it('adds nothing after its client is merged into another', async () => {
    await importOrders(FIRST_ROW);
    const [source] = await listRowsByName(admin, 'clients');
    const target = await requireData(admin.post('/clients', { name: 'Олег' }));
    await requireData(admin.post(`/clients/${target.id}/merge`, { source_client_id: source.id }));

    expect(await importOrders(FIRST_ROW)).toMatchObject({ created_count: 0, unchanged_count: 1 });
  });
});

describe('removal of past orders', () => {
  beforeEach(() => importOrders(EARLIER_ROW, FIRST_ROW));

  function removeFirstRow(employee, entityType = 'orders') {
    return createImportClient(server, employee).importFile(entityType, `${HEADER}\n${FIRST_ROW}`, {
      is_removal: true,
    });
  }

  it('removes only the orders that the file lists', async () => {
    await requireData(removeFirstRow(director));

    expect(await listOrdersOfFirstClient()).toMatchObject([{ total: 50_000 }]);
  });

  it('lets a corrected order with the same number be imported', async () => {
    await requireData(removeFirstRow(director));

    await importOrders('418;03.11.2025;Ким Олег;А123ВС77;Замена масла;;1;950');

    expect(await listOrdersOfFirstClient()).toMatchObject([{ total: 95_000 }, { total: 50_000 }]);
  });

  it('moves the last visit back when the latest order is removed', async () => {
    const [order] = await listOrdersOfFirstClient();

    await requireData(director.post(`/orders/${order.id}/cancel-import`, { reason: 'Ошибка' }));

    expect(await listRowsByName(admin, 'clients')).toMatchObject([{ last_visit_at: '2025-02-01' }]);
  });

  it('requires balances.adjust', async () => {
    expect((await removeFirstRow(admin)).status).toBe(403);
  });

  it('refuses is_removal for another entity_type', async () => {
    expect((await removeFirstRow(director, 'clients')).error.code).toBe('invalid_value');
  });
});

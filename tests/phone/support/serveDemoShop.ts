import { seedDemoShop } from '@domkrat/dev/demo/seedDemoShop';
import { requireData, signIn } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

/** A Friday noon in the shop's zone. The seeded records depend on the day and the hour. */
const SEED_TIME = '2027-01-15T12:00:00+03:00';

/** Selects a record for each parameter of the screens' link paths. */
const LINK_PARAMETERS_QUERY = `
  select
    (select id from work_orders where status = 'open' order by number desc limit 1) as "orderId",
    (select order_id from sale_entries limit 1) as "paidOrderId",
    (select client_id from loyalty_entries limit 1) as "clientId",
    (select shift_id from payments where shift_id is not null limit 1) as "shiftId",
    (select id from vehicles limit 1) as "vehicleId",
    (select id from employees where role = 'mechanic' limit 1) as "employeeId",
    (select id from fiscal_documents where order_id is not null limit 1) as "documentId",
    (select id from bookings order by start desc limit 1) as "bookingId",
    (select id from docs limit 1) as "docId",
    (select id from inspections order by created_at desc limit 1) as "inspectionId",
    (select id from inbound_messages where client_id is null limit 1) as "messageId",
    (select id from invoices limit 1) as "invoiceId",
    (select id from bank_transfers limit 1) as "transferId",
    (select id from items limit 1) as "itemId",
    (select id from stocktakes limit 1) as "stocktakeId",
    (select id from suppliers limit 1) as "supplierId",
    (select id from supplier_orders limit 1) as "supplierOrderId",
    (select id from supplier_entries where type = 'goods_receipt' limit 1) as "entryId",
    (select id from tyre_sets limit 1) as "tyreSetId",
    (select id from winback_campaigns limit 1) as "campaignId",
    '2027-01-14' as "date",
    'car_ready' as "template"`;

const server = await startTestServer();
process.once('disconnect', () => server.stop());

server.clock.setTime(SEED_TIME);
const { employees } = await seedDemoShop(server, { historyDayCount: 3 });
const director = await signIn(server, employees.director.phone);
const [lapsedClient] = await requireData(director.get('/winback/clients'));
await requireData(director.post('/winback/campaigns', { client_ids: [lapsedClient.id] }));
const { rows } = await server.services.pool.query(LINK_PARAMETERS_QUERY);

process.send(
  JSON.stringify({
    apiUrl: server.apiUrl,
    controlUrl: server.controlUrl,
    directorTokens: director.tokens,
    linkParameters: rows[0],
  }),
);

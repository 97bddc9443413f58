import { sumBy } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createHandedOverOrder,
  createOpeningDebt,
  createTestCompany,
  createTestTransfer,
  TRANSFER_DATE,
  writeOffTestDebt,
} from '../support/companyFixtures';
import { downloadSheets, getReport } from '../support/financeFixtures';
import { buildGoodsLine } from '../support/orderFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import {
  buildCounterSaleBody,
  buildTenders,
  createReferenceOrder,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import {
  createTestSupplier,
  receiveTestGoods,
  reverseTestEntry,
} from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);
await server.setTime('2027-01-15T09:00:00Z');

const { orgId, director } = await createTestOrganisation(server);
const item = await createTestItem(director, {
  name: 'Свеча',
  sku: 'BKR6',
  price: 39_090,
  opening_qty: 0,
});

/** 10 received at 250.10 and 2 of them returned, and a reversed receipt: 2,000.80. */
async function recordDeliveries() {
  const supplier = await createTestSupplier(director);
  await receiveTestGoods(director, supplier, item, { qty: 10, price: 25_010 });
  await reverseTestEntry(
    director,
    await receiveTestGoods(director, supplier, item, { qty: 1, price: 99_900 }),
  );
  await requireData(
    director.post('/supplier-returns', {
      supplier_id: supplier.id,
      lines: [{ item_id: item.id, qty: 2, price: 25_010 }],
    }),
  );
}

/** An order of 6,783.49 with a refund of 604.04, and a counter sale of 1,172.70: 7,352.15. */
async function recordTillSales() {
  await openTestShift(director);
  const order = await payTestOrder(director, await createReferenceOrder(director), {
    hand_over: true,
  });
  await requireData(
    sendRefund(director, order, {
      lines: [{ line_id: order.lines[2].id, qty: 1, restock: true }],
      tenders: buildTenders({ cash: 60_404 }),
    }),
  );
  await requireData(
    director.post('/counter-sales', buildCounterSaleBody([buildGoodsLine(item, 3)])),
  );
}

/** Sales of 14,000, of which 4,000 are written off, an opening debt of 500, and net transfers of 8,000.33. */
async function recordCompanySales() {
  const company = await createTestCompany(director);
  await createOpeningDebt(director, company, 50_000);
  await createHandedOverOrder(director, company, 1_000_000);
  await writeOffTestDebt(director, await createHandedOverOrder(director, company, 400_000));
  await createTestTransfer(director, company, 600_033, { number: '1' });
  const mistakenTransfer = await createTestTransfer(director, company, 100_000, { number: '2' });
  await requireData(director.post(`/bank-transfers/${mistakenTransfer.id}/reverse`));

  const prepayingCompany = await createTestCompany(director, { name: 'ИП Ким', tax_id: '' });
  await createTestTransfer(director, prepayingCompany, 300_000);
  await requireData(
    director.post(`/clients/${prepayingCompany.id}/advance-repayments`, {
      amount: 100_000,
      date: TRANSFER_DATE,
    }),
  );
}

await requireData(director.patch('/organisation', { tax_system: 'osn', vat_rate: 'vat22' }));
await recordDeliveries();
await recordTillSales();
await recordCompanySales();
await requireData(director.patch('/organisation', { vat_rate: 'none' }));

const sheets = await downloadSheets(server, director);
const report = await getReport(director, 'finance');
const balances = await getReport(director, 'balances');

function sumKopecks(sheetName: string, columnIndex: number) {
  return sumBy(sheets[sheetName], (row) => Math.round(row[columnIndex] * 100));
}

describe('GET /reports/export', () => {
  it.each([
    ['sales less returns', sumKopecks('Продажи', 8), report.sales - report.returns, 2_135_215],
    ['cost of goods', sumKopecks('Продажи', 11), report.cost_of_goods, 75_030],
    ['revenue', sumKopecks('Оплаты', 6) + sumKopecks('Переводы', 5), report.revenue, 1_535_248],
    ['client debt', sumKopecks('Должники', 2), balances.client_debt, 449_967],
    ['unpaid deliveries', sumKopecks('Поставки', 6), balances.supplier_debt, 200_080],
    ['stock value', sumKopecks('Склад', 4), balances.stock_value, 325_050],
  ])('agrees with the reports on %s', (_figure, sheetAmount, reportAmount, expectedAmount) => {
    expect([sheetAmount, reportAmount]).toEqual([expectedAmount, expectedAmount]);
  });

  it('lists a sale and its return at the VAT rate of the handover', () => {
    const rows = sheets['Продажи'].filter((row) => row[6] === 'Фильтр масляный');

    expect(rows.map((row) => [row[4], row[8], row[9], row[10]])).toEqual([
      ['Продажа', 604.04, 'НДС 22%', 108.93],
      ['Возврат', -604.04, 'НДС 22%', -108.93],
    ]);
  });

  it('replaces more than 50,000 sold lines with the advice to export by month', async () => {
    const shop = await createTestOrganisation(server);
    const order = await createHandedOverOrder(
      shop.admin,
      await createTestCompany(shop.director),
      200,
    );
    await server.services.pool.query(
      `insert into sale_entries (id, org_id, date, order_id, line_id, kind, name, qty, amount, cost)
       select gen_random_uuid(), org_id, date, order_id, line_id, kind, name, qty, amount, cost
       from sale_entries, generate_series(1, 50000) where order_id = $1`,
      [order.id],
    );

    expect((await downloadSheets(server, shop.director))['Продажи']).toEqual([
      ['За этот период больше 50 000 строк продаж. Выгрузите его по месяцам'],
    ]);
  });

  it('omits the cost of a sold line without cost.view', async () => {
    const accountant = await createTestEmployee(server, orgId, {
      permissions: { 'finance.view': true },
    });

    expect((await downloadSheets(server, accountant))['Продажи'][0]).toHaveLength(11);
  });
});

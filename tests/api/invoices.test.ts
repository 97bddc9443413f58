import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  BANK_DETAILS,
  createClientOrder,
  createHandedOverOrder,
  createTestCompany,
  createTestInvoice,
  createTestTransfer,
  getBalance,
  sendInvoice,
} from '../support/companyFixtures';
import { getReport } from '../support/financeFixtures';
import { listClientMessages } from '../support/messageFixtures';
import { requireData } from '../support/testClient';
import { createConnectedOrganisation, createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, company;
beforeEach(async () => {
  server.clock.setTime('2027-01-15T12:00:00+03:00');
  ({ director, admin } = await createConnectedOrganisation(server));
  company = await createTestCompany(director);
});

function reloadInvoice(invoice) {
  return requireData(admin.get(`/invoices/${invoice.id}`));
}

describe('a month of ten fleet orders', () => {
  it('is invoiced and paid without a shift or a receipt', async () => {
    const orders = [];
    for (const index of range(10)) {
      server.clock.setTime(`2027-01-${16 + index}T12:00:00+03:00`);
      admin = await createTestSession(server, admin.login);
      orders.push(await createHandedOverOrder(admin, company, 1_000_010));
    }
    const invoice = await createTestInvoice(admin, orders);

    await createTestTransfer(admin, company, 10_000_100, {
      invoice_id: invoice.id,
      date: '2027-01-25',
    });

    expect(await reloadInvoice(invoice)).toMatchObject({
      number: 1,
      total: 10_000_100,
      amount_due: 0,
      status: 'paid',
    });
    expect(await requireData(admin.get('/orders'))).toMatchObject(
      Array(10).fill({ amount_due: 0, receipts: [] }),
    );
    director = await createTestSession(server, director.login);
    expect(await getReport(director, 'finance')).toMatchObject({
      revenue: 10_000_100,
      sales: 10_000_100,
    });
  });
});

describe('an invoice for an unfinished order of 10,000', () => {
  let order, invoice;
  beforeEach(async () => {
    order = await createClientOrder(admin, company, 1_000_000);
    invoice = await createTestInvoice(admin, [order]);
  });

  const payInvoice = () =>
    createTestTransfer(admin, company, 1_000_000, { invoice_id: invoice.id });
  const setQuantity = (qty) =>
    requireData(admin.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { qty }));

  it.each([
    [1, 500_000],
    [3, 1_000_000],
  ])('with qty %d keeps its total and has amount_due %d', async (qty, amount_due) => {
    await setQuantity(qty);

    expect(await reloadInvoice(invoice)).toMatchObject({ total: 1_000_000, amount_due });
  });

  it('keeps the name that its buyer had', async () => {
    await requireData(admin.patch(`/clients/${company.id}`, { name: 'ООО «Вектор»' }));

    expect((await reloadInvoice(invoice)).buyer.name).toBe('ООО «Такси Плюс»');
  });

  it('refuses a second invoice for the order', async () => {
    expect((await sendInvoice(admin, [order])).error.code).toBe('order_invoiced');
  });

  it('refuses another client for the order', async () => {
    const { id } = await createTestCompany(director);

    expect((await admin.patch(`/orders/${order.id}`, { client_id: id })).error.code).toBe(
      'order_invoiced',
    );
  });

  it('frees the order for the next number when it is cancelled', async () => {
    await requireData(admin.post(`/invoices/${invoice.id}/cancel`, { reason: 'Ошибка' }));

    expect((await createTestInvoice(admin, [order])).number).toBe(2);
  });

  it('is not reached by a transfer that does not name it', async () => {
    expect((await createTestTransfer(admin, company, 1_000_000)).allocations).toEqual([]);
  });

  it('moves the excess to the advance when the paid order is reduced', async () => {
    await payInvoice();

    await setQuantity(1);

    expect(await getBalance(admin, company)).toMatchObject({
      advance_balance: 500_000,
      prepaid_amount: 500_000,
    });
  });

  it('moves the payment to the advance when the order is cancelled', async () => {
    await payInvoice();

    await requireData(admin.post(`/orders/${order.id}/cancel`, { reason: 'Отказ' }));

    expect(await getBalance(admin, company)).toMatchObject({
      advance_balance: 1_000_000,
      unpaid_invoices: [],
    });
  });
});

describe("the shop's bank details", () => {
  it('refuse an account whose check digit does not match the BIC', async () => {
    const response = await director.patch('/organisation', {
      ...BANK_DETAILS,
      bank_account: '40702810138250123018',
    });

    expect(response.error.code).toBe('bank_account_mismatch');
  });
});

describe("a company's debt reminder", () => {
  it('is one message in 3 days that covers only the invoiced orders', async () => {
    const orders = [
      await createHandedOverOrder(admin, company, 100_000),
      await createHandedOverOrder(admin, company, 200_000),
    ];
    await createHandedOverOrder(admin, company, 400_000);
    await createTestInvoice(admin, orders);

    await server.setTime('2027-01-30T10:00:00+03:00');
    await server.setTime('2027-02-01T10:00:00+03:00');
    director = await createTestSession(server, director.login);

    expect(await listClientMessages(director, orders[0])).toMatchObject([
      { text: expect.stringContaining('№ 1, 2: 3\u00A0000\u00A0₽') },
    ]);
  });

  it('is refused for an order without an invoice', async () => {
    const order = await createHandedOverOrder(admin, company, 100_000);

    expect((await admin.post(`/orders/${order.id}/instalment-plan/remind`)).error.code).toBe(
      'reminder_without_invoice',
    );
  });
});

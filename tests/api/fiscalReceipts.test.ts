import { matchTenant } from '@domkrat/server/database/conditions';
import { fiscalDocuments } from '@domkrat/server/database/schema/fiscal';
import { integrations } from '@domkrat/server/database/schema/organisations';
import { setFiscalRegister } from '@domkrat/server/modules/fiscalRegister/setFiscalRegister';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { and, eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  waitForFiscalWorker,
  waitForReceipt,
  type TestTill,
} from '../support/fiscalFixtures';
import { SERVICE_LINE } from '../support/orderFixtures';
import { closeTestShift } from '../support/shiftFixtures';
import { createTestClient, listSyncedRows, requireData } from '../support/testClient';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let till: TestTill;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  till = await createTestTill(server);
});
afterAll(() => server.stop());

describe('a working register', () => {
  it('registers a sale with the FFD 1.2 tags', async () => {
    const receipt = await waitForReceipt(till, await createTestSale(till));

    expect(listRegisteredReceipts(till)).toEqual([
      {
        type: 'sell',
        taxationType: 'usnIncome',
        operator: { name: 'Кассир Ольга Миронова' },
        items: [
          {
            type: 'position',
            name: 'Замена масла',
            price: 2000,
            quantity: 1,
            amount: 2000,
            measurementUnit: 'piece',
            paymentMethod: 'fullPayment',
            paymentObject: 'service',
            tax: { type: 'none' },
          },
          { type: 'userAttribute', name: 'documentId', value: receipt.id, print: false },
        ],
        payments: [{ type: 'cash', sum: 2000 }],
        total: 2000,
      },
    ]);
  });

  it('stores the fiscal details of the result', async () => {
    const receipt = await waitForReceipt(till, await createTestSale(till));

    expect(receipt.fiscal_details).toMatchObject({
      fn_number: till.register.device.storage.serial,
      document_number: '3',
      amount: 200_000,
      operation_type: 1,
    });
  });

  it('answers POST /payments/:id/receipt with the fiscalised payment', async () => {
    const payment = await createTestSale(till);
    await waitForReceipt(till, payment);

    const { data } = await till.cashier.post(`/payments/${payment.id}/receipt`);

    expect(data).toMatchObject({ id: payment.id, receipt_status: 'fiscalised', receipt_ref: '3' });
  });

  it('prints an X report', async () => {
    await requireData(till.cashier.post(`/shifts/${till.shift.id}/x-report`));

    expect(till.register.executedTasks.at(-1).type).toBe('reportX');
  });

  it('reports its diagnostics', async () => {
    const { data } = await till.cashier.get('/fiscal-register');

    expect(data).toMatchObject({
      failure_reason: null,
      diagnostics: { shift_state: 'opened', has_paper: true },
    });
  });
});

describe('receipt content', () => {
  it('totals exactly 2,900.00 for three lines of 1,000 and 100 points', async () => {
    await requireData(till.director.patch('/organisation', { loyalty_earn_pct: 5 }));
    const { client, vehicle } = await createTestClientWithVehicle(till.director);
    const owner = { client_id: client.id, vehicle_id: vehicle.id };
    await createTestSale(till, owner);

    const payment = await createTestSale(
      till,
      { ...owner, lines: Array(3).fill({ ...SERVICE_LINE, price: 100_000 }) },
      { points_spent: 100, tenders: [{ method: 'card', amount: 290_000 }] },
    );
    await waitForReceipt(till, payment);

    expect(listRegisteredReceipts(till)[1]).toMatchObject({
      items: [
        { amount: 966.66 },
        { amount: 966.67 },
        { amount: 966.67 },
        { type: 'userAttribute' },
      ],
      payments: [{ type: 'electronically', sum: 2900 }],
    });
  });

  it.each([
    { qty: 47.8, price: 2403, discount_pct: 8.5, total: 1051 },
    { qty: 850.5, price: 190, discount_pct: 7, total: 1502.83 },
  ])('is accepted for $qty units with a line total of $total', async ({ total, ...line }) => {
    await waitForReceipt(
      till,
      await createTestSale(till, { lines: [{ ...SERVICE_LINE, ...line }] }),
    );

    expect(listRegisteredReceipts(till)).toMatchObject([{ total }]);
  });

  it('is accepted with a 200-character name outside CP866 and a formatted phone', async () => {
    const name = 'Замена «ШРУСа» — срочно 🔧 '.padEnd(200, 'я');
    const payment = await createTestSale(
      till,
      { lines: [{ ...SERVICE_LINE, name }] },
      { receipt_contact: '+7 (900) 123-45-67' },
    );
    await waitForReceipt(till, payment);

    expect(listRegisteredReceipts(till)[0]).toMatchObject({
      clientInfo: { emailOrPhone: '+79001234567' },
      items: [{ name: 'Замена "ШРУСа" - срочно '.padEnd(128, 'я') }, { type: 'userAttribute' }],
    });
  });
});

describe('an unavailable register', () => {
  function deleteIntegrations() {
    return runTenantWrite(server.services, till.orgId, (context) =>
      context.database.delete(integrations).where(matchTenant(context, integrations)),
    );
  }

  it.each([
    ['unreachable', 'register_unreachable'],
    ['no_paper', 'no_paper'],
    ['failed', 'tax_settings_rejected'],
    ['queue_blocked', 'queue_blocked'],
  ])('in mode %s keeps the payment as failed with reason %s', async (mode, reason) => {
    await requireData(
      createTestClient(server.controlUrl).put(`/fiscal-registers/${till.orgId}/mode`, { mode }),
    );
    const payment = await createTestSale(till);
    await waitForReceipt(till, payment);

    const { data } = await till.cashier.post(`/payments/${payment.id}/receipt`);

    expect(data).toMatchObject({
      amount: 200_000,
      receipt_status: 'failed',
      receipt_error: reason,
    });
  });

  it('fails a receipt when the password is wrong', async () => {
    const url = new URL(server.emulators.fiscalRegister.addRegister(till.orgId, 'Europe/Moscow'));
    url.password = 'Wrong-password-1';
    await setFiscalRegister(server.services, till.orgId, { url: url.href });

    const receipt = await waitForReceipt(till, await createTestSale(till));

    expect(receipt.failure_reason).toBe('register_access_denied');
  });

  it('fails a receipt when no register is configured', async () => {
    await deleteIntegrations();

    const receipt = await waitForReceipt(till, await createTestSale(till));

    expect(receipt.failure_reason).toBe('register_not_configured');
  });

  it('skips the Z report when no register is configured', async () => {
    await deleteIntegrations();

    await closeTestShift(till.cashier, till.shift);
    await waitForFiscalWorker(till);

    const skippedDocuments = await server.services.database
      .select()
      .from(fiscalDocuments)
      .where(
        and(eq(fiscalDocuments.shift_id, till.shift.id), eq(fiscalDocuments.status, 'skipped')),
      );
    expect(skippedDocuments).toMatchObject([{ kind: 'z_report' }]);
  });

  it('rejects an X report with the reason', async () => {
    till.register.setMode('no_paper');

    const response = await till.cashier.post(`/shifts/${till.shift.id}/x-report`);

    expect(response).toMatchObject({
      status: 409,
      error: { code: 'register_unavailable', details: { reason: 'no_paper' } },
    });
  });

  it('syncs the integration as failing', async () => {
    till.register.setMode('unreachable');

    await createTestSale(till);

    await expect
      .poll(() => listSyncedRows(till.cashier, 'integrations'))
      .toContainEqual(
        expect.objectContaining({ status: 'failing', failure_reason: 'register_unreachable' }),
      );
  });
});

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domkrat/core/common/localTime';
import { enqueueJob } from '@domkrat/server/jobs/job';
import { fiscalQueueJob, getFiscalJobKey } from '@domkrat/server/modules/fiscal/queueJob';
import { enqueueDueQueues } from '@domkrat/server/modules/fiscalRegister/worker/enqueueDueQueues';
import { processFiscalQueue } from '@domkrat/server/modules/fiscalRegister/worker/processFiscalQueue';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  advanceTillTime,
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  listRegisteredTypes,
  restoreRegisterAndRetry,
  waitForFiscalWorker,
  waitForReceipt,
  type TestTill,
} from '../support/fiscalFixtures';
import { freezeClock } from '../support/freezeClock';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { requireData } from '../support/testClient';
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

describe('one registered document per event', () => {
  it.each(['response_lost', 'device_disconnects'] as const)('is found in mode %s', async (mode) => {
    till.register.setMode(mode);

    const receipt = await waitForReceipt(till, await createTestSale(till));

    expect(receipt).toMatchObject({ status: 'fiscalised', receipt_ref: '3' });
    expect(listRegisteredReceipts(till)).toHaveLength(1);
  });

  it('is found after a blocked queue resumes', async () => {
    till.register.setMode('queue_blocked');
    const payment = await createTestSale(till);
    await waitForFiscalWorker(till);

    const receipt = await restoreRegisterAndRetry(till, payment);

    expect(receipt.status).toBe('fiscalised');
    expect(listRegisteredReceipts(till)).toHaveLength(1);
  });

  it('is found in the fiscal storage after the register loses its request records', async () => {
    till.register.setMode('queue_blocked');
    const payment = await createTestSale(till);
    await waitForFiscalWorker(till);
    till.register.eraseRequests();

    const receipt = await restoreRegisterAndRetry(till, payment);

    expect(receipt.fiscal_details).toMatchObject({ document_number: '3', amount: 200_000 });
    expect(listRegisteredReceipts(till)).toHaveLength(1);
  });

  it('is sent again after the register loses a request that it had not executed', async () => {
    till.register.setMode('pending');
    const payment = await createTestSale(till);
    await expect.poll(() => till.register.queueLength).toBe(1);
    till.register.eraseRequests();

    await restoreRegisterAndRetry(till, payment);

    await expect.poll(() => listRegisteredTypes(till)).toEqual(['openShift', 'sell']);
  });

  it('is found by the cash operation count when it is a deposit', async () => {
    till.register.setMode('pending');
    await requireData(
      till.cashier.post(`/shifts/${till.shift.id}/collections`, {
        kind: 'deposit',
        amount: 50_000,
      }),
    );
    await expect.poll(() => till.register.queueLength).toBe(1);

    till.register.setMode('fiscalised');
    till.register.eraseRequests();
    await waitForFiscalWorker(till);
    await waitForReceipt(till, await createTestSale(till));

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'cashIn', 'sell']);
  });

  it('holds when 8 runs of the worker overlap', async () => {
    const clockSpy = freezeClock(server);
    till.register.setMode('unreachable');
    await Promise.all([createTestSale(till), createTestSale(till), createTestSale(till)]);
    await waitForFiscalWorker(till);

    till.register.setMode('response_lost');
    clockSpy.mockReturnValue(new Date(server.clock.now().getTime() + MINUTE_MS));
    await Promise.all(
      Array.from({ length: 8 }, () => processFiscalQueue(server.services, till.orgId)),
    );

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'sell', 'sell', 'sell']);
  });

  it('continues printing when the paper ends after registration', async () => {
    till.register.setMode('paper_ends');
    const receipt = await waitForReceipt(till, await createTestSale(till));

    till.register.setMode('fiscalised');
    await advanceTillTime(till, 5 * SECOND_MS);

    await expect.poll(() => till.register.device.hasUnprintedDocument).toBe(false);
    expect(receipt.status).toBe('fiscalised');
    expect(listRegisteredReceipts(till)).toHaveLength(1);
  });
});

describe('a register failure', () => {
  it('is retried after 5, 15, 30 and then every 60 seconds', async () => {
    const clockSpy = freezeClock(server);
    till.register.setMode('unreachable');
    const payment = await createTestSale(till);

    const delaysSeconds = [];
    while (delaysSeconds.length < 5) {
      const { next_attempt_at } = await waitForReceipt(till, payment);
      delaysSeconds.push((Date.parse(next_attempt_at) - server.clock.now().getTime()) / SECOND_MS);
      clockSpy.mockReturnValue(new Date(next_attempt_at));
    }

    expect(delaysSeconds).toEqual([5, 15, 30, 60, 60]);
  });

  it('ends with one retry that drains the queue in creation order', async () => {
    freezeClock(server);
    till.register.setMode('no_paper');
    const payments = [];
    for (const price of [10_000, 20_000, 30_000]) {
      payments.push(await createTestSale(till, { lines: [{ ...SERVICE_LINE, price }] }));
    }
    await waitForFiscalWorker(till);

    await restoreRegisterAndRetry(till, payments[1]);

    expect(listRegisteredReceipts(till).map(({ total }) => total)).toEqual([100, 200, 300]);
  });

  it('sends one notification for all receipts and retries', async () => {
    till.register.setMode('unreachable');
    const payment = await createTestSale(till);
    await waitForFiscalWorker(till);
    await requireData(till.cashier.post(`/payments/${payment.id}/receipt`));
    await waitForReceipt(till, await createTestSale(till));

    const { data } = await till.cashier.get('/sync');

    expect(data.changes.notifications).toMatchObject([{ kind: 'receipt_failed' }]);
  });

  it('is reported for a task that runs for over 2 minutes', async () => {
    till.register.setMode('pending');
    onTestFinished(() => till.register.setMode('fiscalised'));
    const payment = await createTestSale(till);
    await expect.poll(() => till.register.queueLength).toBe(1);

    await advanceTillTime(till, 3 * MINUTE_MS);

    expect((await waitForReceipt(till, payment)).failure_reason).toBe('register_busy');
  });
});

describe('a content rejection', () => {
  async function createRejectedPrepayment() {
    till.register.setMode('failed');
    const order = await payTestOrder(till.cashier, await createTestOrder(till.director), {
      tenders: [{ method: 'card', amount: 50_000 }],
    });
    await waitForFiscalWorker(till);
    return order;
  }

  it('does not block the receipt of another order', async () => {
    freezeClock(server);
    await createRejectedPrepayment();
    till.register.setMode('fiscalised');

    await waitForReceipt(till, await createTestSale(till));

    expect(listRegisteredReceipts(till)).toMatchObject([{ total: 2000 }]);
  });

  it('blocks a later receipt of its order', async () => {
    const order = await payTestOrder(till.cashier, await createRejectedPrepayment(), {
      hand_over: true,
    });

    const receipt = await waitForReceipt(till, order.payments[1]);

    expect(receipt.failure_reason).toBe('earlier_receipt_rejected');
  });

  it('releases the later receipt of its order once it is accepted', async () => {
    const order = await payTestOrder(till.cashier, await createRejectedPrepayment(), {
      hand_over: true,
    });
    await waitForFiscalWorker(till);

    await restoreRegisterAndRetry(till, order.payments[0]);

    expect(listRegisteredReceipts(till)).toMatchObject([{ total: 500 }, { total: 2000 }]);
  });

  it('is retried with the current tax settings', async () => {
    till.register.device.taxationTypes = ['patent'];
    const payment = await createTestSale(till);
    await waitForFiscalWorker(till);

    await requireData(till.director.patch('/organisation', { tax_system: 'patent' }));
    await restoreRegisterAndRetry(till, payment);

    expect(listRegisteredReceipts(till)).toMatchObject([{ taxationType: 'patent', total: 2000 }]);
  });
});

describe('enqueueDueQueues', () => {
  it('does not replace the waiting job of a pending receipt', async () => {
    const { database, pool } = server.services;
    const jobKey = getFiscalJobKey(till.orgId);
    const context = { database, organisation: { id: till.orgId } };
    await enqueueJob(context, fiscalQueueJob, null, { jobKey, delayMs: HOUR_MS });
    await createTestSale(till);

    await enqueueDueQueues(server.services);

    // `revision` counts the replacements of a job, and the sale made one.
    const { rows } = await pool.query('select revision from graphile_worker.jobs where key = $1', [
      jobKey,
    ]);
    expect(rows).toEqual([{ revision: 1 }]);
  });
});

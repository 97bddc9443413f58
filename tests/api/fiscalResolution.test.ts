import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { RegisterMode } from '@domkrat/dev/emulators/fiscalRegister/EmulatedRegister';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  advanceTillTime,
  createTestSale,
  createTestTill,
  EXTERNAL_RECEIPT_QR,
  listRegisteredTypes,
  waitForFiscalWorker,
  waitForReceipt,
  type TestTill,
} from '../support/fiscalFixtures';
import { closeTestShift } from '../support/shiftFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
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

async function createReceiptInMode(mode: RegisterMode) {
  till.register.setMode(mode);
  return waitForReceipt(till, await createTestSale(till));
}

function resolveReceipt(documentId: string, qr = EXTERNAL_RECEIPT_QR, employee = till.director) {
  return employee.post(`/fiscal-documents/${documentId}/resolve`, { qr });
}

/** The Z report is sent last, so the register's record is complete afterwards. */
async function closeShiftAndRestoreRegister() {
  await closeTestShift(till.cashier, till.shift, 200_000);
  await waitForFiscalWorker(till);
  till.register.setMode('fiscalised');
  await advanceTillTime(till, MINUTE_MS);
  await expect.poll(() => till.register.device.shiftState).toBe('closed');
}

describe('POST /fiscal-documents/:id/resolve', () => {
  it('fiscalises the receipt with the QR data', async () => {
    const receipt = await createReceiptInMode('unreachable');

    const { data } = await resolveReceipt(receipt.id);

    expect(data).toMatchObject({
      status: 'fiscalised',
      receipt_ref: '415',
      resolved_by: till.director.id,
    });
  });

  it('stops sending the receipt', async () => {
    await requireData(resolveReceipt((await createReceiptInMode('unreachable')).id));

    await closeShiftAndRestoreRegister();

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'closeShift']);
  });

  it.each([
    ['s=2000.00', 's=2000.01', 'receipt_amount_mismatch'],
    ['&n=1', '&n=2', 'receipt_operation_mismatch'],
    ['fn=7281', 'fn=', 'invalid_value'],
  ])('rejects a QR with %s replaced by %s as %s', async (text, replacement, code) => {
    const receipt = await createReceiptInMode('unreachable');

    const response = await resolveReceipt(
      receipt.id,
      EXTERNAL_RECEIPT_QR.replace(text, replacement),
    );

    expect(response).toMatchObject({ status: 422, error: { code } });
  });

  it('rejects a QR that another document has recorded', async () => {
    await requireData(resolveReceipt((await createReceiptInMode('unreachable')).id));

    const { error } = await resolveReceipt((await createReceiptInMode('unreachable')).id);

    expect(error.code).toBe('receipt_already_recorded');
  });

  it('rejects a fiscalised receipt', async () => {
    const { error } = await resolveReceipt((await createReceiptInMode('fiscalised')).id);

    expect(error.code).toBe('receipt_already_resolved');
  });

  it('rejects an administrator who has settings.manage', async () => {
    await requireData(
      till.director.patch(`/employees/${till.admin.id}`, {
        permissions: { 'settings.manage': true },
      }),
    );
    const receipt = await createReceiptInMode('unreachable');

    const { status } = await resolveReceipt(receipt.id, EXTERNAL_RECEIPT_QR, till.admin);

    expect(status).toBe(403);
  });
});

describe('an attempt with an unknown outcome at the time of the resolution', () => {
  it('is reversed before the Z report when it proves to be registered', async () => {
    await requireData(resolveReceipt((await createReceiptInMode('queue_blocked')).id));

    await closeShiftAndRestoreRegister();

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'sell', 'sellReturn', 'closeShift']);
  });

  it('is reported to the director when it proves to be registered', async () => {
    await requireData(resolveReceipt((await createReceiptInMode('queue_blocked')).id));

    till.register.setMode('fiscalised');
    await advanceTillTime(till, MINUTE_MS);

    await expect
      .poll(() => listSyncedRows(till.director, 'notifications'))
      .toContainEqual(expect.objectContaining({ title: expect.stringContaining('дубль чека') }));
  });

  it('is not reversed when the director recorded that very receipt', async () => {
    const receipt = await createReceiptInMode('queue_blocked');
    await requireData(resolveReceipt(receipt.id, till.register.device.storage.getDocument(3).qr));

    await closeShiftAndRestoreRegister();

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'sell', 'closeShift']);
  });

  it('is not sent again when the register has no record of it', async () => {
    till.register.setMode('pending');
    const payment = await createTestSale(till);
    await expect.poll(() => till.register.queueLength).toBe(1);
    till.register.eraseRequests();
    till.register.setMode('unreachable');
    await requireData(resolveReceipt((await waitForReceipt(till, payment)).id));

    await closeShiftAndRestoreRegister();

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'closeShift']);
  });
});

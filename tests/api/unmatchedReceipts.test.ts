import * as recoveryQueries from '@domkrat/server/modules/fiscalRegister/recovery/queries';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  registerLostReceipt,
  waitForFiscalWorker,
  waitForReceipt,
  type TestTill,
} from '../support/fiscalFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let till: TestTill;
beforeEach(async () => {
  till = await createTestTill(server);
});

function listUnmatchedReceipts(director = till.director) {
  return requireData(director.get('/unmatched-receipts'));
}

describe('receipts that the register holds without a payment', () => {
  let receipt;
  beforeEach(async () => {
    registerLostReceipt(till.register, 150_000);
    registerLostReceipt(till.register, 70_000);
    receipt = await waitForReceipt(till, await createTestSale(till));
  });

  it('are listed, newest first', async () => {
    expect(await listUnmatchedReceipts()).toMatchObject([
      { document_number: '4', fiscal_details: { amount: 70_000 }, candidates: [] },
      { document_number: '3', fiscal_details: { amount: 150_000 }, candidates: [] },
    ]);
  });

  it('cause one notification for the director', async () => {
    expect(await listSyncedRows(till.director, 'notifications')).toMatchObject([
      { screen_path: 'unmatched-receipts' },
    ]);
  });

  it('do not hold a receipt of another amount', () => {
    expect(receipt).toMatchObject({ status: 'fiscalised', receipt_ref: '5' });
  });
});

describe('a payment with the amount of an unmatched receipt', () => {
  let payment, unmatchedPath;
  beforeEach(async () => {
    registerLostReceipt(till.register, 200_000);
    payment = await createTestSale(till);
    await waitForFiscalWorker(till);
    unmatchedPath = `/unmatched-receipts/${(await listUnmatchedReceipts())[0].id}`;
  });

  function attachReceipt({ fiscal_document_id }) {
    return till.director.post(`${unmatchedPath}/attach`, { fiscal_document_id });
  }

  function dismissReceipt() {
    return requireData(till.director.post(`${unmatchedPath}/dismiss`, { reason: 'Чужой чек' }));
  }

  it('has its receipt held as a candidate', async () => {
    expect((await waitForReceipt(till, payment)).failure_reason).toBe('possible_duplicate');
    expect(await listUnmatchedReceipts()).toMatchObject([{ candidates: [{ order_number: 1 }] }]);
  });

  it('gets no second receipt once the director attaches the first', async () => {
    await requireData(attachReceipt(payment));

    expect((await waitForReceipt(till, payment)).receipt_ref).toBe('3');
    expect(listRegisteredReceipts(till)).toHaveLength(1);
  });

  it('gets its own receipt once the unmatched one is attached elsewhere', async () => {
    await requireData(attachReceipt(await createTestSale(till)));

    expect((await waitForReceipt(till, payment)).receipt_ref).toBe('4');
  });

  it('gets no second receipt when the first is attached during the check for a match', async () => {
    const { hasPossibleMatch } = recoveryQueries;
    const matchCheck = vi
      .spyOn(recoveryQueries, 'hasPossibleMatch')
      .mockImplementationOnce(async (context, document) => {
        await requireData(attachReceipt({ fiscal_document_id: document.id }));
        return hasPossibleMatch(context, document);
      });
    onTestFinished(() => matchCheck.mockRestore());

    await waitForReceipt(till, await createTestSale(till));

    expect((await waitForReceipt(till, payment)).receipt_ref).toBe('4');
  });

  it('cannot share an attached receipt', async () => {
    await requireData(attachReceipt(await createTestSale(till)));

    expect((await attachReceipt(payment)).error.code).toBe('unmatched_receipt_changed');
  });

  it('gets its own receipt when the director confirms that it is new', async () => {
    const path = `/fiscal-documents/${payment.fiscal_document_id}/confirm-new`;

    expect((await till.director.post(path)).data.receipt_ref).toBe('4');
    expect(await listUnmatchedReceipts()).toMatchObject([{ document_number: '3' }]);
  });

  it('gets its own receipt when the unmatched one is dismissed', async () => {
    await dismissReceipt();

    expect((await waitForReceipt(till, payment)).receipt_ref).toBe('4');
  });

  it('is held again after a dismissal is undone', async () => {
    await dismissReceipt();
    await requireData(till.director.post(`${unmatchedPath}/reopen`));

    const receipt = await waitForReceipt(till, await createTestSale(till));

    expect(receipt.failure_reason).toBe('possible_duplicate');
  });
});

describe('a queued receipt that the register already holds', () => {
  async function registerBehindWorker(currentTill, mode: 'fiscalised' | 'short_documents') {
    const payment = await createTestSale(currentTill);
    await waitForFiscalWorker(currentTill);
    registerLostReceipt(currentTill.register, 200_000, payment.fiscal_document_id);
    currentTill.register.setMode(mode);

    return requireData(currentTill.cashier.post(`/payments/${payment.id}/receipt`));
  }

  it('is adopted from a register that the worker has never read', async () => {
    const organisation = await createTestOrganisation(server);
    const register = server.emulators.fiscalRegister.getRegister(organisation.orgId);
    const newTill = { ...organisation, server, register };
    register.setMode('unreachable');
    await openTestShift(organisation.cashier);

    expect((await registerBehindWorker(newTill, 'fiscalised')).receipt_ref).toBe('3');
    expect(listRegisteredReceipts(newTill)).toHaveLength(1);
  });

  it('is held for the director when the register reads it without tags', async () => {
    till.register.setMode('unreachable');

    const payment = await registerBehindWorker(till, 'short_documents');

    expect(payment.receipt_error).toBe('possible_duplicate');
  });
});

import { randomUUID } from 'node:crypto';
import { convertToRoubles } from '@domkrat/core/common/money';
import type { EmulatedRegister } from '@domkrat/dev/emulators/fiscalRegister/EmulatedRegister';
import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import { listQueuedDocuments } from '@domkrat/server/modules/fiscal/documentQueue';
import { waitUntil } from '@domkrat/server/writes/waitUntil';
import { createTestOrder } from './orderFixtures';
import { payTestOrder } from './paymentFixtures';
import { openTestShift } from './shiftFixtures';
import { requireData, signIn } from './testClient';
import { createTestOrganisation } from './testOrganisation';
import type { TestServer } from './testServer';

const WORKER_TIMEOUT_MS = 30_000;

/** The QR of a sale of 2,000 roubles on another register. */
export const EXTERNAL_RECEIPT_QR =
  't=20270105T1430&s=2000.00&fn=7281440500123456&i=415&fp=2883326683&n=1';

/** An organisation with an open shift whose opening report the register holds. */
export async function createTestTill(server: TestServer, float = 0) {
  const organisation = await createTestOrganisation(server);
  const till = {
    ...organisation,
    server,
    shift: await openTestShift(organisation.cashier, float),
    register: server.emulators.fiscalRegister.getRegister(organisation.orgId),
  };

  await waitForFiscalWorker(till);
  return till;
}

export type TestTill = Awaited<ReturnType<typeof createTestTill>>;

/** Resolves when the organisation has no pending or due document. */
export async function waitForFiscalWorker({
  server,
  orgId,
}: {
  server: TestServer;
  orgId: string;
}) {
  const context = await loadTenantContext(server.services, orgId);

  await waitUntil(context, WORKER_TIMEOUT_MS, async () => {
    const documents = await listQueuedDocuments(context);
    return documents.every(
      ({ status, next_attempt_at }) => status === 'failed' && next_attempt_at > context.now,
    );
  });
}

/** Pays and hands over a new order, by default 2,000 roubles in cash. Returns its payment. */
export async function createTestSale(till: TestTill, orderFields = {}, paymentFields = {}) {
  const order = await createTestOrder(till.director, orderFields);
  const paidOrder = await payTestOrder(till.cashier, order, { hand_over: true, ...paymentFields });
  return paidOrder.payments[0];
}

/** Returns the payment's receipt after the worker has processed it. */
export async function waitForReceipt(till: TestTill, payment: { fiscal_document_id: string }) {
  await waitForFiscalWorker(till);
  return requireData(till.cashier.get(`/fiscal-documents/${payment.fiscal_document_id}`));
}

/** Switches the register to normal operation, retries the receipt and returns it. */
export async function restoreRegisterAndRetry(
  till: TestTill,
  payment: { fiscal_document_id: string },
) {
  till.register.setMode('fiscalised');
  await requireData(till.cashier.post(`/fiscal-documents/${payment.fiscal_document_id}/retry`));
  return waitForReceipt(till, payment);
}

export function listRegisteredReceipts({ register }: TestTill) {
  return register.listDocuments().filter(({ type }) => type.startsWith('sell'));
}

export function listRegisteredTypes({ register }: TestTill) {
  return register.listDocuments().map(({ type }) => type);
}

/** Also renews the sessions of the director and the cashier. */
export async function advanceTillTime(till: TestTill, durationMs: number) {
  const { server } = till;
  await server.advanceTime(durationMs);
  till.director = await signIn(server, till.director.login);
  till.cashier = await signIn(server, till.cashier.login);
}

/** Registers a sale by card of which the database knows nothing, as after a restore. */
export function registerLostReceipt(
  register: EmulatedRegister,
  amount: number,
  documentId: string = randomUUID(),
) {
  const sum = convertToRoubles(amount);
  const position = { name: 'Ремонт', price: sum, quantity: 1, amount: sum, tax: { type: 'none' } };

  register.addRequest(randomUUID(), [
    {
      type: 'sell',
      taxationType: 'usnIncome',
      items: [
        { ...position, type: 'position', measurementUnit: 'piece' },
        { type: 'userAttribute', name: 'documentId', value: documentId },
      ],
      payments: [{ type: 'electronically', sum }],
    },
  ]);
}

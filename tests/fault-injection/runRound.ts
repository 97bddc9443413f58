import { HOUR_MS } from '@domkrat/core/common/localTime';
import type { AdjustableClock } from '@domkrat/dev/AdjustableClock';
import type { EmulatedRegister } from '@domkrat/dev/emulators/fiscalRegister/EmulatedRegister';
import { buildPaymentBody } from '../support/paymentFixtures';
import type { Round, Sale } from './generateRounds';
import { waitUntil, type ServerCluster } from './serverCluster';

export interface RunContext {
  cluster: ServerCluster;
  register: EmulatedRegister;
  registerClock: AdjustableClock;
  orderOwner: { client_id: string; vehicle_id: string };
}

async function paySale({ cluster }: RunContext, newOrder, { method, hasPrepayment }: Sale) {
  function sendPayment(order, amount: number, hand_over: boolean) {
    const body = buildPaymentBody(order, { tenders: [{ method, amount }], hand_over });
    return cluster.sendRequest('POST', '/payments', body);
  }

  const order = hasPrepayment
    ? await sendPayment(newOrder, Math.floor(newOrder.amount_due / 3), false)
    : newOrder;
  return sendPayment(order, order.amount_due, true);
}

function startFault({ register, registerClock }: RunContext, fault: Round['fault']) {
  if (fault === 'shift_expired') {
    registerClock.advanceTime(25 * HOUR_MS);
  } else {
    // A blocked queue holds a registered receipt whose result the server has not read.
    register.setMode(fault === 'request_records_lost' ? 'queue_blocked' : fault);
  }
}

function endFault({ register }: RunContext, fault: Round['fault']) {
  if (fault === 'request_records_lost') {
    register.eraseRequests();
  }
  register.setMode('fiscalised');
}

/** Targets the interval between the register storing a document and the server committing that. */
async function killAtNextRegistration({ cluster, register }: RunContext) {
  const { storage } = register.device;
  const knownDocumentNumber = storage.lastDocumentNumber;

  await waitUntil(() => storage.lastDocumentNumber > knownDocumentNumber, 0);
  await cluster.killAndRestart();
}

/** Resolves once the worker has met the fault, so that no round passes without effect. */
function waitForWorker({ cluster, register }: RunContext, documentId: string) {
  return waitUntil(async () => {
    const { status } = await cluster.sendRequest('GET', `/fiscal-documents/${documentId}`);
    return status !== 'pending' || register.queueLength > 0;
  });
}

function retryUntilFiscalised({ cluster }: RunContext, paymentId: string) {
  return waitUntil(async () => {
    const payment = await cluster.sendRequest('POST', `/payments/${paymentId}/receipt`, {});
    return payment.receipt_status === 'fiscalised' && payment;
  });
}

/** Pays concurrently during the fault, then retries every receipt at once. Returns the payments. */
export async function runRound(context: RunContext, { sales, fault, killPhase }: Round) {
  const { cluster, orderOwner } = context;
  const newOrders = await Promise.all(
    sales.map(({ lines }) => cluster.sendRequest('POST', '/orders', { ...orderOwner, lines })),
  );

  startFault(context, fault);
  const restart = killPhase === 'registration' ? killAtNextRegistration(context) : undefined;
  const paidOrders = sales.map((sale, index) => paySale(context, newOrders[index], sale));
  if (killPhase === 'payment') {
    await Promise.race(paidOrders);
    await cluster.killAndRestart();
  }

  const payments = (await Promise.all(paidOrders)).flatMap((order) => order.payments);
  await waitForWorker(context, payments.at(-1).fiscal_document_id);
  endFault(context, fault);

  await Promise.all([restart, ...payments.map(({ id }) => retryUntilFiscalised(context, id))]);
  return payments;
}

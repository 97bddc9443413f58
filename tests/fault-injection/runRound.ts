import { HOUR_MS } from '@domkrat/core/common/localTime';
import type { AdjustableClock } from '@domkrat/dev/AdjustableClock';
import type { EmulatedRegister } from '@domkrat/dev/emulators/fiscalRegister/EmulatedRegister';
import type { Round } from './generateRounds';
import type { ScenarioContext } from './scenarios';
import { waitUntil } from './serverCluster';

export interface RunContext extends ScenarioContext {
  register: EmulatedRegister;
  registerClock: AdjustableClock;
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

/** Only the first retries are concurrent, because every write wakes each waiting request. */
async function retryUntilFiscalised({ cluster }: RunContext, payments: { id: string }[]) {
  function retryReceipt({ id }: { id: string }) {
    return cluster.sendRequest('POST', `/payments/${id}/receipt`, {});
  }

  const retriedPayments = await Promise.all(payments.map(retryReceipt));
  for (const payment of retriedPayments) {
    if (payment.receipt_status !== 'fiscalised') {
      await waitUntil(async () => (await retryReceipt(payment)).receipt_status === 'fiscalised');
    }
  }
}

/** Sells concurrently during the fault, then retries every receipt at once. Returns the orders. */
export async function runRound(context: RunContext, { sales, fault, killPhase }: Round) {
  startFault(context, fault);
  const restart = killPhase === 'registration' ? killAtNextRegistration(context) : undefined;
  const orderPromises = sales.map(({ runScenario, ...sale }) => runScenario(context, sale));
  if (killPhase === 'payment') {
    await Promise.race(orderPromises);
    await context.cluster.killAndRestart();
  }

  const orders = await Promise.all(orderPromises);
  const payments = orders.flatMap((order) => order.payments);
  await waitForWorker(context, payments.at(-1).fiscal_document_id);
  endFault(context, fault);

  await Promise.all([restart, retryUntilFiscalised(context, payments)]);
  return orders;
}

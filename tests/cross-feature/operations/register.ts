import { randomUUID } from 'node:crypto';
import { buildRequest } from '@domkrat/core/api/buildRequest';
import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import { formatReceiptQr, OPERATION_TYPES } from '@domkrat/core/fiscal/receiptQr';
import type { RegisterMode } from '@domkrat/dev/emulators/fiscalRegister/EmulatedRegister';
import { expect, vi } from 'vitest';
import { waitForFiscalWorker } from '../../support/fiscalFixtures';
import { buildMarkingCode } from '../../support/markingFixtures';
import { getOpenShiftId, listOrders } from '../records';
import type { Shop } from '../shop';
import { TILL_OPERATORS, type Operations, type Step } from '../step';
import { getMarkedItem } from './marking';
import { sellOverCounter } from './payments';

/** tests/fault-injection also covers the modes in which a task never finishes. */
const FAULT_MODES: RegisterMode[] = [
  'failed',
  'unreachable',
  'no_paper',
  'response_lost',
  'paper_ends',
  'device_disconnects',
  'content_rejected',
  'unknown_error',
  'short_documents',
  'number_only',
  'marking_unavailable',
];

/** Ends the register's fault and retries its documents until none is left in the queue. */
export async function repairRegister({ register, actors, queryRows }: Shop) {
  async function retryQueuedDocuments() {
    const rows = await queryRows(
      `select id, kind, status, failure_reason, failure_detail from fiscal_documents
       where org_id = $1 and status in ('pending', 'failed') order by sequence`,
    );
    for (const params of rows) {
      const request = buildRequest(fiscalEndpoints.retryFiscalDocument, { params });
      await actors.cashier.api.sendWrite(request, randomUUID());
    }
    expect(rows, 'queued documents').toEqual([]);
  }

  register.setMode('fiscalised');
  await vi.waitFor(retryQueuedDocuments, { interval: 10, timeout: 60_000 });
}

/** Returns the order, after its receipt has failed. */
async function sellTyreDuringFault(step: Step, mode: RegisterMode) {
  getOpenShiftId(step);
  await repairRegister(step);

  step.register.setMode(mode);
  const order = await sellOverCounter(step, [getMarkedItem(step, 'piece')]);
  await waitForFiscalWorker(step);
  return order;
}

export const registerOperations: Operations = {
  breakRegister: {
    roles: ['director'],
    weight: 3,
    run: async ({ random, register }) => register.setMode(random.pickElement(FAULT_MODES)),
  },

  repairRegister: { roles: ['cashier'], weight: 3, run: repairRegister },

  /** The receipt may be failed, in flight or already registered. */
  retryReceipt: {
    roles: TILL_OPERATORS,
    run({ random, tables, model, sendWrite }) {
      const payments = listOrders(tables).flatMap((order) => order.payments);
      const params = random.pickElement(
        payments.filter(({ shift_id }) => shift_id === model.openShiftId),
      );
      return sendWrite(fiscalEndpoints.retryPaymentReceipt, { params });
    },
  },

  recordExternalReceipt: {
    roles: ['director'],
    async run(step) {
      const [receipt] = (await sellTyreDuringFault(step, 'unreachable')).receipts;
      const qr = formatReceiptQr({
        issued_at: `${step.getToday()}T09:00`,
        amount: receipt.amount,
        fn_number: '7281440500123456',
        document_number: String(step.generateNumber()),
        fiscal_sign: '2883326683',
        operation_type: OPERATION_TYPES.sale,
      });

      await step.sendWrite(fiscalEndpoints.resolveReceipt, { params: receipt, body: { qr } });
      step.history.externalReceiptIds.push(receipt.id);
    },
  },

  replaceRejectedCode: {
    roles: TILL_OPERATORS,
    async run(step) {
      const { receipts, lines } = await sellTyreDuringFault(step, 'marking_rejected');
      await step.sendWrite(fiscalEndpoints.replaceMarkingCode, {
        params: receipts[0],
        body: {
          marking_code: lines[0].marking_codes[0],
          new_marking_code: buildMarkingCode(step.generateNumber()),
        },
      });
    },
  },
};

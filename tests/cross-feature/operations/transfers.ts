import { isOrderBillable } from '@domkrat/core/balances/debtRules';
import { bankTransferEndpoints } from '@domkrat/core/bankTransfers/endpoints';
import { addDays } from '@domkrat/core/common/localTime';
import { invoiceEndpoints } from '@domkrat/core/invoices/endpoints';
import { pull } from 'es-toolkit';
import { isCompany, listOrders, pickClient } from '../records';
import { MANAGERS, type Operations, type Step } from '../step';

function drawTransferFields({ random, getToday, generateNumber }: Step, amount: number) {
  const date = addDays(getToday(), -random.drawInteger(0, 3));
  return { amount, date, number: String(generateNumber()) };
}

async function receiveTransfer(step: Step, client_id: string, amount: number, invoice_id?: string) {
  const body = { ...drawTransferFields(step, amount), client_id, invoice_id };
  const { id } = await step.sendWrite(bankTransferEndpoints.createBankTransfer, { body });
  step.model.recordEntry({
    account: 'revenue',
    ownerId: client_id,
    amount,
    date: body.date,
    recordId: id,
  });
}

function hasAdvance({ advance_balance }) {
  return advance_balance > 0;
}

export const transferOperations: Operations = {
  createInvoice: {
    roles: MANAGERS,
    weight: 3,
    expectedCodes: ['order_invoiced'],
    async run(step) {
      const client_id = pickClient(step, isCompany).id;
      const orders = listOrders(step.tables).filter(
        (order) => order.client_id === client_id && isOrderBillable(order),
      );
      const order_ids = step.random.pickElements(orders, 3).map(({ id }) => id);
      const body = { client_id, order_ids };
      step.history.invoices.push(await step.sendWrite(invoiceEndpoints.createInvoice, { body }));
    },
  },

  cancelInvoice: {
    roles: MANAGERS,
    async run({ random, history, sendWrite }) {
      const invoice = random.pickElement(history.invoices);
      const body = { reason: 'Ошибка в счёте' };
      await sendWrite(invoiceEndpoints.cancelInvoice, { params: invoice, body });
      pull(history.invoices, [invoice]);
    },
  },

  payInvoice: {
    roles: MANAGERS,
    weight: 2,
    async run(step) {
      const { id } = step.random.pickElement(step.history.invoices.slice(-2));
      const { client_id, total } = await step.readData(`/invoices/${id}`);
      await receiveTransfer(step, client_id, step.random.drawPart(total), id);
    },
  },

  receiveTransfer: {
    roles: MANAGERS,
    run: (step) => receiveTransfer(step, pickClient(step, isCompany).id, step.random.drawAmount()),
  },

  repayAdvance: {
    roles: MANAGERS,
    expectedCodes: ['shift_not_open'],
    async run(step) {
      const client = pickClient(step, hasAdvance);
      const body = drawTransferFields(step, step.random.drawPart(client.advance_balance));
      const { id } = await step.sendWrite(bankTransferEndpoints.repayAdvance, {
        params: client,
        body,
      });
      step.model.recordEntry({
        account: 'revenue',
        ownerId: client.id,
        amount: -body.amount,
        hasOwnReceipt: !isCompany(client),
        date: body.date,
        recordId: id,
      });
    },
  },

  applyAdvance: {
    roles: MANAGERS,
    run: (step) =>
      step.sendWrite(bankTransferEndpoints.applyAdvance, { params: pickClient(step, hasAdvance) }),
  },

  /** Reverses a received transfer, a repayment or an opening advance. */
  reverseTransfer: {
    roles: ['director'],
    weight: 2,
    expectedCodes: ['transfer_partly_repaid', 'shift_not_open'],
    async run({ random, model, sendWrite }) {
      const entry = random.pickElement(
        model.listReversibleEntries('revenue', 'opening_client_debt'),
      );
      await sendWrite(bankTransferEndpoints.reverseBankTransfer, {
        params: { id: entry.recordId },
      });
      model.reverseEntry(entry);
    },
  },
};

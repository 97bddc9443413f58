// Every payment at the till is written here, so money never moves without a receipt.
import { randomUUID } from 'node:crypto';
import { replaceTenderMethod, type Receipt } from '@domkrat/core/payments/receipts/receipts';
import type { Tender } from '@domkrat/core/payments/requestSchemas';
import type { TenderMethod } from '@domkrat/core/payments/schemas';
import { sumMoney, type MethodAmount } from '@domkrat/core/payments/tenders';
import type { WriteContext } from '../../context';
import type { PaymentRow } from '../../database/schema/payments';
import { createFiscalDocument } from '../fiscal/createFiscalDocument';
import { addPaidAmounts } from '../orders/orderWrites';
import { insertPayments, type NewPaymentRow } from '../paymentEntries/insertPayments';

interface OrderReceipt {
  order_id: string;
  shift_id: string;
  receipt: Receipt;
  /** The id of the receipt's first entry. The default is a random one. */
  firstPaymentId?: string;
}

/** The entries that share one receipt. */
interface EntryGroup extends OrderReceipt {
  kind: PaymentRow['kind'];
  /** Signed amounts. An entry of 0 is skipped. */
  entries: MethodAmount[];
  corrected_payment_id?: string;
}

interface NewPayment extends OrderReceipt {
  tenders: Tender[];
}

async function appendEntries(context: WriteContext, groups: readonly EntryGroup[]): Promise<void> {
  const rows: NewPaymentRow[] = [];

  for (const group of groups) {
    const { order_id, shift_id, kind, receipt, firstPaymentId = randomUUID() } = group;
    const entries = group.entries.filter(({ amount }) => amount !== 0);
    const documentId = await createFiscalDocument(context, { ...receipt, order_id, shift_id });

    for (const [index, { method, amount }] of entries.entries()) {
      rows.push({
        id: index === 0 ? firstPaymentId : randomUUID(),
        order_id,
        shift_id,
        kind,
        method,
        amount,
        corrected_payment_id: group.corrected_payment_id ?? null,
        fiscal_document_id: documentId,
        created_by: context.employee.id,
        bank_transfer_id: null,
      });
    }
  }

  await addPaidAmounts(context, rows);
  await insertPayments(context, rows);
}

/** Returns the tenders and the credit of the receipt, as positive amounts. */
function listEntries({ tenders, receipt }: NewPayment): MethodAmount[] {
  return [...tenders, { method: 'instalment', amount: receipt.content.tenders.credit }];
}

export async function recordPayments(
  context: WriteContext,
  newPayments: readonly NewPayment[],
): Promise<void> {
  await appendEntries(
    context,
    newPayments.map((payment) => ({ ...payment, kind: 'payment', entries: listEntries(payment) })),
  );

  for (const { order_id, tenders } of newPayments) {
    if (tenders.length > 0) {
      context.auditEvents.push({
        action: 'payment.received',
        entity_id: order_id,
        order_id,
        details: { amount: sumMoney(tenders), tenders },
      });
    }
  }
}

export async function recordRefund(context: WriteContext, refund: NewPayment): Promise<void> {
  const entries = listEntries(refund).map(({ method, amount }) => ({ method, amount: -amount }));

  await appendEntries(context, [{ ...refund, kind: 'refund', entries }]);
}

/** Cancels the whole `receipt` and issues it again, with `payment` made by `method`. */
export async function recordCorrection(
  context: WriteContext,
  payment: PaymentRow & Tender & { shift_id: string },
  receipt: Receipt,
  method: TenderMethod,
): Promise<void> {
  const { id, order_id, shift_id, amount } = payment;
  const group = { kind: 'correction', order_id, shift_id, corrected_payment_id: id } as const;

  await appendEntries(context, [
    {
      ...group,
      receipt: { ...receipt, kind: 'return' },
      entries: [{ method: payment.method, amount: -amount }],
    },
    {
      ...group,
      receipt: { ...receipt, content: replaceTenderMethod(receipt.content, payment, method) },
      entries: [{ method, amount }],
    },
  ]);
  context.auditEvents.push({
    action: 'payment.corrected',
    entity_id: id,
    order_id,
    details: { amount, previous_method: payment.method, method },
  });
}

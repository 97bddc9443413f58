import { randomUUID } from 'node:crypto';
import type { Receipt } from '@domkrat/core/payments/receipts/receipts';
import { sumMoney, type MethodAmount } from '@domkrat/core/payments/tenders';
import { and, eq, sql } from 'drizzle-orm';
import { getToday, type WriteContext } from '../../context';
import { awaitStatements } from '../../database/awaitStatements';
import { definePreparedQuery } from '../../database/connection';
import { workOrders } from '../../database/schema/orders';
import { payments, type PaymentRow } from '../../database/schema/payments';
import { addPaymentsToDailyTotals } from '../dailyTotals/ledgerTotals';
import { createFiscalDocument } from '../fiscal/createFiscalDocument';

interface PaymentBatch {
  orderId: string;
  shiftId: string;
  kind: PaymentRow['kind'];
  receipt: Receipt;
  /** Signed amounts. An entry of 0 is skipped. */
  entries: MethodAmount[];
  firstPaymentId?: string;
  correctedPaymentId?: string;
}

const preparePaymentInsert = definePreparedQuery((database) =>
  database
    .insert(payments)
    .values({
      org_id: sql.placeholder('orgId'),
      id: sql.placeholder('id'),
      order_id: sql.placeholder('orderId'),
      shift_id: sql.placeholder('shiftId'),
      kind: sql.placeholder('kind'),
      method: sql.placeholder('method'),
      amount: sql.placeholder('amount'),
      corrected_payment_id: sql.placeholder('correctedPaymentId'),
      fiscal_document_id: sql.placeholder('documentId'),
      created_by: sql.placeholder('employeeId'),
      created_at: sql.placeholder('createdAt'),
      date: sql.placeholder('date'),
    })
    .prepare('insert_payment'),
);

const preparePaidUpdate = definePreparedQuery((database) =>
  database
    .update(workOrders)
    .set({ paid: sql`${workOrders.paid} + ${sql.placeholder('amount')}` })
    .where(
      and(
        eq(workOrders.org_id, sql.placeholder('orgId')),
        eq(workOrders.id, sql.placeholder('orderId')),
      ),
    )
    .prepare('update_order_paid'),
);

/**
 * Queues one receipt and appends its entries to the ledger. It is the only function that changes an
 * order's `paid`, so money never moves without a receipt.
 */
export async function recordPayments(context: WriteContext, batch: PaymentBatch): Promise<void> {
  const { orderId, shiftId, kind, receipt, firstPaymentId = randomUUID() } = batch;
  const orgId = context.organisation.id;
  const date = getToday(context);
  const entries = batch.entries.filter(({ amount }) => amount !== 0);

  // Updating the order first stamps it, so the triggers of the inserts below skip that write.
  const [, documentId] = await awaitStatements(
    preparePaidUpdate(context.database).execute({ orgId, orderId, amount: sumMoney(entries) }),
    createFiscalDocument(context, { ...receipt, shift_id: shiftId, order_id: orderId }),
  );

  for (const [index, { method, amount }] of entries.entries()) {
    await preparePaymentInsert(context.database).execute({
      orgId,
      id: index === 0 ? firstPaymentId : randomUUID(),
      orderId,
      shiftId,
      kind,
      method,
      amount,
      correctedPaymentId: batch.correctedPaymentId ?? null,
      documentId,
      employeeId: context.employee.id,
      createdAt: context.now,
      date,
    });
  }
  await addPaymentsToDailyTotals(
    context,
    entries.map((entry) => ({ ...entry, date })),
  );
}

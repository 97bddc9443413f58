import type { InvoiceLine } from '@domkrat/core/invoices/schemas';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { addSchedulePayment } from '@domkrat/core/payments/instalments/schedule';
import { sumBy } from 'es-toolkit';
import type { WriteContext } from '../../context';
import type { TransferPart } from '../../database/schema/bankTransfers';
import type { WorkOrderRow } from '../../database/schema/orders';
import { getClient } from '../clients/queries';
import { listAdvanceParts, takeParts } from '../clients/transferLedger';
import { updatePlan } from '../instalments/planWrites';
import { findOpenPlan } from '../instalments/queries';
import { getOrderRow, listDebtOrderRows } from '../orders/queries';
import { recordAllocations } from '../orders/transferAllocations';

async function payOrder(
  context: WriteContext,
  order: WorkOrderRow,
  part: TransferPart,
): Promise<void> {
  await recordAllocations(context, order, [part]);

  const plan = await findOpenPlan(context, order.id);
  if (plan) {
    await updatePlan(context, plan.id, addSchedulePayment(plan, part.amount));
  }
}

/** Pays the invoice and then the client's oldest debts. The rest stays in the advance. */
export async function allocateTransfer(
  context: WriteContext,
  clientId: string,
  { bank_transfer_id, amount }: TransferPart,
  invoiceLines: readonly InvoiceLine[] = [],
): Promise<void> {
  const invoiceParts = takeParts(
    invoiceLines.map(({ order_id, amount_due }) => ({ order_id, amount: amount_due })),
    amount,
  );
  for (const part of invoiceParts) {
    await payOrder(context, await getOrderRow(context, part.order_id), {
      bank_transfer_id,
      amount: part.amount,
    });
  }

  const debtOrders = await listDebtOrderRows(context, clientId);
  const debtParts = takeParts(
    debtOrders.map((order) => ({ order, amount: calculateAmountDue(order) })),
    amount - sumBy(invoiceParts, (part) => part.amount),
  );
  for (const part of debtParts) {
    await payOrder(context, part.order, { bank_transfer_id, amount: part.amount });
  }
}

/** Pays the oldest debts from the advance. A refund, a reversal or a merge can leave a client both. */
export async function applyAdvance(context: WriteContext, clientId: string): Promise<string> {
  const client = await getClient(context, clientId);

  for (const part of await listAdvanceParts(context, client.id)) {
    await allocateTransfer(context, client.id, part);
  }
  return client.id;
}

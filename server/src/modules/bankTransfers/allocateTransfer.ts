import type { InvoiceLine } from '@domkrat/core/invoices/schemas';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { addSchedulePayment, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import { sumBy } from 'es-toolkit';
import type { WriteContext } from '../../context';
import type { TransferPart } from '../../database/schema/bankTransfers';
import { getClient } from '../clients/queries';
import { listAdvanceParts, takeParts } from '../clients/transferLedger';
import { updatePlans } from '../instalments/planWrites';
import { loadLastPlans } from '../instalments/queries';
import { listDebtOrderRows } from '../orders/queries';
import { loadAllocations, recordAllocations, type Allocation } from '../orders/transferAllocations';

/** Each of `allocations` is for another order. */
async function payOrders(context: WriteContext, allocations: readonly Allocation[]): Promise<void> {
  const orderIds = allocations.map(({ order }) => order.id);
  const plansByOrderId = await loadLastPlans(context, orderIds);

  const schedulesByPlanId: Record<string, Schedule> = {};
  for (const { order, amount } of allocations) {
    const plan = plansByOrderId.get(order.id);
    if (plan && plan.status !== 'closed') {
      schedulesByPlanId[plan.id] = addSchedulePayment(plan, amount);
    }
  }

  await recordAllocations(context, allocations);
  await updatePlans(context, schedulesByPlanId);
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
  await payOrders(context, await loadAllocations(context, bank_transfer_id, invoiceParts));

  const debtOrders = await listDebtOrderRows(context, clientId);
  const debtAllocations = takeParts(
    debtOrders.map((order) => ({ order, bank_transfer_id, amount: calculateAmountDue(order) })),
    amount - sumBy(invoiceParts, (part) => part.amount),
  );
  await payOrders(context, debtAllocations);
}

/** Pays the oldest debts from the advance. A refund, a reversal or a merge can leave a client both. */
export async function applyAdvance(context: WriteContext, clientId: string): Promise<string> {
  const client = await getClient(context, clientId);

  for (const part of await listAdvanceParts(context, client.id)) {
    await allocateTransfer(context, client.id, part);
  }
  return client.id;
}

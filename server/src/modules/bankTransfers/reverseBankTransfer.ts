import { randomUUID } from 'node:crypto';
import {
  calculateRepaidAmount,
  getReversalPermission,
} from '@domkrat/core/bankTransfers/reversalRules';
import type { BankTransfer } from '@domkrat/core/bankTransfers/schemas';
import { assertPermission, getToday, type WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { getClient } from '../clients/queries';
import { addToAdvance, recordBankTransfers } from '../clients/transferLedger';
import { reopenPlans } from '../instalments/reopenPlan';
import { loadAllocations, recordAllocations } from '../orders/transferAllocations';
import { getBankTransfer } from './queries';
import { reverseRepaymentReceipt } from './repaymentReceipts';

/** Takes the transfer's money out of its orders and then out of the advance. */
async function withdrawReceivedMoney(context: WriteContext, transfer: BankTransfer): Promise<void> {
  const { id, client_id, amount, allocations } = transfer;
  const repaidAmount = calculateRepaidAmount(transfer);
  if (repaidAmount > 0) {
    throw new ConflictError(
      'transfer_partly_repaid',
      `A repayment has returned ${repaidAmount} of transfer ${id}`,
    );
  }

  const orderAllocations = await loadAllocations(context, id, allocations);
  await recordAllocations(
    context,
    orderAllocations.map((allocation) => ({ ...allocation, amount: -allocation.amount })),
  );
  await reopenPlans(
    context,
    orderAllocations.map(({ order, amount: reversedAmount }) => ({
      order: { ...order, paid: order.paid - reversedAmount },
      reversedAmount,
    })),
  );
  await addToAdvance(context, client_id, [{ bank_transfer_id: id, amount: -amount }]);
}

/** Appends the opposite entry, dated today. Returns the id of the reversed transfer. */
export async function reverseBankTransfer(context: WriteContext, id: string): Promise<string> {
  const transfer = await getBankTransfer(context, id);
  const { client_id, kind, number, amount } = transfer;
  const { name } = await getClient(context, client_id);

  assertPermission(context, getReversalPermission(kind));
  if (transfer.is_reversed || transfer.reversed_transfer_id !== null) {
    throw new ConflictError(
      'transfer_not_reversible',
      `Transfer ${id} is reversed or is a reversal`,
    );
  }

  if (kind === 'repayment') {
    await addToAdvance(context, client_id, transfer.repaid_parts);
    await reverseRepaymentReceipt(context, id);
  } else {
    await withdrawReceivedMoney(context, transfer);
  }
  await recordBankTransfers(context, [
    {
      id: randomUUID(),
      client_id,
      kind,
      number,
      amount: -amount,
      date: getToday(context),
      reversed_transfer_id: id,
    },
  ]);

  context.auditEvents.push({
    action: 'bank_transfer.reversed',
    entity_id: id,
    details: { name, number, amount: Math.abs(amount) },
  });
  return id;
}

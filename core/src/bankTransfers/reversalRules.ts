import { sumBy } from 'es-toolkit';
import type { Permission } from '../employees/permissions';
import type { BankTransfer, BankTransferKind } from './schemas';

export function getReversalPermission(kind: BankTransferKind): Permission {
  return kind === 'opening' ? 'balances.adjust' : 'invoices.manage';
}

/** Returns the part of received money that was paid back. It blocks the transfer's reversal. */
export function calculateRepaidAmount({
  amount,
  unallocated_amount,
  allocations,
}: BankTransfer): number {
  return Math.max(
    0,
    amount - unallocated_amount - sumBy(allocations, (allocation) => allocation.amount),
  );
}

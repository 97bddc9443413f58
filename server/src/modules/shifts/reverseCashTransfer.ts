import { isReversibleTransfer } from '@domkrat/core/shifts/cashTransfers';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { cashCollections } from '../../database/schema/shifts';
import { ConflictError, NotFoundError } from '../../errors';
import { listCashCollections } from './cashBalance';
import { getOpenShiftById } from './queries';
import { recordCashCollections } from './recordCashCollections';

/** Appends the opposite of a collection or a deposit of the open shift. Returns the shift's id. */
export async function reverseCashTransfer(context: WriteContext, id: string): Promise<string> {
  const [transfer] = await context.database
    .select()
    .from(cashCollections)
    .where(matchRow(context, cashCollections, id));
  if (!transfer) {
    throw new NotFoundError('Cash collection', id);
  }

  const shift = await getOpenShiftById(context, transfer.shift_id);
  const { kind, amount, comment } = transfer;
  if (!isReversibleTransfer(transfer, await listCashCollections(context, [shift.id]))) {
    throw new ConflictError(
      'cash_transfer_not_reversible',
      `Cash collection ${id} of kind ${kind} is not a transfer, is a reversal or is already reversed`,
    );
  }

  await recordCashCollections(context, [{ kind, comment, amount: -amount, ref_id: id }]);
  return shift.id;
}

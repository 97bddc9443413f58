import type { CashTransferInput } from '@domkrat/core/shifts/schemas';
import type { WriteContext } from '../../context';
import { getOpenShiftById } from './queries';
import { recordCashCollections } from './recordCashCollections';

/** Records a collection or a deposit. */
export async function transferCash(
  context: WriteContext,
  shiftId: string,
  { id, kind, amount, comment }: CashTransferInput,
): Promise<string> {
  const shift = await getOpenShiftById(context, shiftId);
  const outflow = kind === 'deposit' ? -amount : amount;

  await recordCashCollections(context, [{ id, kind, comment, amount: outflow }]);
  return shift.id;
}

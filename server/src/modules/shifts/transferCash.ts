import type { CashTransferInput } from '@domkrat/core/shifts/schemas';
import type { WriteContext } from '../../context';
import { getOpenShiftById } from './queries';
import { recordCashCollection } from './recordCashCollection';

/** Records a collection or a deposit. */
export async function transferCash(
  context: WriteContext,
  shiftId: string,
  { id, kind, amount, comment }: CashTransferInput,
): Promise<string> {
  const shift = await getOpenShiftById(context, shiftId);
  const isDeposit = kind === 'deposit';

  await recordCashCollection(context, { id, kind, comment, amount: isDeposit ? -amount : amount });
  context.auditEvents.push({
    action: isDeposit ? 'cash.deposited' : 'cash.collected',
    entity_id: shift.id,
    details: { number: shift.number, amount, comment },
  });

  return shift.id;
}

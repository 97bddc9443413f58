import { randomUUID } from 'node:crypto';
import type { OpenShiftInput } from '@domkrat/core/shifts/schemas';
import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { createFiscalDocument } from '../fiscal/createFiscalDocument';
import { findOpenShift, listFloatDifferences } from './queries';
import { insertShift } from './shiftWrites';

/** Opens a shift and enqueues its opening report, without waiting for the register. */
export async function openShift(
  context: WriteContext,
  { id = randomUUID(), float }: OpenShiftInput,
): Promise<string> {
  const currentShift = await findOpenShift(context);
  if (currentShift) {
    throw new ConflictError('shift_already_open', `Shift ${currentShift.id} has status open`);
  }

  const number = await insertShift(context, id, float);
  await createFiscalDocument(context, { kind: 'opening_report', shift_id: id, amount: float });

  const [float_difference] = await listFloatDifferences(context, [{ number, float }]);
  context.auditEvents.push({
    action: 'shift.opened',
    entity_id: id,
    details: { number, float, float_difference },
  });

  return id;
}

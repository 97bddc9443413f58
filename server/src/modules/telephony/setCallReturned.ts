import { isMissedCall } from '@domkrat/core/telephony/calls';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { calls } from '../../database/schema/telephony';
import { ConflictError } from '../../errors';
import { getCall } from './queries';

export async function setCallReturned(
  context: WriteContext,
  id: string,
  isReturned: boolean,
): Promise<string> {
  const call = await getCall(context, id);
  if (!isMissedCall(call)) {
    throw new ConflictError(
      'call_not_missed',
      `Call ${id} has direction ${call.direction} and status ${call.status}`,
    );
  }

  await context.database
    .update(calls)
    .set({ returned_at: isReturned ? context.now : null })
    .where(matchRow(context, calls, id));
  return id;
}

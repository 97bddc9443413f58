import { and } from 'drizzle-orm';
import type { WriteContext } from '../../../context';
import { matchRows } from '../../../database/conditions';
import { inboundMessages } from '../../../database/schema/messages';
import { IS_UNREAD } from './queries';

/** A message that one employee has read is read for all of them. */
export async function markMessagesRead(context: WriteContext, ids: string[]): Promise<string> {
  await context.database
    .update(inboundMessages)
    .set({ read_at: context.now })
    .where(and(matchRows(context, inboundMessages, ids), IS_UNREAD));
  return context.organisation.id;
}

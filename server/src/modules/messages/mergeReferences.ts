import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import {
  inboundMessages,
  messageLogs,
  telegramChats,
  telegramLinkTokens,
} from '../../database/schema/messages';
import type { MergeIds, MergeReference } from '../../mergeReference';

/** A client has one chat, so the target keeps its own. */
async function moveTelegramChat(context: TenantWriteContext, ids: MergeIds): Promise<void> {
  const [chat] = await context.database
    .delete(telegramChats)
    .where(matchRow(context, telegramChats, ids.sourceId))
    .returning();

  if (chat) {
    await context.database
      .insert(telegramChats)
      .values({ ...chat, id: ids.targetId })
      .onConflictDoNothing();
  }
}

/** A client has one token, so the target keeps its own. */
async function moveLinkToken(context: TenantWriteContext, ids: MergeIds): Promise<void> {
  const [token] = await context.database
    .delete(telegramLinkTokens)
    .where(matchRow(context, telegramLinkTokens, ids.sourceId))
    .returning();

  if (token) {
    await context.database
      .insert(telegramLinkTokens)
      .values({ ...token, id: ids.targetId })
      .onConflictDoNothing();
  }
}

export const messageMergeReferences: MergeReference[] = [
  { entity: 'client', table: inboundMessages, column: inboundMessages.client_id },
  { entity: 'client', table: messageLogs, column: messageLogs.client_id },
  { entity: 'client', table: telegramChats, column: telegramChats.id, moveRows: moveTelegramChat },
  {
    entity: 'client',
    table: telegramLinkTokens,
    column: telegramLinkTokens.id,
    moveRows: moveLinkToken,
  },
];

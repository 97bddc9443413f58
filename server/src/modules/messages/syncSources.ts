import { and } from 'drizzle-orm';
import { matchRows } from '../../database/conditions';
import { listRowsByIds } from '../../database/rowsById';
import {
  inboundMessages,
  messageLogs,
  messageTemplates,
  telegramChats,
} from '../../database/schema/messages';
import { addRetentionPeriod, type SyncSource } from '../../syncSource';
import { IS_UNREAD } from './conversations/queries';
import { IS_CACHED_MESSAGE, listCachedMessagesByIds } from './queries';

export const messageSyncSources: SyncSource[] = [
  {
    name: 'inbound_messages',
    keyColumns: inboundMessages,
    permission: 'clients.edit',
    matchCachedRows: () => IS_UNREAD,
    loadRows: (context, ids) =>
      context.database
        .select()
        .from(inboundMessages)
        .where(and(matchRows(context, inboundMessages, ids), IS_UNREAD)),
  },
  {
    name: 'message_logs',
    keyColumns: messageLogs,
    matchCachedRows: () => IS_CACHED_MESSAGE,
    selectCacheExpiry: () => addRetentionPeriod(messageLogs.at),
    loadRows: listCachedMessagesByIds,
  },
  {
    name: 'message_templates',
    keyColumns: messageTemplates,
    loadRows: (context, ids) => listRowsByIds(context, messageTemplates, ids),
  },
  {
    name: 'telegram_chats',
    keyColumns: telegramChats,
    loadRows: (context, ids) =>
      context.database
        .select({
          id: telegramChats.id,
          linked_at: telegramChats.linked_at,
          accepts_feedback: telegramChats.accepts_feedback,
          revision: telegramChats.revision,
        })
        .from(telegramChats)
        .where(matchRows(context, telegramChats, ids)),
  },
];

import { matchRows } from '../../database/conditions';
import { listRowsByIds } from '../../database/rowsById';
import { messageLogs, messageTemplates, telegramChats } from '../../database/schema/messages';
import { addRetentionPeriod, type SyncSource } from '../../syncSource';
import { IS_CACHED_MESSAGE, listCachedMessagesByIds } from './queries';

export const messageSyncSources: SyncSource[] = [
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
          revision: telegramChats.revision,
        })
        .from(telegramChats)
        .where(matchRows(context, telegramChats, ids)),
  },
];

import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type {
  ConversationMessage,
  InboundMessage,
} from '@domkrat/core/messages/conversationSchemas';
import { and, eq, gt, isNull, notExists, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { orderBy, uniqBy } from 'es-toolkit';
import type { EmployeeContext, TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { createPagination } from '../../../database/pagination';
import { findRowById, getRowById } from '../../../database/rowsById';
import type { ClientRow } from '../../../database/schema/clients';
import {
  inboundMessages,
  messageLogs,
  telegramChats,
  type InboundMessageRow,
} from '../../../database/schema/messages';
import { buildVisibleMessage, matchVisibleMessages } from '../queries';
import { listSenderClients, matchClientAddresses } from './senders';

export const IS_UNREAD = isNull(inboundMessages.read_at);

/** Returns one row more than a page. */
function listInboundRows(
  context: TenantContext,
  query: PageQuery,
  condition: SQL | undefined,
): Promise<InboundMessageRow[]> {
  const pagination = createPagination(query, inboundMessages.at, inboundMessages.sequence);

  return context.database
    .select()
    .from(inboundMessages)
    .where(and(matchTenant(context, inboundMessages), condition, pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
}

/** A sender who has become a client since writing gets that `client_id`. */
async function listInboundMessages(
  context: TenantContext,
  query: PageQuery,
  condition: SQL | undefined,
): Promise<ListResponse<InboundMessage>> {
  const rows = await listInboundRows(context, query, condition);

  const unmatchedRows = rows.filter((row) => row.client_id === null);
  const clientIdsByAddress = new Map<string, string | undefined>();
  for (const row of uniqBy(unmatchedRows, ({ sender_address }) => sender_address)) {
    const [client] = await listSenderClients(context, row);
    clientIdsByAddress.set(row.sender_address, client?.id);
  }

  return createPagination(query, inboundMessages.at, inboundMessages.sequence).buildPage(
    rows.map((row) => ({
      ...row,
      client_id: row.client_id ?? clientIdsByAddress.get(row.sender_address) ?? null,
    })),
  );
}

/** Returns the last message of each client and each unknown sender, newest first. */
export function listConversations(
  context: TenantContext,
  query: PageQuery,
): Promise<ListResponse<InboundMessage>> {
  const laterMessages = alias(inboundMessages, 'later_messages');
  const matchLastMessage = (field: 'client_id' | 'sender_address'): SQL =>
    notExists(
      context.database
        .select()
        .from(laterMessages)
        .where(
          and(
            matchTenant(context, laterMessages),
            eq(laterMessages[field], inboundMessages[field]),
            gt(laterMessages.sequence, inboundMessages.sequence),
          ),
        ),
    );

  return listInboundMessages(
    context,
    query,
    and(matchLastMessage('sender_address'), matchLastMessage('client_id')),
  );
}

/** Returns every message of the sender of `messageId`, newest first. */
export async function listSenderMessages(
  context: TenantContext,
  messageId: string,
  query: PageQuery,
): Promise<ListResponse<InboundMessage>> {
  const { sender_address } = await getRowById(context, inboundMessages, messageId);
  return listInboundMessages(context, query, eq(inboundMessages.sender_address, sender_address));
}

/** Matching by address covers a shared phone, and messages that precede the client's card. */
async function listClientInboundRows(
  context: TenantContext,
  client: ClientRow,
  query: PageQuery,
): Promise<InboundMessageRow[]> {
  const chat = await findRowById(context, telegramChats, client.id);

  return listInboundRows(
    context,
    query,
    or(eq(inboundMessages.client_id, client.id), matchClientAddresses(client, chat)),
  );
}

/** Returns the newest messages first. What the client wrote needs `clients.view_contacts`. */
export async function listConversationMessages(
  context: EmployeeContext,
  client: ClientRow,
  query: PageQuery,
): Promise<ListResponse<ConversationMessage>> {
  const pagination = createPagination(query, messageLogs.at, messageLogs.sequence);
  const outboundRows = await context.database
    .select()
    .from(messageLogs)
    .where(
      and(
        matchVisibleMessages(context),
        eq(messageLogs.client_id, client.id),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  const inboundRows = context.permissions.has('clients.view_contacts')
    ? await listClientInboundRows(context, client, query)
    : [];

  const messages = [
    ...outboundRows.map((row) => ({
      ...buildVisibleMessage(context, row),
      sequence: row.sequence,
      direction: 'outbound' as const,
    })),
    ...inboundRows.map((row) => ({ ...row, direction: 'inbound' as const })),
  ];
  return pagination.buildPage(orderBy(messages, ['at', 'sequence'], ['desc', 'desc']));
}

export function countUnreadMessages(context: TenantContext): Promise<number> {
  return context.database.$count(
    inboundMessages,
    and(matchTenant(context, inboundMessages), IS_UNREAD),
  );
}

import type { ListResponse } from '@domkrat/core/api/envelope';
import {
  HIDDEN_LINK_TEXT,
  type MessageListQuery,
  type MessageLog,
  type MessageTemplate,
} from '@domkrat/core/messages/schemas';
import { TEMPLATES, type TemplateName } from '@domkrat/core/messages/templateDefinitions';
import { renderTemplate } from '@domkrat/core/messages/templates';
import { and, desc, eq, inArray, ne, or, type SQL } from 'drizzle-orm';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchRows, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { requireClientId } from '../../database/requireClientId';
import { getRowById } from '../../database/rowsById';
import { messageLogs, messageTemplates, type MessageLogRow } from '../../database/schema/messages';

/** Phones cache the messages whose state an order or an instalment plan shows. */
export const IS_CACHED_MESSAGE = inArray(messageLogs.template, [
  'car_ready',
  'instalment_reminder',
  'order_link',
]);

/** The messages that count towards a repeat limit: queued, sent or possibly sent. */
export const IS_COUNTED_MESSAGE = or(
  ne(messageLogs.status, 'failed'),
  eq(messageLogs.failure_reason, 'outcome_unknown'),
);

/** A typed reply can hold a phone or an address, so it needs `clients.view_contacts`. */
export function matchVisibleMessages(context: EmployeeContext): SQL | undefined {
  return and(
    matchTenant(context, messageLogs),
    context.permissions.has('clients.view_contacts')
      ? undefined
      : ne(messageLogs.template, 'reply'),
  );
}

/** WhatsApp delivers the approved default text. After a failure, the organisation's text is offered. */
function buildMessageLog(row: MessageLogRow): MessageLog {
  const { channel, status, failure_reason, template, placeholder_values } = row;
  const mayBeDelivered = status === 'sent' || failure_reason === 'outcome_unknown';

  return channel === 'whatsapp' && mayBeDelivered && template !== 'reply'
    ? {
        ...row,
        text: renderTemplate(template, TEMPLATES[template].defaultText, placeholder_values),
      }
    : row;
}

/** A link that the system sent takes a review as the client's, so it needs `marketing.manage`. */
export function buildVisibleMessage(context: EmployeeContext, row: MessageLogRow): MessageLog {
  const message = buildMessageLog(row);
  const { link, restricted_link = HIDDEN_LINK_TEXT } = row.placeholder_values;

  return link && !context.permissions.has('marketing.manage')
    ? { ...message, text: message.text.replaceAll(link, restricted_link) }
    : message;
}

export async function getMessage(context: EmployeeContext, id: string): Promise<MessageLog> {
  return buildVisibleMessage(context, await getRowById(context, messageLogs, id));
}

export async function listCachedMessagesByIds(
  context: EmployeeContext,
  ids: string[],
): Promise<MessageLog[]> {
  const rows = await context.database
    .select()
    .from(messageLogs)
    .where(and(matchRows(context, messageLogs, ids), IS_CACHED_MESSAGE));

  return rows.map((row) => buildVisibleMessage(context, row));
}

/** Returns the newest messages first. */
export async function listMessages(
  context: EmployeeContext,
  query: MessageListQuery & { client_id?: string },
): Promise<ListResponse<MessageLog>> {
  const pagination = createPagination(query, messageLogs.at, messageLogs.sequence);
  const rows = await context.database
    .select()
    .from(messageLogs)
    .where(
      and(
        matchVisibleMessages(context),
        query.client_id ? eq(messageLogs.client_id, query.client_id) : undefined,
        query.status && eq(messageLogs.status, query.status),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  const { data, next_cursor } = pagination.buildPage(rows);
  return { data: data.map((row) => buildVisibleMessage(context, row)), next_cursor };
}

/** Returns the newest counted message of `template` to the order's current client. */
export async function findLastOrderMessage(
  context: TenantContext,
  order: { id: string; client_id: string | null },
  template: TemplateName,
  { includesOtherOrders = false } = {},
): Promise<MessageLogRow | undefined> {
  const [message] = await context.database
    .select()
    .from(messageLogs)
    .where(
      and(
        matchTenant(context, messageLogs),
        includesOtherOrders ? undefined : eq(messageLogs.order_id, order.id),
        eq(messageLogs.client_id, requireClientId(order)),
        eq(messageLogs.template, template),
        IS_COUNTED_MESSAGE,
      ),
    )
    .orderBy(desc(messageLogs.sequence))
    .limit(1);

  return message;
}

export function listMessageTemplates(context: TenantContext): Promise<MessageTemplate[]> {
  return context.database
    .select()
    .from(messageTemplates)
    .where(matchTenant(context, messageTemplates));
}

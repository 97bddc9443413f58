import { randomUUID } from 'node:crypto';
import { buildPlaceholderValues } from '@domkrat/core/messages/placeholderValues';
import type { MessageOrigin, MessageTemplate } from '@domkrat/core/messages/schemas';
import type { TemplateName } from '@domkrat/core/messages/templateDefinitions';
import { getTemplateSettings, renderTemplate } from '@domkrat/core/messages/templates';
import { compact, uniqBy } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchReference, matchRows, matchTenant } from '../../database/conditions';
import { vehicles, type VehicleRow } from '../../database/schema/clients';
import { messageLogs, queuedMessages, type MessageValues } from '../../database/schema/messages';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { integrations } from '../../database/schema/organisations';
import { NotFoundError } from '../../errors';
import { listMessageTemplates } from './queries';
import { enqueueMessageBatchJob } from './queueJob';
import { listRecipients, resolveAddress, selectChannel, type Recipient } from './recipients';

export interface NewMessage {
  id?: string;
  template: TemplateName;
  client_id: string;
  order_id?: string;
  /** The default is `manual`. */
  origin?: MessageOrigin;
  /** Added to the values read from the organisation, the client and the order, such as `link`. */
  values?: MessageValues;
  campaign_id?: string;
  cause_id?: string;
  booking_start?: string;
}

interface OrderWithVehicle {
  order: WorkOrderRow;
  vehicle: VehicleRow | null;
}

interface MessageSources {
  recipientsByClientId: Map<string, Recipient>;
  ordersById: Map<string, OrderWithVehicle>;
  templates: MessageTemplate[];
  integrationKinds: string[];
}

type NewLogRow = typeof messageLogs.$inferInsert & { id: string };

async function listOrdersWithVehicles(
  context: TenantContext,
  orderIds: string[],
): Promise<OrderWithVehicle[]> {
  if (orderIds.length === 0) {
    return [];
  }

  return context.database
    .select({ order: workOrders, vehicle: vehicles })
    .from(workOrders)
    .leftJoin(vehicles, matchReference(workOrders, workOrders.vehicle_id, vehicles))
    .where(matchRows(context, workOrders, orderIds));
}

async function loadMessageSources(
  context: TenantContext,
  messages: NewMessage[],
): Promise<MessageSources> {
  const recipients = await listRecipients(
    context,
    messages.map((message) => message.client_id),
  );
  const orders = await listOrdersWithVehicles(
    context,
    compact(messages.map((message) => message.order_id)),
  );
  const integrationRows = await context.database
    .select({ kind: integrations.kind })
    .from(integrations)
    .where(matchTenant(context, integrations));

  return {
    recipientsByClientId: new Map(recipients.map((recipient) => [recipient.client.id, recipient])),
    ordersById: new Map(orders.map((row) => [row.order.id, row])),
    templates: await listMessageTemplates(context),
    integrationKinds: integrationRows.map((row) => row.kind),
  };
}

function buildLogRow(
  { organisation, now }: TenantContext,
  sources: MessageSources,
  { id = randomUUID(), origin = 'manual', values, ...message }: NewMessage,
): NewLogRow {
  const recipient = sources.recipientsByClientId.get(message.client_id);
  if (!recipient) {
    throw new NotFoundError('Client', message.client_id);
  }

  const channel = selectChannel(recipient, message.template);
  const orderWithVehicle = message.order_id ? sources.ordersById.get(message.order_id) : undefined;
  const placeholderValues = {
    ...buildPlaceholderValues({ organisation, client: recipient.client, ...orderWithVehicle }),
    ...values,
  };
  if (channel === 'telegram' && !recipient.telegramChat?.accepts_feedback) {
    placeholderValues.link = values?.restricted_link ?? values?.link;
  }

  const resolution = resolveAddress(recipient, {
    channel,
    template: message.template,
    placeholder_values: placeholderValues,
    reply_phone: null,
  });
  const failureReason =
    resolution.failureReason ??
    (sources.integrationKinds.includes(channel) ? null : 'not_configured');
  const { text } = getTemplateSettings(sources.templates, message.template);

  return {
    ...message,
    org_id: organisation.id,
    id,
    channel,
    origin,
    status: failureReason ? 'failed' : 'queued',
    failure_reason: failureReason,
    text: renderTemplate(message.template, text, placeholderValues),
    placeholder_values: placeholderValues,
    at: now,
  };
}

export async function scheduleDelivery(
  { database, organisation, now }: TenantWriteContext,
  logRows: NewLogRow[],
): Promise<void> {
  const queueRows = logRows.flatMap(({ org_id, id, channel, origin, status }) =>
    status === 'queued' && channel !== 'none'
      ? { org_id, id, channel, origin, next_attempt_at: now }
      : [],
  );
  if (queueRows.length === 0) {
    return;
  }

  await database.insert(queuedMessages).values(queueRows);
  for (const queue of uniqBy(queueRows, ({ channel, origin }) => `${channel}:${origin}`)) {
    await enqueueMessageBatchJob(database, organisation.id, queue);
  }
}

/**
 * Logs up to 500 messages and queues their delivery. Returns their ids in the order of `messages`.
 * A message to a client who cannot be reached is logged as `failed`.
 */
export async function queueMessages(
  context: TenantWriteContext,
  messages: NewMessage[],
): Promise<string[]> {
  if (messages.length === 0) {
    return [];
  }

  const sources = await loadMessageSources(context, messages);
  const logRows = messages.map((message) => buildLogRow(context, sources, message));

  await context.database.insert(messageLogs).values(logRows);
  await scheduleDelivery(context, logRows);
  return logRows.map((row) => row.id);
}

/** `queueMessages` for one message. Returns its id. */
export async function queueMessage(
  context: TenantWriteContext,
  { id = randomUUID(), ...message }: NewMessage,
): Promise<string> {
  await queueMessages(context, [{ ...message, id }]);
  return id;
}

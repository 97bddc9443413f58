import { MESSENGERS } from '@domkrat/core/clients/schemas';
import { CONTENT_KINDS } from '@domkrat/core/messages/conversationSchemas';
import {
  DELIVERY_STATUSES,
  MESSAGE_CHANNELS,
  MESSAGE_FAILURE_REASONS,
  MESSAGE_KINDS,
  MESSAGE_ORIGINS,
  MESSAGE_STATUSES,
} from '@domkrat/core/messages/schemas';
import { TEMPLATE_NAMES } from '@domkrat/core/messages/templateDefinitions';
import type { PlaceholderValues } from '@domkrat/core/messages/templates';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { clients } from './clients';
import { employees } from './employees';
import { workOrders } from './orders';

export interface MessageValues extends PlaceholderValues {
  /** A link that accepts no feedback. Employees without `marketing.manage` see it in place of `link`. */
  restricted_link?: string;
}

export const messageLogs = pgTable(
  'message_logs',
  {
    ...tenantColumns,
    ...syncColumns,
    ...sequenceColumns,
    client_id: uuid().notNull(),
    order_id: uuid(),
    /** The start that a booking reminder announces. */
    booking_start: instant(),
    /** Shared by the messages of one bulk send. */
    campaign_id: uuid(),
    /** The row that the template's cause check reads, when it is not the order. */
    cause_id: uuid(),
    author_id: uuid(),
    /** The phone that a WhatsApp reply answers, which can be an extra phone of the client. */
    reply_phone: text(),
    channel: text({ enum: MESSENGERS }).notNull(),
    template: text({ enum: MESSAGE_KINDS }).notNull(),
    origin: text({ enum: MESSAGE_ORIGINS }).notNull(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    delivery_status: text({ enum: DELIVERY_STATUSES }),
    failure_reason: text({ enum: MESSAGE_FAILURE_REASONS }),
    /** The organisation's text with `placeholder_values` filled in. */
    text: text().notNull(),
    placeholder_values: jsonb().$type<MessageValues>().notNull(),
    at: instant().notNull(),
    sent_at: instant(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.author_id, employees),
    index()
      .on(table.org_id, table.cause_id)
      .where(sql`cause_id is not null`),
    index().on(table.org_id, table.at, table.sequence),
    index().on(table.org_id, table.status, table.at, table.sequence),
    index().on(table.org_id, table.client_id, table.at, table.sequence),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.campaign_id, table.status),
    index().on(table.org_id, table.channel, table.sent_at),
    index().on(table.org_id, table.template, table.at),
    defineEnumCheck(table.status, MESSAGE_STATUSES),
    defineEnumCheck(table.delivery_status, DELIVERY_STATUSES),
  ],
);
export type MessageLogRow = typeof messageLogs.$inferSelect;

export const inboundMessages = pgTable(
  'inbound_messages',
  {
    ...tenantColumns,
    ...syncColumns,
    ...sequenceColumns,
    client_id: uuid(),
    channel: text({ enum: MESSAGE_CHANNELS }).notNull(),
    /** The messenger's id of the message, which a redelivery repeats. */
    external_id: text().notNull(),
    sender_address: text().notNull(),
    sender_name: text().notNull(),
    content_kind: text({ enum: CONTENT_KINDS }).notNull(),
    photos: text().array().notNull().default([]),
    text: text().notNull(),
    at: instant().notNull(),
    sent_at: instant().notNull(),
    read_at: instant(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    unique().on(table.org_id, table.channel, table.external_id),
    index().on(table.org_id, table.at, table.sequence),
    index().on(table.org_id, table.client_id),
    index().on(table.org_id, table.sender_address, table.sequence),
    index('inbound_messages_unread_index')
      .on(table.org_id, table.sender_address)
      .where(sql`read_at is null`),
  ],
);
export type InboundMessageRow = typeof inboundMessages.$inferSelect;

/** The delivery state of each message with status `queued`. `id` is the message's id. */
export const queuedMessages = pgTable(
  'queued_messages',
  {
    ...tenantColumns,
    ...sequenceColumns,
    channel: text({ enum: MESSAGE_CHANNELS }).notNull(),
    origin: text({ enum: MESSAGE_ORIGINS }).notNull(),
    attempt_count: integer().notNull().default(0),
    next_attempt_at: instant().notNull(),
    /** True from before the request to the messenger until its outcome is stored. */
    is_in_flight: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table), defineForeignKey(table, table.id, messageLogs)],
);

/** Lets one process at a time send a batch from a queue, and spaces the batches. */
export const messageQueueLeases = pgTable(
  'message_queue_leases',
  {
    org_id: uuid().notNull(),
    channel: text({ enum: MESSAGE_CHANNELS }).notNull(),
    origin: text({ enum: MESSAGE_ORIGINS }).notNull(),
    acquired_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.org_id, table.channel, table.origin] })],
);

export const messageTemplates = pgTable(
  'message_templates',
  {
    ...tenantColumns,
    ...syncColumns,
    template: text({ enum: TEMPLATE_NAMES }).notNull(),
    text: text().notNull(),
    is_enabled: boolean().notNull(),
  },
  (table) => [definePrimaryKey(table), unique().on(table.org_id, table.template)],
);

/** `id` is the client's id. Several clients can share a chat. */
export const telegramChats = pgTable(
  'telegram_chats',
  {
    ...tenantColumns,
    ...syncColumns,
    chat_id: bigint({ mode: 'number' }).notNull(),
    linked_at: instant().notNull(),
    accepts_feedback: boolean().notNull().default(true),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.id, clients),
    index().on(table.org_id, table.chat_id),
  ],
);

/** The unused `/start` payload of a client. `id` is the client's id. */
export const telegramLinkTokens = pgTable(
  'telegram_link_tokens',
  {
    ...tenantColumns,
    token: text().notNull(),
    /** Shown to employees without `clients.view_contacts`. */
    restricted_token: text()
      .notNull()
      .default(sql`gen_random_uuid()`),
    expires_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.id, clients),
    unique().on(table.org_id, table.token),
    unique().on(table.org_id, table.restricted_token),
  ],
);

export const telegramOffsets = pgTable(
  'telegram_offsets',
  {
    org_id: uuid().notNull(),
    bot_id: bigint({ mode: 'number' }).notNull(),
    next_update_id: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.org_id, table.bot_id] })],
);

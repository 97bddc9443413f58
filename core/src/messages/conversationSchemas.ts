import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/fieldSchemas';
import { MESSAGE_CHANNELS, messageLogSchema } from './schemas';

/** Both messengers accept 4,096 characters. */
export const MAX_REPLY_LENGTH = 4000;

export const CONTENT_KINDS = [
  'text',
  'photo',
  'voice',
  'video',
  'document',
  'sticker',
  'location',
  'contact',
  'other',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export const inboundMessageSchema = z
  .object({
    id: z.string(),
    /** Null when no client had the sender's phone or chat on arrival. */
    client_id: z.string().nullable(),
    channel: z.enum(MESSAGE_CHANNELS),
    /** A phone for WhatsApp and a chat id for Telegram. */
    sender_address: z.string(),
    /** The name in the sender's messenger profile. */
    sender_name: z.string(),
    content_kind: z.enum(CONTENT_KINDS),
    /** The media id of the photo, once it is downloaded. */
    photos: z.array(z.string()),
    /** The text, or the caption of an attachment. */
    text: z.string(),
    /** The time of arrival at the server. */
    at: z.string(),
    sent_at: z.string(),
    read_at: z.string().nullable(),
    revision: z.number(),
  })
  .meta({ id: 'InboundMessage' });
export type InboundMessage = z.output<typeof inboundMessageSchema>;

export const conversationMessageSchema = z
  .discriminatedUnion('direction', [
    inboundMessageSchema.extend({ direction: z.literal('inbound') }),
    messageLogSchema.extend({ direction: z.literal('outbound') }),
  ])
  .meta({ id: 'ConversationMessage' });
export type ConversationMessage = z.output<typeof conversationMessageSchema>;

export const replyChannelSchema = z
  .object({
    /** Null when no messenger accepts a typed text for this client now. */
    channel: z.enum(MESSAGE_CHANNELS).nullable(),
    /** The phone that last wrote in WhatsApp. */
    phone: z.string().nullable(),
    /** 24 hours after that phone's last message. */
    whatsapp_expires_at: z.string().nullable(),
  })
  .meta({ id: 'ReplyChannel' });
export type ReplyChannel = z.output<typeof replyChannelSchema>;

export const sendReplySchema = z.object({
  /** A repeated id returns the stored message. */
  id: idSchema.optional(),
  text: createTextSchema(MAX_REPLY_LENGTH).min(1, 'Введите текст сообщения'),
});
export type SendReplyInput = z.output<typeof sendReplySchema>;

export const markMessagesReadSchema = z.object({
  inbound_message_ids: z.array(idSchema).min(1).max(10_000),
});

export const unreadCountSchema = z.object({ unread_count: z.number() });

import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { ContentKind } from '@domkrat/core/messages/conversationSchemas';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { hashText } from '../../encryption';
import type { ReceivedMessage } from '../receivedMessage';

const CONTENT_KINDS_BY_TYPE = new Map<string, ContentKind>([
  ['text', 'text'],
  ['button', 'text'],
  ['reaction', 'text'],
  ['image', 'photo'],
  ['audio', 'voice'],
  ['video', 'video'],
  ['document', 'document'],
  ['sticker', 'sticker'],
  ['location', 'location'],
  ['contacts', 'contact'],
]);

/** Converts Unix seconds to ISO 8601. */
export const timestampSchema = z.coerce
  .number()
  .transform((seconds) => new Date(seconds * SECOND_MS).toISOString());

export const contactSchema = z.object({
  wa_id: z.string().optional(),
  profile: z.object({ name: z.string().optional() }).optional(),
});

const mediaSchema = z
  .object({ id: z.string(), caption: z.string(), filename: z.string() })
  .partial()
  .optional();

export const messageSchema = z.object({
  id: z.string().optional(),
  /** Absent when the user hides their phone behind a username. */
  from: z.string().optional(),
  from_user_id: z.string().default(''),
  timestamp: timestampSchema,
  type: z.string().default('text'),
  text: z.object({ body: z.string() }).optional(),
  button: z.object({ text: z.string() }).optional(),
  reaction: z.object({ emoji: z.string().default('Реакция убрана') }).optional(),
  location: z.object({ latitude: z.coerce.number(), longitude: z.coerce.number() }).optional(),
  image: mediaSchema,
  video: mediaSchema,
  document: mediaSchema,
});
type WebhookMessage = z.output<typeof messageSchema>;

function getText({
  text,
  button,
  reaction,
  location,
  image,
  video,
  document,
}: WebhookMessage): string {
  const media = image ?? video ?? document;

  return compact([
    text?.body,
    button?.text,
    reaction?.emoji,
    location && `${location.latitude}, ${location.longitude}`,
    media?.filename,
    media?.caption,
  ]).join('\n');
}

export function convertMessage(
  message: WebhookMessage,
  contacts: z.output<typeof contactSchema>[],
): ReceivedMessage {
  return {
    channel: 'whatsapp',
    external_id: message.id ?? hashText(JSON.stringify(message)),
    sender_address: message.from ? `+${message.from}` : message.from_user_id,
    sender_name: contacts.find(({ wa_id }) => wa_id === message.from)?.profile?.name ?? '',
    content_kind: CONTENT_KINDS_BY_TYPE.get(message.type) ?? 'other',
    photo_file_id: message.image?.id,
    text: getText(message),
    sent_at: message.timestamp,
  };
}

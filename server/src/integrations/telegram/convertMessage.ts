import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { ContentKind } from '@domkrat/core/messages/conversationSchemas';
import { compact } from 'es-toolkit';
import type { Message } from 'grammy/types';
import type { ReceivedMessage } from '../receivedMessage';

const CONTENT_FIELDS: [keyof Message, ContentKind][] = [
  ['text', 'text'],
  ['photo', 'photo'],
  ['voice', 'voice'],
  ['video', 'video'],
  ['video_note', 'video'],
  ['audio', 'document'],
  ['document', 'document'],
  ['sticker', 'sticker'],
  ['location', 'location'],
  ['contact', 'contact'],
];

function getText({ text, caption, document, sticker, location, contact }: Message): string {
  return compact([
    text,
    document?.file_name,
    caption,
    sticker?.emoji,
    location && `${location.latitude}, ${location.longitude}`,
    contact && `${contact.first_name}, ${contact.phone_number}`,
  ]).join('\n');
}

export function convertMessage(message: Message, botId: number): ReceivedMessage {
  const { chat, from, message_id, date } = message;
  const [, contentKind = 'other'] = CONTENT_FIELDS.find(([field]) => field in message) ?? [];

  return {
    channel: 'telegram',
    // `message_id` is unique only within one chat of one bot.
    external_id: `${botId}:${chat.id}:${message_id}`,
    sender_address: String(chat.id),
    sender_name: compact([
      from?.first_name,
      from?.last_name,
      from?.username && `@${from.username}`,
    ]).join(' '),
    content_kind: contentKind,
    // The sizes are listed from the smallest.
    photo_file_id: message.photo?.at(-1)?.file_id,
    text: getText(message),
    sent_at: new Date(date * SECOND_MS).toISOString(),
  };
}

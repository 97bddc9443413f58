import { joinDetails } from '../common/joinDetails';
import { formatPhone } from '../common/phone';
import type { ContentKind, InboundMessage } from './conversationSchemas';

const MAX_PREVIEW_LENGTH = 200;

const ATTACHMENT_LABELS: Partial<Record<ContentKind, string>> = {
  photo: 'Фото',
  voice: 'Голосовое сообщение',
  video: 'Видео',
  document: 'Файл',
  sticker: 'Стикер',
  location: 'Место на карте',
  contact: 'Контакт',
};

/** Returns null for a plain text. */
export function getAttachmentLabel(kind: ContentKind): string | null {
  return kind === 'text' ? null : (ATTACHMENT_LABELS[kind] ?? 'Вложение');
}

export function formatMessagePreview({ content_kind, text }: InboundMessage): string {
  return joinDetails([
    getAttachmentLabel(content_kind),
    Array.from(text).slice(0, MAX_PREVIEW_LENGTH).join(''),
  ]);
}

/** Telegram, and WhatsApp for a user with a username, do not reveal the phone. */
export function getSenderPhone({ sender_address }: InboundMessage): string | null {
  return sender_address.startsWith('+') ? sender_address : null;
}

/** Names a sender who is not a client. */
export function formatSender(message: InboundMessage): string {
  const phone = getSenderPhone(message);
  return phone ? formatPhone(phone) : message.sender_name || 'Неизвестный отправитель';
}

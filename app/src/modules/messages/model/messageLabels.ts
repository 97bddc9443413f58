import type { MessageFailureReason, MessageLog } from '@domkrat/core/messages/schemas';
import { TEMPLATES } from '@domkrat/core/messages/templateDefinitions';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme/colors';

export const FAILURE_TEXTS: Record<MessageFailureReason, string> = {
  no_messenger: 'У клиента не выбран мессенджер.',
  no_phone: 'У клиента не записан телефон.',
  telegram_not_linked: 'Клиент ещё не подключил Telegram.',
  not_configured: 'Этот мессенджер не подключён к автосервису.',
  opted_out: 'Клиент отказался от рассылки.',
  outdated: 'Пока сообщение ждало отправки, оно устарело.',
  bot_blocked: 'Клиент остановил бота в Telegram.',
  undeliverable: 'WhatsApp не смог доставить сообщение на этот номер.',
  marketing_limit: 'WhatsApp ограничил рекламу для этого клиента.',
  message_rejected: 'Мессенджер не принял текст или шаблон сообщения.',
  invalid_credentials: 'Мессенджер не принимает ключ доступа автосервиса.',
  account_restricted: 'Мессенджер ограничил аккаунт автосервиса.',
  polling_conflict: 'Бот подключён ещё к одной программе.',
  rate_limited: 'Мессенджер временно ограничил отправку.',
  unreachable: 'Мессенджер не отвечает.',
  outcome_unknown:
    'Мессенджер не подтвердил отправку. Сообщение могло дойти, поэтому мы его не повторяем.',
  reply_window_closed: 'В WhatsApp можно отвечать 24 часа после сообщения клиента.',
  chat_restricted:
    'Чат подключён по ссылке сотрудника без доступа к контактам: отзывы из него не принимаем.',
};

export function getTemplateLabel(template: string): string {
  return getEnumEntry(TEMPLATES, template, null)?.label ?? 'Сообщение';
}

export function getFailureText(reason: string): string {
  return getEnumEntry(FAILURE_TEXTS, reason, 'Отправить не удалось.');
}

export function getStatusAppearance({
  status,
  delivery_status,
  failure_reason,
}: Pick<MessageLog, 'status' | 'delivery_status' | 'failure_reason'>): {
  label: string;
  tone: Tone;
} {
  if (status === 'queued') return { label: 'В очереди', tone: 'warning' };
  if (failure_reason === 'outdated') return { label: 'Отменено', tone: 'neutral' };
  if (failure_reason === 'outcome_unknown') return { label: 'Не подтверждено', tone: 'warning' };
  if (delivery_status === 'failed') return { label: 'Не доставлено', tone: 'error' };
  if (status === 'failed') return { label: 'Не отправлено', tone: 'error' };
  // A status from a newer server must not read as a delivery.
  if (status !== 'sent') return { label: 'Другой статус', tone: 'neutral' };
  if (delivery_status === 'read') return { label: 'Прочитано', tone: 'success' };
  return { label: delivery_status === 'delivered' ? 'Доставлено' : 'Отправлено', tone: 'success' };
}

import type { MessageFailureReason, MessageLog } from '@domkrat/core/messages/schemas';
import type { TemplateName } from '@domkrat/core/messages/templates';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme/colors';

export const TEMPLATE_LABELS: Record<TemplateName, string> = {
  car_ready: 'Автомобиль готов',
  instalment_reminder: 'Напоминание о платеже',
  booking_reminder: 'Напоминание о записи',
  review_request: 'Просьба об отзыве',
  order_link: 'Ссылка на заказ',
  winback: 'Давно не были',
};

export const FAILURE_TEXTS: Record<MessageFailureReason, string> = {
  no_messenger: 'У клиента не выбран мессенджер.',
  no_phone: 'У клиента не записан телефон.',
  telegram_not_linked: 'Клиент ещё не подключил Telegram.',
  not_configured: 'Этот мессенджер не подключён к автосервису.',
  opted_out: 'Клиент отказался от рассылки.',
  outdated: 'Пока сообщение ждало отправки, оно стало ненужным.',
  bot_blocked: 'Клиент остановил бота в Telegram.',
  undeliverable: 'WhatsApp не смог доставить сообщение на этот номер.',
  marketing_limit: 'WhatsApp ограничил рекламу для этого клиента.',
  message_rejected: 'Мессенджер не принял текст или шаблон сообщения.',
  invalid_credentials: 'Мессенджер не принимает ключ доступа автосервиса.',
  account_restricted: 'Мессенджер ограничил аккаунт автосервиса.',
  polling_conflict: 'Бот подключён ещё к одной программе.',
  rate_limited: 'Мессенджер временно ограничил отправку.',
  unreachable: 'Мессенджер не отвечает.',
  outcome_unknown: 'Отправка прервалась: неизвестно, дошло ли сообщение.',
};

export function getTemplateLabel(template: string): string {
  return getEnumEntry(TEMPLATE_LABELS, template, 'Сообщение');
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
  if (status === 'failed') return { label: 'Не отправлено', tone: 'error' };
  // A status from a newer server must not read as a delivery.
  if (status !== 'sent') return { label: 'Другой статус', tone: 'neutral' };
  if (delivery_status === 'read') return { label: 'Прочитано', tone: 'success' };
  return { label: delivery_status === 'delivered' ? 'Доставлено' : 'Отправлено', tone: 'success' };
}

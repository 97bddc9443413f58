import { formatDayAndMonth } from '@domkrat/core/common/dateFormat';
import type { MessageResponseCode } from '@domkrat/core/messages/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const messageCodeMessages: CodeMessages<MessageResponseCode> = {
  order_not_ready: 'Заказ уже не на этапе «Готов», поэтому сообщение не отправлено.',
  reminder_without_plan: 'Рассрочка уже закрыта: напоминать не о чем.',
  reminder_too_soon: ({ next_date }) =>
    `Клиенту уже напоминали. Следующее напоминание можно отправить ${formatDayAndMonth(String(next_date))}.`,
  reply_unavailable: 'В мессенджере ответить уже нельзя. Позвоните клиенту или отправьте SMS.',
  telegram_not_configured:
    'У автосервиса ещё нет бота в Telegram. Его подключит поддержка «Домкрата».',
};

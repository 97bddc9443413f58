import { formatPhone } from '@domkrat/core/common/phone';
import { isOptOutText } from '@domkrat/core/messages/sendingRules';
import { and, eq } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchAny, matchTenant } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { telegramChats } from '../../../database/schema/messages';
import { linkTelegramChat } from '../../messages/telegramLinks';
import { withdrawConsent } from '../withdrawConsent';

const START_COMMAND_PATTERN = /^\/start ([\w-]{1,64})$/;

export async function listChatClientIds(context: TenantContext, chatId: number): Promise<string[]> {
  const rows = await context.database
    .select({ id: telegramChats.id })
    .from(telegramChats)
    .where(and(matchTenant(context, telegramChats), eq(telegramChats.chat_id, chatId)));

  return rows.map((row) => row.id);
}

/** Applies a message from a private chat. Returns the text of the bot's reply. */
export async function applyChatMessage(
  context: TenantWriteContext,
  chatId: number,
  text: string,
): Promise<string> {
  const { name, phone } = context.organisation;

  const token = START_COMMAND_PATTERN.exec(text)?.[1];
  if (token && (await linkTelegramChat(context, token, chatId))) {
    return `Здравствуйте! Это ${name}. Здесь мы сообщим, когда автомобиль будет готов, и напомним о записи.`;
  }

  const clientIds = await listChatClientIds(context, chatId);
  if (clientIds.length === 0) {
    return 'Чтобы получать сообщения, попросите в автосервисе новую ссылку или QR-код.';
  }

  if (isOptOutText(text)) {
    await withdrawConsent(context, matchAny(clients.id, clientIds), context.now);
    return 'Рассылка отключена. Мы будем писать только о ваших заказах и записях.';
  }
  return `Уведомления подключены. Ответы здесь не читают: с вопросами звоните ${phone ? `по номеру ${formatPhone(phone)}` : 'в автосервис'}.`;
}

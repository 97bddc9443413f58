import { isOptOutText } from '@domkrat/core/messages/sendingRules';
import type { TenantWriteContext } from '../../../context';
import type { ReceivedMessage } from '../../../integrations/receivedMessage';
import { saveInboundMessage } from '../../messages/conversations/saveInboundMessage';
import { listSenderClients } from '../../messages/conversations/senders';
import { linkTelegramChat } from '../../messages/telegramLinks';
import { withdrawConsent } from '../withdrawConsent';

const START_COMMAND_PATTERN = /^\/start(?: ([\w-]{1,64}))?$/;
const UNLINKED_CHAT_REPLY =
  'Чтобы получать сообщения, попросите в автосервисе новую ссылку или QR-код.';

/** Applies a message from a private chat. Returns the bot's reply, or null when it has none. */
export async function applyChatMessage(
  context: TenantWriteContext,
  message: ReceivedMessage,
): Promise<string | null> {
  const [startCommand, token] = START_COMMAND_PATTERN.exec(message.text) ?? [];
  if (token && (await linkTelegramChat(context, token, Number(message.sender_address)))) {
    return `Здравствуйте! Это ${context.organisation.name}. Здесь мы сообщим, когда автомобиль будет готов, напомним о записи и ответим на вопросы.`;
  }

  const isLinked = (await listSenderClients(context, message)).length > 0;
  if (startCommand) {
    return isLinked
      ? 'Уведомления подключены. С вопросами пишите прямо сюда.'
      : UNLINKED_CHAT_REPLY;
  }

  if (!(await saveInboundMessage(context, message))) {
    return null;
  }
  if (!isLinked) {
    return UNLINKED_CHAT_REPLY;
  }
  if (isOptOutText(message.text)) {
    await withdrawConsent(context, message, message.sent_at);
    return 'Рассылка отключена. Мы будем писать только о ваших заказах и записях.';
  }
  return null;
}

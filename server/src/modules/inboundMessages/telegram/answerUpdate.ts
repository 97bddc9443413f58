import type { Api } from 'grammy';
import type { CallbackQuery, Update } from 'grammy/types';
import type { TenantContext } from '../../../context';
import {
  classifyTelegramError,
  createTelegramApi,
  type TelegramSettings,
} from '../../../integrations/telegram/telegramClient';

async function answerRating(
  api: Api,
  { id, from, message }: CallbackQuery,
  reply: string | null,
): Promise<void> {
  const requests: Promise<unknown>[] = [api.answerCallbackQuery(id)];

  if (reply !== null && message) {
    requests.push(
      api.editMessageReplyMarkup(message.chat.id, message.message_id),
      api.sendMessage(from.id, reply),
    );
  }
  await Promise.all(requests);
}

/** Sends `reply` without retries. A failure is only logged. */
export async function answerUpdate(
  { services, organisation }: TenantContext,
  settings: TelegramSettings,
  { message, callback_query }: Update,
  reply: string | null,
): Promise<void> {
  const api = createTelegramApi(settings);

  try {
    if (callback_query) {
      await answerRating(api, callback_query, reply);
    } else if (message && reply !== null) {
      await api.sendMessage(message.chat.id, reply);
    }
  } catch (error) {
    services.logger.info(
      { org_id: organisation.id, ...classifyTelegramError(error) },
      'Telegram reply failed',
    );
  }
}

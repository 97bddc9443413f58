import type { Api } from 'grammy';
import type { CallbackQuery, Update } from 'grammy/types';
import type { TenantContext } from '../../../context';
import { convertMessage } from '../../../integrations/telegram/convertMessage';
import {
  classifyTelegramError,
  createTelegramApi,
  type TelegramSettings,
} from '../../../integrations/telegram/telegramClient';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { applyChatMessage } from './applyChatMessage';
import { applyRating } from './applyRating';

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

/** Commits the effect of `update`, which is idempotent, and then replies without retries. */
export async function handleUpdate(
  { services, organisation }: TenantContext,
  settings: TelegramSettings,
  { message, callback_query }: Update,
): Promise<void> {
  const api = createTelegramApi(settings);

  function logReplyFailure(error: unknown): void {
    services.logger.info(
      { org_id: organisation.id, ...classifyTelegramError(error) },
      'Telegram reply failed',
    );
  }

  if (message?.chat.type === 'private') {
    const reply = await runTenantWrite(services, organisation.id, (context) =>
      applyChatMessage(context, convertMessage(message, settings.bot_id)),
    );
    if (reply !== null) {
      await api.sendMessage(message.chat.id, reply).catch(logReplyFailure);
    }
  }

  if (callback_query) {
    const reply = await runTenantWrite(services, organisation.id, (context) =>
      applyRating(context, callback_query),
    );
    await answerRating(api, callback_query, reply).catch(logReplyFailure);
  }
}

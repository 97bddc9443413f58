import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { MessageFailureReason } from '@domkrat/core/messages/schemas';
import { Api } from 'grammy';
import type { Update } from 'grammy/types';
import { z } from 'zod';
import { downloadPhoto } from '../downloadPhoto';
import {
  apiUrlSchema,
  SEND_TIMEOUT_MS,
  type MessageSender,
  type SendFailure,
} from '../messageSender';
import { postMessage } from '../postMessage';
import { buildRatingKeyboard } from './ratingButtons';

const LONG_POLL_TIMEOUT_MS = 25_000;

export const telegramSettingsSchema = z.object({
  api_url: apiUrlSchema.default('https://api.telegram.org'),
  bot_token: z.string().regex(/^\d+:[\w-]+$/),
  bot_id: z.number(),
  bot_username: z.string(),
});
export type TelegramSettings = z.output<typeof telegramSettingsSchema>;
export type TelegramCredentials = Pick<TelegramSettings, 'api_url' | 'bot_token'>;

/** grammY declares its signal with the type of a polyfill, and accepts the native one. */
type GrammySignal = Parameters<Api['getUpdates']>[1];

const REASONS_BY_ERROR_CODE: Partial<Record<number, MessageFailureReason>> = {
  400: 'message_rejected',
  401: 'invalid_credentials',
  403: 'bot_blocked',
  404: 'invalid_credentials',
  409: 'polling_conflict',
  429: 'rate_limited',
};

export function createTelegramApi(
  { api_url, bot_token }: TelegramCredentials,
  timeoutMs = SEND_TIMEOUT_MS,
): Api {
  return new Api(bot_token, { apiRoot: api_url, timeoutSeconds: timeoutMs / SECOND_MS });
}

const apiErrorSchema = z.object({
  error_code: z.number(),
  description: z.string(),
  parameters: z.object({ retry_after: z.number().optional() }).default({}),
});

function parseRefusal(apiError: unknown): SendFailure | undefined {
  const { data } = apiErrorSchema.safeParse(apiError);
  const reason = data && REASONS_BY_ERROR_CODE[data.error_code];
  if (!data || !reason) {
    return undefined;
  }

  const { error_code, description, parameters } = data;
  return {
    reason: description.includes('chat not found') ? 'bot_blocked' : reason,
    code: error_code,
    retryAfterMs: parameters.retry_after && parameters.retry_after * SECOND_MS,
  };
}

/** Log this result instead of `error`: a network error of grammY contains the bot token. */
export function classifyTelegramError(error: unknown): SendFailure {
  return parseRefusal(error) ?? { reason: 'unreachable' };
}

/**
 * Sends plain text without `parse_mode`, so names need no escaping. It does not use grammY, whose
 * single timeout does not tell a failed connection from a lost response.
 */
export function createTelegramSender({ api_url, bot_token }: TelegramSettings): MessageSender {
  return (chatId, { template, order_id, text }) =>
    postMessage({
      url: `${api_url}/bot${bot_token}/sendMessage`,
      body: {
        chat_id: Number(chatId),
        text,
        reply_markup:
          template === 'review_request' && order_id ? buildRatingKeyboard(order_id) : undefined,
        link_preview_options: { is_disabled: true },
      },
      parseRefusal,
    });
}

export async function downloadTelegramPhoto(
  settings: TelegramSettings,
  fileId: string,
): Promise<Buffer> {
  const { file_path = '' } = await createTelegramApi(settings)
    .getFile(fileId)
    .catch((error: unknown) => {
      throw new Error(`getFile failed with reason ${classifyTelegramError(error).reason}`);
    });

  return downloadPhoto(`${settings.api_url}/file/bot${settings.bot_token}/${file_path}`);
}

/** Long-polls for updates. Passing `offset` confirms every update below it. */
export function fetchTelegramUpdates(
  settings: TelegramSettings,
  offset: number | undefined,
  signal: AbortSignal,
): Promise<Update[]> {
  return createTelegramApi(settings, LONG_POLL_TIMEOUT_MS + SEND_TIMEOUT_MS).getUpdates(
    {
      offset,
      timeout: LONG_POLL_TIMEOUT_MS / SECOND_MS,
      allowed_updates: ['message', 'callback_query'],
    },
    signal as AbortSignal & GrammySignal,
  );
}

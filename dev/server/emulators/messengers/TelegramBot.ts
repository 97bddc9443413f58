import { randomInt, randomUUID } from 'node:crypto';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { Clock } from '@domkrat/server/services';
import type { Response } from 'express';
import { z } from 'zod';
import { MessengerAccount, type AttachmentKind } from './MessengerAccount';

const MAX_MESSAGES_PER_SECOND = 30;
/** A chat takes one message per second on average, in bursts of this size. */
const CHAT_BURST_SIZE = 3;
const RATE_LIMITED_MODE_RETRY_SECONDS = 30;

const buttonSchema = z.object({ text: z.string(), callback_data: z.string().min(1).max(64) });
const sendMessageSchema = z.object({
  chat_id: z.number(),
  text: z.string().min(1).max(4096),
  reply_markup: z.object({ inline_keyboard: z.array(z.array(buttonSchema)) }).optional(),
});
const getUpdatesSchema = z.object({
  offset: z.number().default(0),
  timeout: z.number().default(0),
});

function sendError(
  response: Response,
  error_code: number,
  description: string,
  parameters?: object,
): void {
  response.status(error_code).json({ ok: false, error_code, description, parameters });
}

/** One bot of the Telegram Bot API. */
export class TelegramBot {
  readonly id = randomInt(7_000_000_000, 8_000_000_000);
  readonly token = `${this.id}:${randomUUID()}`;
  readonly account: MessengerAccount;
  /** An update stays here until a `getUpdates` call passes a higher offset. */
  unconfirmedUpdates: { update_id: number }[] = [];
  pollConflictCount = 0;

  private readonly chatIds = new Set<number>();
  private lastUpdateId = 0;
  private lastMessageId = 0;
  private pendingPoll: Response | undefined;

  constructor(clock: Clock) {
    this.account = new MessengerAccount('telegram', clock);
  }

  receiveText(chatId: number, text: string): void {
    this.receiveMessage(chatId, { text });
  }

  receiveAttachment(chatId: number, kind: AttachmentKind, caption?: string): void {
    const file = { file_id: randomUUID(), file_unique_id: randomUUID() };
    const content =
      kind === 'photo'
        ? { photo: [{ ...file, width: 1280, height: 960 }] }
        : { voice: { ...file, duration: 7, mime_type: 'audio/ogg' } };

    this.receiveMessage(chatId, { ...content, caption });
  }

  pressButton(chatId: number, data: string): void {
    const message = this.buildMessage(chatId);
    this.addUpdate({ callback_query: { id: randomUUID(), from: { id: chatId }, message, data } });
  }

  handleRequest(method: string, body: unknown, response: Response): void {
    if (method === 'sendMessage') {
      this.account.sendRequestCount++;
    }

    if (this.account.mode === 'unreachable') {
      sendError(response, 503, 'Service Unavailable');
    } else if (['invalid_token', 'account_restricted'].includes(this.account.mode)) {
      sendError(response, 401, 'Unauthorized');
    } else if (method === 'getMe') {
      response.json({
        ok: true,
        result: { id: this.id, is_bot: true, username: 'autoservice_bot' },
      });
    } else if (method === 'getFile') {
      response.json({ ok: true, result: { file_path: 'photos/file_0.jpg' } });
    } else if (method === 'getUpdates') {
      this.startPoll(body, response);
    } else if (method === 'sendMessage') {
      this.sendMessage(body, response);
    } else if (method === 'answerCallbackQuery' || method === 'editMessageReplyMarkup') {
      response.json({ ok: true, result: true });
    } else {
      sendError(response, 404, 'Not Found');
    }
  }

  /** A user writes to the bot, which lets the bot write back. */
  private receiveMessage(chatId: number, content: object): void {
    const from = { id: chatId, is_bot: false, first_name: 'Игорь' };

    this.chatIds.add(chatId);
    this.addUpdate({ message: { ...this.buildMessage(chatId), from, ...content } });
  }

  private buildMessage(chatId: number): object {
    const date = Math.floor(this.account.clock.now().getTime() / SECOND_MS);
    return {
      message_id: ++this.lastMessageId,
      date,
      chat: { id: chatId, type: 'private' },
    };
  }

  private addUpdate(content: object): void {
    const update = { update_id: ++this.lastUpdateId, ...content };

    this.unconfirmedUpdates.push(update);
    if (this.account.mode === 'repeated_events') {
      this.unconfirmedUpdates.push(update);
    }
    this.finishPoll();
  }

  private startPoll(body: unknown, response: Response): void {
    const { offset, timeout } = getUpdatesSchema.parse(body);
    if (this.pendingPoll) {
      this.pollConflictCount++;
      sendError(this.pendingPoll, 409, 'Conflict: terminated by other getUpdates request');
    }

    this.pendingPoll = response;
    this.unconfirmedUpdates = this.unconfirmedUpdates.filter(
      ({ update_id }) => update_id >= offset,
    );

    const delayMs = this.unconfirmedUpdates.length > 0 ? 0 : timeout * SECOND_MS;
    const timer = setTimeout(() => this.finishPoll(), delayMs);
    response.once('close', () => {
      clearTimeout(timer);
      if (this.pendingPoll === response) {
        this.pendingPoll = undefined;
      }
    });
  }

  private finishPoll(): void {
    this.pendingPoll?.json({ ok: true, result: this.unconfirmedUpdates });
    this.pendingPoll = undefined;
  }

  /** Returns 0 when a message to `chatId` is within the limits. */
  private getRetryAfterSeconds(chatId: number): number {
    const { account } = this;
    if (account.mode === 'rate_limited') {
      return RATE_LIMITED_MODE_RETRY_SECONDS;
    }

    const isOverLimit =
      account.listRecentMessages(SECOND_MS).length >= MAX_MESSAGES_PER_SECOND ||
      account.listRecentMessages(CHAT_BURST_SIZE * SECOND_MS, String(chatId)).length >=
        CHAT_BURST_SIZE;
    return isOverLimit ? 1 : 0;
  }

  private sendMessage(body: unknown, response: Response): void {
    const { data } = sendMessageSchema.safeParse(body);
    if (!data) {
      return sendError(response, 400, 'Bad Request: invalid message');
    }
    if (!this.chatIds.has(data.chat_id)) {
      return sendError(response, 400, 'Bad Request: chat not found');
    }
    if (this.account.mode === 'recipient_unavailable') {
      return sendError(response, 403, 'Forbidden: bot was blocked by the user');
    }

    const retry_after = this.getRetryAfterSeconds(data.chat_id);
    if (retry_after > 0) {
      return sendError(response, 429, `Too Many Requests: retry after ${retry_after}`, {
        retry_after,
      });
    }

    const { chat_id, text, reply_markup } = data;
    this.account.acceptMessage(
      { to: String(chat_id), text, buttons: reply_markup?.inline_keyboard.flat() },
      response,
      {
        ok: true,
        result: { ...this.buildMessage(chat_id), text },
      },
    );
  }
}

import type { MessageChannel } from '@domkrat/core/messages/schemas';
import type { Clock } from '@domkrat/server/services';
import type { Response } from 'express';

/** `no_response` accepts a message and never answers the request. */
export const MESSENGER_MODES = [
  'working',
  'unreachable',
  'rate_limited',
  'invalid_token',
  'recipient_unavailable',
  'no_response',
] as const;
export type MessengerMode = (typeof MESSENGER_MODES)[number];

export interface AcceptedMessage {
  channel: MessageChannel;
  /** A phone without the plus sign, or a chat id. */
  to: string;
  text: string;
  at: string;
  /** WhatsApp's `biz_opaque_callback_data`. */
  callback_data?: string;
  /** Telegram's inline keyboard. */
  buttons?: { text: string; callback_data: string }[];
}

/** The state that one organisation's Telegram bot and WhatsApp number have in common. */
export class MessengerAccount {
  readonly messages: AcceptedMessage[] = [];
  mode: MessengerMode = 'working';
  /** Includes the refused requests. */
  sendRequestCount = 0;

  /** The parsed `at` of each message, since every request checks all of them against the limits. */
  private readonly acceptances: { message: AcceptedMessage; atMs: number }[] = [];

  constructor(
    private readonly channel: MessageChannel,
    readonly clock: Clock,
  ) {}

  listRecentMessages(periodMs: number, recipient?: string): AcceptedMessage[] {
    const nowMs = this.clock.now().getTime();

    return this.acceptances
      .filter(({ atMs }) => Math.abs(nowMs - atMs) < periodMs)
      .map(({ message }) => message)
      .filter(({ to }) => !recipient || to === recipient);
  }

  acceptMessage(
    content: Omit<AcceptedMessage, 'channel' | 'at'>,
    response: Response,
    responseBody: object,
  ): void {
    const now = this.clock.now();
    const message = { channel: this.channel, at: now.toISOString(), ...content };
    this.messages.push(message);
    this.acceptances.push({ message, atMs: now.getTime() });

    if (this.mode !== 'no_response') {
      response.json(responseBody);
    }
  }
}

import type { MessageChannel } from '@domkrat/core/messages/schemas';
import type { Clock } from '@domkrat/server/services';
import type { Response } from 'express';

/**
 * The modes from `no_response` to `truncated_response` accept a message and then fail its response.
 * `repeated_events` delivers each webhook and update twice.
 */
export const MESSENGER_MODES = [
  'working',
  'unreachable',
  'rate_limited',
  'invalid_token',
  'recipient_unavailable',
  'account_restricted',
  'no_response',
  'connection_dropped',
  'gateway_timeout',
  'truncated_response',
  'repeated_events',
] as const;
export type MessengerMode = (typeof MESSENGER_MODES)[number];

export const ATTACHMENT_KINDS = ['photo', 'voice'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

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

    if (this.mode === 'connection_dropped') {
      response.destroy();
    } else if (this.mode === 'gateway_timeout') {
      response.status(504).send('<h1>504 Gateway Time-out</h1>');
    } else if (this.mode === 'truncated_response') {
      response.type('json').send(JSON.stringify(responseBody).slice(0, 10));
    } else if (this.mode !== 'no_response') {
      response.json(responseBody);
    }
  }
}

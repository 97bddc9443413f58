import type { MessageFailureReason, MessageKind } from '@domkrat/core/messages/schemas';
import type { PlaceholderValues } from '@domkrat/core/messages/templates';
import { z } from 'zod';

/** Above the 10 s connect timeout of `fetch`, so that a blocked host fails as `unreachable`. */
export const SEND_TIMEOUT_MS = 15_000;

/** The reasons that fail every message until the organisation's account is repaired. */
export const ACCOUNT_FAILURE_REASONS: MessageFailureReason[] = [
  'invalid_credentials',
  'account_restricted',
];

export const apiUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

export interface OutgoingMessage {
  id: string;
  template: MessageKind;
  order_id: string | null;
  text: string;
  placeholder_values: PlaceholderValues;
}

/** Holds nothing from the messenger's error text, which can contain a token or a phone. */
export interface SendFailure {
  reason: MessageFailureReason;
  /** The messenger's error code. */
  code?: number;
  retryAfterMs?: number;
}

/** Resolves to null when the messenger accepted the message. It never rejects. */
export type MessageSender = (
  address: string,
  message: OutgoingMessage,
) => Promise<SendFailure | null>;

import { createHmac } from 'node:crypto';
import { z } from 'zod';
import type { ReceivedMessage } from '../receivedMessage';
import { contactSchema, convertMessage, messageSchema, timestampSchema } from './webhookMessage';

const statusSchema = z.object({
  status: z.string(),
  recipient_id: z.string().optional(),
  biz_opaque_callback_data: z.string().optional(),
  errors: z.array(z.object({ code: z.number() })).default([]),
});
export type WhatsAppStatus = z.output<typeof statusSchema>;

const preferenceSchema = z.object({
  wa_id: z.string().optional(),
  category: z.string(),
  value: z.string(),
  timestamp: timestampSchema,
});

const changeSchema = z.object({
  value: z.object({
    metadata: z.object({ phone_number_id: z.string() }).optional(),
    contacts: z.array(contactSchema).default([]),
    statuses: z.array(statusSchema).default([]),
    messages: z.array(messageSchema).default([]),
    user_preferences: z.array(preferenceSchema).default([]),
  }),
});

const payloadSchema = z.object({ entry: z.array(z.object({ changes: z.array(changeSchema) })) });

export interface WhatsAppEvents {
  statuses: WhatsAppStatus[];
  messages: ReceivedMessage[];
  /** Users who stopped marketing messages in WhatsApp's own settings. */
  optOuts: z.output<typeof preferenceSchema>[];
}

/** Returns the value of the `X-Hub-Signature-256` header for `rawBody`. */
export function calculateWebhookSignature(rawBody: Buffer, appSecret: string): string {
  return `sha256=${createHmac('sha256', appSecret).update(rawBody).digest('hex')}`;
}

/** Returns the events of `phoneNumberId`, or null when `rawBody` is not a webhook payload. */
export function parseWebhookEvents(rawBody: Buffer, phoneNumberId: string): WhatsAppEvents | null {
  try {
    const values = payloadSchema
      .parse(JSON.parse(rawBody.toString()))
      .entry.flatMap(({ changes }) => changes.map((change) => change.value))
      .filter((value) => value.metadata?.phone_number_id === phoneNumberId);

    return {
      statuses: values.flatMap((value) => value.statuses),
      messages: values.flatMap(({ messages, contacts }) =>
        messages
          .filter(({ type }) => type !== 'system')
          .map((message) => convertMessage(message, contacts)),
      ),
      optOuts: values
        .flatMap((value) => value.user_preferences)
        .filter(({ category, value }) => category === 'marketing_messages' && value === 'stop'),
    };
  } catch {
    return null;
  }
}

import { createHmac } from 'node:crypto';
import { z } from 'zod';

const statusSchema = z.object({
  status: z.string(),
  biz_opaque_callback_data: z.string().optional(),
  errors: z.array(z.object({ code: z.number() })).default([]),
});
export type WhatsAppStatus = z.output<typeof statusSchema>;

const replySchema = z.object({
  from: z.string().optional(),
  /** Unix seconds. */
  timestamp: z.coerce.number(),
  text: z.object({ body: z.string() }).optional(),
});
export type WhatsAppReply = z.output<typeof replySchema>;

const changeSchema = z.object({
  value: z.object({
    metadata: z.object({ phone_number_id: z.string() }).optional(),
    statuses: z.array(statusSchema).default([]),
    messages: z.array(replySchema).default([]),
  }),
});

const payloadSchema = z.object({ entry: z.array(z.object({ changes: z.array(changeSchema) })) });

export interface WhatsAppEvents {
  statuses: WhatsAppStatus[];
  replies: WhatsAppReply[];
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
      replies: values.flatMap((value) => value.messages),
    };
  } catch {
    return null;
  }
}

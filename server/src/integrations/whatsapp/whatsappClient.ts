import { listTemplateParameters } from '@domkrat/core/messages/templates';
import { z } from 'zod';
import { downloadPhoto } from '../downloadPhoto';
import {
  apiUrlSchema,
  SEND_TIMEOUT_MS,
  type MessageSender,
  type OutgoingMessage,
  type SendFailure,
} from '../messageSender';
import { postMessage } from '../postMessage';
import { classifyWhatsAppError } from './errorCodes';

export const whatsappSettingsSchema = z.object({
  /** Includes the Graph API version. */
  api_url: apiUrlSchema.default('https://graph.facebook.com/v26.0'),
  phone_number_id: z.string().regex(/^\d+$/),
  access_token: z.string().regex(/^[!-~]+$/),
  app_secret: z.string().min(1),
  verify_token: z.string(),
  /** The account's messaging limit: distinct recipients in 24 hours. */
  daily_recipient_limit: z.coerce.number().int().min(10).default(250),
});
export type WhatsAppSettings = z.output<typeof whatsappSettingsSchema>;

const errorResponseSchema = z.object({ error: z.object({ code: z.number() }) });
const mediaResponseSchema = z.object({ url: z.url() });

/** A parameter may not be empty or contain a newline, a tab or a run of spaces. */
function sanitizeParameter(value: string): string {
  return value.replace(/[ \t\r\n]+/g, ' ').trim() || '—';
}

function buildContent({ template, text, placeholder_values }: OutgoingMessage): object {
  if (template === 'reply') {
    return { type: 'text', text: { body: text, preview_url: false } };
  }

  const parameters = listTemplateParameters(template, placeholder_values).map((value) => ({
    type: 'text',
    text: sanitizeParameter(value),
  }));
  return {
    type: 'template',
    template: {
      name: template,
      language: { code: 'ru' },
      components: [{ type: 'body', parameters }],
    },
  };
}

function parseRefusal(responseBody: unknown): SendFailure | undefined {
  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  return error && { reason: classifyWhatsAppError(error.code), code: error.code };
}

export function createWhatsAppSender({
  api_url,
  phone_number_id,
  access_token,
}: WhatsAppSettings): MessageSender {
  return (phone, message) =>
    postMessage({
      url: `${api_url}/${phone_number_id}/messages`,
      headers: { Authorization: `Bearer ${access_token}` },
      body: {
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        to: phone.replace('+', ''),
        // Status webhooks return this value, even when the response to the request was lost.
        biz_opaque_callback_data: message.id,
        ...buildContent(message),
      },
      parseRefusal,
    });
}

/** The media id gives a URL that lasts five minutes and needs the same token. */
export async function downloadWhatsAppPhoto(
  { api_url, access_token }: WhatsAppSettings,
  mediaId: string,
): Promise<Buffer> {
  const headers = { Authorization: `Bearer ${access_token}` };
  const response = await fetch(`${api_url}/${encodeURIComponent(mediaId)}`, {
    headers,
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  });

  return downloadPhoto(mediaResponseSchema.parse(await response.json()).url, headers);
}

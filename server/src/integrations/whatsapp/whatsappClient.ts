import { listTemplateParameters } from '@domkrat/core/messages/templates';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import {
  apiUrlSchema,
  SEND_TIMEOUT_MS,
  type MessageSender,
  type OutgoingMessage,
} from '../messageSender';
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

/** A parameter may not be empty or contain a newline, a tab or a run of spaces. */
function sanitizeParameter(value: string): string {
  return value.replace(/[ \t\r\n]+/g, ' ').trim() || '—';
}

function buildRequestBody(
  phone: string,
  { id, template, placeholder_values }: OutgoingMessage,
): object {
  const parameters = listTemplateParameters(template, placeholder_values).map((value) => ({
    type: 'text',
    text: sanitizeParameter(value),
  }));

  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: phone.replace('+', ''),
    type: 'template',
    // Status webhooks return this value, even when the response to the request was lost.
    biz_opaque_callback_data: id,
    template: {
      name: template,
      language: { code: 'ru' },
      components: [{ type: 'body', parameters }],
    },
  };
}

export function createWhatsAppSender({
  api_url,
  phone_number_id,
  access_token,
}: WhatsAppSettings): MessageSender {
  return async (phone, message) => {
    try {
      const response = await fetch(`${api_url}/${phone_number_id}/messages`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${access_token}` },
        body: JSON.stringify(buildRequestBody(phone, message)),
        redirect: 'error',
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      if (response.ok) {
        // The status confirms acceptance, so a retry after a truncated body would be a duplicate.
        await response.arrayBuffer().catch(noop);
        return null;
      }

      const { code } = errorResponseSchema.parse(await response.json()).error;
      return { reason: classifyWhatsAppError(code), code };
    } catch {
      return { reason: 'unreachable' };
    }
  };
}

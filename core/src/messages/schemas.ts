import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import { MESSENGERS } from '../clients/schemas';
import { createTextSchema } from '../common/fieldSchemas';
import { PLACEHOLDER_TOKENS, TEMPLATE_NAMES, TEMPLATES } from './templateDefinitions';
import { hasPlaceholder, hasUnpairedBrace, listUnknownTokens } from './templates';

const MAX_TEMPLATE_LENGTH = 1000;

export const MESSAGE_CHANNELS = ['whatsapp', 'telegram'] as const;
export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

/** `manual` is a single message that an employee confirmed. It ignores the sending hours. */
export const MESSAGE_ORIGINS = ['manual', 'automatic', 'bulk'] as const;
export type MessageOrigin = (typeof MESSAGE_ORIGINS)[number];

/** `reply` is a text that an employee typed. */
export const MESSAGE_KINDS = [...TEMPLATE_NAMES, 'reply'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const MESSAGE_STATUSES = ['queued', 'sent', 'failed'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

/** The statuses of WhatsApp's webhooks, by ascending precedence. */
export const DELIVERY_STATUSES = ['sent', 'failed', 'delivered', 'read'] as const;

export const MESSAGE_FAILURE_REASONS = [
  'no_messenger',
  'no_phone',
  'telegram_not_linked',
  'not_configured',
  'opted_out',
  'outdated',
  'bot_blocked',
  'undeliverable',
  'marketing_limit',
  'message_rejected',
  'invalid_credentials',
  'account_restricted',
  'polling_conflict',
  'rate_limited',
  'unreachable',
  'outcome_unknown',
  'reply_window_closed',
  'chat_restricted',
] as const;
export type MessageFailureReason = (typeof MESSAGE_FAILURE_REASONS)[number];

/** Stands in a message's `text` for a link that the employee may not see. */
export const HIDDEN_LINK_TEXT = '[ссылка скрыта]';

export const messageLogSchema = z
  .object({
    id: z.string(),
    client_id: z.string(),
    order_id: z.string().nullable(),
    channel: z.enum(MESSENGERS),
    template: z.enum(MESSAGE_KINDS),
    /** The employee who typed a `reply`. */
    author_id: z.string().nullable(),
    origin: z.enum(MESSAGE_ORIGINS),
    status: z.enum(MESSAGE_STATUSES),
    delivery_status: z.enum(DELIVERY_STATUSES).nullable(),
    /** On a `queued` message, the reason of an attempt that will be retried. */
    failure_reason: z.enum(MESSAGE_FAILURE_REASONS).nullable(),
    text: z.string(),
    at: z.string(),
    sent_at: z.string().nullable(),
    revision: z.number(),
  })
  .meta({ id: 'MessageLog' });
export type MessageLog = z.output<typeof messageLogSchema>;

export const messageListQuerySchema = pageQuerySchema.extend({
  status: z.enum(MESSAGE_STATUSES).optional(),
});
export type MessageListQuery = z.output<typeof messageListQuerySchema>;

export const messageTemplateSchema = z
  .object({
    id: z.string(),
    template: z.enum(TEMPLATE_NAMES),
    text: z.string(),
    /** The switch of automatic sending. An employee can send the message either way. */
    is_enabled: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'MessageTemplate' });
export type MessageTemplate = z.output<typeof messageTemplateSchema>;

/** An omitted field keeps its value. */
export const templateFieldsSchema = z.object({
  template: z.enum(TEMPLATE_NAMES),
  text: createTextSchema(MAX_TEMPLATE_LENGTH).min(1, 'Введите текст сообщения').optional(),
  is_enabled: z.boolean().optional(),
});

export const saveTemplateSchema = templateFieldsSchema.superRefine(
  ({ template, text = '' }, context) => {
    const unknownTokens = listUnknownTokens(template, text);
    const { requiredPlaceholder } = TEMPLATES[template];

    if (unknownTokens.length > 0) {
      const message = `В этом сообщении нет подстановки ${unknownTokens.join(', ')}`;
      context.addIssue({ code: 'custom', path: ['text'], message });
    } else if (hasUnpairedBrace(text)) {
      const message = 'Проверьте фигурные скобки: у одной из них нет пары';
      context.addIssue({ code: 'custom', path: ['text'], message });
    } else if (text && requiredPlaceholder && !hasPlaceholder(text, requiredPlaceholder)) {
      const message = `Добавьте в текст ${PLACEHOLDER_TOKENS[requiredPlaceholder]}: без неё клиент не поймёт, что делать`;
      context.addIssue({ code: 'custom', path: ['text'], message });
    }
  },
);
export type SaveTemplateInput = z.output<typeof saveTemplateSchema>;

/** Exists for each client who has started the organisation's bot. `id` is the client's id. */
export const telegramChatSchema = z
  .object({
    id: z.string(),
    linked_at: z.string(),
    /** False when the link came from an employee without `clients.view_contacts`. */
    accepts_feedback: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'TelegramChat' });

export const telegramLinkSchema = z
  .object({ url: z.string(), expires_at: z.string() })
  .meta({ id: 'TelegramLink' });
export type TelegramLink = z.output<typeof telegramLinkSchema>;

import type { ModuleContract } from '../api/moduleContract';
import { inboundMessageSchema } from './conversationSchemas';
import { messageLogSchema, messageTemplateSchema, telegramChatSchema } from './schemas';

export const messageContract = {
  responseCodes: [
    'order_not_ready',
    'reminder_without_plan',
    'reminder_too_soon',
    'telegram_not_configured',
    'reply_unavailable',
  ],
  syncedTables: {
    inbound_messages: inboundMessageSchema,
    message_logs: messageLogSchema,
    message_templates: messageTemplateSchema,
    telegram_chats: telegramChatSchema,
  },
} as const satisfies ModuleContract;

export type MessageResponseCode = (typeof messageContract.responseCodes)[number];

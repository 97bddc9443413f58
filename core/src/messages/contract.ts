import { messageLogSchema, messageTemplateSchema, telegramChatSchema } from './schemas';

export type MessageResponseCode =
  'order_not_ready' | 'reminder_without_plan' | 'reminder_too_soon' | 'telegram_not_configured';

export const messageSyncedTables = {
  message_logs: messageLogSchema,
  message_templates: messageTemplateSchema,
  telegram_chats: telegramChatSchema,
};

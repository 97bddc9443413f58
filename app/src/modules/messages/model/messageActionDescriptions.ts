import { templateFieldsSchema } from '@domkrat/core/messages/schemas';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { getTemplateLabel } from './messageLabels';

export const messageActionDescriptions: ActionDescriptions = {
  'ready_message.requested': ['Сообщение клиенту о готовности'],
  'instalment_reminder.requested': ['Напоминание клиенту о платеже'],
  'message_template.updated': [
    'Изменён шаблон сообщения',
    (details) => {
      const { template, text, is_enabled } = templateFieldsSchema.safeParse(details).data ?? {};
      return [
        template !== undefined && getTemplateLabel(template),
        is_enabled !== undefined &&
          `Автоматическая отправка ${is_enabled ? 'включена' : 'выключена'}`,
        text ?? false,
      ];
    },
  ],
};

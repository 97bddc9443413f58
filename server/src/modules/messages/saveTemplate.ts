import { randomUUID } from 'node:crypto';
import type { SaveTemplateInput } from '@domkrat/core/messages/schemas';
import { getTemplateSettings } from '@domkrat/core/messages/templates';
import type { WriteContext } from '../../context';
import { messageTemplates } from '../../database/schema/messages';
import { listMessageTemplates } from './queries';

export async function saveTemplate(
  context: WriteContext,
  input: SaveTemplateInput,
): Promise<string> {
  const { template } = input;
  const rows = await listMessageTemplates(context);
  const id = rows.find((row) => row.template === template)?.id ?? randomUUID();
  const { text, is_enabled } = { ...getTemplateSettings(rows, template), ...input };

  await context.database
    .insert(messageTemplates)
    .values({ org_id: context.organisation.id, id, template, text, is_enabled })
    .onConflictDoUpdate({
      target: [messageTemplates.org_id, messageTemplates.id],
      set: { text, is_enabled },
    });

  context.auditEvents.push({ action: 'message_template.updated', entity_id: id, details: input });
  return id;
}

import { randomUUID } from 'node:crypto';
import { getDefaultMessenger, type CreateClientInput } from '@domkrat/core/clients/schemas';
import type { TenantWriteContext } from '../../context';
import { clients } from '../../database/schema/clients';
import { resolveEditTime } from '../../writes/mergePatch';
import { warnAboutDuplicatePhone } from './warnings';

export async function createClient(
  context: TenantWriteContext,
  { id = randomUUID(), edited_at, ...fields }: CreateClientInput,
): Promise<string> {
  if (fields.phone) {
    await warnAboutDuplicatePhone(context, id, fields.phone);
  }

  await context.database.insert(clients).values({
    ...fields,
    org_id: context.organisation.id,
    id,
    messenger: fields.messenger ?? getDefaultMessenger(fields.phone),
    created_at: resolveEditTime(context, edited_at),
  });

  return id;
}

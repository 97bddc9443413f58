import { randomUUID } from 'node:crypto';
import type { CreateDocInput } from '@domkrat/core/knowledge/schemas';
import { uniq } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { docs } from '../../database/schema/knowledge';
import { announceProcedure } from './announceProcedure';
import { assertAckAllowed } from './assertAckAllowed';
import { filterVideoIds } from './queries';

export async function createDoc(context: WriteContext, input: CreateDocInput): Promise<string> {
  const { id = randomUUID(), media = [], requires_ack = false } = input;
  const doc = { ...input, id, media: uniq(media), requires_ack, version: 1, required_version: 1 };
  assertAckAllowed(doc);

  await context.database.insert(docs).values({
    ...doc,
    org_id: context.organisation.id,
    video_ids: await filterVideoIds(context, doc.media),
    updated_by: context.employee.id,
    updated_at: context.now,
  });

  if (doc.kind === 'procedure') {
    await announceProcedure(context, doc);
  }
  return id;
}

import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { docs } from '../../database/schema/knowledge';
import { getPublishedDoc } from './queries';

export async function deleteDoc(context: WriteContext, id: string): Promise<string> {
  const { title } = await getPublishedDoc(context, id);

  await context.database
    .update(docs)
    .set({ deleted_at: context.now })
    .where(matchRow(context, docs, id));
  context.auditEvents.push({ action: 'doc.deleted', entity_id: id, details: { title } });
  return id;
}

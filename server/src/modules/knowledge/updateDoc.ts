import type { UpdateDocInput } from '@domkrat/core/knowledge/schemas';
import { uniq } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { docs } from '../../database/schema/knowledge';
import { ConflictError } from '../../errors';
import { announceProcedure } from './announceProcedure';
import { assertAckAllowed } from './assertAckAllowed';
import { filterVideoIds, getPublishedDoc } from './queries';

/** A long text cannot be merged, so an edit of an outdated `base_revision` is refused. */
export async function updateDoc(
  context: WriteContext,
  id: string,
  { changed_fields, base_revision, require_ack_again }: UpdateDocInput,
): Promise<string> {
  const before = await getPublishedDoc(context, id);
  const after = { ...before, ...changed_fields, version: before.version + 1 };

  assertAckAllowed(after);
  if (base_revision !== undefined && base_revision < before.revision) {
    throw new ConflictError(
      'doc_changed',
      `Doc ${id} has revision ${before.revision}, which is after base_revision ${base_revision}`,
    );
  }

  const isAckRequested = after.requires_ack && (require_ack_again || !before.requires_ack);
  const media = uniq(after.media);
  await context.database
    .update(docs)
    .set({
      ...changed_fields,
      media,
      video_ids: await filterVideoIds(context, media),
      version: after.version,
      required_version: isAckRequested ? after.version : before.required_version,
      updated_by: context.employee.id,
      updated_at: context.now,
    })
    .where(matchRow(context, docs, id));

  if (isAckRequested) {
    await announceProcedure(context, after);
  }
  return id;
}

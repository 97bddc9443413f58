import type { Acknowledgement, Doc } from '@domkrat/core/knowledge/schemas';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchRows, matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { acknowledgements, docs, type DocRow } from '../../database/schema/knowledge';
import { mediaFiles } from '../../database/schema/media';
import { NotFoundError } from '../../errors';

/** Also returns a deleted doc. */
export function getDocRow(context: TenantContext, id: string): Promise<DocRow> {
  return getRowById(context, docs, id);
}

export async function getPublishedDoc(context: TenantContext, id: string): Promise<Doc> {
  const doc = await getDocRow(context, id);

  if (doc.deleted_at) {
    throw new NotFoundError('Doc', id);
  }
  return doc;
}

export function listPublishedDocsByIds(context: TenantContext, ids: string[]): Promise<Doc[]> {
  return context.database
    .select()
    .from(docs)
    .where(and(matchRows(context, docs, ids), isNull(docs.deleted_at)));
}

/** Keeps the order of `mediaIds`. */
export async function filterVideoIds(
  context: TenantContext,
  mediaIds: string[],
): Promise<string[]> {
  const videos = await context.database
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(matchRows(context, mediaFiles, mediaIds), eq(mediaFiles.kind, 'video')));

  return mediaIds.filter((id) => videos.some((video) => video.id === id));
}

export function listOwnAcknowledgementsByIds(
  context: EmployeeContext,
  ids: string[],
): Promise<Acknowledgement[]> {
  return context.database
    .select()
    .from(acknowledgements)
    .where(
      and(
        matchRows(context, acknowledgements, ids),
        eq(acknowledgements.employee_id, context.employee.id),
      ),
    );
}

/** Returns, for each employee, the acknowledgement of the highest version. */
export async function listLatestAcknowledgements(
  context: TenantContext,
  docId: string,
): Promise<Acknowledgement[]> {
  const doc = await getDocRow(context, docId);

  return context.database
    .selectDistinctOn([acknowledgements.employee_id])
    .from(acknowledgements)
    .where(and(matchTenant(context, acknowledgements), eq(acknowledgements.doc_id, doc.id)))
    .orderBy(acknowledgements.employee_id, desc(acknowledgements.version));
}

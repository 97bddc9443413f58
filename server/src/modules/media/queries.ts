import type { TenantContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { mediaFiles, type MediaFileRow } from '../../database/schema/media';
import { NotFoundError } from '../../errors';

export async function findMediaFile(
  context: TenantContext,
  id: string,
): Promise<MediaFileRow | undefined> {
  const [file] = await context.database
    .select()
    .from(mediaFiles)
    .where(matchRow(context, mediaFiles, id));
  return file;
}

export async function getMediaFile(context: TenantContext, id: string): Promise<MediaFileRow> {
  const file = await findMediaFile(context, id);

  if (!file) {
    throw new NotFoundError('Media file', id);
  }
  return file;
}

// Photos are added and removed by id, so that the additions of two devices are merged.
import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import { union, without } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { items } from '../../database/schema/stock';
import { ValidationError } from '../../errors';
import { getItemRow } from './queries';

async function setPhotos(context: TenantWriteContext, id: string, photos: string[]): Promise<void> {
  await context.database
    .update(items)
    .set({ photos })
    .where(matchRow(context, items, id));
}

export async function addItemPhotos(
  context: TenantWriteContext,
  id: string,
  photoIds: string[],
): Promise<string> {
  const item = await getItemRow(context, id);
  const photos = union(item.photos, photoIds);

  if (photos.length > MAX_PHOTO_COUNT) {
    throw new ValidationError(
      'photo_limit_exceeded',
      `Item ${id} would have ${photos.length} photos; the limit is ${MAX_PHOTO_COUNT}`,
    );
  }

  await setPhotos(context, id, photos);
  return id;
}

export async function removeItemPhoto(
  context: TenantWriteContext,
  id: string,
  photoId: string,
): Promise<string> {
  const item = await getItemRow(context, id);

  await setPhotos(context, id, without(item.photos, photoId));
  return id;
}

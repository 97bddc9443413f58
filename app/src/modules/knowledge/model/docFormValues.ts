import { docFieldsSchema, type Doc, type DocKind } from '@domkrat/core/knowledge/schemas';
import { photoIdsSchema } from '@domkrat/core/media/schemas';
import { difference } from 'es-toolkit';
import { z } from 'zod';

export const docFormSchema = docFieldsSchema.omit({ media: true }).extend({
  photoIds: photoIdsSchema,
  videoIds: z.array(z.string()),
  require_ack_again: z.boolean(),
});
export type DocFormValues = z.output<typeof docFormSchema>;

export function listPhotoIds(doc: Doc): string[] {
  return difference(doc.media, doc.video_ids);
}

export function getDocFormValues(doc: Doc | undefined, kind: DocKind): DocFormValues {
  return {
    title: doc?.title ?? '',
    section: doc?.section ?? '',
    body: doc?.body ?? '',
    photoIds: doc ? listPhotoIds(doc) : [],
    videoIds: doc?.video_ids ?? [],
    requires_ack: doc?.requires_ack ?? kind === 'procedure',
    require_ack_again: false,
  };
}

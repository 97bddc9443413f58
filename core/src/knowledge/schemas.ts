import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import { createTextSchema, idSchema, nameSchema } from '../common/fieldSchemas';
import { MAX_PHOTO_COUNT } from '../media/schemas';

export const DOC_KINDS = ['procedure', 'article'] as const;
export type DocKind = (typeof DOC_KINDS)[number];

export const MAX_VIDEO_COUNT = 10;
const MAX_MEDIA_COUNT = MAX_PHOTO_COUNT + MAX_VIDEO_COUNT;
const MAX_SECTION_LENGTH = 60;
const MAX_BODY_LENGTH = 30_000;

export const docSchema = z
  .object({
    id: z.string(),
    kind: z.enum(DOC_KINDS),
    section: z.string(),
    title: z.string(),
    /** Markdown. */
    body: z.string(),
    /** The ids of photos and videos. */
    media: z.array(z.string()),
    /** The elements of `media` that are videos. */
    video_ids: z.array(z.string()),
    requires_ack: z.boolean(),
    /** Starts at 1 and increases with each edit. */
    version: z.number(),
    /** An acknowledgement of an earlier version does not count. */
    required_version: z.number(),
    updated_by: z.string(),
    updated_at: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Doc' });
export type Doc = z.output<typeof docSchema>;

export const docFieldsSchema = z.strictObject({
  section: createTextSchema(MAX_SECTION_LENGTH),
  title: nameSchema,
  body: createTextSchema(MAX_BODY_LENGTH).min(1, 'Напишите текст'),
  /** A video must be uploaded first. A photo can still be in a phone's upload queue. */
  media: z.array(idSchema).max(MAX_MEDIA_COUNT, `Не больше ${MAX_MEDIA_COUNT} файлов`),
  requires_ack: z.boolean(),
});

export const createDocSchema = docFieldsSchema
  .partial({ section: true, media: true, requires_ack: true })
  .extend({ id: idSchema.optional(), kind: z.enum(DOC_KINDS) });
export type CreateDocInput = z.output<typeof createDocSchema>;

export const updateDocSchema = z.object({
  ...patchShape,
  changed_fields: docFieldsSchema.partial(),
  /** Makes every employee acknowledge the new version. */
  require_ack_again: z.boolean().default(false),
});
export type UpdateDocInput = z.output<typeof updateDocSchema>;

export const acknowledgementSchema = z
  .object({
    id: z.string(),
    doc_id: z.string(),
    employee_id: z.string(),
    version: z.number(),
    at: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Acknowledgement' });
export type Acknowledgement = z.output<typeof acknowledgementSchema>;

export const acknowledgeDocSchema = z.object({
  ...editTimeShape,
  id: idSchema.optional(),
  /** The version that the employee read. */
  version: z.int().min(1),
});
export type AcknowledgeDocInput = z.output<typeof acknowledgeDocSchema>;

import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import { createTextSchema, idSchema } from '../common/fieldSchemas';
import { getCheckKey } from './identifiers';

export const MAX_TEMPLATE_CHECK_COUNT = 100;

const titleSchema = createTextSchema(80).min(1, 'Заполните поле');

export const templateCheckSchema = z.object({
  name: titleSchema,
  /** Empty for a check without a measurement. */
  measurement_unit: createTextSchema(10).default(''),
  /** The service that a finding recommends. */
  service_id: idSchema.nullable().default(null),
});
export type TemplateCheck = z.output<typeof templateCheckSchema>;

const templateSectionSchema = z.object({
  name: titleSchema,
  checks: z.array(templateCheckSchema).min(1, 'Добавьте хотя бы один пункт'),
});
export type TemplateSection = z.output<typeof templateSectionSchema>;

export const templateSectionsSchema = z
  .array(templateSectionSchema)
  .min(1, 'Добавьте хотя бы один раздел')
  .superRefine((sections, context) => {
    const keys = sections.flatMap((section) => section.checks.map(getCheckKey));

    if (keys.length > MAX_TEMPLATE_CHECK_COUNT) {
      context.addIssue({
        code: 'custom',
        message: `Не больше ${MAX_TEMPLATE_CHECK_COUNT} пунктов`,
      });
    } else if (new Set(keys).size < keys.length) {
      context.addIssue({ code: 'custom', message: 'Названия пунктов не должны повторяться' });
    }
  });

export const templateFieldsSchema = z.object({
  name: titleSchema,
  sections: templateSectionsSchema,
});
export type TemplateFields = z.output<typeof templateFieldsSchema>;

export const inspectionTemplateSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    sections: z.array(templateSectionSchema),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'InspectionTemplate' });
export type InspectionTemplate = z.output<typeof inspectionTemplateSchema>;

export const createTemplateSchema = templateFieldsSchema.extend({
  id: idSchema.optional(),
  ...editTimeShape,
});
export type CreateTemplateInput = z.output<typeof createTemplateSchema>;

export const updateTemplateSchema = z.object({
  changed_fields: templateFieldsSchema.extend({ archived: z.boolean() }).partial().strict(),
  ...patchShape,
});
export type UpdateTemplateInput = z.output<typeof updateTemplateSchema>;

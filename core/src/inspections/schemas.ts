import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import { createTextSchema, idSchema, signedQtySchema } from '../common/fieldSchemas';
import { photoIdsSchema } from '../media/schemas';
import { offerSchema } from '../recommendations/schemas';
import { MAX_TEMPLATE_CHECK_COUNT, templateSectionsSchema } from './templateSchemas';

export const CHECK_STATUSES = ['unchecked', 'passed', 'warning', 'critical'] as const;
export type CheckStatus = (typeof CHECK_STATUSES)[number];

/** Two phones can start one inspection from different versions of its template. */
export const MAX_CHECK_COUNT = 2 * MAX_TEMPLATE_CHECK_COUNT;

const inspectionCheckSchema = z.object({
  id: z.string(),
  section_name: z.string(),
  name: z.string(),
  measurement_unit: z.string(),
  service_id: z.string().nullable(),
  status: z.enum(CHECK_STATUSES),
  measurement: z.number().nullable(),
  /** The client reads it. */
  comment: z.string(),
  photos: z.array(z.string()),
});
export type InspectionCheck = z.output<typeof inspectionCheckSchema>;

export const inspectionSummarySchema = z
  .object({
    id: z.string(),
    order_id: z.string(),
    template_id: z.string(),
    name: z.string(),
    /** A removed inspection keeps its results, and starting it again restores them. */
    is_removed: z.boolean(),
    created_by: z.string(),
    created_at: z.string(),
    checks: z.array(inspectionCheckSchema.pick({ status: true })),
  })
  .meta({ id: 'InspectionSummary' });
export type InspectionSummary = z.output<typeof inspectionSummarySchema>;

export const inspectionSchema = inspectionSummarySchema
  .extend({ checks: z.array(inspectionCheckSchema), revision: z.number() })
  .meta({ id: 'Inspection' });
export type Inspection = z.output<typeof inspectionSchema>;

const checkValueSchema = inspectionCheckSchema.pick({
  name: true,
  status: true,
  measurement: true,
  measurement_unit: true,
});
const visitSchema = z.object({ order_id: z.string(), inspected_at: z.string() });
export type CheckResult = z.output<typeof checkValueSchema> & z.output<typeof visitSchema>;

const visitResultsSchema = visitSchema.extend({ results: z.array(checkValueSchema) });
export type VisitResults = z.output<typeof visitResultsSchema>;

/** The latest results of one vehicle, newest first. `id` is the vehicle's id. */
export const checkHistorySchema = z
  .object({ id: z.string(), visits: z.array(visitResultsSchema), revision: z.number() })
  .meta({ id: 'CheckHistory' });

export const startInspectionSchema = z.object({
  order_id: idSchema,
  template_id: idSchema,
  /** The version of the template that the phone showed. The default is the current one. */
  sections: templateSectionsSchema.optional(),
  ...editTimeShape,
});
export type StartInspectionInput = z.output<typeof startInspectionSchema>;

export const checkFieldsSchema = z.object({
  status: z.enum(CHECK_STATUSES),
  measurement: z.number('Введите число').pipe(signedQtySchema).nullable(),
  comment: createTextSchema(500),
});
export type CheckFields = z.output<typeof checkFieldsSchema>;

export const updateCheckSchema = z.object({
  changed_fields: checkFieldsSchema.partial().strict(),
  ...patchShape,
});
export type UpdateCheckInput = z.output<typeof updateCheckSchema>;

export const checkSelectionSchema = z.object({
  check_ids: z.array(idSchema).min(1).max(MAX_CHECK_COUNT),
  ...editTimeShape,
});

export const addCheckPhotosSchema = z.object({ photo_ids: photoIdsSchema, ...editTimeShape });

export const recommendFindingSchema = z.object({
  /** The default is the check's service at its current price. */
  offer: offerSchema.optional(),
  ...editTimeShape,
});
export type RecommendFindingInput = z.output<typeof recommendFindingSchema>;

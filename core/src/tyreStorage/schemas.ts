import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import { createTextSchema, idSchema, localDateSchema } from '../common/fieldSchemas';
import { MAX_PHOTO_COUNT } from '../media/schemas';

export const TYRE_SEASONS = ['summer', 'winter', 'all_season'] as const;
export type TyreSeason = (typeof TYRE_SEASONS)[number];

/** A `cancelled` set was recorded by mistake. */
export const TYRE_SET_STATUSES = ['stored', 'released', 'cancelled'] as const;
export type TyreSetStatus = (typeof TYRE_SET_STATUSES)[number];

export const MAX_TYRE_COUNT = 6;

export const tyreSetSchema = z
  .object({
    id: z.string(),
    /** Null on a phone until the server has the set. */
    number: z.number().nullable(),
    /** The order that took the set in. */
    order_id: z.string(),
    client_id: z.string(),
    vehicle_id: z.string().nullable(),
    status: z.enum(TYRE_SET_STATUSES),
    season: z.enum(TYRE_SEASONS),
    size: z.string(),
    brand: z.string(),
    tyre_count: z.number(),
    has_rims: z.boolean(),
    /** Millimetres for each tyre; null where it was not measured. */
    tread_depths: z.array(z.number().nullable()),
    photos: z.array(z.string()),
    location: z.string(),
    end_date: z.string(),
    notes: z.string(),
    accepted_by: z.string(),
    accepted_at: z.string(),
    /** The time of the release or the cancellation. */
    closed_at: z.string().nullable(),
    revision: z.number(),
  })
  .meta({ id: 'TyreSet' });
export type TyreSet = z.output<typeof tyreSetSchema>;

const treadDepthSchema = z.number('От 0 до 30').min(0, 'От 0 до 30').max(30, 'От 0 до 30');

export const tyreSetFieldsSchema = z.object({
  season: z.enum(TYRE_SEASONS, 'Выберите сезон'),
  size: createTextSchema(40).min(1, 'Укажите размер, например 205/55 R16'),
  brand: createTextSchema(80),
  tyre_count: z.int().min(1).max(MAX_TYRE_COUNT),
  has_rims: z.boolean(),
  tread_depths: z.array(treadDepthSchema.nullable()).max(MAX_TYRE_COUNT),
  photos: z.array(idSchema).max(MAX_PHOTO_COUNT),
  location: createTextSchema(40),
  end_date: localDateSchema,
  notes: createTextSchema(1000),
});
export type TyreSetFields = z.output<typeof tyreSetFieldsSchema>;

export const createTyreSetSchema = tyreSetFieldsSchema
  .partial({
    brand: true,
    has_rims: true,
    tread_depths: true,
    photos: true,
    location: true,
    notes: true,
  })
  .extend({ id: idSchema.optional(), order_id: idSchema, ...editTimeShape });
export type CreateTyreSetInput = z.output<typeof createTyreSetSchema>;

export const updateTyreSetSchema = z.object({
  changed_fields: tyreSetFieldsSchema
    .extend({ status: z.enum(TYRE_SET_STATUSES) })
    .partial()
    .strict(),
  ...patchShape,
});
export type UpdateTyreSetInput = z.output<typeof updateTyreSetSchema>;

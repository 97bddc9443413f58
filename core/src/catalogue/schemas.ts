import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import {
  amountSchema,
  idSchema,
  nameSchema,
  positiveQtySchema,
  qtySchema,
  unitSchema,
} from '../common/fieldSchemas';
import { UNITS } from '../common/quantity';

const MAX_PACKAGE_LINE_COUNT = 50;

const earlierPriceSchema = z.object({ price: z.number(), replaced_at: z.string() });
export type EarlierPrice = z.output<typeof earlierPriceSchema>;

export const serviceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    unit: z.enum(UNITS),
    /** The price of one unit. */
    price: z.number(),
    /** Newest first. */
    earlier_prices: z.array(earlierPriceSchema),
    labour_hours: z.number(),
    /** The service is due again at the earlier of the two intervals. */
    interval_months: z.number().nullable(),
    interval_km: z.number().nullable(),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'Service' });
export type Service = z.output<typeof serviceSchema>;

export const serviceFieldsSchema = z.object({
  name: nameSchema,
  price: amountSchema,
  unit: unitSchema,
  labour_hours: qtySchema.max(999, 'Не больше 999 часов'),
  interval_months: z
    .int('Введите целое число')
    .min(1, 'От 1 до 240')
    .max(240, 'От 1 до 240')
    .nullable()
    .optional(),
  interval_km: z
    .int('Введите целое число')
    .min(100, 'От 100 до 500 000')
    .max(500_000, 'От 100 до 500 000')
    .nullable()
    .optional(),
});
export type ServiceFields = z.output<typeof serviceFieldsSchema>;

export const createServiceSchema = serviceFieldsSchema
  .partial({ unit: true, labour_hours: true })
  .extend({ id: idSchema.optional(), ...editTimeShape });
export type CreateServiceInput = z.output<typeof createServiceSchema>;

export const updateServiceSchema = z.object({
  changed_fields: serviceFieldsSchema.extend({ archived: z.boolean() }).partial().strict(),
  ...patchShape,
});
export type UpdateServiceInput = z.output<typeof updateServiceSchema>;

const packageLineSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('service'),
    service_id: idSchema,
    item_id: z.null(),
    qty: positiveQtySchema,
  }),
  z.object({
    kind: z.literal('goods'),
    service_id: z.null(),
    item_id: idSchema,
    qty: positiveQtySchema,
  }),
]);
export type PackageLine = z.output<typeof packageLineSchema>;

/** A package stores no prices: each line takes the current price of its service or item. */
export const servicePackageSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lines: z.array(packageLineSchema),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'ServicePackage' });
export type ServicePackage = z.output<typeof servicePackageSchema>;

export const packageFieldsSchema = z.object({
  name: nameSchema,
  lines: z
    .array(packageLineSchema)
    .min(1, 'Добавьте хотя бы одну работу или запчасть')
    .max(MAX_PACKAGE_LINE_COUNT, `Не больше ${MAX_PACKAGE_LINE_COUNT} позиций`),
});
export type PackageFields = z.output<typeof packageFieldsSchema>;

export const createPackageSchema = packageFieldsSchema.extend({
  id: idSchema.optional(),
  ...editTimeShape,
});
export type CreatePackageInput = z.output<typeof createPackageSchema>;

export const updatePackageSchema = z.object({
  changed_fields: packageFieldsSchema.extend({ archived: z.boolean() }).partial().strict(),
  ...patchShape,
});
export type UpdatePackageInput = z.output<typeof updatePackageSchema>;

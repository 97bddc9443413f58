import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  phoneSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { compactPlate, PLATE_FORMATS } from './plates';

export const MESSENGERS = ['whatsapp', 'telegram', 'none'] as const;
export type Messenger = (typeof MESSENGERS)[number];

export function getDefaultMessenger(phone: string | null | undefined): Messenger {
  return phone ? 'whatsapp' : 'none';
}

export const clientSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    messenger: z.enum(MESSENGERS),
    address: z.string(),
    notes: z.string(),
    loyalty_points: z.number(),
    last_visit_at: z.string().nullable(),
    marketing_consent_at: z.string().nullable(),
    archived: z.boolean(),
    created_at: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Client' });
export type Client = z.output<typeof clientSchema>;

export const clientFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  messenger: z.enum(MESSENGERS),
  address: shortTextSchema,
  notes: notesSchema,
  marketing_consent_at: instantSchema.nullable(),
});
export type ClientFields = z.output<typeof clientFieldsSchema>;

export const createClientSchema = clientFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), name: nameSchema, ...editTimeShape });
export type CreateClientInput = z.output<typeof createClientSchema>;

export const updateClientSchema = z.object({
  changed_fields: clientFieldsSchema.extend({ archived: z.boolean() }).partial().strict(),
  ...patchShape,
});
export type UpdateClientInput = z.output<typeof updateClientSchema>;

export const vehicleSchema = z
  .object({
    id: z.string(),
    client_id: z.string(),
    plate: z.string(),
    plate_format: z.enum(PLATE_FORMATS),
    make: z.string(),
    model: z.string(),
    year: z.number().nullable(),
    vin: z.string(),
    mileage: z.number().nullable(),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'Vehicle' });
export type Vehicle = z.output<typeof vehicleSchema>;

export const plateSchema = shortTextSchema
  .transform(compactPlate)
  .pipe(
    z.string().min(2, 'В госномере от 2 до 12 знаков').max(12, 'В госномере от 2 до 12 знаков'),
  );

export const mileageSchema = z
  .int('Введите пробег в целых километрах')
  .min(0, 'Пробег не может быть отрицательным')
  .max(9_999_999, 'Не больше 9 999 999 км');

export const vehicleFieldsSchema = z.object({
  plate: plateSchema,
  /** `foreign` disables format detection. */
  plate_format: z.enum(PLATE_FORMATS),
  make: shortTextSchema,
  model: shortTextSchema,
  year: z
    .int('Введите год, например 2019')
    .min(1900, 'Проверьте год')
    .max(2100, 'Проверьте год')
    .nullable(),
  vin: createTextSchema(30).toUpperCase(),
  mileage: mileageSchema.nullable(),
});
export type VehicleFields = z.output<typeof vehicleFieldsSchema>;

export const createVehicleSchema = vehicleFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), client_id: idSchema, plate: plateSchema, ...editTimeShape });
export type CreateVehicleInput = z.output<typeof createVehicleSchema>;

export const updateVehicleSchema = z.object({
  changed_fields: vehicleFieldsSchema
    .extend({ client_id: idSchema, archived: z.boolean() })
    .partial()
    .strict(),
  ...patchShape,
});
export type UpdateVehicleInput = z.output<typeof updateVehicleSchema>;

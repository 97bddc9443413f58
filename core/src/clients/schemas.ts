import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  percentSchema,
  phoneSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { kppSchema, taxIdSchema } from '../organisations/settingsSchemas';
import { compactPlate, normalizePlate, PLATE_FORMATS } from './plates';

/** A sole trader is a `company`. */
export const CLIENT_KINDS = ['person', 'company'] as const;
export type ClientKind = (typeof CLIENT_KINDS)[number];

export const MAX_EXTRA_PHONE_COUNT = 20;

export const MESSENGERS = ['whatsapp', 'telegram', 'none'] as const;
export type Messenger = (typeof MESSENGERS)[number];

export function getDefaultMessenger(phone: string | null | undefined): Messenger {
  return phone ? 'whatsapp' : 'none';
}

export const clientSchema = z
  .object({
    id: z.string(),
    kind: z.enum(CLIENT_KINDS),
    name: z.string(),
    /** Messages go to this phone. Null without `clients.view_contacts`. */
    phone: z.string().nullable(),
    /** The last four digits of `phone`, which every employee sees. */
    phone_suffix: z.string().nullable(),
    /** Empty without `clients.view_contacts`. */
    extra_phones: z.array(z.string()),
    messenger: z.enum(MESSENGERS),
    /** A company's legal address. Empty without `clients.view_contacts`. */
    address: z.string(),
    tax_id: z.string(),
    kpp: z.string(),
    /** Null when the client pays at the handover. */
    payment_term_days: z.number().nullable(),
    service_discount_pct: z.number(),
    goods_discount_pct: z.number(),
    notes: z.string(),
    loyalty_points: z.number(),
    /** Transferred money that no order has used. */
    advance_balance: z.number(),
    last_visit_at: z.string().nullable(),
    marketing_consent_at: z.string().nullable(),
    archived: z.boolean(),
    /** The ids of the deleted duplicates that were merged into this client. */
    merged_ids: z.array(z.string()),
    created_at: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Client' });
export type Client = z.output<typeof clientSchema>;

export const clientFieldsSchema = z.object({
  kind: z.enum(CLIENT_KINDS),
  name: nameSchema,
  phone: phoneSchema.nullable(),
  extra_phones: z
    .array(phoneSchema)
    .max(MAX_EXTRA_PHONE_COUNT, `Не больше ${MAX_EXTRA_PHONE_COUNT} дополнительных телефонов`),
  messenger: z.enum(MESSENGERS),
  address: shortTextSchema,
  tax_id: taxIdSchema,
  kpp: kppSchema,
  payment_term_days: z
    .int('Введите целое число дней')
    .min(1, 'Отсрочка от 1 до 365 дней')
    .max(365, 'Отсрочка от 1 до 365 дней')
    .nullable(),
  service_discount_pct: percentSchema,
  goods_discount_pct: percentSchema,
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
    /** The ids of the deleted duplicates that were merged into this vehicle. */
    merged_ids: z.array(z.string()),
    revision: z.number(),
  })
  .meta({ id: 'Vehicle' });
export type Vehicle = z.output<typeof vehicleSchema>;

function hasValidPlateLength(plate: string): boolean {
  return normalizePlate(plate).plate_format === 'ru' || (plate.length >= 2 && plate.length <= 12);
}

/** An empty string stands for no plate. */
export const plateSchema = shortTextSchema
  .transform(compactPlate)
  .pipe(z.string().refine(hasValidPlateLength, 'В госномере от 2 до 12 знаков'));

export function hasVehicleIdentity({
  plate,
  vin,
  make,
}: Partial<Pick<Vehicle, 'plate' | 'vin' | 'make'>>): boolean {
  return [plate, vin, make].some(Boolean);
}

export const MISSING_IDENTITY_ISSUE = { path: ['plate'], error: 'Укажите госномер, марку или VIN' };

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
  .extend({ id: idSchema.optional(), client_id: idSchema, ...editTimeShape })
  .refine(hasVehicleIdentity, MISSING_IDENTITY_ISSUE);
export type CreateVehicleInput = z.output<typeof createVehicleSchema>;

export const updateVehicleSchema = z.object({
  changed_fields: vehicleFieldsSchema
    .extend({ client_id: idSchema, archived: z.boolean() })
    .partial()
    .strict(),
  ...patchShape,
});
export type UpdateVehicleInput = z.output<typeof updateVehicleSchema>;

export const mergeClientsSchema = z.object({ source_client_id: idSchema });
export const mergeVehiclesSchema = z.object({ source_vehicle_id: idSchema });

export const mergePreviewSchema = z
  .object({
    /** The number of rows that a merge moves from this record, by table name. */
    row_counts: z.record(z.string(), z.number()),
  })
  .meta({ id: 'MergePreview' });
export type MergePreview = z.output<typeof mergePreviewSchema>;

/** The number of clients whose contacts an employee without `clients.view_contacts` gets in a day. */
export const DAILY_CONTACT_LIMIT = 20;

export const requestContactsSchema = z.object({ purpose: z.enum(['call', 'document']) });
export type ContactPurpose = z.output<typeof requestContactsSchema>['purpose'];

export const clientContactsSchema = clientSchema
  .pick({ phone: true, extra_phones: true, address: true })
  .meta({ id: 'ClientContacts' });
export type ClientContacts = z.output<typeof clientContactsSchema>;

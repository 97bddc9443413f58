import { z } from 'zod';
import { clientSchema, vehicleSchema } from '../clients/schemas';
import { dueServiceSchema } from '../dueServices/schemas';
import { ROLES } from '../employees/permissions';
import { organisationSchema } from '../organisations/schemas';
import { damageMarkSchema } from './damageMarks';

const signerSchema = z.object({ name: z.string(), role: z.enum(ROLES) });
export type Signer = z.output<typeof signerSchema>;

/** The printed values of the order itself that can still change after its handover. */
const printedTermsSchema = z.object({
  complaint: z.string(),
  visible_damage: z.string(),
  damage_marks: z.array(damageMarkSchema),
  mileage: z.number().nullable(),
  promised_at: z.string().nullable(),
  photo_count: z.number(),
  paid: z.number(),
  returned_amount: z.number(),
  amount_due: z.number(),
  instalments: z.array(z.object({ amount: z.number(), due_date: z.string() })),
  /** By the id of a service line. */
  mechanic_names: z.record(z.string(), z.string()),
  advisor: signerSchema.nullable(),
  signer: signerSchema.nullable(),
});
export type PrintedTerms = z.output<typeof printedTermsSchema>;

/**
 * The values that the documents of a closed order print. Parsing whole rows with it drops their
 * other fields. The client's phone and address are omitted without `clients.view_contacts`.
 */
export const handoverSnapshotSchema = z
  .object({
    organisation: organisationSchema.pick({
      name: true,
      legal_name: true,
      tax_id: true,
      registration_number: true,
      address: true,
      phone: true,
      time_zone: true,
      vat_rate: true,
      warranty_text: true,
    }),
    client: clientSchema
      .pick({ kind: true, tax_id: true, kpp: true, phone: true, address: true })
      .partial()
      .extend({ name: z.string() })
      .nullable(),
    vehicle: vehicleSchema
      .pick({ plate: true, plate_format: true, make: true, model: true, year: true, vin: true })
      .nullable(),
    /** The employee who signs the completion act. */
    handed_over_by: z.string(),
    /** Omitted for an order that release 1.0.0 closed. */
    terms: printedTermsSchema.optional(),
    due_services: z.array(dueServiceSchema).optional(),
  })
  .meta({ id: 'HandoverSnapshot' });
export type HandoverSnapshot = z.output<typeof handoverSnapshotSchema>;

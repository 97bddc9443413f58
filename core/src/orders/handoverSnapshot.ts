import { z } from 'zod';
import { vehicleSchema } from '../clients/schemas';
import { organisationSchema } from '../organisations/schemas';

/**
 * The values that the documents of a closed order print. A person's phone and address are omitted,
 * because every employee receives the snapshot. Parsing whole rows with it drops their other fields.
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
    client: z.object({ name: z.string() }).nullable(),
    vehicle: vehicleSchema
      .pick({ plate: true, plate_format: true, make: true, model: true, year: true, vin: true })
      .nullable(),
    /** The employee who signs the completion act. */
    handed_over_by: z.string(),
  })
  .meta({ id: 'HandoverSnapshot' });
export type HandoverSnapshot = z.output<typeof handoverSnapshotSchema>;

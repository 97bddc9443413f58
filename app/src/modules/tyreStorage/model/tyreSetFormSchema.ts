import { amountSchema } from '@domkrat/core/common/fieldSchemas';
import { tyreSetFieldsSchema, type TyreSetFields } from '@domkrat/core/tyreStorage/schemas';
import { range } from 'es-toolkit';
import { z } from 'zod';

/** Only the intake shows the fee: a service of the catalogue, or else a typed amount. */
export const tyreSetFormSchema = z.object({
  fields: tyreSetFieldsSchema,
  fee_service_id: z.string().nullable(),
  fee_amount: amountSchema.nullable(),
});
export type TyreSetFormValues = z.output<typeof tyreSetFormSchema>;

export function resizeTreadDepths(
  depths: TyreSetFields['tread_depths'],
  tyreCount: number,
): TyreSetFields['tread_depths'] {
  return range(tyreCount).map((index) => depths[index] ?? null);
}

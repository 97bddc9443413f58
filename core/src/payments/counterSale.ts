import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { newLineSchema } from '../orders/inputSchemas';
import { pointsSchema, receiptContactSchema, tendersSchema } from './requestSchemas';

export const counterSaleSchema = z.object({
  /** Becomes the id of the order. */
  id: idSchema.optional(),
  client_id: idSchema.nullish(),
  lines: z.array(newLineSchema).min(1, 'Добавьте товар'),
  /** The total that the employee saw, before points. */
  expected_total: z.int().optional(),
  tenders: tendersSchema,
  points_spent: pointsSchema.default(0),
  receipt_contact: receiptContactSchema.nullish(),
});
export type CounterSaleInput = z.output<typeof counterSaleSchema>;

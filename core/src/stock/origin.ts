import { z } from 'zod';
import { createTextSchema } from '../common/fieldSchemas';

export const MAX_DECLARATION_LENGTH = 32;

/** What a company's receipt must say about goods. An unknown value is empty. */
export const originSchema = z.object({
  /** The country's numeric code in ОКСМ: FFD tag 1230. */
  country_code: z.string().regex(/^(\d{3})?$/, 'Три цифры, например 643'),
  /** FFD tag 1231. */
  customs_declaration: createTextSchema(MAX_DECLARATION_LENGTH),
});
export type GoodsOrigin = z.output<typeof originSchema>;

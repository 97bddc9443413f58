import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';

/** Makes a text field optional: blank text becomes null and other text must match `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** Returns the fields that the user changed, which is all that a PATCH may carry. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  values: Fields,
  initialValues: Partial<Record<keyof NoInfer<Fields>, unknown>>,
): Partial<Fields> {
  return pickBy(values, (value, field) => !isEqual(value, initialValues[field]));
}

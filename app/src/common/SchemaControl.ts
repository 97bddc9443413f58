import type { Control, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** The `control` of a form that `zodResolver` validates with `Schema`. */
export type SchemaControl<Schema extends z.ZodType<unknown, FieldValues>> = Control<
  z.input<Schema>,
  unknown,
  z.output<Schema>
>;

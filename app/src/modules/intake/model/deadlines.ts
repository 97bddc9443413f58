import { isPromisedBefore } from '@domkrat/core/orders/acceptance';
import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import type { z } from 'zod';

export function createPromisedTimeSchema(
  intakeTime: string,
): z.ZodType<string | null, string | null> {
  return orderFieldsSchema.shape.promised_at.refine(
    (promisedAt) => !isPromisedBefore(promisedAt, intakeTime),
    'Срок не может быть раньше приёмки',
  );
}

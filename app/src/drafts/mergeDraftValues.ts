import { omitBy } from 'es-toolkit';
import type { z } from 'zod';

/** Unfinished input, such as an empty or unparsable number, is invalid but has the right shape. */
function isShapeMismatch({ code, input }: z.core.$ZodIssue): boolean {
  const isUnfinished = input === null || input === '' || Number.isNaN(input);
  return (code === 'invalid_type' || code === 'invalid_value') && !isUnfinished;
}

/** Applies `storedValues` to `initialValues`, except each field whose type `schema` has changed. */
export function mergeDraftValues<Values extends object>(
  schema: z.ZodType,
  initialValues: Values,
  storedValues: Record<string, unknown>,
): Values {
  const { error } = schema.safeParse({ ...initialValues, ...storedValues }, { reportInput: true });
  const outdatedFields = error?.issues.filter(isShapeMismatch).map(({ path }) => path[0]) ?? [];

  return {
    ...initialValues,
    ...omitBy(storedValues, (_value, field) => outdatedFields.includes(field)),
  };
}

import { cloneDeepWith, flattenObject, isString, pick, pickBy } from 'es-toolkit';
import type { TenantContext } from '../context';
import { findRemainingIds } from '../database/findRemainingIds';

const REFERENCE_FIELD_PATTERN = /(client|vehicle)_(id|ids\.\d+)$/;
const RECORD_PATH_PATTERN = /^\/(clients|vehicles)\b/;
const RECORD_ID_FIELDS = ['params.id', 'body.id'];

/**
 * Replaces each id of a merged client or vehicle in `input` with that of the remaining record,
 * because a phone that was offline during the merge still sends it. `path` is the route's pattern.
 */
export async function resolveMergedIds<Input extends Record<'params' | 'query' | 'body', unknown>>(
  context: TenantContext,
  path: string,
  input: Input,
): Promise<Input> {
  const values = pick(input, ['params', 'query', 'body']);
  const idsByField = pickBy(
    flattenObject(values),
    (_value, field) =>
      REFERENCE_FIELD_PATTERN.test(field) ||
      (RECORD_PATH_PATTERN.test(path) && RECORD_ID_FIELDS.includes(field)),
  );

  const remainingIds = await findRemainingIds(context, Object.values(idsByField).filter(isString));
  if (remainingIds.size === 0) {
    return input;
  }
  return {
    ...input,
    ...cloneDeepWith(values, (value) => (isString(value) ? remainingIds.get(value) : undefined)),
  };
}

import { isEqual, omitBy } from 'es-toolkit';
import { z } from 'zod';
import type { Operation, OperationDefinition } from './operation';
import type { Tables } from './tables';

const payloadSchema = z.looseObject({
  id: z.string().optional(),
  changed_fields: z.record(z.string(), z.unknown()).optional(),
});

export function omitUnchangedFields(
  fields: Record<string, unknown>,
  row: object | undefined,
): Record<string, unknown> {
  const storedValues = new Map(Object.entries(row ?? {}));
  return omitBy(fields, (value, field) => isEqual(value, storedValues.get(field)));
}

/**
 * Returns the payload of `rejected` with `edit` merged in, null when `edit` deletes its record, or
 * undefined when `edit` concerns something else. `tables` do not include either of them.
 */
export function mergeCorrection(
  { form, patchTarget }: OperationDefinition<unknown>,
  rejected: Operation,
  edit: Operation,
  tables: Tables,
): unknown {
  if (form?.mergeEdit) {
    return form.mergeEdit(rejected.payload, edit);
  }

  const isSameRequest = edit.type === rejected.type && edit.request.path === rejected.request.path;
  if (form?.readsPayload) {
    return isSameRequest ? edit.payload : undefined;
  }

  const payload = payloadSchema.parse(rejected.payload);
  const { id, changed_fields } = payloadSchema.parse(edit.payload);
  if (!changed_fields) {
    return undefined;
  }

  if (isSameRequest) {
    const fields = { ...payload.changed_fields, ...changed_fields };
    // A field that is back at its stored value leaves the patch: sending it may need a permission.
    const row = patchTarget?.findRow(payload, tables);
    return { ...payload, changed_fields: omitUnchangedFields(fields, row) };
  }
  return id && rejected.createdIds.includes(id) ? { ...payload, ...changed_fields } : undefined;
}

/** True when a correction left a patch without fields, or an addition without rows. */
export function isEmptyEdit(definition: OperationDefinition<unknown>, payload: unknown): boolean {
  return (
    isEqual(payloadSchema.parse(payload).changed_fields, {}) ||
    definition.listCreatedIds?.(payload).length === 0
  );
}

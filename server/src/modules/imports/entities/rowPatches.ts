import { compact } from 'es-toolkit';

export interface RowPatch<Changes> {
  id: string;
  changes: Changes;
}

/** Converts `patches` to the input of a module's batch writer, without those that change nothing. */
export function buildUpdateInputs<Changes extends object>(
  patches: readonly (RowPatch<Changes> | undefined)[],
): { id: string; changed_fields: Changes }[] {
  return compact(patches)
    .filter(({ changes }) => Object.keys(changes).length > 0)
    .map(({ id, changes }) => ({ id, changed_fields: changes }));
}

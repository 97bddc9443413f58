import type { Patch } from '@domkrat/core/api/envelope';
import { listTypedPhones, restoreTypedPhones } from '@domkrat/core/clients/typedPhones';
import { isEqual } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../context';
import type { FieldEdit, FieldEdits } from '../database/columns';
import { recordEditConflict, type ConflictingRow } from './editConflicts';

interface MergeableRow extends ConflictingRow {
  id: string;
  field_edits: FieldEdits;
}

/** Returns a time reported by a device, capped at the server's time and defaulting to it. */
export function resolveEditTime(context: TenantContext, deviceTime: string | undefined): string {
  return deviceTime !== undefined && deviceTime < context.now ? deviceTime : context.now;
}

/** An employee without `clients.view_contacts` edits free text whose phones are masked. */
function restoreMaskedValue<Value>(
  value: Value,
  storedValue: unknown,
  lastEdit?: FieldEdit,
): Value {
  return typeof value === 'string' && typeof storedValue === 'string'
    ? (restoreTypedPhones(value, storedValue, lastEdit?.losing_phones) as Value)
    : value;
}

function addLosingPhones(edit: FieldEdit, losingValue: unknown): FieldEdit {
  const losing_phones = typeof losingValue === 'string' ? listTypedPhones(losingValue) : [];
  return losing_phones.length > 0 ? { ...edit, losing_phones } : edit;
}

/**
 * Applies last write wins per field. Returns the values for the UPDATE: the fields of `patch` that
 * won, and the new `field_edits`. Each conflict is added to the response and the audit log.
 * `editKeys` maps a field to another one with which it merges as a single field.
 */
export function mergePatch<Fields extends object>(
  context: TenantWriteContext,
  tableName: string,
  row: MergeableRow & Record<keyof NoInfer<Fields>, unknown>,
  patch: Patch<Fields>,
  editKeys: Partial<Record<string, string>> = {},
): Partial<Fields> & { field_edits: FieldEdits } {
  const editedAt = resolveEditTime(context, patch.edited_at);
  const edit = {
    edited_at: editedAt,
    revision: context.revision,
    session_id: context.sessionId,
    employee_id: context.employee?.id,
  };
  const winningFields: Partial<Fields> = {};
  const fieldEdits = { ...row.field_edits };

  for (const field of Object.keys(patch.changed_fields) as (keyof Fields & string)[]) {
    const editKey = editKeys[field] ?? field;
    const lastEdit = row.field_edits[editKey];
    const value = restoreMaskedValue(patch.changed_fields[field], row[field], lastEdit);

    // A stored time later than now was written while the server's clock was ahead.
    const isApplied =
      !lastEdit || editedAt >= lastEdit.edited_at || lastEdit.edited_at > context.now;
    if (isApplied) {
      winningFields[field] = value;
      fieldEdits[editKey] = { ...lastEdit, ...edit };
    }

    const isConcurrent =
      lastEdit !== undefined &&
      lastEdit.session_id !== context.sessionId &&
      lastEdit.revision > (patch.base_revision ?? Infinity);
    if ((isConcurrent || !isApplied) && !isEqual(value, row[field])) {
      const values = {
        winning_value: isApplied ? value : row[field],
        losing_value: isApplied ? row[field] : value,
      };
      const conflict = {
        table: tableName,
        id: row.id,
        field,
        is_applied: isApplied,
        ...values,
      };
      fieldEdits[editKey] = addLosingPhones(fieldEdits[editKey] ?? edit, values.losing_value);
      context.conflicts.push(conflict);
      recordEditConflict(context, row, conflict, lastEdit?.employee_id ?? null);
      context.auditEvents.push({
        action: 'edit.conflicted',
        entity_id: row.id,
        details: { table: tableName, field, ...values },
      });
    }
  }

  return { ...winningFields, field_edits: fieldEdits };
}

import type { Patch } from '@domkrat/core/api/envelope';
import { isEqual, pick } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import type { FieldEdits } from '../../database/columns';
import type { AuditEvent } from '../../database/schema/audit';
import { mergePatch } from '../../writes/mergePatch';

const EDIT_KEYS = { mechanic_shares: 'mechanic_id' };

/** `mergePatch` for an order or its line. The losing values appear in the order's history. */
export function mergeOrderPatch<Fields extends object>(
  context: TenantWriteContext,
  tableName: 'work_orders' | 'order_lines',
  row: { id: string; order_id?: string; name?: string; field_edits: FieldEdits } & Record<
    keyof NoInfer<Fields>,
    unknown
  >,
  patch: Patch<Fields>,
): Partial<Fields> & { field_edits: FieldEdits } {
  const conflictEvents: AuditEvent[] = [];
  const mergeContext = { ...context, auditEvents: conflictEvents };
  const changes = mergePatch(mergeContext, tableName, row, patch, EDIT_KEYS);

  for (const event of conflictEvents) {
    context.auditEvents.push({
      ...event,
      order_id: row.order_id ?? row.id,
      details: { ...event.details, line_name: row.name },
    });
  }
  return changes;
}

/** Audits `event` with the `before` and `after` values of the `fields` that differ, if any do. */
export function auditFieldChanges<Row extends Record<string, unknown>>(
  context: TenantWriteContext,
  event: AuditEvent,
  fields: readonly (keyof Row)[],
  { before, after }: { before: Row; after: Row },
): void {
  const changedFields = fields.filter((field) => !isEqual(before[field], after[field]));

  if (changedFields.length > 0) {
    const values = { before: pick(before, changedFields), after: pick(after, changedFields) };
    context.auditEvents.push({ ...event, details: { ...event.details, ...values } });
  }
}

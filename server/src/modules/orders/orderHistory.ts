import type { ListResponse, PageQuery, Patch } from '@domkrat/core/api/envelope';
import type { AuditEntry } from '@domkrat/core/audit/schemas';
import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import type { FieldEdits } from '../../database/columns';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { mergePatch } from '../../writes/mergePatch';
import { auditEntries, type AuditEvent } from '../audit/tables';
import { getOrderRow } from './queries';

export async function listOrderHistory(
  context: TenantContext,
  orderId: string,
  query: PageQuery,
): Promise<ListResponse<AuditEntry>> {
  const order = await getOrderRow(context, orderId);
  const pagination = createPagination(query, auditEntries.at, auditEntries.sequence);

  const entries = await context.database
    .select()
    .from(auditEntries)
    .where(
      and(
        matchTenant(context, auditEntries),
        eq(auditEntries.order_id, order.id),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(entries);
}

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
  const changes = mergePatch({ ...context, auditEvents: conflictEvents }, tableName, row, patch);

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
  const changedFields = fields.filter((field) => before[field] !== after[field]);

  if (changedFields.length > 0) {
    const values = { before: pick(before, changedFields), after: pick(after, changedFields) };
    context.auditEvents.push({ ...event, details: { ...event.details, ...values } });
  }
}

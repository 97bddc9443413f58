import { getAuditKind } from '@domkrat/core/audit/auditKinds';
import { sql } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { definePreparedQuery } from '../../database/connection';
import { auditEntries } from './tables';

const prepareEntryInsert = definePreparedQuery((database) =>
  database
    .insert(auditEntries)
    .values({
      org_id: sql.placeholder('orgId'),
      employee_id: sql.placeholder('employeeId'),
      action: sql.placeholder('action'),
      kind: sql.placeholder('kind'),
      entity_id: sql.placeholder('entityId'),
      order_id: sql.placeholder('orderId'),
      details: sql.placeholder('details'),
      at: sql.placeholder('at'),
    })
    .prepare('insert_audit_entry'),
);

export async function insertAuditEvents(context: TenantWriteContext): Promise<void> {
  for (const event of context.auditEvents) {
    await prepareEntryInsert(context.database).execute({
      orgId: context.organisation.id,
      employeeId: context.employee?.id ?? null,
      action: event.action,
      kind: getAuditKind(event),
      entityId: event.entity_id,
      orderId: event.order_id ?? null,
      details: event.details ?? {},
      at: context.now,
    });
  }
}

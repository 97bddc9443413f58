import { getAuditKind } from '@domkrat/core/audit/auditKinds';
import type { TenantWriteContext } from '../context';
import { insertRows } from '../database/insertRows';
import { auditEntries } from '../database/schema/audit';

export function insertAuditEvents(context: TenantWriteContext): Promise<void> {
  const rows = context.auditEvents.map((event) => ({
    ...event,
    employee_id: context.employee?.id,
    kind: getAuditKind(event),
    details: event.details ?? {},
    at: context.now,
  }));
  return insertRows(context, auditEntries, rows);
}

import type { ListResponse } from '@domkrat/core/api/envelope';
import { listVisibleAuditKinds } from '@domkrat/core/audit/auditKinds';
import type { AuditLogEntry, AuditLogQuery } from '@domkrat/core/audit/schemas';
import { addDays, getDayStart } from '@domkrat/core/common/localTime';
import { and, eq, getTableColumns, gte, lt, type SQL } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { auditEntries } from '../../database/schema/audit';
import { workOrders } from '../../database/schema/orders';

function matchFilters(context: EmployeeContext, query: AuditLogQuery): SQL | undefined {
  const { kind, employee_id, start_date, end_date } = query;
  const getStartInstant = (date: string): string =>
    getDayStart(date, context.organisation.time_zone).toISOString();

  return and(
    kind ? eq(auditEntries.kind, kind) : undefined,
    employee_id ? eq(auditEntries.employee_id, employee_id) : undefined,
    start_date ? gte(auditEntries.at, getStartInstant(start_date)) : undefined,
    end_date ? lt(auditEntries.at, getStartInstant(addDays(end_date, 1))) : undefined,
  );
}

export async function listAuditLog(
  context: EmployeeContext,
  query: AuditLogQuery,
): Promise<ListResponse<AuditLogEntry>> {
  const pagination = createPagination(query, auditEntries.at, auditEntries.sequence);

  const entries = await context.database
    .select({ ...getTableColumns(auditEntries), order_number: workOrders.number })
    .from(auditEntries)
    .leftJoin(workOrders, matchReference(auditEntries, auditEntries.order_id, workOrders))
    .where(
      and(
        matchTenant(context, auditEntries),
        matchAny(auditEntries.kind, listVisibleAuditKinds(context.permissions)),
        matchFilters(context, query),
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(entries);
}

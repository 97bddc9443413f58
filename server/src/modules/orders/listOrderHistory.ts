import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { AuditEntry } from '@domkrat/core/audit/schemas';
import { and, eq } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { auditEntries } from '../../database/schema/audit';
import { redactAuditContacts } from '../audit/redactAuditContacts';
import { getOrderRow } from './queries';

export async function listOrderHistory(
  context: EmployeeContext,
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

  const page = pagination.buildPage(entries);
  return { ...page, data: page.data.map((entry) => redactAuditContacts(context, entry)) };
}

import { buildRequest, type ListRequest } from '@domkrat/core/api/buildRequest';
import type { PageQuery } from '@domkrat/core/api/envelope';
import { auditEndpoints } from '@domkrat/core/audit/endpoints';
import type { AuditEntry, AuditLogEntry, AuditLogQuery } from '@domkrat/core/audit/schemas';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';

export type AuditLogFilter = Omit<AuditLogQuery, keyof PageQuery>;

export function buildListAuditLogRequest(query: AuditLogFilter): ListRequest<AuditLogEntry> {
  return buildRequest(auditEndpoints.listAuditLog, { query });
}

export function buildListOrderHistoryRequest(orderId: string): ListRequest<AuditEntry> {
  return buildRequest(orderEndpoints.listOrderHistory, { params: { id: orderId }, query: {} });
}

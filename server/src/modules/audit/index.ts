import { auditLogEntrySchema, auditLogQuerySchema } from '@domkrat/core/audit/schemas';
import { defineListRoute } from '../../http/defineRoute';
import type { ServerModule } from '../../serverModule';
import { listAuditLog } from './listAuditLog';

export const auditModule: ServerModule = {
  routes: [
    defineListRoute({
      path: '/audit-log',
      summary: 'List discounts, deletions, refunds and other sensitive changes, newest first',
      permission: 'team.manage',
      query: auditLogQuerySchema,
      response: auditLogEntrySchema,
      list: (context, { query }) => listAuditLog(context, query),
    }),
  ],
};

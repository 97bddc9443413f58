import { auditEndpoints } from '@domkrat/core/audit/endpoints';
import { defineListRoute } from '../../http/defineRoute';
import type { ServerModule } from '../../serverModule';
import { listAuditLog } from './listAuditLog';

export const auditModule: ServerModule = {
  routes: [
    defineListRoute({
      ...auditEndpoints.listAuditLog,
      summary: 'List discounts, deletions, refunds and other sensitive changes, newest first',
      permission: 'team.manage',
      list: (context, { query }) => listAuditLog(context, query),
    }),
  ],
};

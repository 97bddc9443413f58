import type { Endpoints } from '../api/endpoint';
import { auditLogEntrySchema, auditLogQuerySchema } from './schemas';

export const auditEndpoints = {
  listAuditLog: {
    method: 'get',
    path: '/audit-log',
    envelope: 'list',
    query: auditLogQuerySchema,
    response: auditLogEntrySchema,
  },
} as const satisfies Endpoints;

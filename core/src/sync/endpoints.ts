import type { Endpoints } from '../api/endpoint';
import { syncPageSchema, syncQuerySchema } from './schemas';
import { discardWriteSchema, writeKeySchema, writeStatusSchema } from './writeStatus';

export const syncEndpoints = {
  getSyncPage: {
    method: 'get',
    path: '/sync',
    envelope: 'data',
    query: syncQuerySchema,
    response: syncPageSchema,
  },
  getWriteStatus: {
    method: 'get',
    path: '/writes/status',
    envelope: 'data',
    query: writeKeySchema,
    response: writeStatusSchema,
  },
  discardWrite: {
    method: 'post',
    path: '/writes/discard',
    envelope: 'write',
    body: discardWriteSchema,
    response: writeStatusSchema,
  },
} as const satisfies Endpoints;

import type { Endpoints } from '../api/endpoint';
import { syncPageSchema, syncQuerySchema } from './schemas';

export const syncEndpoints = {
  getSyncPage: {
    method: 'get',
    path: '/sync',
    envelope: 'data',
    query: syncQuerySchema,
    response: syncPageSchema,
  },
} as const satisfies Endpoints;

import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import { callSchema, setCallReturnedSchema } from './schemas';

export const telephonyEndpoints = {
  listCalls: {
    method: 'get',
    path: '/calls',
    envelope: 'list',
    query: pageQuerySchema,
    response: callSchema,
  },
  setCallReturned: {
    method: 'put',
    path: '/calls/:id/returned',
    envelope: 'write',
    body: setCallReturnedSchema,
    response: callSchema,
  },
} as const satisfies Endpoints;

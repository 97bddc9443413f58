import type { Endpoints } from '../api/endpoint';
import { createTyreSetSchema, tyreSetSchema, updateTyreSetSchema } from './schemas';

export const tyreStorageEndpoints = {
  createTyreSet: {
    method: 'post',
    path: '/tyre-sets',
    envelope: 'write',
    body: createTyreSetSchema,
    response: tyreSetSchema,
  },
  getTyreSet: {
    method: 'get',
    path: '/tyre-sets/:id',
    envelope: 'data',
    response: tyreSetSchema,
  },
  updateTyreSet: {
    method: 'patch',
    path: '/tyre-sets/:id',
    envelope: 'write',
    body: updateTyreSetSchema,
    response: tyreSetSchema,
  },
} as const satisfies Endpoints;

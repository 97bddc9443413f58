import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import {
  acknowledgeDocSchema,
  acknowledgementSchema,
  createDocSchema,
  docSchema,
  updateDocSchema,
} from './schemas';

export const knowledgeEndpoints = {
  createDoc: {
    method: 'post',
    path: '/docs',
    envelope: 'write',
    body: createDocSchema,
    response: docSchema,
  },
  updateDoc: {
    method: 'patch',
    path: '/docs/:id',
    envelope: 'write',
    body: updateDocSchema,
    response: docSchema,
  },
  deleteDoc: {
    method: 'delete',
    path: '/docs/:id',
    envelope: 'write',
    response: z.null(),
  },
  acknowledgeDoc: {
    method: 'post',
    path: '/docs/:id/acknowledgements',
    envelope: 'write',
    body: acknowledgeDocSchema,
    response: z.null(),
  },
  listLatestAcknowledgements: {
    method: 'get',
    path: '/docs/:id/acknowledgements',
    envelope: 'data',
    response: z.array(acknowledgementSchema),
  },
} as const satisfies Endpoints;

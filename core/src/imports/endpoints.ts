import type { Endpoints } from '../api/endpoint';
import { importOptionsSchema, importProgressSchema, importResultSchema } from './schemas';

export const importEndpoints = {
  importFile: {
    method: 'post',
    path: '/imports',
    envelope: 'write',
    response: importResultSchema,
  },
  getImportProgress: {
    method: 'get',
    path: '/imports/:key/progress',
    envelope: 'data',
    response: importProgressSchema,
  },
  exportRecords: {
    method: 'get',
    path: '/exports',
    envelope: 'none',
    query: importOptionsSchema.pick({ entity_type: true }),
  },
} as const satisfies Endpoints;

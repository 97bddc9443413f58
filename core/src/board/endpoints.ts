import type { Endpoints } from '../api/endpoint';
import {
  boardColumnSchema,
  createColumnSchema,
  deleteColumnSchema,
  updateColumnSchema,
} from './schemas';

export const boardEndpoints = {
  listBoardColumns: {
    method: 'get',
    path: '/board-columns',
    envelope: 'data',
    response: boardColumnSchema.array(),
  },
  createColumn: {
    method: 'post',
    path: '/board-columns',
    envelope: 'write',
    body: createColumnSchema,
    response: boardColumnSchema,
  },
  updateColumn: {
    method: 'patch',
    path: '/board-columns/:id',
    envelope: 'write',
    body: updateColumnSchema,
    response: boardColumnSchema,
  },
  deleteColumn: {
    method: 'delete',
    path: '/board-columns/:id',
    envelope: 'write',
    body: deleteColumnSchema,
    response: boardColumnSchema.array(),
  },
} as const satisfies Endpoints;

import {
  boardColumnSchema,
  createColumnSchema,
  deleteColumnSchema,
  updateColumnSchema,
} from '@domkrat/core/board/schemas';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createColumn } from './createColumn';
import { deleteColumn } from './deleteColumn';
import { getBoardColumn, listBoardColumns } from './queries';
import { updateColumn } from './updateColumn';

export const boardRoutes = [
  defineReadRoute({
    path: '/board-columns',
    summary: 'List the board columns in order',
    permission: 'authenticated',
    response: boardColumnSchema.array(),
    read: listBoardColumns,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/board-columns',
    summary: 'Add a custom column',
    permission: 'settings.manage',
    body: createColumnSchema,
    response: boardColumnSchema,
    write: (context, { body }) => createColumn(context, body),
    read: getBoardColumn,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/board-columns/:id',
    summary: 'Rename or reorder a column',
    permission: 'settings.manage',
    body: updateColumnSchema,
    response: boardColumnSchema,
    write: (context, { params, body }) => updateColumn(context, params.id, body.changed_fields),
    read: getBoardColumn,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/board-columns/:id',
    summary: 'Delete a custom column, move its cards and return the remaining columns',
    permission: 'settings.manage',
    body: deleteColumnSchema,
    response: boardColumnSchema.array(),
    write: (context, { params, body }) => deleteColumn(context, params.id, body.target_column_id),
    read: listBoardColumns,
  }),
];

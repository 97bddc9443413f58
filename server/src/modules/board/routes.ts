import { boardEndpoints } from '@domkrat/core/board/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createColumn } from './createColumn';
import { getBoardColumn, listBoardColumns } from './queries';
import { updateColumn } from './updateColumn';

export const boardRoutes = [
  defineReadRoute({
    ...boardEndpoints.listBoardColumns,
    summary: 'List the board columns in order',
    permission: 'authenticated',
    read: listBoardColumns,
  }),

  defineWriteRoute({
    ...boardEndpoints.createColumn,
    summary: 'Add a custom column',
    permission: 'settings.manage',
    write: (context, { body }) => createColumn(context, body),
    read: getBoardColumn,
  }),

  defineWriteRoute({
    ...boardEndpoints.updateColumn,
    summary: 'Rename or reorder a column',
    permission: 'settings.manage',
    write: (context, { params, body }) => updateColumn(context, params.id, body.changed_fields),
    read: getBoardColumn,
  }),
];

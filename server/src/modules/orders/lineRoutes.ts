import {
  addLineSchema,
  addLinesSchema,
  deletionSchema,
  incrementLineSchema,
  updateAllLinesSchema,
  updateLineSchema,
} from '@domkrat/core/orders/inputSchemas';
import { workOrderSchema } from '@domkrat/core/orders/schemas';
import { defineWriteRoute } from '../../http/defineRoute';
import { addLines } from './addLines';
import { deleteLine } from './deleteLine';
import { getOrderDetail } from './orderDetails';
import { incrementLine, updateAllLines, updateLine } from './updateLines';

export const lineRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/lines',
    summary: 'Add a line to an order',
    permission: 'orders.edit',
    body: addLineSchema,
    response: workOrderSchema,
    write: (context, { params, body: { edited_at, ...line } }) =>
      addLines(context, params.id, { lines: [line], edited_at }),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/lines/batch',
    summary: 'Add several lines to an order, all or none',
    permission: 'orders.edit',
    body: addLinesSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => addLines(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/orders/:id/lines',
    summary: 'Set one discount or mechanic on all lines of an order',
    permission: 'orders.edit',
    body: updateAllLinesSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => updateAllLines(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/orders/:id/lines/:line_id',
    summary: 'Change a line',
    permission: 'orders.edit',
    body: updateLineSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => updateLine(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/lines/:line_id/increment',
    summary: 'Add to the quantity of a line',
    permission: 'orders.edit',
    body: incrementLineSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => incrementLine(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/orders/:id/lines/:line_id',
    summary: 'Delete a line',
    permission: 'orders.edit',
    body: deletionSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => deleteLine(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),
];

import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import { defineWriteRoute } from '../../http/defineRoute';
import { addLines } from './addLines';
import { deleteLine } from './deleteLine';
import { getOrderDetail } from './orderDetails';
import { setLineCost } from './setLineCost';
import { assignMechanic, incrementLine, updateAllLines, updateLine } from './updateLines';

export const lineRoutes = [
  defineWriteRoute({
    ...orderEndpoints.addLine,
    summary: 'Add a line to an order',
    permission: 'orders.edit',
    write: (context, { params, body: { edited_at, ...line } }) =>
      addLines(context, params.id, { lines: [line], edited_at }),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.addLines,
    summary: 'Add several lines to an order, all or none',
    permission: 'orders.edit',
    write: (context, { params, body }) => addLines(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.updateAllLines,
    summary: 'Set one discount or mechanic on all lines of an order',
    permission: 'orders.edit',
    write: (context, { params, body }) => updateAllLines(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.updateLine,
    summary: 'Change a line',
    permission: 'orders.edit',
    write: (context, { params, body }) => updateLine(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.assignMechanic,
    summary: 'Name the mechanic of unassigned lines before the handover',
    permission: ['orders.edit', 'till.operate'],
    write: (context, { params, body }) => assignMechanic(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.incrementLine,
    summary: 'Add to the quantity of a line',
    permission: 'orders.edit',
    write: (context, { params, body }) => incrementLine(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.setLineCost,
    summary:
      'Enter the purchase price of a part that has no goods receipt, also after the handover',
    permission: 'cost.view',
    write: (context, { params, body }) =>
      setLineCost(context, params.id, params.line_id, body.cost),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.deleteLine,
    summary: 'Delete a line',
    permission: 'orders.edit',
    write: (context, { params, body }) => deleteLine(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),
];

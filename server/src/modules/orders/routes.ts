import { boardEndpoints } from '@domkrat/core/board/endpoints';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { listBoardColumns } from '../board/queries';
import { cancelOrder } from './cancelOrder';
import { createOrder } from './createOrder';
import { listOrderHistory } from './listOrderHistory';
import { listOrders } from './listOrders';
import { moveOrdersAndDeleteColumn } from './moveOrdersAndDeleteColumn';
import { getOrderDetail } from './orderDetails';
import { addOrderPhotos, removeOrderPhoto } from './orderPhotos';
import { roundOrderTotal } from './roundOrderTotal';
import { updateOrder } from './updateOrder';

export const orderRoutes = [
  defineWriteRoute({
    ...orderEndpoints.createOrder,
    summary: 'Create an order or an estimate',
    permission: 'orders.edit',
    write: (context, { body }) => createOrder(context, body),
    read: getOrderDetail,
  }),

  defineListRoute({
    ...orderEndpoints.listOrders,
    summary: 'List orders, newest first',
    permission: 'authenticated',
    list: (context, { query }) => listOrders(context, query),
  }),

  defineReadRoute({
    ...orderEndpoints.getOrder,
    summary: 'Get an order with its lines, payments, plan and receipts',
    permission: 'authenticated',
    read: (context, { params }) => getOrderDetail(context, params.id),
  }),

  defineWriteRoute({
    ...orderEndpoints.updateOrder,
    summary: 'Change an order, move it to a column or open an estimate',
    permission: 'orders.edit',
    write: (context, { params, body }) => updateOrder(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.roundTotal,
    summary: 'Lower the total of an order to a target by a discount on its lines',
    permission: 'orders.manage',
    write: (context, { params, body }) => roundOrderTotal(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.cancelOrder,
    summary: 'Cancel an order',
    permission: 'orders.manage',
    write: (context, { params, body }) => cancelOrder(context, params.id, body.reason),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.addOrderPhotos,
    summary: 'Attach photos to an order',
    permission: 'orders.edit',
    write: (context, { params, body }) => addOrderPhotos(context, params.id, body.photo_ids),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...orderEndpoints.removeOrderPhoto,
    summary: 'Remove a photo from an order',
    permission: 'orders.edit',
    write: (context, { params }) => removeOrderPhoto(context, params.id, params.photo_id),
    read: getOrderDetail,
  }),

  defineListRoute({
    ...orderEndpoints.listOrderHistory,
    summary: 'List the changes of an order, newest first',
    permission: 'authenticated',
    list: (context, { params, query }) => listOrderHistory(context, params.id, query),
  }),

  defineWriteRoute({
    ...boardEndpoints.deleteColumn,
    summary: 'Delete a custom column, move its cards and return the remaining columns',
    permission: 'settings.manage',
    write: (context, { params, body }) =>
      moveOrdersAndDeleteColumn(context, params.id, body.target_column_id),
    read: listBoardColumns,
  }),
];

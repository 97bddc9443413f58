import { pageQuerySchema } from '@domkrat/core/api/envelope';
import { auditEntrySchema } from '@domkrat/core/audit/schemas';
import {
  addOrderPhotosSchema,
  cancelOrderSchema,
  createOrderSchema,
  deletionSchema,
  orderListQuerySchema,
  updateOrderSchema,
} from '@domkrat/core/orders/inputSchemas';
import { orderSummarySchema, workOrderSchema } from '@domkrat/core/orders/schemas';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { cancelOrder } from './cancelOrder';
import { createOrder } from './createOrder';
import { listOrderHistory } from './listOrderHistory';
import { listOrders } from './listOrders';
import { getOrderDetail } from './orderDetails';
import { addOrderPhotos, removeOrderPhoto } from './orderPhotos';
import { updateOrder } from './updateOrder';

export const orderRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/orders',
    summary: 'Create an order or an estimate',
    permission: 'orders.edit',
    body: createOrderSchema,
    response: workOrderSchema,
    write: (context, { body }) => createOrder(context, body),
    read: getOrderDetail,
  }),

  defineListRoute({
    path: '/orders',
    summary: 'List orders, newest first',
    permission: 'authenticated',
    query: orderListQuerySchema,
    response: orderSummarySchema,
    list: (context, { query }) => listOrders(context, query),
  }),

  defineReadRoute({
    path: '/orders/:id',
    summary: 'Get an order with its lines, payments, plan and receipts',
    permission: 'authenticated',
    response: workOrderSchema,
    read: (context, { params }) => getOrderDetail(context, params.id),
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/orders/:id',
    summary: 'Change an order, move it to a column or open an estimate',
    permission: 'orders.edit',
    body: updateOrderSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => updateOrder(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order',
    permission: 'orders.manage',
    body: cancelOrderSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => cancelOrder(context, params.id, body.reason),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/photos',
    summary: 'Attach photos to an order',
    permission: 'orders.edit',
    body: addOrderPhotosSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => addOrderPhotos(context, params.id, body.photo_ids),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/orders/:id/photos/:photo_id',
    summary: 'Remove a photo from an order',
    permission: 'orders.edit',
    body: deletionSchema,
    response: workOrderSchema,
    write: (context, { params }) => removeOrderPhoto(context, params.id, params.photo_id),
    read: getOrderDetail,
  }),

  defineListRoute({
    path: '/orders/:id/history',
    summary: 'List the changes of an order, newest first',
    permission: 'authenticated',
    query: pageQuerySchema,
    response: auditEntrySchema,
    list: (context, { params, query }) => listOrderHistory(context, params.id, query),
  }),
];

import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import { auditEntrySchema } from '../audit/schemas';
import {
  addLineSchema,
  addLinesSchema,
  addOrderPhotosSchema,
  cancelOrderSchema,
  createOrderSchema,
  deletionSchema,
  incrementLineSchema,
  orderListQuerySchema,
  updateAllLinesSchema,
  updateLineSchema,
  updateOrderSchema,
} from './inputSchemas';
import { orderSummarySchema, workOrderSchema } from './schemas';

export const orderEndpoints = {
  addLine: {
    method: 'post',
    path: '/orders/:id/lines',
    envelope: 'write',
    body: addLineSchema,
    response: workOrderSchema,
  },
  addLines: {
    method: 'post',
    path: '/orders/:id/lines/batch',
    envelope: 'write',
    body: addLinesSchema,
    response: workOrderSchema,
  },
  updateAllLines: {
    method: 'patch',
    path: '/orders/:id/lines',
    envelope: 'write',
    body: updateAllLinesSchema,
    response: workOrderSchema,
  },
  updateLine: {
    method: 'patch',
    path: '/orders/:id/lines/:line_id',
    envelope: 'write',
    body: updateLineSchema,
    response: workOrderSchema,
  },
  incrementLine: {
    method: 'post',
    path: '/orders/:id/lines/:line_id/increment',
    envelope: 'write',
    body: incrementLineSchema,
    response: workOrderSchema,
  },
  deleteLine: {
    method: 'delete',
    path: '/orders/:id/lines/:line_id',
    envelope: 'write',
    body: deletionSchema,
    response: workOrderSchema,
  },
  createOrder: {
    method: 'post',
    path: '/orders',
    envelope: 'write',
    body: createOrderSchema,
    response: workOrderSchema,
  },
  listOrders: {
    method: 'get',
    path: '/orders',
    envelope: 'list',
    query: orderListQuerySchema,
    response: orderSummarySchema,
  },
  getOrder: {
    method: 'get',
    path: '/orders/:id',
    envelope: 'data',
    response: workOrderSchema,
  },
  updateOrder: {
    method: 'patch',
    path: '/orders/:id',
    envelope: 'write',
    body: updateOrderSchema,
    response: workOrderSchema,
  },
  cancelOrder: {
    method: 'post',
    path: '/orders/:id/cancel',
    envelope: 'write',
    body: cancelOrderSchema,
    response: workOrderSchema,
  },
  addOrderPhotos: {
    method: 'post',
    path: '/orders/:id/photos',
    envelope: 'write',
    body: addOrderPhotosSchema,
    response: workOrderSchema,
  },
  removeOrderPhoto: {
    method: 'delete',
    path: '/orders/:id/photos/:photo_id',
    envelope: 'write',
    body: deletionSchema,
    response: workOrderSchema,
  },
  listOrderHistory: {
    method: 'get',
    path: '/orders/:id/history',
    envelope: 'list',
    query: pageQuerySchema,
    response: auditEntrySchema,
  },
} as const satisfies Endpoints;

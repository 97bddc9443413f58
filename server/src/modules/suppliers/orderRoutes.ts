import {
  supplierEntrySchema,
  supplierOrderQuerySchema,
  supplierOrderSchema,
  supplyDocumentSchema,
  updateSupplierOrderSchema,
} from '@domkrat/core/suppliers/schemas';
import { z } from 'zod';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { listReorderLines } from './listReorderLines';
import { createSupplierOrder, deleteSupplierOrder, updateSupplierOrder } from './orderWrites';
import { getSupplierOrder, listSupplierOrders } from './queries';

export const supplierOrderRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/supplier-orders',
    summary: 'Create a draft supplier order',
    permission: 'suppliers.manage',
    body: supplyDocumentSchema,
    response: supplierOrderSchema,
    write: (context, { body }) => createSupplierOrder(context, body),
    read: getSupplierOrder,
  }),
  defineListRoute({
    path: '/supplier-orders',
    summary: 'List supplier orders, newest first',
    permission: 'suppliers.manage',
    query: supplierOrderQuerySchema,
    response: supplierOrderSchema,
    list: (context, { query }) => listSupplierOrders(context, query),
  }),
  defineReadRoute({
    path: '/supplier-orders/:id',
    summary: 'Get a supplier order',
    permission: 'suppliers.manage',
    response: supplierOrderSchema,
    read: (context, { params }) => getSupplierOrder(context, params.id),
  }),
  defineWriteRoute({
    method: 'patch',
    path: '/supplier-orders/:id',
    summary: 'Change a supplier order or advance its status',
    permission: 'suppliers.manage',
    body: updateSupplierOrderSchema,
    response: supplierOrderSchema,
    write: (context, { params, body }) =>
      updateSupplierOrder(context, params.id, body.changed_fields),
    read: getSupplierOrder,
  }),
  defineWriteRoute({
    method: 'delete',
    path: '/supplier-orders/:id',
    summary: 'Delete a supplier order without deliveries',
    permission: 'suppliers.manage',
    response: z.object({ id: z.string() }),
    write: (context, { params }) => deleteSupplierOrder(context, params.id),
    read: (_context, id) => ({ id }),
  }),
  defineReadRoute({
    path: '/reorder-lines',
    summary: 'Suggest order lines for the items that are below their minimum or negative',
    permission: 'suppliers.manage',
    response: supplierEntrySchema.shape.lines,
    read: listReorderLines,
  }),
];

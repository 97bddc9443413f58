import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import {
  defineListRoute,
  defineProtectedRoute,
  defineReadRoute,
  defineWriteRoute,
} from '../../http/defineRoute';
import { sendWorkbook } from '../../spreadsheets/writeWorkbook';
import { buildOrderSheet } from './buildOrderSheet';
import { listReorderLines } from './listReorderLines';
import { createSupplierOrder, deleteSupplierOrder, updateSupplierOrder } from './orderWrites';
import { getSupplierOrder, listSupplierOrders } from './queries';

export const supplierOrderRoutes = [
  defineWriteRoute({
    ...supplierEndpoints.createSupplierOrder,
    summary: 'Create a supplier order, by default a draft',
    permission: 'suppliers.manage',
    write: (context, { body }) => createSupplierOrder(context, body),
    read: getSupplierOrder,
  }),
  defineListRoute({
    ...supplierEndpoints.listSupplierOrders,
    summary: 'List supplier orders, newest first',
    permission: 'suppliers.manage',
    list: (context, { query }) => listSupplierOrders(context, query),
  }),
  defineReadRoute({
    ...supplierEndpoints.getSupplierOrder,
    summary: 'Get a supplier order',
    permission: 'suppliers.manage',
    read: (context, { params }) => getSupplierOrder(context, params.id),
  }),
  defineProtectedRoute({
    ...supplierEndpoints.exportSupplierOrder,
    summary: 'Download a supplier order as XLSX',
    permission: 'suppliers.manage',
    async respond(context, { params, response }) {
      const order = await getSupplierOrder(context, params.id);

      await sendWorkbook(context, response, `supplier-order-${order.number}.xlsx`, async () => [
        await buildOrderSheet(context, order),
      ]);
    },
  }),
  defineWriteRoute({
    ...supplierEndpoints.updateSupplierOrder,
    summary: 'Change a supplier order or advance its status',
    permission: 'suppliers.manage',
    write: (context, { params, body }) =>
      updateSupplierOrder(context, params.id, body.changed_fields),
    read: getSupplierOrder,
  }),
  defineWriteRoute({
    ...supplierEndpoints.deleteSupplierOrder,
    summary: 'Delete a supplier order without deliveries',
    permission: 'suppliers.manage',
    write: (context, { params }) => deleteSupplierOrder(context, params.id),
    read: (_context, id) => ({ id }),
  }),
  defineReadRoute({
    ...supplierEndpoints.listReorderLines,
    summary: 'Suggest order lines for the items that are below their minimum or negative',
    permission: 'suppliers.manage',
    read: listReorderLines,
  }),
];

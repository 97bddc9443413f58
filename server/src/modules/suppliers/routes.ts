import {
  createSupplierSchema,
  goodsReceiptSchema,
  supplierEntryQuerySchema,
  supplierEntrySchema,
  supplierPaymentSchema,
  supplierSchema,
  supplyDocumentSchema,
  updateSupplierSchema,
} from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { postSupplierEntry } from './postSupplierEntry';
import { getSupplier, getSupplierEntry, listSupplierEntries } from './queries';
import { receiveGoods } from './receiveGoods';
import { reverseSupplierEntry } from './reverseSupplierEntry';
import { createSupplier, updateSupplier } from './supplierWrites';

export const supplierRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/suppliers',
    summary: 'Create a supplier',
    permission: 'suppliers.manage',
    body: createSupplierSchema,
    response: supplierSchema,
    write: (context, { body }) => createSupplier(context, body),
    read: getSupplier,
  }),
  defineReadRoute({
    path: '/suppliers/:id',
    summary: 'Get a supplier with its debt',
    permission: 'suppliers.manage',
    response: supplierSchema,
    read: (context, { params }) => getSupplier(context, params.id),
  }),
  defineWriteRoute({
    method: 'patch',
    path: '/suppliers/:id',
    summary: 'Change or archive a supplier',
    permission: 'suppliers.manage',
    body: updateSupplierSchema,
    response: supplierSchema,
    write: (context, { params, body }) => updateSupplier(context, params.id, body),
    read: getSupplier,
  }),
  defineListRoute({
    path: '/suppliers/:id/entries',
    summary: 'List the ledger of a supplier, newest first',
    permission: 'suppliers.manage',
    query: supplierEntryQuerySchema,
    response: supplierEntrySchema,
    list: (context, { params, query }) => listSupplierEntries(context, params.id, query),
  }),
  defineWriteRoute({
    method: 'post',
    path: '/goods-receipts',
    summary: 'Receive goods, with or without a supplier order',
    permission: 'suppliers.manage',
    body: goodsReceiptSchema,
    response: supplierEntrySchema,
    write: (context, { body }) => receiveGoods(context, body),
    read: getSupplierEntry,
  }),
  defineWriteRoute({
    method: 'post',
    path: '/supplier-returns',
    summary: 'Return goods to a supplier',
    permission: 'suppliers.manage',
    body: supplyDocumentSchema,
    response: supplierEntrySchema,
    write: (context, { body }) =>
      postSupplierEntry(context, {
        ...body,
        type: 'return',
        amount: calculateSupplyTotal(body.lines),
      }),
    read: getSupplierEntry,
  }),
  defineWriteRoute({
    method: 'post',
    path: '/supplier-payments',
    summary: 'Pay a supplier from the till or from outside it',
    permission: 'suppliers.manage',
    body: supplierPaymentSchema,
    response: supplierEntrySchema,
    write: (context, { body }) => postSupplierEntry(context, { ...body, type: 'payment' }),
    read: getSupplierEntry,
  }),
  defineReadRoute({
    path: '/supplier-entries/:id',
    summary: 'Get a goods receipt, a return or a supplier payment',
    permission: 'suppliers.manage',
    response: supplierEntrySchema,
    read: (context, { params }) => getSupplierEntry(context, params.id),
  }),
  defineWriteRoute({
    method: 'post',
    path: '/supplier-entries/:id/reverse',
    summary: 'Reverse a goods receipt, a return or a supplier payment',
    permission: 'suppliers.manage',
    response: supplierEntrySchema,
    write: (context, { params }) => reverseSupplierEntry(context, params.id),
    read: getSupplierEntry,
  }),
];

import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { listReturnableLines } from './listReturnableLines';
import { getSupplier, getSupplierEntry, listSupplierEntries } from './queries';
import { receiveGoods } from './receiveGoods';
import { recordSupplierEntry } from './recordSupplierEntries';
import { returnGoods } from './returnGoods';
import { reverseSupplierEntry } from './reverseSupplierEntry';
import { createSupplier, updateSupplier } from './supplierWrites';

export const supplierRoutes = [
  defineWriteRoute({
    ...supplierEndpoints.createSupplier,
    summary: 'Create a supplier',
    permission: 'suppliers.manage',
    write: (context, { body }) => createSupplier(context, body),
    read: getSupplier,
  }),
  defineReadRoute({
    ...supplierEndpoints.getSupplier,
    summary: 'Get a supplier with its debt',
    permission: 'suppliers.manage',
    read: (context, { params }) => getSupplier(context, params.id),
  }),
  defineWriteRoute({
    ...supplierEndpoints.updateSupplier,
    summary: 'Change or archive a supplier',
    permission: 'suppliers.manage',
    write: (context, { params, body }) => updateSupplier(context, params.id, body),
    read: getSupplier,
  }),
  defineListRoute({
    ...supplierEndpoints.listSupplierEntries,
    summary: 'List the ledger of a supplier, newest first',
    permission: 'suppliers.manage',
    list: (context, { params, query }) => listSupplierEntries(context, params.id, query),
  }),
  defineWriteRoute({
    ...supplierEndpoints.receiveGoods,
    summary: 'Receive goods, with or without a supplier order',
    permission: 'suppliers.manage',
    write: (context, { body }) => receiveGoods(context, body),
    read: getSupplierEntry,
  }),
  defineReadRoute({
    ...supplierEndpoints.listReturnableLines,
    summary: "List the supplier's latest deliveries of an item, which a return can name",
    permission: 'suppliers.manage',
    read: (context, { params, query }) => listReturnableLines(context, params.id, query.item_id),
  }),
  defineWriteRoute({
    ...supplierEndpoints.returnGoods,
    summary: 'Return goods to a supplier',
    permission: 'suppliers.manage',
    write: (context, { body }) => returnGoods(context, body),
    read: getSupplierEntry,
  }),
  defineWriteRoute({
    ...supplierEndpoints.paySupplier,
    summary: 'Pay a supplier from the till or from outside it',
    permission: 'suppliers.manage',
    write: (context, { body }) => recordSupplierEntry(context, { ...body, type: 'payment' }),
    read: getSupplierEntry,
  }),
  defineWriteRoute({
    ...supplierEndpoints.recordOpeningDebt,
    summary: 'Record a debt to a supplier that predates the use of the app',
    permission: 'balances.adjust',
    write: (context, { body }) => recordSupplierEntry(context, { ...body, type: 'opening_debt' }),
    read: getSupplierEntry,
  }),
  defineReadRoute({
    ...supplierEndpoints.getSupplierEntry,
    summary: 'Get an entry of a supplier ledger',
    permission: 'suppliers.manage',
    read: (context, { params }) => getSupplierEntry(context, params.id),
  }),
  defineWriteRoute({
    ...supplierEndpoints.reverseSupplierEntry,
    summary: 'Reverse an entry of a supplier ledger',
    permission: 'suppliers.manage',
    write: (context, { params }) => reverseSupplierEntry(context, params.id),
    read: getSupplierEntry,
  }),
];

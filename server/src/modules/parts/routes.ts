import { partEndpoints } from '@domkrat/core/parts/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getOrderDetail } from '../orders/orderDetails';
import { getSupplierEntry } from '../suppliers/queries';
import { addPart } from './addPart';
import { pricePart } from './pricePart';
import { recordCashPurchase } from './recordCashPurchase';
import { keepUnfittedPart, listUnfittedParts } from './unfittedParts';

export const partRoutes = [
  defineWriteRoute({
    ...partEndpoints.addPart,
    summary: 'Create a made-to-order item and add it to the order',
    permission: 'orders.edit',
    write: (context, { params, body }) => addPart(context, params.id, body),
    read: getOrderDetail,
  }),
  defineWriteRoute({
    ...partEndpoints.pricePart,
    summary: 'Price a part that was requested by name',
    permission: 'suppliers.manage',
    write: (context, { params, body }) => pricePart(context, params.id, params.line_id, body),
    read: getOrderDetail,
  }),
  defineWriteRoute({
    ...partEndpoints.recordCashPurchase,
    summary: 'Receive goods and pay their total; returns the goods receipt',
    permission: 'suppliers.manage',
    write: (context, { body }) => recordCashPurchase(context, body),
    read: getSupplierEntry,
  }),
  defineReadRoute({
    ...partEndpoints.listUnfittedParts,
    summary: 'List the parts on hand that their orders no longer need, oldest first',
    permission: 'suppliers.manage',
    read: listUnfittedParts,
  }),
  defineWriteRoute({
    ...partEndpoints.keepUnfittedPart,
    summary: 'Keep an unfitted part in stock',
    permission: 'suppliers.manage',
    write: (context, { params }) => keepUnfittedPart(context, params.id),
    read: (_context, id) => ({ id }),
  }),
];

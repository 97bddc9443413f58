import { markingEndpoints } from '@domkrat/core/marking/endpoints';
import { defineWriteRoute } from '../../../http/defineRoute';
import { getItem } from '../../stock/queries';
import { getOrderDetail } from '../orderDetails';
import { setMarkingExemption } from './exemptions';
import { attachMarkingCode, removeMarkingCode } from './lineCodes';
import { setOpenContainer } from './setOpenContainer';

export const markingRoutes = [
  defineWriteRoute({
    ...markingEndpoints.attachMarkingCode,
    summary: 'Attach one marking code to a line, raising its quantity if every unit has a code',
    permission: ['orders.edit', 'till.operate'],
    write: (context, { params, body }) => attachMarkingCode(context, params, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...markingEndpoints.removeMarkingCode,
    summary: 'Remove one marking code from a line',
    permission: ['orders.edit', 'till.operate'],
    write: (context, { params, body }) => removeMarkingCode(context, params, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...markingEndpoints.setMarkingExemption,
    summary: "Allow or forbid the sale of a line's units that have no marking code",
    permission: 'orders.manage',
    write: (context, { params, body }) => setMarkingExemption(context, params, body.reason),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...markingEndpoints.setOpenContainer,
    summary: 'Set or clear the marking code of the container from which an item is measured',
    permission: ['stock.edit', 'orders.edit', 'till.operate'],
    write: (context, { params, body }) => setOpenContainer(context, params.id, body),
    read: getItem,
  }),
];

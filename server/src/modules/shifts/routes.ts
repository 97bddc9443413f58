import { shiftEndpoints } from '@domkrat/core/shifts/endpoints';
import { SHIFT_VIEW_PERMISSIONS } from '@domkrat/core/shifts/shiftAccess';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { closeShift } from './closeShift';
import { listShiftPayments } from './listShiftPayments';
import { openShift } from './openShift';
import { reverseCashTransfer } from './reverseCashTransfer';
import { getShift, listShifts } from './shiftDetails';
import { saveUnconfirmedWrites } from './shiftWrites';
import { transferCash } from './transferCash';
import { waitForZReport } from './waitForZReport';

export const shiftRoutes = [
  defineWriteRoute({
    ...shiftEndpoints.openShift,
    summary: 'Open a cash shift',
    permission: 'till.operate',
    write: (context, { body }) => openShift(context, body),
    read: getShift,
  }),

  defineListRoute({
    ...shiftEndpoints.listShifts,
    summary: 'List cash shifts, newest first',
    permission: SHIFT_VIEW_PERMISSIONS,
    list: (context, { query }) => listShifts(context, query),
  }),

  defineReadRoute({
    ...shiftEndpoints.getShift,
    summary: 'Get a cash shift with its totals and cash movements',
    permission: SHIFT_VIEW_PERMISSIONS,
    read: (context, { params }) => getShift(context, params.id),
  }),

  defineListRoute({
    ...shiftEndpoints.listShiftPayments,
    summary: "List a shift's payments, refunds and corrections, newest first",
    permission: SHIFT_VIEW_PERMISSIONS,
    list: (context, { params, query }) => listShiftPayments(context, params.id, query),
  }),

  defineWriteRoute({
    ...shiftEndpoints.transferCash,
    summary: 'Record a cash collection or a deposit',
    permission: 'till.operate',
    write: (context, { params, body }) => transferCash(context, params.id, body),
    read: getShift,
  }),

  defineWriteRoute({
    ...shiftEndpoints.reverseCashTransfer,
    summary: 'Reverse a collection or a deposit of the open shift',
    permission: 'till.operate',
    write: (context, { params }) => reverseCashTransfer(context, params.id),
    read: getShift,
  }),

  defineWriteRoute({
    ...shiftEndpoints.reportUnconfirmedWrites,
    summary: "Report this phone's unconfirmed money writes, for which the shift's close waits",
    permission: 'authenticated',
    write: (context, { params, body }) =>
      saveUnconfirmedWrites(context, params.id, body.idempotency_keys),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    ...shiftEndpoints.closeShift,
    summary: 'Close a cash shift and wait up to 5 seconds for its Z report',
    permission: 'till.operate',
    write: (context, { params, body }) => closeShift(context, params.id, body),
    async read(context, shiftId) {
      await waitForZReport(context, shiftId);
      return getShift(context, shiftId);
    },
  }),
];

import { balanceEndpoints } from '@domkrat/core/balances/endpoints';
import { ACCOUNT_VIEW_PERMISSIONS } from '@domkrat/core/balances/schemas';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getOrderDetail } from '../orders/orderDetails';
import { adjustPoints, cancelImportedOrder, createOpeningBalance } from './adjustments';
import { getReconciliation } from './getReconciliation';
import { getClientBalance, listAccountEntries } from './queries';
import { reverseDebtWriteOff, writeOffDebt } from './writeOffDebt';

export const balanceRoutes = [
  defineReadRoute({
    ...balanceEndpoints.getClientBalance,
    summary: "Get a client's debt, advance and unpaid invoices",
    permission: 'authenticated',
    read: (context, { params }) => getClientBalance(context, params.id),
  }),

  defineListRoute({
    ...balanceEndpoints.listAccountEntries,
    summary: "List a client's invoices and transfers, newest first",
    permission: ACCOUNT_VIEW_PERMISSIONS,
    list: (context, { params, query }) => listAccountEntries(context, params.id, query),
  }),

  defineReadRoute({
    ...balanceEndpoints.getReconciliation,
    summary: "Get a client's reconciliation statement for a period",
    permission: ACCOUNT_VIEW_PERMISSIONS,
    read: (context, { params, query }) => getReconciliation(context, params.id, query),
  }),

  defineWriteRoute({
    ...balanceEndpoints.createOpeningBalance,
    summary: "Enter a client's opening debt or advance",
    permission: 'balances.adjust',
    write: (context, { params, body }) => createOpeningBalance(context, params.id, body),
    read: getClientBalance,
  }),

  defineWriteRoute({
    ...balanceEndpoints.cancelImportedOrder,
    summary: 'Cancel an opening debt or a past order that was entered by mistake',
    permission: 'balances.adjust',
    write: (context, { params, body }) => cancelImportedOrder(context, params.id, body.reason),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...balanceEndpoints.adjustPoints,
    summary: "Add or remove a client's points",
    permission: 'balances.adjust',
    write: (context, { params, body }) => adjustPoints(context, params.id, body),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    ...balanceEndpoints.writeOffDebt,
    summary: 'Write the debt of a closed order off',
    permission: 'balances.adjust',
    write: (context, { params, body }) => writeOffDebt(context, params.id, body.reason),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...balanceEndpoints.reverseDebtWriteOff,
    summary: 'Restore a debt that was written off',
    permission: 'balances.adjust',
    write: (context, { params }) => reverseDebtWriteOff(context, params.id),
    read: getOrderDetail,
  }),
];

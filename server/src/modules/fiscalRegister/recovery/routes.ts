import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import { defineListRoute, defineWriteRoute } from '../../../http/defineRoute';
import { waitForDocumentOutcome } from '../../fiscal/retryFiscalDocument';
import {
  attachUnmatchedReceipt,
  confirmNewReceipt,
  dismissUnmatchedReceipt,
  reopenUnmatchedReceipt,
} from './decisions';
import { getUnmatchedReceipt, listUnmatchedReceipts } from './queries';

export const recoveryRoutes = [
  defineListRoute({
    ...fiscalEndpoints.listUnmatchedReceipts,
    summary: 'List the receipts that the register holds without a payment, newest first',
    permission: 'settings.manage',
    list: (context, { query }) => listUnmatchedReceipts(context, query),
  }),

  defineWriteRoute({
    ...fiscalEndpoints.attachUnmatchedReceipt,
    summary: 'Attach an unmatched receipt to the unsent receipt of a re-entered payment',
    permission: 'settings.manage',
    write: (context, { params, body }) =>
      attachUnmatchedReceipt(context, params.id, body.fiscal_document_id),
    read: getUnmatchedReceipt,
  }),

  defineWriteRoute({
    ...fiscalEndpoints.dismissUnmatchedReceipt,
    summary: 'Dismiss an unmatched receipt that needs no payment',
    permission: 'settings.manage',
    write: (context, { params, body }) => dismissUnmatchedReceipt(context, params.id, body.reason),
    read: getUnmatchedReceipt,
  }),

  defineWriteRoute({
    ...fiscalEndpoints.reopenUnmatchedReceipt,
    summary: 'Undo the dismissal of an unmatched receipt',
    permission: 'settings.manage',
    write: (context, { params }) => reopenUnmatchedReceipt(context, params.id),
    read: getUnmatchedReceipt,
  }),

  defineWriteRoute({
    ...fiscalEndpoints.confirmNewReceipt,
    summary: 'Send a receipt although it resembles an unmatched one, and wait up to 5 s',
    permission: 'settings.manage',
    write: (context, { params }) => confirmNewReceipt(context, params.id),
    read: waitForDocumentOutcome,
  }),
];

import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import { RECEIPT_RETRY_PERMISSIONS } from '@domkrat/core/fiscal/schemas';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getVisibleDocument, redactReceiptContact } from './redactReceiptContact';
import {
  retryFiscalDocument,
  retryPaymentReceipt,
  waitForDocumentOutcome,
  waitForPaymentReceipt,
} from './retryFiscalDocument';

export const fiscalRoutes = [
  defineReadRoute({
    ...fiscalEndpoints.getFiscalDocument,
    summary: 'Get a fiscal document with its positions and fiscal details',
    permission: 'authenticated',
    read: (context, { params }) => getVisibleDocument(context, params.id),
  }),

  defineWriteRoute({
    ...fiscalEndpoints.retryFiscalDocument,
    summary: 'Retry a fiscal document if needed, and wait up to 5 s for the outcome',
    permission: RECEIPT_RETRY_PERMISSIONS,
    write: (context, { params }) => retryFiscalDocument(context, params.id),
    read: async (context, id) =>
      redactReceiptContact(context, await waitForDocumentOutcome(context, id)),
  }),

  defineWriteRoute({
    ...fiscalEndpoints.retryPaymentReceipt,
    summary: "Retry a payment's receipt if needed, and wait up to 5 s for the outcome",
    permission: RECEIPT_RETRY_PERMISSIONS,
    write: (context, { params }) => retryPaymentReceipt(context, params.id),
    read: waitForPaymentReceipt,
  }),
];

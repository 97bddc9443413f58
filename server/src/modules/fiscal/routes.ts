import type { WriteResponse } from '@domkrat/core/api/envelope';
import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import {
  RECEIPT_RETRY_PERMISSIONS,
  REGISTER_STATUS_PERMISSIONS,
} from '@domkrat/core/fiscal/schemas';
import { defineProtectedRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getRegisterStatus } from './getRegisterStatus';
import { printXReport } from './printXReport';
import { getFiscalDocument } from './queries';
import { resolveReceipt } from './resolveReceipt';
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
    read: (context, { params }) => getFiscalDocument(context, params.id),
  }),

  defineWriteRoute({
    ...fiscalEndpoints.retryFiscalDocument,
    summary: 'Retry a fiscal document if needed, and wait up to 5 s for the outcome',
    permission: RECEIPT_RETRY_PERMISSIONS,
    write: (context, { params }) => retryFiscalDocument(context, params.id),
    read: waitForDocumentOutcome,
  }),

  defineWriteRoute({
    ...fiscalEndpoints.retryPaymentReceipt,
    summary: "Retry a payment's receipt if needed, and wait up to 5 s for the outcome",
    permission: RECEIPT_RETRY_PERMISSIONS,
    write: (context, { params }) => retryPaymentReceipt(context, params.id),
    read: waitForPaymentReceipt,
  }),

  defineWriteRoute({
    ...fiscalEndpoints.resolveReceipt,
    summary: 'Record a receipt issued elsewhere by its QR data (directors only)',
    permission: 'settings.manage',
    write: (context, { params, body }) => resolveReceipt(context, params.id, body.qr),
    read: getFiscalDocument,
  }),

  defineProtectedRoute({
    ...fiscalEndpoints.printXReport,
    summary: 'Print an X report on the register',
    permission: 'till.operate',
    async respond(context, { params, response }) {
      await printXReport(context, params.id);

      const revision = context.organisation.current_revision;
      response.json({
        data: null,
        revision,
        warnings: [],
        conflicts: [],
      } satisfies WriteResponse<null>);
    },
  }),

  defineReadRoute({
    ...fiscalEndpoints.getRegisterStatus,
    summary: 'Ask the register for its state',
    permission: REGISTER_STATUS_PERMISSIONS,
    read: getRegisterStatus,
  }),
];

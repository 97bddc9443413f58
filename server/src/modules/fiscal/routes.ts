import type { WriteResponse } from '@domkrat/core/api/envelope';
import {
  fiscalDocumentSchema,
  paymentReceiptSchema,
  RECEIPT_RETRY_PERMISSIONS,
  REGISTER_STATUS_PERMISSIONS,
  registerStatusSchema,
  resolveReceiptSchema,
} from '@domkrat/core/fiscal/schemas';
import { z } from 'zod';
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
    path: '/fiscal-documents/:id',
    summary: 'Get a fiscal document with its positions and fiscal details',
    permission: 'authenticated',
    response: fiscalDocumentSchema,
    read: (context, { params }) => getFiscalDocument(context, params.id),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/fiscal-documents/:id/retry',
    summary: 'Retry a fiscal document if needed, and wait up to 5 s for the outcome',
    permission: RECEIPT_RETRY_PERMISSIONS,
    response: fiscalDocumentSchema,
    write: (context, { params }) => retryFiscalDocument(context, params.id),
    read: waitForDocumentOutcome,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/payments/:id/receipt',
    summary: "Retry a payment's receipt if needed, and wait up to 5 s for the outcome",
    permission: RECEIPT_RETRY_PERMISSIONS,
    response: paymentReceiptSchema,
    write: (context, { params }) => retryPaymentReceipt(context, params.id),
    read: waitForPaymentReceipt,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/fiscal-documents/:id/resolve',
    summary: 'Record a receipt issued elsewhere by its QR data (directors only)',
    permission: 'settings.manage',
    body: resolveReceiptSchema,
    response: fiscalDocumentSchema,
    write: (context, { params, body }) => resolveReceipt(context, params.id, body.qr),
    read: getFiscalDocument,
  }),

  defineProtectedRoute({
    method: 'post',
    path: '/shifts/:id/x-report',
    summary: 'Print an X report on the register',
    permission: 'till.operate',
    envelope: 'write',
    response: z.null(),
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
    path: '/fiscal-register',
    summary: 'Ask the register for its state',
    permission: REGISTER_STATUS_PERMISSIONS,
    response: registerStatusSchema,
    read: getRegisterStatus,
  }),
];

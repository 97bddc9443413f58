import type { WriteResponse } from '@domkrat/core/api/envelope';
import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import {
  CODE_REPLACEMENT_PERMISSIONS,
  REGISTER_STATUS_PERMISSIONS,
} from '@domkrat/core/fiscal/schemas';
import { defineProtectedRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getVisibleDocument } from '../fiscal/redactReceiptContact';
import { waitForDocumentOutcome } from '../fiscal/retryFiscalDocument';
import { getRegisterStatus } from './getRegisterStatus';
import { printXReport } from './printXReport';
import { replaceMarkingCode } from './replaceMarkingCode';
import { resolveReceipt } from './resolveReceipt';
import { retryShiftPrinting, waitForShiftPrinting } from './retryShiftPrinting';

export const fiscalRegisterRoutes = [
  defineWriteRoute({
    ...fiscalEndpoints.resolveReceipt,
    summary: 'Record a receipt issued elsewhere by its QR data (directors only)',
    permission: 'settings.manage',
    write: (context, { params, body }) => resolveReceipt(context, params.id, body.qr),
    read: getVisibleDocument,
  }),

  defineWriteRoute({
    ...fiscalEndpoints.replaceMarkingCode,
    summary: 'Replace or remove a marking code of a rejected receipt, and wait up to 5 s',
    permission: CODE_REPLACEMENT_PERMISSIONS,
    write: (context, { params, body }) => replaceMarkingCode(context, params.id, body),
    read: waitForDocumentOutcome,
  }),

  defineWriteRoute({
    ...fiscalEndpoints.retryShiftPrinting,
    summary: "Retry a shift's Z report or unprinted document, and wait up to 5 s",
    permission: 'till.operate',
    write: (context, { params }) => retryShiftPrinting(context, params.id),
    read: waitForShiftPrinting,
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

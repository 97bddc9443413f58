import type { WriteResponse } from '@domkrat/core/api/envelope';
import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import { REGISTER_STATUS_PERMISSIONS } from '@domkrat/core/fiscal/schemas';
import { defineProtectedRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getVisibleDocument } from '../fiscal/redactReceiptContact';
import { getRegisterStatus } from './getRegisterStatus';
import { printXReport } from './printXReport';
import { resolveReceipt } from './resolveReceipt';

export const fiscalRegisterRoutes = [
  defineWriteRoute({
    ...fiscalEndpoints.resolveReceipt,
    summary: 'Record a receipt issued elsewhere by its QR data (directors only)',
    permission: 'settings.manage',
    write: (context, { params, body }) => resolveReceipt(context, params.id, body.qr),
    read: getVisibleDocument,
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

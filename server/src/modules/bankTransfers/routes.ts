import { ACCOUNT_VIEW_PERMISSIONS } from '@domkrat/core/balances/schemas';
import { bankTransferEndpoints } from '@domkrat/core/bankTransfers/endpoints';
import { bankStatementSchema } from '@domkrat/core/bankTransfers/schemas';
import { defineProtectedRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { receiveDocument } from '../../http/receiveDocument';
import { applyAdvance } from './allocateTransfer';
import { createBankTransfer } from './createBankTransfer';
import { parseBankStatement } from './parseBankStatement';
import { getBankTransfer } from './queries';
import { repayAdvance } from './repayAdvance';
import { reverseBankTransfer } from './reverseBankTransfer';

export const bankTransferRoutes = [
  defineWriteRoute({
    ...bankTransferEndpoints.createBankTransfer,
    summary: "Record a company's transfer and allocate it",
    permission: 'invoices.manage',
    write: (context, { body }) => createBankTransfer(context, body),
    read: getBankTransfer,
  }),

  defineReadRoute({
    ...bankTransferEndpoints.getBankTransfer,
    summary: 'Get a transfer with its allocations',
    permission: ACCOUNT_VIEW_PERMISSIONS,
    read: (context, { params }) => getBankTransfer(context, params.id),
  }),

  defineWriteRoute({
    ...bankTransferEndpoints.reverseBankTransfer,
    summary: 'Reverse a transfer, a repayment or an opening advance',
    permission: ['invoices.manage', 'balances.adjust'],
    write: (context, { params }) => reverseBankTransfer(context, params.id),
    read: getBankTransfer,
  }),

  defineWriteRoute({
    ...bankTransferEndpoints.repayAdvance,
    summary: "Record a transfer that pays a client's advance back",
    permission: 'invoices.manage',
    write: (context, { params, body }) => repayAdvance(context, params.id, body),
    read: getBankTransfer,
  }),

  defineWriteRoute({
    ...bankTransferEndpoints.applyAdvance,
    summary: "Pay a client's oldest debts from the advance",
    permission: 'invoices.manage',
    write: (context, { params }) => applyAdvance(context, params.id),
    read: (_context, id) => ({ id }),
  }),

  defineProtectedRoute({
    ...bankTransferEndpoints.parseBankStatement,
    summary: 'Read a 1CClientBankExchange statement sent as the multipart field file',
    permission: 'invoices.manage',
    bodyContentType: 'multipart/form-data',
    async respond(context, exchange) {
      const statement = await parseBankStatement(context, await receiveDocument(exchange));

      exchange.response.json({ data: bankStatementSchema.parse(statement) });
    },
  }),
];

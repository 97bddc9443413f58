import type { OpeningBalanceInput } from '@domkrat/core/balances/schemas';
import type {
  BankTransfer,
  CreateBankTransferInput,
  TransferFields,
} from '@domkrat/core/bankTransfers/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CreateInvoiceInput, Invoice } from '@domkrat/core/invoices/schemas';
import { useMoneyWrite, type MoneyWrite } from '../../../api/useMoneyWrite';
import { useOnlineWrite, type OnlineWrite } from '../../../api/useOnlineWrite';
import {
  buildCancelInvoiceRequest,
  buildCreateInvoiceRequest,
  buildOpeningBalanceRequest,
} from '../services/accountRequests';
import {
  buildApplyAdvanceRequest,
  buildCreateTransferRequest,
  buildRepayAdvanceRequest,
  buildReverseTransferRequest,
} from '../services/transferRequests';

export type TransferWrite = MoneyWrite<CreateBankTransferInput, BankTransfer>;

export function useCreateInvoiceWrite(): OnlineWrite<CreateInvoiceInput, Invoice> {
  return useOnlineWrite(buildCreateInvoiceRequest);
}

export function useCancelInvoiceWrite(invoiceId: string): OnlineWrite<string> {
  return useOnlineWrite((reason: string) => buildCancelInvoiceRequest(invoiceId, reason));
}

export function useTransferWrite(): TransferWrite {
  return useMoneyWrite({
    scope: 'bank-transfer',
    buildRequest: buildCreateTransferRequest,
    describeWrite: ({ amount }) => `Перевод ${formatMoney(amount)}`,
  });
}

export function useTransferReversalWrite({ id, amount }: BankTransfer): MoneyWrite {
  return useMoneyWrite({
    scope: `bank-transfer-reversal:${id}`,
    buildRequest: () => buildReverseTransferRequest(id),
    describeWrite: () => `Отмена перевода ${formatMoney(Math.abs(amount))}`,
  });
}

export function useRepaymentWrite(clientId: string): MoneyWrite<TransferFields> {
  return useMoneyWrite({
    scope: `advance-repayment:${clientId}`,
    buildRequest: (fields) => buildRepayAdvanceRequest(clientId, fields),
    describeWrite: ({ amount }) => `Возврат аванса ${formatMoney(amount)}`,
  });
}

export function useApplyAdvanceWrite(): OnlineWrite<string> {
  return useOnlineWrite(buildApplyAdvanceRequest);
}

export function useOpeningBalanceWrite(clientId: string): MoneyWrite<OpeningBalanceInput> {
  return useMoneyWrite({
    scope: `opening-balance:${clientId}`,
    buildRequest: (balance) => buildOpeningBalanceRequest(clientId, balance),
    describeWrite: ({ amount }) => `Начальный остаток ${formatMoney(amount)}`,
  });
}

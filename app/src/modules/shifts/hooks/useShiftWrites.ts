import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  CASH_COLLECTION_LABELS,
  type CashCollection,
  type CashShift,
  type CashTransferInput,
  type CloseShiftInput,
  type OpenShiftInput,
} from '@domkrat/core/shifts/schemas';
import { useMoneyWrite, type MoneyWrite } from '../../../api/useMoneyWrite';
import { useOnlineWrite, type OnlineWrite } from '../../../api/useOnlineWrite';
import type { AsyncActionOptions } from '../../../common/useAsyncAction';
import { getReversalTitle } from '../model/shiftLabels';
import {
  buildCashReversalRequest,
  buildCashTransferRequest,
  buildCloseShiftRequest,
  buildOpenShiftRequest,
  buildRetryPrintingRequest,
  buildXReportRequest,
} from '../services/shiftRequests';

export function useOpenShiftWrite(shiftNumber: number): MoneyWrite<OpenShiftInput> {
  return useMoneyWrite({
    scope: `shift-open:${shiftNumber}`,
    buildRequest: buildOpenShiftRequest,
    describeWrite: ({ float }) => `Открытие смены с разменом ${formatMoney(float)}`,
  });
}

export function useCloseShiftWrite(
  shift: CashShift,
  options: AsyncActionOptions,
): MoneyWrite<CloseShiftInput> {
  return useMoneyWrite(
    {
      scope: `shift-close:${shift.id}`,
      buildRequest: (input) => buildCloseShiftRequest(shift.id, input),
      describeWrite: ({ counted_cash }) =>
        `Закрытие смены № ${shift.number}, в кассе ${formatMoney(counted_cash)}`,
    },
    options,
  );
}

export function useCashTransferWrite(
  shiftId: string,
  options: AsyncActionOptions,
): MoneyWrite<CashTransferInput> {
  return useMoneyWrite(
    {
      scope: `cash-transfer:${shiftId}`,
      buildRequest: (input) => buildCashTransferRequest(shiftId, input),
      describeWrite: ({ kind, amount }) => `${CASH_COLLECTION_LABELS[kind]} ${formatMoney(amount)}`,
    },
    options,
  );
}

export function useCashReversalWrite(transfer: CashCollection): MoneyWrite {
  return useMoneyWrite({
    scope: `cash-reversal:${transfer.id}`,
    buildRequest: () => buildCashReversalRequest(transfer.id),
    describeWrite: () => `${getReversalTitle(transfer)} ${formatMoney(Math.abs(transfer.amount))}`,
  });
}

export function useXReportWrite(shiftId: string): OnlineWrite {
  return useOnlineWrite(() => buildXReportRequest(shiftId));
}

export function usePrintingRetryWrite(shiftId: string): OnlineWrite<void, CashShift> {
  return useOnlineWrite(() => buildRetryPrintingRequest(shiftId));
}

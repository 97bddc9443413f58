import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import { formatPayEntryPurpose } from '@domkrat/core/payroll/payEntries';
import type { CreatePayEntryInput, PayEntry } from '@domkrat/core/payroll/schemas';
import { type MoneyWrite, useMoneyWrite } from '../../../api/useMoneyWrite';
import { type OnlineWrite, useOnlineWrite } from '../../../api/useOnlineWrite';
import type { AsyncActionOptions } from '../../../common/useAsyncAction';
import { formatPayEntrySummary } from '../model/payLabels';
import {
  buildConfirmPayoutRequest,
  buildCreatePayEntryRequest,
  buildReversePayEntryRequest,
} from '../services/payrollRequests';

export function useCreatePayEntryWrite(
  employee: Employee,
  options: AsyncActionOptions,
): MoneyWrite<CreatePayEntryInput> {
  return useMoneyWrite(
    {
      scope: `pay-entry:${employee.id}`,
      buildRequest: buildCreatePayEntryRequest,
      describeWrite: (input) =>
        `${formatPayEntryPurpose(input)}, ${employee.name}: ${formatMoney(input.amount)}`,
    },
    options,
  );
}

export function usePayEntryReversalWrite(entry: PayEntry): MoneyWrite {
  return useMoneyWrite({
    scope: `pay-reversal:${entry.id}`,
    buildRequest: () => buildReversePayEntryRequest(entry.id),
    describeWrite: () => `Отмена записи «${formatPayEntrySummary(entry)}»`,
  });
}

export function useConfirmPayoutWrite(entryId: string): OnlineWrite {
  return useOnlineWrite(() => buildConfirmPayoutRequest(entryId));
}

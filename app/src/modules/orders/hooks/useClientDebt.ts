import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useCallback } from 'react';
import { useToday } from '../../../common/useNow';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { listRows } from '../../../sync/tables';
import { useRows } from '../../../sync/useCache';
import { calculateClientDebt, type ClientDebt } from '../model/clientDebt';

const CONFIRM_LABELS = { intake: 'Всё равно принять', handover: 'Всё равно выдать' };

export function useClientDebt(clientId: string | null | undefined): ClientDebt {
  return calculateClientDebt(useRows('work_orders'), clientId, useToday());
}

/** The function resolves to true at once for a client without an overdue debt, and asks otherwise. */
export function useDebtConfirmation(
  step: keyof typeof CONFIRM_LABELS,
): (clientId: string | null | undefined) => Promise<boolean> {
  const { sync } = useSession();
  const today = useToday();

  return useCallback(
    async (clientId) => {
      const orders = listRows(sync.store.getState().tables.work_orders);
      const { amount, overdueAmount } = calculateClientDebt(orders, clientId, today);
      if (overdueAmount === 0) {
        return true;
      }

      return requestConfirmation({
        title: 'У клиента просрочен долг',
        message: `Долг по прошлым заказам — ${formatMoney(amount)}, из них просрочено ${formatMoney(overdueAmount)}.`,
        confirmLabel: CONFIRM_LABELS[step],
      });
    },
    [sync, today, step],
  );
}

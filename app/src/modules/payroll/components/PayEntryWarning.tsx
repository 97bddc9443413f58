import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  calculateFineLimit,
  exceedsFineLimit,
  FINE_LIMIT_PCT,
} from '@domkrat/core/payroll/payBalance';
import { isPayout } from '@domkrat/core/payroll/payEntries';
import type { ManualPayEntryType, PayBalance } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui';

interface Props {
  type: ManualPayEntryType;
  amount: number;
  payBalance: PayBalance;
}

/** Warns about a fine above the legal limit or a payout above the balance. Neither blocks saving. */
export function PayEntryWarning({ type, amount, payBalance }: Props): ReactNode {
  const { totals, total_balance } = payBalance;

  if (type === 'fine' && exceedsFineLimit(totals, amount)) {
    return (
      <Notice
        tone="warning"
        title={`Штрафы больше ${FINE_LIMIT_PCT}% заработка`}
        message={`По Трудовому кодексу можно только снизить премию, не больше чем на ${FINE_LIMIT_PCT}% зарплаты за месяц. Сейчас это ${formatMoney(calculateFineLimit(totals))}.`}
      />
    );
  }

  if (isPayout(type) && amount > total_balance) {
    return (
      <Notice
        tone="warning"
        title="Сумма больше остатка к выплате"
        message={`Переплата ${formatMoney(amount - total_balance)} уменьшит следующую выплату.`}
      />
    );
  }

  return null;
}

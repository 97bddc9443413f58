import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { PayBalance } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { Card, FigureCard, ValueRow } from '../../../ui';
import { describePayTerms, getBalanceLabel, listBalanceLines } from '../model/payLabels';

interface Props {
  employee: Employee;
  payBalance: PayBalance;
}

export function PayBalanceCards({ employee, payBalance }: Props): ReactNode {
  const { total_balance } = payBalance;
  const balanceLines = listBalanceLines(payBalance);

  return (
    <>
      <FigureCard
        label={`${getBalanceLabel(total_balance)} на сегодня`}
        value={formatMoney(Math.abs(total_balance))}
        caption={describePayTerms(employee)}
      />
      {balanceLines.length > 0 && (
        <Card>
          {balanceLines.map(({ label, amount }) => (
            <ValueRow key={label} label={label} value={formatMoney(amount)} />
          ))}
        </Card>
      )}
    </>
  );
}

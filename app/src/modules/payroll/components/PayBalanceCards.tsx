import { formatMonth } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { PayBalance } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { Card, FigureCard, ListCard, ListRow, Section, ValueRow } from '../../../ui';
import { describePayTerms, getBalanceLabel, listBalanceLines } from '../model/payLabels';

interface Props {
  employee: Employee;
  payBalance: PayBalance;
  onSelectPeriod: (period: string) => void;
}

export function PayBalanceCards({ employee, payBalance, onSelectPeriod }: Props): ReactNode {
  const { balance, unpaid_periods } = payBalance;
  const balanceLines = listBalanceLines(payBalance);

  return (
    <>
      <FigureCard
        label={getBalanceLabel(balance)}
        value={formatMoney(Math.abs(balance))}
        caption={balance < 0 ? 'Перейдёт на следующий месяц' : describePayTerms(employee)}
      />
      {balanceLines.length > 0 && (
        <Card>
          {balanceLines.map(({ label, amount }) => (
            <ValueRow key={label} label={label} value={formatMoney(amount)} />
          ))}
        </Card>
      )}
      {unpaid_periods.length > 0 && (
        <Section title="Не выплачено за прошлые месяцы">
          <ListCard>
            {unpaid_periods.map((unpaid) => (
              <ListRow
                key={unpaid.period}
                title={formatMonth(unpaid.period)}
                value={formatMoney(unpaid.balance)}
                valueColor="warning"
                onPress={() => onSelectPeriod(unpaid.period)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

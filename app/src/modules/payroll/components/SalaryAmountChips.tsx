import { calculateEarnings } from '@domkrat/core/payroll/payBalance';
import { getPayPeriod } from '@domkrat/core/payroll/payPeriods';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { ChipGroup } from '../../../ui';
import { usePayslip } from '../hooks/usePayslip';

interface Props {
  employeeId: string;
  value: number | undefined;
  onChange: (amount: number) => void;
}

/** Offers to leave out the current month's earnings while earlier months are unpaid. */
export function SalaryAmountChips({ employeeId, value, onChange }: Props): ReactNode {
  const { data: payslip } = usePayslip(employeeId, getPayPeriod(useToday()));
  if (!payslip) {
    return null;
  }

  const { total_balance, totals } = payslip;
  const earlierAmount = total_balance - calculateEarnings(totals);
  if (earlierAmount <= 0 || earlierAmount >= total_balance) {
    return null;
  }

  return (
    <ChipGroup
      layout="wrap"
      options={[
        { value: total_balance, label: 'Весь остаток' },
        { value: earlierAmount, label: 'За прошлые месяцы' },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

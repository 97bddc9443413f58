import type { ReactNode } from 'react';
import { useCurrentEmployee } from '../../../sync/useCache';
import { StackScreen } from '../../../ui';
import { PayslipList } from '../components/PayslipList';
import { PendingPayoutsSection } from '../components/PendingPayoutsSection';
import { SharePayslipButton } from '../components/SharePayslipButton';
import { usePayPeriod } from '../hooks/usePayPeriod';

export function MyPayScreen(): ReactNode {
  const employee = useCurrentEmployee();
  const [period, setPeriod] = usePayPeriod();

  return (
    <StackScreen
      title="Моя зарплата"
      subtitle={employee.name}
      actions={<SharePayslipButton employee={employee} period={period} />}
    >
      <PayslipList
        employee={employee}
        period={period}
        onPeriodChange={setPeriod}
        header={<PendingPayoutsSection />}
      />
    </StackScreen>
  );
}
